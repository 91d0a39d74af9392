import { formatCents } from '../money/format';

export const CREDIT_LIMIT_EXCEEDED = 'Credit limit exceeded';

export interface CreditCheck {
  /** 0 means no limit. */
  creditLimitCents: number;
  /** The balance without the amount being charged, so that an invoice counts once. */
  balanceCents: number;
  chargeCents: number;
}

/** How much of a charge the limit does not allow. The charge passes when this is 0. */
export function overLimitCents({ creditLimitCents, balanceCents, chargeCents }: CreditCheck): number {
  if (creditLimitCents === 0) return 0;
  return Math.min(chargeCents, Math.max(0, balanceCents + chargeCents - creditLimitCents));
}

/** Null when there is no limit. */
export function availableCreditCents(creditLimitCents: number, balanceCents: number): number | null {
  return creditLimitCents === 0 ? null : Math.max(0, creditLimitCents - balanceCents);
}

export function formatCreditLimit(creditLimitCents: number): string {
  return creditLimitCents === 0 ? 'No limit' : formatCents(creditLimitCents);
}
