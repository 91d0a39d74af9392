import { type Customer, RuleError, mayCreate } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import { currentUser } from '@/features/records/data/device';
import { requireMayCreate, requireRecord, reviseRecord } from '@/features/records/data/masterEdits';
import { saveMaster } from '@/features/records/data/masterRecords';
import type { DataContext, Db } from '@/services/database/database';

type Stop = Pick<Customer, 'id' | 'stopOrder'>;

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

function otherStops(db: Db, routeId: string, customerId: string): Promise<Stop[]> {
  return db
    .selectFrom('customers')
    .select(['id', 'stopOrder'])
    .where('routeId', '=', routeId)
    .where('active', '=', true)
    .where('id', '!=', customerId)
    .orderBy('stopOrder')
    .orderBy('search')
    .execute();
}

/** Numbers the stops 1, 2, 3… and writes only the customers whose number changes. */
async function renumber(tx: Db, stops: readonly Stop[], now: Date): Promise<void> {
  const numbers = new Map(stops.flatMap(({ id, stopOrder }, at) => (stopOrder === at + 1 ? [] : [[id, at + 1]])));
  const customers = await tx
    .selectFrom('customers')
    .selectAll()
    .where(isAmong(tx, 'id', [...numbers.keys()]))
    .execute();
  const updatedAt = now.toISOString();
  for (const isSample of [true, false]) {
    const revised = customers
      .filter((customer) => customer.isSample === isSample)
      .map((customer) => ({ ...customer, stopOrder: numbers.get(customer.id) ?? customer.stopOrder, updatedAt }));
    await saveMaster(tx, 'customers', revised, isSample);
  }
}

/** Moves a stop to a position counted from 1; one past the end means last. */
export function moveStop({ database, now }: DataContext, customerId: string, position: number): Promise<void> {
  return database.write(async (tx) => {
    await requireMayCreate(tx, 'routes');
    const customer = await requireRecord(tx, 'customers', customerId);
    if (!customer.routeId) throw new RuleError('That customer is no longer on this route');
    const stops = await otherStops(tx, customer.routeId, customerId);
    stops.splice(Math.max(0, position - 1), 0, customer);
    await renumber(tx, stops, now());
  });
}

/** A customer that was just saved with another stop's number takes that stop's place, if the user may move stops. */
export async function resolveSharedStop(tx: Db, before: Customer, after: Customer, now: Date): Promise<void> {
  const { id, routeId, stopOrder } = after;
  const sameRoute = routeId === before.routeId;
  if (!routeId || !after.active || (sameRoute && stopOrder === before.stopOrder)) return;
  const stops = await otherStops(tx, routeId, id);
  const holder = stops.findIndex((stop) => stop.stopOrder === stopOrder);
  if (holder < 0 || !mayCreate((await currentUser(tx)).role, 'routes')) return;
  const movesDown = sameRoute && stopOrder > before.stopOrder;
  stops.splice(movesDown ? holder + 1 : holder, 0, after);
  await renumber(tx, stops, now);
}
