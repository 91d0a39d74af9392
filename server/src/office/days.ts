import { type OfficeDay, type OfficeDocument, type OfficePage, dayTotals, unpaidCentsOf } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '../database/store';
import { loadAccounts } from '../records/accounts';
import { mapPage, readPage } from './paging';

export interface DaySearch {
  page: number;
  routeId?: string;
  id?: string;
}

/** Newest first. The figures count what has synced so far; a settlement is as the device froze it. */
export async function listDays(db: Db, { page, routeId, id }: DaySearch): Promise<OfficePage<OfficeDay>> {
  let query = db
    .selectFrom('routeDays')
    .leftJoin('routes', 'routes.id', 'routeDays.routeId')
    .leftJoin('users', 'users.id', 'routeDays.userId')
    .select(['routeDays.id', 'localDate', 'openingCashCents', 'status', 'settlement'])
    .select(['routes.name as routeName', 'users.email as driver'])
    .orderBy('localDate', 'desc')
    .orderBy('openedAt', 'desc')
    .orderBy('routeDays.id');
  if (routeId) query = query.where('routeDays.routeId', '=', routeId);
  if (id) query = query.where('routeDays.id', '=', id);
  const days = await readPage(query, page);

  const onTheseDays = isAmong(
    db,
    'routeDayId',
    days.rows.map((day) => day.id),
  );
  const documents = await db
    .selectFrom('documents')
    .select(['routeDayId', 'type', 'status', 'totalCents'])
    .where(onTheseDays)
    .execute();
  const payments = await db
    .selectFrom('payments')
    .select(['routeDayId', 'method', 'status', 'amountCents'])
    .where(onTheseDays)
    .execute();
  return mapPage(days, (day) => {
    const onDay = (record: { routeDayId: string }): boolean => record.routeDayId === day.id;
    return { ...day, totals: dayTotals(day, documents.filter(onDay), payments.filter(onDay)) };
  });
}

/** In the order written. */
export async function documentsOfDay(db: Db, routeDayId: string, page: number): Promise<OfficePage<OfficeDocument>> {
  const documents = await readPage(
    db
      .selectFrom('documents')
      .select(['id', 'type', 'number', 'status', 'customerId', 'customerName', 'totalCents', 'lines'])
      .where('routeDayId', '=', routeDayId)
      .orderBy('createdAt')
      .orderBy('id'),
    page,
  );
  const customerIds = documents.rows.map((document) => document.customerId);
  const documentIds = documents.rows.map((document) => document.id);
  const accounts = await loadAccounts(db, customerIds);
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where(isAmong(db, 'customerId', customerIds))
    .where(isAmong(db, 'documentId', documentIds))
    .execute();
  return mapPage(documents, ({ lines, customerId, ...document }) => ({
    ...document,
    overridden: lines.some((line) => line.priceSource === 'override'),
    unpaidCents: unpaidCentsOf(document.id, accounts.get(customerId) ?? [], payments),
  }));
}
