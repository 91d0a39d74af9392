import {
  ACTIVITY_SCHEMAS,
  MASTER_SCHEMAS,
  UPLOAD_ORDER,
  type UploadEntry,
  isMasterKind,
  masterKeyColumns,
} from '@route-sales/core';
import { RECORD_COLUMNS, decodeColumnsPlugin, hasKey } from '@route-sales/sql';
import { sql } from 'kysely';

import { UNSENT_STATES } from '@/features/records/data/outbox';
import type { Database, Db } from '@/services/database/database';

type Unsent = Omit<UploadEntry, 'record'>;

/** Everything unsent as of one moment, so that no record goes up ahead of one that it refers to. */
export interface Backlog {
  size: number;
  /** Some of the entries from `start` on, and at least one. */
  readFrom(start: number): Promise<UploadEntry[]>;
}

/** A restored server is sent years of sales again, which with their signatures would not fit a phone's memory. */
export const SALES_AT_ONCE = 1_000;

const SCHEMAS = { ...MASTER_SCHEMAS, ...ACTIVITY_SCHEMAS };
const decodeAllButLines = decodeColumnsPlugin({
  ...RECORD_COLUMNS,
  json: RECORD_COLUMNS.json.filter((column) => column !== 'lines'),
});

async function listUnsent(db: Db): Promise<Unsent[]> {
  // A changed item may free the code that a new one takes, and the server must see namesakes together.
  const { rows } = await sql<Unsent>`select kind, outbox.id, revision, "editedSince", "beforeJoin" from outbox
    left join customers on kind = 'customers' and customers.id = outbox.id
    where state in (${sql.join(UNSENT_STATES)})
    order by kind = 'items' and outbox.id not in (select id from serials), customers.search`.execute(db);
  return UPLOAD_ORDER.flatMap((kind) => rows.filter((row) => row.kind === kind));
}

async function withRecords(db: Db, unsent: readonly Unsent[]): Promise<UploadEntry[]> {
  const withLinesAsText = db.withoutPlugins().withPlugin(decodeAllButLines);
  const entries: UploadEntry[] = [];
  for (const kind of UPLOAD_ORDER) {
    const waiting = unsent.filter((row) => row.kind === kind);
    if (waiting.length === 0) continue;
    const keyColumns = isMasterKind(kind) ? masterKeyColumns(kind) : ['id'];
    const columns = sql.join(Object.keys(SCHEMAS[kind].shape).map((column) => sql.id(column)));
    const wanted = hasKey(
      db,
      keyColumns,
      waiting.map(({ id }) => id),
    );
    const { rows } = await sql<Record<string, unknown>>`select ${columns} from ${sql.id(kind)} where ${wanted}`.execute(
      withLinesAsText,
    );
    const records = new Map(rows.map((row) => [keyColumns.map((column) => row[column]).join(':'), row]));
    for (const { id, revision, editedSince, beforeJoin } of waiting) {
      entries.push({ kind, id, revision, editedSince, beforeJoin, record: records.get(id) ?? null });
    }
  }
  return entries;
}

/** A sale that is read later may have been revised since. It then stays pending, as it would have anyway. */
export function readBacklog(database: Database): Promise<Backlog> {
  return database.read(async (db) => {
    const unsent = await listUnsent(db);
    const edits = unsent.filter(({ kind }) => isMasterKind(kind)).length;
    const first = await withRecords(db, unsent.slice(0, edits + SALES_AT_ONCE));
    return {
      size: unsent.length,
      readFrom: async (start) =>
        start === 0 ? first : database.read((later) => withRecords(later, unsent.slice(start, start + SALES_AT_ONCE))),
    };
  });
}
