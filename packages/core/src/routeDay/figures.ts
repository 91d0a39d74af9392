import { z } from 'zod';

import { sumCents } from '../money/decimal';
import type { DocumentType, SalesDocument } from '../records/document';
import type { Payment, PaymentMethod } from '../records/payment';
import type { RouteDay } from '../records/routeDay';

const tallySchema = z.object({ count: z.int(), cents: z.int() });

export const dayTotalsSchema = z.object({
  /** With tax. Returns are positive here. */
  sales: z.object({ invoice: tallySchema, order: tallySchema, return: tallySchema }),
  /** Invoices less returns. An order is not a sale until it is delivered. */
  netSalesCents: z.int(),
  voidedCount: z.int(),
  /** Net of refunds and reversals. */
  collections: z.object({ cash: tallySchema, check: tallySchema, card: tallySchema }),
  collectedCents: z.int(),
  /** Charged, which is not money. */
  onAccount: tallySchema,
  expectedCashCents: z.int(),
  expectedChecksCents: z.int(),
});

export type Tally = z.infer<typeof tallySchema>;
export type DayTotals = z.infer<typeof dayTotalsSchema>;
export type CountedDocument = Pick<SalesDocument, 'type' | 'status' | 'totalCents'>;
export type CountedPayment = Pick<Payment, 'method' | 'status' | 'amountCents'>;

/** A route day's figures, from all of its documents and payments. Only finalized and approved ones count. */
export function dayTotals(
  { openingCashCents }: Pick<RouteDay, 'openingCashCents'>,
  documents: readonly CountedDocument[],
  payments: readonly CountedPayment[],
): DayTotals {
  function sold(type: DocumentType): Tally {
    const counted = documents.filter((document) => document.type === type && document.status === 'finalized');
    return { count: counted.length, cents: sumCents(counted, (document) => document.totalCents) };
  }
  function taken(method: PaymentMethod): Tally {
    const counted = payments.filter((payment) => payment.method === method && payment.status === 'approved');
    return { count: counted.length, cents: sumCents(counted, (payment) => payment.amountCents) };
  }
  const sales = { invoice: sold('invoice'), order: sold('order'), return: sold('return') };
  const collections = { cash: taken('cash'), check: taken('check'), card: taken('card') };
  return {
    sales,
    netSalesCents: sales.invoice.cents - sales.return.cents,
    voidedCount: documents.filter((document) => document.status === 'voided').length,
    collections,
    collectedCents: sumCents(Object.values(collections), (tally) => tally.cents),
    onAccount: taken('account'),
    expectedCashCents: openingCashCents + collections.cash.cents,
    expectedChecksCents: collections.check.cents,
  };
}
