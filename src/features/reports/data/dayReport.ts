import { type DayTotals, type Payment, type RouteDay, RuleError, dayTotals } from '@route-sales/core';

import type { StoredDay } from '@/features/route/data/openDay';
import type { Db } from '@/services/database/database';

import { withoutDismissed } from './withoutDismissed';

export interface DayReport {
  day: StoredDay;
  /** Null for a day on no route. */
  routeName: string | null;
  totals: DayTotals;
}

export interface ListedCheck extends Pick<Payment, 'id' | 'method' | 'checkNo' | 'amountCents' | 'reversesPaymentId'> {
  customerName: string;
}

export type ListedDay = Pick<RouteDay, 'id' | 'localDate' | 'openedAt'> & { routeName: string | null };

export async function dayReport(db: Db, routeDayId: string): Promise<DayReport> {
  const found = await db
    .selectFrom('routeDays')
    .leftJoin('routes', 'routes.id', 'routeDays.routeId')
    .selectAll('routeDays')
    .select('routes.name as routeName')
    .where('routeDays.id', '=', routeDayId)
    .executeTakeFirst();
  if (!found) throw new RuleError('That day is no longer on this device');
  const { routeName, ...day } = found;
  const documents = await db
    .selectFrom('documents')
    .select(['id', 'type', 'status', 'totalCents'])
    .where('routeDayId', '=', routeDayId)
    .execute();
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'method', 'status', 'amountCents'])
    .where('routeDayId', '=', routeDayId)
    .execute();
  const totals = dayTotals(
    day,
    await withoutDismissed(db, 'documents', documents),
    await withoutDismissed(db, 'payments', payments),
  );
  return { day, routeName, totals };
}

/** In the order taken, which is how they lie in the bag. */
export async function checksOfDay(db: Db, routeDayId: string): Promise<ListedCheck[]> {
  const checks = await db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(['payments.id', 'method', 'checkNo', 'amountCents', 'reversesPaymentId', 'customers.name as customerName'])
    .where('routeDayId', '=', routeDayId)
    .where('method', '=', 'check')
    .where('status', '=', 'approved')
    .orderBy('createdAt')
    .execute();
  return withoutDismissed(db, 'payments', checks);
}

/** Newest first. */
export function listDays(db: Db): Promise<ListedDay[]> {
  return db
    .selectFrom('routeDays')
    .leftJoin('routes', 'routes.id', 'routeDays.routeId')
    .select(['routeDays.id', 'localDate', 'openedAt', 'routes.name as routeName'])
    .orderBy('openedAt', 'desc')
    .execute();
}
