import { z } from 'zod';

import { amountEntry } from '../money/entry';
import { formatCents } from '../money/format';
import type { Settlement } from '../records/routeDay';

/** The driver's count, as typed. */
export const countsEntry = z.object({
  countedCashCents: amountEntry('Counted cash', 'zeroOrMore'),
  countedChecksCents: amountEntry('Counted checks', 'zeroOrMore'),
});

export type Counts = z.output<typeof countsEntry>;
export type Expected = Pick<Settlement, 'expectedCashCents' | 'expectedChecksCents'>;

/** Negative when money is missing. */
export interface Variances {
  cashCents: number;
  checksCents: number;
  totalCents: number;
}

export function variancesOf(figures: Expected & Counts): Variances {
  const cashCents = figures.countedCashCents - figures.expectedCashCents;
  const checksCents = figures.countedChecksCents - figures.expectedChecksCents;
  return { cashCents, checksCents, totalCents: cashCents + checksCents };
}

export function settlementOf(expected: Expected, counts: Counts, settledAt: Date): Settlement {
  const { expectedCashCents, expectedChecksCents } = expected;
  const figures = { expectedCashCents, expectedChecksCents, ...counts };
  return { ...figures, settledAt: settledAt.toISOString(), varianceCents: variancesOf(figures).totalCents };
}

/** -200 → "$2.00 short" */
export function describeVariance(cents: number): string {
  return cents === 0 ? 'Balanced' : `${formatCents(Math.abs(cents))} ${cents < 0 ? 'short' : 'over'}`;
}
