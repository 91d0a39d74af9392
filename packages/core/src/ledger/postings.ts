import { sumCents } from '../money/decimal';
import type { SalesDocument } from '../records/document';
import type { LedgerEntry } from '../records/ledgerEntry';
import type { Customer } from '../records/master';
import { type Payment, isMoney } from '../records/payment';

export function negated(entries: readonly LedgerEntry[]): LedgerEntry[] {
  return entries.map((entry) => ({ ...entry, cents: -entry.cents }));
}

function withoutZeros(entries: LedgerEntry[]): LedgerEntry[] {
  return entries.filter((entry) => entry.cents !== 0);
}

export function openingPostings({
  id,
  openingBalanceCents,
}: Pick<Customer, 'id' | 'openingBalanceCents'>): LedgerEntry[] {
  return withoutZeros([{ id, kind: 'opening', number: '', date: null, dueDate: null, cents: openingBalanceCents }]);
}

/** What a document adds to its customer's account. Orders and voids add nothing. */
export function documentPostings(
  document: Pick<SalesDocument, 'id' | 'type' | 'status' | 'number' | 'localDate' | 'dueDate' | 'totalCents'>,
): LedgerEntry[] {
  const { id, type, status, number, localDate, dueDate, totalCents } = document;
  if (type === 'order' || status === 'voided') return [];
  return withoutZeros([
    { id, kind: type, number, date: localDate, dueDate, cents: type === 'invoice' ? totalCents : -totalCents },
  ]);
}

/** What a payment adds to its customer's account. The part that it does not allocate stays open as credit. */
export function paymentPostings(payment: Payment): LedgerEntry[] {
  if (payment.status !== 'approved' || payment.method === 'account') return [];
  const moneyCents = isMoney(payment.method) ? payment.amountCents : 0;
  const unallocated: LedgerEntry = {
    id: payment.reversesPaymentId ?? payment.id,
    kind: 'payment',
    number: '',
    date: payment.localDate,
    dueDate: null,
    cents: sumCents(payment.allocations, (allocation) => allocation.cents) - moneyCents,
  };
  return withoutZeros([...negated(payment.allocations), unallocated]);
}

export function postingsOf(record: SalesDocument | Payment): LedgerEntry[] {
  return 'method' in record ? paymentPostings(record) : documentPostings(record);
}
