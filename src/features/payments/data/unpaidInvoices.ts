import { type SalesDocument, accountWith, unpaidCentsOf } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '@/services/database/database';

export interface UnpaidInvoice extends Pick<
  SalesDocument,
  'id' | 'type' | 'number' | 'customerId' | 'customerName' | 'totalCents'
> {
  /** The part that is neither paid nor charged. */
  unpaidCents: number;
}

/**
 * The open day's invoices that are neither paid nor charged, for all customers or for one. Whatever this device has
 * set against them is on the same day, so it reads that day's ledger rows alone and not each customer's whole history.
 */
export async function listUnpaidInvoices(db: Db, openDayId: string, customerId?: string): Promise<UnpaidInvoice[]> {
  const ofTheDay = customerId === undefined ? { routeDayId: openDayId } : { routeDayId: openDayId, customerId };
  const invoices = await db
    .selectFrom('documents')
    .select(['id', 'type', 'number', 'customerId', 'customerName', 'totalCents'])
    .where((eb) => eb.and({ ...ofTheDay, type: 'invoice', status: 'finalized' }))
    .orderBy('createdAt')
    .execute();
  if (invoices.length === 0) return [];
  const payments = await db
    .selectFrom('payments')
    .selectAll()
    .where((eb) => eb.and(ofTheDay))
    .execute();
  const recordIds = [...invoices, ...payments].map((record) => record.id);
  const customerIds = invoices.map((invoice) => invoice.customerId);
  const ledger = await db
    .selectFrom('ledger')
    .select(['entries', 'counted'])
    .where(isAmong(db, 'id', recordIds))
    .execute();
  const downloaded = await db
    .selectFrom('accounts')
    .select('entries')
    .where(isAmong(db, 'customerId', customerIds))
    .execute();

  const open = accountWith(
    downloaded.flatMap((account) => account.entries),
    ledger.map(({ entries, counted }) => ({ postings: entries, counted })),
  );
  return invoices
    .map((invoice) => ({ ...invoice, unpaidCents: unpaidCentsOf(invoice.id, open, payments) }))
    .filter((invoice) => invoice.unpaidCents > 0);
}
