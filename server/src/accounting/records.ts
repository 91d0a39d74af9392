import {
  type Payment,
  PAYMENT_METHOD_LABELS,
  type SalesDocument,
  documentSchema,
  documentTitle,
  formatCents,
} from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '../database/store';

export type Transaction = SalesDocument | Payment;

const DOCUMENT_COLUMNS = documentSchema.omit({ signature: true }).keyof().options;

export async function loadDocuments(db: Db, ids: readonly string[]): Promise<SalesDocument[]> {
  const rows = await db
    .selectFrom('documents')
    .select(DOCUMENT_COLUMNS)
    .where(isAmong(db, 'id', ids))
    .execute();
  return rows.map((row) => ({ ...row, signature: null }));
}

export function loadPayments(db: Db, ids: readonly string[]): Promise<Payment[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where(isAmong(db, 'id', ids))
    .execute();
}

export async function loadTransactions(db: Db, ids: readonly string[]): Promise<Transaction[]> {
  return [...(await loadDocuments(db, ids)), ...(await loadPayments(db, ids))];
}

/** The id under which the server keeps each of these records, which differs for one that two devices both made. */
export async function resolveAliases(db: Db, ids: readonly string[]): Promise<Map<string, string>> {
  const aliases = await db
    .selectFrom('aliases')
    .select(['id', 'targetId'])
    .where(isAmong(db, 'id', ids))
    .execute();
  return new Map([
    ...ids.map((id) => [id, id] as const),
    ...aliases.map(({ id, targetId }) => [id, targetId] as const),
  ]);
}

export function transactionTitle(record: Transaction): string {
  if (!('method' in record)) return documentTitle(record);
  const method = PAYMENT_METHOD_LABELS[record.method];
  if (record.method === 'credit') return record.reversesPaymentId ? 'Reversal of a credit' : method;
  const what = record.reversesPaymentId ? 'reversal' : record.amountCents < 0 ? 'refund' : 'payment';
  return `${method} ${what} of ${formatCents(Math.abs(record.amountCents))}`;
}
