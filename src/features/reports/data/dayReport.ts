import { type DayTotals, type Payment, type RouteDay, RuleError, dayTotals } from '@route-sales/core';

import { notDismissed } from '@/features/documents/data/dismissed';
import type { StoredDay } from '@/features/route/data/openDay';
import type { Db } from '@/services/database/database';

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
    .where(notDismissed('documents'))
    .where('routeDayId', '=', routeDayId)
    .execute();
  const payments = await db
    .selectFrom('payments')
    .select(['id', 'method', 'status', 'amountCents'])
    .where(notDismissed('payments'))
    .where('routeDayId', '=', routeDayId)
    .execute();
  return { day, routeName, totals: dayTotals(day, documents, payments) };
}

/** In the order taken, which is how they lie in the bag. */
export function checksOfDay(db: Db, routeDayId: string): Promise<ListedCheck[]> {
  return db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(['payments.id', 'method', 'checkNo', 'amountCents', 'reversesPaymentId', 'customers.name as customerName'])
    .where('routeDayId', '=', routeDayId)
    .where('method', '=', 'check')
    .where('status', '=', 'approved')
    .where(notDismissed('payments'))
    .orderBy('createdAt')
    .execute();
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
