import {
  RECORD_KIND_LABELS,
  type UploadEntry,
  customerSchema,
  documentSchema,
  documentTitle,
  formatCents,
  paymentSchema,
  paymentTitle,
} from '@route-sales/core';

import type { QuarantineRow } from '../database/tables';

const SALE = documentSchema.pick({ type: true, number: true, customerName: true, totalCents: true });
const PAYMENT = paymentSchema.pick({ method: true, amountCents: true, checkNo: true, reversesPaymentId: true });
const NAMED = customerSchema.pick({ name: true });

/** A quarantined record as its driver knows it, so far as it can be read. */
export function describeSent({ kind, sent }: Pick<QuarantineRow, 'kind' | 'sent'>): string {
  const { record } = JSON.parse(sent) as UploadEntry;
  const sale = SALE.safeParse(record).data;
  if (sale) return `${documentTitle(sale)} · ${sale.customerName} · ${formatCents(sale.totalCents)}`;
  const payment = PAYMENT.safeParse(record).data;
  if (payment) return `${paymentTitle(payment)} · ${formatCents(payment.amountCents)}`;
  const named = NAMED.safeParse(record).data;
  return named ? `${RECORD_KIND_LABELS[kind]} ${named.name}` : RECORD_KIND_LABELS[kind];
}
