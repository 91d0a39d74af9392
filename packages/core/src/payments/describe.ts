import type { LedgerEntry } from '../records/ledgerEntry';
import { PAYMENT_METHOD_LABELS, type Payment } from '../records/payment';

export function entryTitle({ kind, number }: Pick<LedgerEntry, 'kind' | 'number'>): string {
  if (kind === 'opening') return 'Opening balance';
  if (kind === 'payment') return 'Earlier payment';
  return `${kind === 'invoice' ? 'Invoice' : 'Return'} ${number}`;
}

/** "Check 1042", "Cash refund", "Card reversal" */
export function paymentTitle(
  payment: Pick<Payment, 'method' | 'amountCents' | 'checkNo' | 'reversesPaymentId'>,
): string {
  const method = [PAYMENT_METHOD_LABELS[payment.method], payment.checkNo].filter(Boolean).join(' ');
  if (payment.reversesPaymentId) return `${method} reversal`;
  return payment.amountCents < 0 ? `${method} refund` : method;
}
