import {
  ACTIVITY_SCHEMAS,
  MASTER_SCHEMAS,
  type MasterKind,
  type RecordKind,
  UPLOAD_ORDER,
  type UploadEntry,
  type UploadReply,
  masterKeyColumns,
} from '@route-sales/core';
import { RECORD_COLUMNS, decodeColumnsPlugin, deleteRows, hasKey } from '@route-sales/sql';
import { type Selectable, sql } from 'kysely';

import { updateDevice } from '@/features/records/data/device';
import { storeMaster } from '@/features/records/data/masterRecords';
import { UNSENT_STATES } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';
import type { OutboxRow } from '@/services/database/tables';

const SCHEMAS = { ...MASTER_SCHEMAS, ...ACTIVITY_SCHEMAS };
const decodeAllButLines = decodeColumnsPlugin({
  ...RECORD_COLUMNS,
  json: RECORD_COLUMNS.json.filter((column) => column !== 'lines'),
});

export interface UploadTally {
  sales: number;
  rejected: number;
  notes: Set<string>;
}

const isMaster = (kind: RecordKind): kind is MasterKind => kind in MASTER_SCHEMAS;

/** Everything unsent as of one moment, so that no record goes up ahead of one that it refers to. */
export async function unsentEntries(db: Db): Promise<UploadEntry[]> {
  // A changed item may free the code that a new one takes, and the server must see namesakes together.
  const { rows: unsent } = await sql<Selectable<OutboxRow>>`select outbox.* from outbox
    left join customers on kind = 'customers' and customers.id = outbox.id
    where state in (${sql.join(UNSENT_STATES)})
    order by kind = 'items' and outbox.id not in (select id from serials), customers.search`.execute(db);
  const withLinesAsText = db.withoutPlugins().withPlugin(decodeAllButLines);
  const entries: UploadEntry[] = [];
  for (const kind of UPLOAD_ORDER) {
    const waiting = unsent.filter((row) => row.kind === kind);
    if (waiting.length === 0) continue;
    const keyColumns = isMaster(kind) ? masterKeyColumns(kind) : ['id'];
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

/** An answer clears only the revision that was sent: a record changed meanwhile stays pending. */
export async function acknowledge(tx: Db, batch: UploadEntry[], reply: UploadReply, tally: UploadTally): Promise<void> {
  const answers = batch.flatMap(({ kind, id, revision }, position) => {
    const result = reply.results[position];
    return result
      ? [
          {
            kind,
            id,
            revision,
            ...result,
            taken: result.status !== 'rejected',
            error: result.status === 'replaced' ? null : result.message,
          },
        ]
      : [];
  });
  const { rows: cleared } = await sql<{ kind: string; id: string; revision: number }>`update outbox set
      "reachedHost" = "reachedHost" or value ->> 'taken',
      state = iif(revision = value ->> 'revision', iif(value ->> 'taken', 'synced', 'failed'), state),
      error = value ->> 'error'
    from json_each(${answers}) where kind = value ->> 'kind' and outbox.id = value ->> 'id'
    returning kind, outbox.id, revision`.execute(tx);
  const latest = new Map(cleared.map(({ kind, id, revision }) => [kind + id, revision]));
  for (const { kind, id, revision, status, message, current } of answers) {
    if (status === 'rejected') tally.rejected++;
    else if (status === 'stored' && (kind === 'documents' || kind === 'payments')) tally.sales++;
    if (latest.get(kind + id) !== revision) continue;
    if (status === 'dismissed') {
      tally.notes.add(`${message}.`);
      await tx.deleteFrom('ledger').where('id', '=', id).execute();
    } else if (status === 'replaced' && isMaster(kind)) {
      if (message) tally.notes.add(`The server’s version replaced an edit made here. ${message}.`);
      if (current) await storeMaster(tx, kind, [MASTER_SCHEMAS[kind].parse(current)]);
      else await deleteRows(tx, kind, masterKeyColumns(kind), [id]);
    }
  }
  await updateDevice(tx, { syncToken: reply.syncToken });
}
