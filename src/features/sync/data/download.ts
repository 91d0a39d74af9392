import {
  type Changes,
  type DownloadReply,
  MASTER_KINDS,
  type MasterKind,
  type MasterRecords,
  balanceOf,
  masterKey,
  masterKeyColumns,
} from '@route-sales/core';
import { deleteRows, upsertRows } from '@route-sales/sql';
import { sql } from 'kysely';

import { getDevice, updateDevice } from '@/features/records/data/device';
import { storeMaster } from '@/features/records/data/masterRecords';
import { UNSENT_STATES } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';

/** `unsent` edits are left alone: the server decides on them at the next upload. */
async function applyChanges(tx: Db, changes: Changes, unsent: ReadonlySet<string>): Promise<void> {
  for (const kind of MASTER_KINDS) {
    const records: MasterRecords[MasterKind][] = changes[kind];
    await storeMaster(
      tx,
      kind,
      records.filter((record) => !unsent.has(kind + masterKey(kind, record))),
    );
    const removed = changes.removals.filter((removal) => removal.kind === kind && !unsent.has(kind + removal.id));
    await deleteRows(
      tx,
      kind,
      masterKeyColumns(kind),
      removed.map(({ id }) => id),
    );
  }
  await upsertRows(tx, 'accounts', ['customerId'], changes.accounts);
  const receipts = changes.receipts.map(({ id, counted }) => [id, counted, balanceOf(counted)]);
  await sql`update ledger set counted = value ->> 1, "countedCents" = value ->> 2
    from json_each(${receipts}) where ledger.id = value ->> 0`.execute(tx);
}

/** Pages wait in staging until the last one, so that nothing is ever priced from half of a download. */
export async function takePage(tx: Db, page: DownloadReply): Promise<void> {
  const { changes, since, syncToken, license, user } = page;
  if (page.more) {
    await tx
      .insertInto('stagedPages')
      .values({ page: JSON.stringify(changes) })
      .execute();
    return updateDevice(tx, { syncToken, downloadCursor: { after: since, routeIds: [] } });
  }
  if ((await getDevice(tx)).since === 0) {
    // A download from the start replaces every figure, since a restored server may have fewer.
    await tx.deleteFrom('accounts').execute();
    await tx.updateTable('ledger').set({ counted: [], countedCents: 0 }).execute();
  }
  const edits = await tx.selectFrom('outbox').select(['kind', 'id']).where('state', 'in', UNSENT_STATES).execute();
  const unsent = new Set(edits.map(({ kind, id }) => kind + id));
  for (const staged of await tx.selectFrom('stagedPages').select('page').orderBy('position').execute()) {
    await applyChanges(tx, JSON.parse(staged.page) as Changes, unsent);
  }
  await applyChanges(tx, changes, unsent);
  await tx.deleteFrom('stagedPages').execute();
  await updateDevice(tx, {
    since,
    syncToken,
    user,
    downloadCursor: null,
    premium: license.premium,
    licenseValidUntil: license.validUntil,
  });
}
