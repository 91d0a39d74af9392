import { sumCents } from '../money/decimal';
import { shareOf } from '../payments/allocation';
import type { LedgerEntry } from '../records/ledgerEntry';
import type { Payment } from '../records/payment';

/** The part of an invoice that is neither paid nor charged on account. 0 for any other document. */
export function unpaidCentsOf(invoiceId: string, open: readonly LedgerEntry[], payments: readonly Payment[]): number {
  const dueCents = open.find(({ id, kind }) => id === invoiceId && kind === 'invoice')?.cents ?? 0;
  if (dueCents <= 0) return 0;
  const charges = payments.filter(({ method, status }) => method === 'account' && status === 'approved');
  return Math.max(0, dueCents - sumCents(charges, (charge) => shareOf(charge, invoiceId)));
}
