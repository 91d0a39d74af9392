import { ACTIVITY_KINDS, MASTER_KINDS, masterKeyColumns } from '@route-sales/core';
import { deleteRows, isAmong } from '@route-sales/sql';

import { reviseActivity } from '@/features/records/data/activityRecords';
import { getDevice, updateDevice } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext, Db } from '@/services/database/database';

import { type SampleKeys, findSample } from './findSample';

async function deleteSample(tx: Db, keys: SampleKeys): Promise<void> {
  for (const kind of MASTER_KINDS) await deleteRows(tx, kind, masterKeyColumns(kind), keys[kind]);
  for (const table of [...ACTIVITY_KINDS, 'drafts'] as const) await deleteRows(tx, table, ['id'], keys[table]);
  const activityIds = ACTIVITY_KINDS.flatMap((kind) => keys[kind]);
  for (const table of ['ledger', 'printed'] as const) await deleteRows(tx, table, ['id'], activityIds);
  for (const kind of [...MASTER_KINDS, ...ACTIVITY_KINDS]) {
    await tx
      .deleteFrom('outbox')
      .where('kind', '=', kind)
      .where(isAmong(tx, 'id', keys[kind]))
      .execute();
  }
}

/** Takes the links to wiped records off the records that stay. */
async function unlinkSurvivors(tx: Db, keys: SampleKeys, updatedAt: string): Promise<void> {
  const gone = new Set<string | null>(Object.values(keys).flat());
  const kept = (id: string | null): string | null => (gone.has(id) ? null : id);

  const customers = (await tx.selectFrom('customers').selectAll().execute())
    .filter(({ routeId, priceLevelId }) => gone.has(routeId) || gone.has(priceLevelId))
    .map((own) => ({ ...own, routeId: kept(own.routeId), priceLevelId: kept(own.priceLevelId), updatedAt }));
  await saveMaster(tx, 'customers', customers);

  for (const day of await tx.selectFrom('routeDays').selectAll().execute()) {
    const stops = day.stops.filter(({ customerId }) => !gone.has(customerId));
    if (!day.isSample && !gone.has(day.routeId) && stops.length === day.stops.length) continue;
    await reviseActivity(tx, 'routeDays', { ...day, isSample: false }, { routeId: kept(day.routeId), stops });
  }

  // Real money that was put towards a practice invoice stays on the account, as credit.
  for (const payment of await tx.selectFrom('payments').selectAll().execute()) {
    const allocations = payment.allocations.filter(({ id }) => !gone.has(id));
    if (allocations.length < payment.allocations.length) await reviseActivity(tx, 'payments', payment, { allocations });
  }
}

/** Removes sample and practice records and returns the app to first-run setup. The counters go on from where they are. */
export function wipeSample({ database, now }: DataContext): Promise<void> {
  return database.write(async (tx) => {
    if ((await getDevice(tx)).mode !== 'sample') return;
    const keys = await findSample(tx);
    await deleteSample(tx, keys);
    await unlinkSurvivors(tx, keys, now().toISOString());
    await updateDevice(tx, { mode: null, user: null, premium: false, cardReader: null });
  });
}
