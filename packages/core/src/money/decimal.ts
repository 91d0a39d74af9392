import Big from 'big.js';

/** A constructor of our own, so that its settings reach no other user of big.js. */
export const Decimal = Big();
export type Decimal = Big;

/** Rounds an amount in dollars to whole cents, halves away from zero. */
export function toCents(amount: Decimal | string): number {
  // Adding zero turns a negative zero into zero.
  return Number(Decimal(amount).times(100).toFixed(0, Decimal.roundHalfUp)) + 0;
}

/** 1234 → "12.34" */
export function centsToDecimal(cents: number): string {
  return Decimal(cents).times('0.01').toFixed(2);
}

/** "8.25" → "0.0825" */
export function percentToFraction(percent: string): string {
  return Decimal(percent).times('0.01').toFixed();
}

/** "0.0825" → "8.25" */
export function fractionToPercent(fraction: string): string {
  return Decimal(fraction).times(100).toFixed();
}

export function sumCents<T>(values: readonly T[], centsOf: (value: T) => number): number {
  return values.reduce((sum, value) => sum + centsOf(value), 0);
}
