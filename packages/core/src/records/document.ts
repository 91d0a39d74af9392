import { z } from 'zod';

import { MAX_DOCUMENT_LINES } from '../money/entry';
import { PRICE_SOURCES } from '../pricing/unitPrice';
import {
  centsField,
  decimalField,
  idField,
  imageField,
  instantField,
  localDateField,
  revisionField,
  taxRatesField,
  textField,
} from './fields';

export const DOCUMENT_TYPE_LABELS = { order: 'Order', invoice: 'Invoice', return: 'Return' } as const;
export const RETURN_REASON_LABELS = {
  stale: 'Stale',
  damaged: 'Damaged',
  resaleable: 'Resaleable',
  error: 'Entered in error',
} as const;

export const documentLineSchema = z.object({
  /** Unique within the document; need not be consecutive. */
  lineNo: z.int32().positive(),
  itemId: idField,
  itemCode: textField('name'),
  itemName: textField('name'),
  qty: decimalField,
  unitPrice: decimalField,
  /** The price before any override. */
  listPrice: decimalField,
  /** "lastPaid" prices a return that has no invoice. */
  priceSource: z.enum([...PRICE_SOURCES, 'lastPaid']),
  discountPct: decimalField,
  taxable: z.boolean(),
  lineTotalCents: centsField.min(0),
  /** The line of the source document that this one delivers or returns. */
  sourceLineNo: z.int32().positive().optional(),
  returnReason: z.enum(['stale', 'damaged', 'resaleable', 'error']).optional(),
});

/** A finalized order, invoice or return. It holds all that is printed, so a reprint never changes. */
export const documentSchema = z.object({
  id: idField,
  revision: revisionField,
  type: z.enum(['order', 'invoice', 'return']),
  number: z.string().regex(/^[A-Z0-9]{3}-R?\d{1,9}$/, 'must look like "R07-12"'),
  status: z.enum(['finalized', 'voided']),
  customerId: idField,
  customerName: textField('name'),
  customerAddress: textField('address'),
  routeDayId: idField,
  userId: idField,
  createdAt: instantField,
  localDate: localDateField,
  terms: textField('code'),
  dueDate: localDateField,
  /** The order that an invoice delivers, or the invoice that a return is against. */
  sourceDocumentId: idField.nullable(),
  /** Why an order will not be delivered. */
  closedReason: textField('note').nullable(),
  poNumber: textField('code').nullable(),
  note: textField('note').nullable(),
  /** Empty when the customer is exempt. */
  taxRates: taxRatesField,
  subtotalCents: centsField.min(0),
  taxCents: centsField.min(0),
  totalCents: centsField.min(0),
  lines: z.array(documentLineSchema).min(1).max(MAX_DOCUMENT_LINES),
  signature: imageField.nullable(),
});

export type DocumentLine = z.infer<typeof documentLineSchema>;
export type SalesDocument = z.infer<typeof documentSchema>;
export type DocumentType = SalesDocument['type'];
export type ReturnReason = keyof typeof RETURN_REASON_LABELS;

export function documentNumber(prefix: string, type: DocumentType, count: number): string {
  return `${prefix}-${type === 'return' ? 'R' : ''}${count}`;
}

/** Orders and invoices share numbers, so the type is always shown: "Invoice R07-1". */
export function documentTitle({ type, number }: Pick<SalesDocument, 'type' | 'number'>): string {
  return `${DOCUMENT_TYPE_LABELS[type]} ${number}`;
}
