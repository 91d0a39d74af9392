import { type Customer, RuleError, type StopOutcome } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import { listDrafts, waitingOrderCounts } from '@/features/documents/data/openWork';
import { listUnpaidInvoices } from '@/features/payments/data/unpaidInvoices';
import { reviseActivity } from '@/features/records/data/activityRecords';
import type { DataContext, Db } from '@/services/database/database';

import { type StoredDay, findOpenDay, requireOpenDay } from './openDay';
import { getRouteChoice } from './routeChoice';

export interface StopState {
  status: StopOutcome['status'] | 'pending';
  /** Why it was skipped. */
  reason: string | null;
  /** True once a document or payment has made it visited, which nothing undoes. */
  served: boolean;
}

export interface Stop extends Pick<Customer, 'id' | 'name' | 'address'>, StopState {
  /** Its place in the route, from 1. Null for a sale off the route. */
  position: number | null;
  waitingOrders: number;
  hasDraft: boolean;
  /** One of the day's invoices is neither paid nor charged. */
  hasUnpaid: boolean;
}

export interface RoutePlan {
  day: StoredDay | null;
  /** Null lists the customers that have no route. */
  route: { id: string; name: string } | null;
  stops: Stop[];
  /** The first that is pending. */
  next: Stop | undefined;
}

async function servedOn(db: Db, routeDayId: string): Promise<string[]> {
  const rows = await db
    .selectFrom('documents')
    .select('customerId')
    .where('routeDayId', '=', routeDayId)
    .union(db.selectFrom('payments').select('customerId').where('routeDayId', '=', routeDayId))
    .execute();
  return rows.map(({ customerId }) => customerId);
}

/** The state of each customer that the day has touched. Any other is pending. */
export async function stopStatesOf(db: Db, day: StoredDay | null): Promise<Map<string, StopState>> {
  const states = new Map<string, StopState>();
  if (!day) return states;
  for (const { customerId, status, reason } of day.stops) states.set(customerId, { status, reason, served: false });
  for (const id of await servedOn(db, day.id)) states.set(id, { status: 'visited', reason: null, served: true });
  return states;
}

export const PENDING_STOP: StopState = { status: 'pending', reason: null, served: false };

/** The open day's stops in order, then its sales off the route. Before the day starts, the usual route's stops. */
export async function getRoutePlan(db: Db): Promise<RoutePlan> {
  const day = await findOpenDay(db);
  const routeId = day ? day.routeId : (await getRouteChoice(db)).usualRouteId;
  const route = await db.selectFrom('routes').select(['id', 'name']).where('id', 'is', routeId).executeTakeFirst();
  const customers = db.selectFrom('customers').select(['id', 'name', 'address']).orderBy('stopOrder').orderBy('search');
  const planned = await customers.where('routeId', 'is', routeId).where('active', '=', true).execute();

  const states = await stopStatesOf(db, day);
  const plannedIds = new Set(planned.map(({ id }) => id));
  const extraIds = [...states.keys()].filter((id) => !plannedIds.has(id));
  const extra = await customers.where(isAmong(db, 'id', extraIds)).execute();
  const orders = await waitingOrderCounts(db);
  const drafting = new Set((await listDrafts(db)).map(({ customerId }) => customerId));
  const owing = new Set((day ? await listUnpaidInvoices(db, day.id) : []).map(({ customerId }) => customerId));
  const stops = [...planned, ...extra].map((customer, index) => ({
    ...customer,
    ...(states.get(customer.id) ?? PENDING_STOP),
    position: index < planned.length ? index + 1 : null,
    waitingOrders: orders.get(customer.id) ?? 0,
    hasDraft: drafting.has(customer.id),
    hasUnpaid: owing.has(customer.id),
  }));
  return { day, route: route ?? null, stops, next: stops.find(({ status }) => status === 'pending') };
}

/** Records that a stop was skipped, or visited without a sale. "pending" takes either back. */
export function markStop(
  { database }: DataContext,
  customerId: string,
  status: StopState['status'],
  reason = '',
): Promise<void> {
  return database.write(async (tx) => {
    const day = await requireOpenDay(tx);
    if (status === 'skipped' && reason.trim() === '') throw new RuleError('Say why you are skipping it', 'reason');
    if ((await servedOn(tx, day.id)).includes(customerId)) {
      throw new RuleError('This stop has a sale or a payment today, so it stays visited');
    }
    const stops = day.stops.filter((stop) => stop.customerId !== customerId);
    if (status !== 'pending') stops.push({ customerId, status, reason: reason.trim() || null });
    await reviseActivity(tx, 'routeDays', day, { stops });
  });
}
