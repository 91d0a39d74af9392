import { accountWith, shareOf, sumCents } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { UnpaidInvoice } from '@/features/payments/data/documentPayments';
import type { Db } from '@/services/database/database';

/**
 * The open day's invoices that are neither paid nor charged. Whatever this device has set against them is on the same
 * day, so it reads that day's ledger rows alone and not each customer's whole history.
 */
export async function unpaidOnOpenDay(db: Db, routeDayId: string): Promise<UnpaidInvoice[]> {
  const invoices = await db
    .selectFrom('documents')
    .select(['id', 'type', 'number', 'customerId', 'customerName', 'totalCents'])
    .where('routeDayId', '=', routeDayId)
    .where('type', '=', 'invoice')
    .where('status', '=', 'finalized')
    .orderBy('createdAt')
    .execute();
  const payments = await db.selectFrom('payments').selectAll().where('routeDayId', '=', routeDayId).execute();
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
  const openCents = new Map(open.map((entry) => [entry.id, entry.cents]));
  const charges = payments.filter((payment) => payment.method === 'account' && payment.status === 'approved');
  return invoices.flatMap((invoice) => {
    const unpaidCents = (openCents.get(invoice.id) ?? 0) - sumCents(charges, (charge) => shareOf(charge, invoice.id));
    return unpaidCents > 0 ? [{ ...invoice, unpaidCents }] : [];
  });
}
