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

export function isBalanced({ cashCents, checksCents }: Variances): boolean {
  return cashCents === 0 && checksCents === 0;
}

/** "$2.00 short". When cash and checks cancel out it names the one that is short, so that neither hides the other. */
export function describeVariance(variances: Variances): string {
  if (isBalanced(variances)) return 'Balanced';
  const { cashCents, totalCents } = variances;
  if (totalCents === 0) return `${cashCents < 0 ? 'Cash' : 'Checks'} ${formatCents(Math.abs(cashCents))} short`;
  return `${formatCents(Math.abs(totalCents))} ${totalCents < 0 ? 'short' : 'over'}`;
}
