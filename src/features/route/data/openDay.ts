import { type RouteDay, RuleError, localDateOf } from '@route-sales/core';

import { saveActivity } from '@/features/records/data/activityRecords';
import { getDevice, currentUser } from '@/features/records/data/device';
import type { DataContext, Db } from '@/services/database/database';

export type StoredDay = RouteDay & { isSample: boolean };

/** Only this device's days are stored here, and at most one is open. */
export async function findOpenDay(db: Db): Promise<StoredDay | null> {
  return (await db.selectFrom('routeDays').selectAll().where('status', '=', 'open').executeTakeFirst()) ?? null;
}

/** Every document and payment attaches to the day that this returns, so a settled day takes no more. */
export async function requireOpenDay(db: Db): Promise<StoredDay> {
  const day = await findOpenDay(db);
  if (!day) throw new RuleError('Start the day first');
  return day;
}

/** Returns the open day's id. A second tap finds the day that the first one opened. */
export function startDay(context: DataContext, start: Pick<RouteDay, 'routeId' | 'openingCashCents'>): Promise<string> {
  return context.database.write(async (tx) => {
    const open = await findOpenDay(tx);
    if (open) return open.id;
    const [id, now] = [context.newId(), context.now()];
    await saveActivity(tx, 'routeDays', {
      ...start,
      id,
      revision: 1,
      userId: (await currentUser(tx)).id,
      openedAt: now.toISOString(),
      localDate: localDateOf(now),
      status: 'open',
      settlement: null,
      stops: [],
      isSample: (await getDevice(tx)).mode === 'sample',
    });
    return id;
  });
}
