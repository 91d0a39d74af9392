import { z } from 'zod';

import { centsField, idField, instantField, localDateField, revisionField, textField } from './fields';
import { ledgerEntrySchema } from './ledgerEntry';

export const PAYMENT_METHOD_LABELS = {
  cash: 'Cash',
  check: 'Check',
  card: 'Card',
  account: 'On account',
  credit: 'Credit applied',
} as const;

export const paymentSchema = z.object({
  id: idField,
  revision: revisionField,
  customerId: idField,
  /** The invoice in hand when the payment was taken, if there was one. */
  documentId: idField.nullable(),
  routeDayId: idField,
  userId: idField,
  createdAt: instantField,
  localDate: localDateField,
  /**
   * "account" only records that an invoice was charged. "credit" has an amount of 0, and its allocations set a
   * return or an overpayment against invoices.
   */
  method: z.enum(['cash', 'check', 'card', 'account', 'credit']),
  status: z.enum(['pending', 'approved', 'declined', 'voided']),
  /** The money kept. Negative for a refund or a reversal. */
  amountCents: centsField,
  tenderedCents: centsField.nullable(),
  checkNo: textField('code').nullable(),
  cardRef: textField('code').nullable(),
  reversesPaymentId: idField.nullable(),
  /** How much each open entry goes down by: positive for an invoice paid, negative for a credit used up. */
  allocations: z.array(ledgerEntrySchema.extend({ cents: centsField })).max(1_000),
});

export type Payment = z.infer<typeof paymentSchema>;
export type PaymentMethod = Payment['method'];

export function isMoney(method: PaymentMethod): boolean {
  return method === 'cash' || method === 'check' || method === 'card';
}
