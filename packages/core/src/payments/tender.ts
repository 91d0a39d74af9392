import { z } from 'zod';

import type { Payment } from '../records/payment';

/** A cash payment is the cash kept. Handing over less than the amount makes it a partial payment. */
export function cashKeptCents(amountCents: number, tenderedCents: number | null): number {
  return Math.min(amountCents, tenderedCents ?? amountCents);
}

export function changeCents({ amountCents, tenderedCents }: Pick<Payment, 'amountCents' | 'tenderedCents'>): number {
  return tenderedCents === null ? 0 : Math.max(0, tenderedCents - amountCents);
}

const BILLS_CENTS = [500, 1_000, 2_000, 5_000, 10_000];

/** The round sums that a customer is likely to hand over, smallest first. */
export function likelyTendersCents(amountCents: number): number[] {
  const roundedUp = BILLS_CENTS.map((bill) => Math.ceil(amountCents / bill) * bill);
  return [...new Set(roundedUp)].filter((cents) => cents > amountCents).slice(0, 3);
}

/** Too short to hold a card number, which must never be stored. */
export const approvalCodeEntry = z
  .string()
  .trim()
  .toUpperCase()
  .min(1, 'Approval code is required')
  .regex(/^[A-Z0-9]{0,10}$/, 'Use up to 10 letters or digits from the slip. Never type the card number.');
