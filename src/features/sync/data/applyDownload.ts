import {
  type Changes,
  type Columns,
  DOWNLOAD_SOURCES,
  type DownloadRows,
  type DownloadSource,
  MASTER_KINDS,
  type MasterKind,
  type MasterRecords,
  type Payment,
  type SalesDocument,
  balanceOf,
  masterKey,
  masterKeyColumns,
  rowsFrom,
} from '@route-sales/core';
import { deleteRows, isAmong, upsertRows } from '@route-sales/sql';
import { sql } from 'kysely';

import { postToLedger } from '@/features/records/data/activityRecords';
import { storeMaster } from '@/features/records/data/masterRecords';
import { UNSENT_STATES } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';

import { adoptAliases } from './adoptAliases';
import { type BulkSource, applyBulk, isBulk } from './bulkChanges';
import { forgetDownloaded, settleLostRecords } from './freshStart';
import { forgetMovedHistory } from './movedHistory';

/** The keys of the edits and sales that have yet to go up. They are left alone: the server decides on them then. */
type Unsent = ReadonlySet<string>;
type Applier<Source extends DownloadSource> = (
  tx: Db,
  columns: Columns<DownloadRows[Source]>,
  unsent: Unsent,
) => Promise<void>;

async function unsentKeys(tx: Db): Promise<Unsent> {
  const unsent = await tx.selectFrom('outbox').select(['kind', 'id']).where('state', 'in', UNSENT_STATES).execute();
  return new Set(unsent.map(({ kind, id }) => kind + id));
}

function storeUnedited<Kind extends MasterKind>(
  tx: Db,
  kind: Kind,
  records: MasterRecords[Kind][],
  unsent: Unsent,
): Promise<void> {
  const isUnedited = (record: MasterRecords[Kind]): boolean => !unsent.has(kind + masterKey(kind, record));
  return storeMaster(tx, kind, unsent.size > 0 ? records.filter(isUnedited) : records);
}

/** The device's own record changes only when it has gone up, and never to an earlier revision. */
async function storeHistory(
  tx: Db,
  kind: 'documents' | 'payments',
  records: (SalesDocument | Payment)[],
): Promise<void> {
  const ids = records.map(({ id }) => id);
  const queued = tx.selectFrom('outbox').select(['id', 'revision', 'state']).where('kind', '=', kind);
  const own = new Map((await queued.where(isAmong(tx, 'id', ids)).execute()).map((row) => [row.id, row]));
  const taken = records.filter(({ id, revision }) => {
    const here = own.get(id);
    return !here || (here.state === 'synced' && here.revision <= revision);
  });
  await upsertRows(tx, kind, ['id'], taken);
  const revised = taken.filter(({ id }) => own.has(id));
  await postToLedger(tx, revised);
  for (const { id, revision } of revised) {
    await tx.updateTable('outbox').set({ revision }).where('kind', '=', kind).where('id', '=', id).execute();
  }
}

const APPLIERS: { [Source in Exclude<DownloadSource, BulkSource>]: Applier<Source> } = {
  company: (tx, columns, unsent) => storeUnedited(tx, 'company', rowsFrom(columns), unsent),
  logo: (tx, columns, unsent) => storeUnedited(tx, 'logo', rowsFrom(columns), unsent),
  routes: (tx, columns, unsent) => storeUnedited(tx, 'routes', rowsFrom(columns), unsent),
  priceLevels: (tx, columns, unsent) => storeUnedited(tx, 'priceLevels', rowsFrom(columns), unsent),
  aliases: (tx, columns) => adoptAliases(tx, rowsFrom(columns)),
  async removals(tx, { kind: kinds, id: ids }, unsent) {
    for (const kind of MASTER_KINDS) {
      const removed = ids.filter((id, position) => kinds[position] === kind && !unsent.has(kind + id));
      await deleteRows(tx, kind, masterKeyColumns(kind), removed);
    }
  },
  documents: (tx, columns) => storeHistory(tx, 'documents', rowsFrom(columns)),
  payments: (tx, columns) => storeHistory(tx, 'payments', rowsFrom(columns)),
  accounts: (tx, columns) => upsertRows(tx, 'accounts', ['customerId'], rowsFrom(columns)),
  async receipts(tx, columns) {
    const receipts = rowsFrom(columns).map(({ id, counted }) => [id, counted, balanceOf(counted)]);
    await sql`update ledger set counted = value ->> 1, "countedCents" = value ->> 2
      from json_each(${receipts}) where ledger.id = value ->> 0`.execute(tx);
  },
};

/**
 * A row may arrive pages ahead of the customer or item that it names, so those go first, and then their aliases.
 * Within a stage, pieces keep their order.
 */
const STAGES: DownloadSource[][] = [['customers'], ['items'], ['aliases']];
STAGES.push(DOWNLOAD_SOURCES.filter((source) => !STAGES.flat().includes(source)));

/** Applies the staged pages. `fromStart` replaces all that was downloaded before. */
export async function applyDownload(tx: Db, fromStart: boolean, followedRoutes: string[]): Promise<void> {
  const hadRecords = fromStart && (await forgetDownloaded(tx));
  const staged = await tx.selectFrom('stagedChanges').select(['position', 'source']).orderBy('position').execute();
  for (const sources of STAGES) {
    const pieces = staged.filter(({ source }) => sources.includes(source));
    if (pieces.length === 0) continue;
    const unsent = await unsentKeys(tx);
    let runStart: number | undefined;
    for (const [index, { position, source }] of pieces.entries()) {
      if (!isBulk(source)) {
        const piece = tx.selectFrom('stagedChanges').select('columns').where('position', '=', position);
        await APPLIERS[source](tx, JSON.parse((await piece.executeTakeFirstOrThrow()).columns) as never, unsent);
      } else if (pieces[index + 1]?.source === source) {
        runStart ??= position;
      } else {
        await applyBulk(tx, source, [runStart ?? position, position], unsent.size > 0);
        runStart = undefined;
      }
    }
  }
  await tx.deleteFrom('stagedChanges').execute();
  if (staged.some(({ source }) => source === 'customers')) await forgetMovedHistory(tx, followedRoutes);
  if (hadRecords) await settleLostRecords(tx);
}

/** Applies a whole download that was not staged. It must have no bulk source, which SQLite applies from staging. */
export async function applyUnstaged(tx: Db, changes: Changes): Promise<void> {
  for (const stage of STAGES) {
    let unsent: Unsent | undefined;
    for (const source of stage) {
      if (isBulk(source) || !changes[source]) continue;
      await APPLIERS[source](tx, changes[source] as never, (unsent ??= await unsentKeys(tx)));
    }
  }
}
