import type { DocumentType } from '@route-sales/core';

import { type Transaction, transactionTitle } from '../records';
import type { TransactionRow, TxnType } from './tables';
import { LIMITS, fitText } from './wire/text';

const DOCUMENT_TYPES: Record<DocumentType, TxnType> = { order: 'SalesOrder', invoice: 'Invoice', return: 'CreditMemo' };
const PREFIX_LENGTH = 'R07-'.length;

/** The numbers that phones give documents, and that the link gives payments. */
export const OUR_NUMBER = /^([A-Z0-9]{3}-R?\d+|RS-[\dA-F]{8})$/;

/** What a record should look like in QuickBooks. */
export interface Expected extends Pick<TransactionRow, 'id' | 'type' | 'refNumber' | 'date' | 'cents'> {
  title: string;
  /** Null until the customer is linked. */
  customerRef: string | null;
  customerName: string;
}

function shapeOf(record: Transaction): Pick<Expected, 'type' | 'refNumber' | 'cents'> {
  if (!('method' in record)) {
    const { number, type, totalCents } = record;
    const refNumber =
      number.slice(0, PREFIX_LENGTH) + number.slice(PREFIX_LENGTH).slice(PREFIX_LENGTH - LIMITS.refNumber);
    return { type: DOCUMENT_TYPES[type], refNumber, cents: totalCents };
  }
  // Money that goes back to the customer is a check against receivables, which raises the balance again.
  const paidOut = record.amountCents < 0;
  const ownNumber = paidOut ? '' : fitText(record.checkNo ?? record.cardRef, LIMITS.paymentRefNumber);
  return {
    type: paidOut ? 'Check' : 'ReceivePayment',
    refNumber: ownNumber || `RS-${record.id.slice(-8).toUpperCase()}`,
    cents: Math.abs(record.amountCents),
  };
}

export function expectedOf(record: Transaction, customer?: { name: string; externalRef: string | null }): Expected {
  return {
    ...shapeOf(record),
    id: record.id,
    title: transactionTitle(record),
    date: record.localDate,
    customerRef: customer?.externalRef ?? null,
    customerName: customer?.name ?? '',
  };
}
