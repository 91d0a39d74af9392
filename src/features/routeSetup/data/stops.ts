import { RuleError } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import { requireMayCreate, requireRecord, reviseRecord } from '@/features/records/data/masterEdits';
import { saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext, Db } from '@/services/database/database';

/** The stop order that puts a customer after everyone else on a route. */
export async function nextStopOrder(db: Db, routeId: string, customerId: string): Promise<number> {
  const { last } = await db
    .selectFrom('customers')
    .select((eb) => eb.fn.max<number | null>('stopOrder').as('last'))
    .where('routeId', '=', routeId)
    .where('id', '!=', customerId)
    .executeTakeFirstOrThrow();
  return (last ?? 0) + 1;
}

/** Makes a customer the last stop of a route or, with null, takes it off its route. */
export function assignRoute({ database, now }: DataContext, customerId: string, routeId: string | null): Promise<void> {
  return database.write(async (tx) => {
    const customer = await requireRecord(tx, 'customers', customerId);
    if (customer.routeId === routeId) return;
    if (routeId) await requireRecord(tx, 'routes', routeId);
    const stopOrder = routeId ? await nextStopOrder(tx, routeId, customerId) : 0;
    await reviseRecord(tx, 'customers', customer, { routeId, stopOrder }, now());
  });
}

/**
 * Moves a stop to a position counted from 1; one past the end means last. The route is numbered 1, 2, 3… afresh, and
 * only the customers whose number changes are written.
 */
export function moveStop({ database, now }: DataContext, customerId: string, position: number): Promise<void> {
  return database.write(async (tx) => {
    await requireMayCreate(tx, 'routes');
    const { routeId, stopOrder } = await requireRecord(tx, 'customers', customerId);
    if (!routeId) throw new RuleError('That customer is no longer on this route');
    const stops = await tx
      .selectFrom('customers')
      .select(['id', 'stopOrder'])
      .where('routeId', '=', routeId)
      .where('active', '=', true)
      .where('id', '!=', customerId)
      .orderBy('stopOrder')
      .orderBy('search')
      .execute();
    stops.splice(Math.max(0, position - 1), 0, { id: customerId, stopOrder });

    const renumbered = new Map(stops.flatMap((stop, at) => (stop.stopOrder === at + 1 ? [] : [[stop.id, at + 1]])));
    const customers = await tx
      .selectFrom('customers')
      .selectAll()
      .where(isAmong(tx, 'id', [...renumbered.keys()]))
      .execute();
    const updatedAt = now().toISOString();
    for (const isSample of [true, false]) {
      const revised = customers
        .filter((customer) => customer.isSample === isSample)
        .map((customer) => ({ ...customer, stopOrder: renumbered.get(customer.id) ?? customer.stopOrder, updatedAt }));
      await saveMaster(tx, 'customers', revised, isSample);
    }
  });
}
