import { type SalesDocument, shareOf, sumCents } from '@route-sales/core';
import { type SqlBool, sql } from 'kysely';

import { accountOf } from '@/features/records/data/accounts';
import type { Db } from '@/services/database/database';

import type { StoredPayment } from './paymentRecords';

export interface UnpaidInvoice extends Pick<
  SalesDocument,
  'id' | 'type' | 'number' | 'customerId' | 'customerName' | 'totalCents'
> {
  /** The part that is neither paid nor charged. */
  unpaidCents: number;
}

/** Every payment taken for or set against a document, whatever its status, oldest first. See `shareOf`. */
export function paymentsOfDocument(db: Db, documentId: string): Promise<StoredPayment[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', (eb) => eb.selectFrom('documents').select('customerId').where('id', '=', documentId))
    .where((eb) => eb.or([eb('documentId', '=', documentId), sql<SqlBool>`instr(allocations, ${documentId}) > 0`]))
    .orderBy('createdAt')
    .orderBy(sql`rowid`)
    .execute();
}

/** What is still owed on an invoice, whether or not it was charged on account. 0 for anything else. */
export async function amountDueCents(db: Db, document: Pick<SalesDocument, 'id' | 'customerId'>): Promise<number> {
  const open = (await accountOf(db, document.customerId)).find((entry) => entry.id === document.id);
  return open?.kind === 'invoice' ? Math.max(0, open.cents) : 0;
}

/** How much of an invoice has been charged on account. */
export async function chargedCents(db: Db, invoice: Pick<SalesDocument, 'id' | 'customerId'>): Promise<number> {
  const charges = await db
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', invoice.customerId)
    .where('documentId', '=', invoice.id)
    .where('method', '=', 'account')
    .where('status', '=', 'approved')
    .execute();
  return sumCents(charges, (charge) => shareOf(charge, invoice.id));
}

/** A day's invoices that were neither paid nor charged in full, for all customers or for one. */
export async function listUnpaidInvoices(db: Db, routeDayId: string, customerId?: string): Promise<UnpaidInvoice[]> {
  const invoices = await db
    .selectFrom('documents')
    .select(['id', 'type', 'number', 'customerId', 'customerName', 'totalCents'])
    .where('routeDayId', '=', routeDayId)
    .where('type', '=', 'invoice')
    .where('status', '=', 'finalized')
    .$if(customerId !== undefined, (query) => query.where('customerId', '=', customerId ?? ''))
    .orderBy('createdAt')
    .execute();
  const openCents = new Map<string, number>();
  for (const id of new Set(invoices.map((invoice) => invoice.customerId))) {
    for (const entry of await accountOf(db, id)) openCents.set(entry.id, entry.cents);
  }
  const unpaid: UnpaidInvoice[] = [];
  for (const invoice of invoices) {
    const dueCents = openCents.get(invoice.id) ?? 0;
    const unpaidCents = dueCents > 0 ? dueCents - (await chargedCents(db, invoice)) : 0;
    if (unpaidCents > 0) unpaid.push({ ...invoice, unpaidCents });
  }
  return unpaid;
}
