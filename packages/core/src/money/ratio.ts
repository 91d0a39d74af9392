import { Decimal } from './decimal';

/** An exact number in whole parts. It multiplies and rounds several times faster than a `Decimal`. */
export interface Ratio {
  readonly numerator: bigint;
  readonly denominator: bigint;
}

const PLAIN_DECIMAL = /^\d+(?:\.\d+)?$/;
/** Most lines repeat the quantities, discounts and prices of others, and reading them is most of the arithmetic. */
const knownRatios = new Map<string, Ratio>();
const MAX_KNOWN_RATIOS = 1_000;

function readRatio(decimal: string): Ratio {
  const plain = PLAIN_DECIMAL.test(decimal) ? decimal : Decimal(decimal).toFixed();
  const point = plain.indexOf('.');
  if (point < 0) return { numerator: BigInt(plain), denominator: 1n };
  let denominator = 1n;
  for (let place = point + 1; place < plain.length; place++) denominator *= 10n;
  return { numerator: BigInt(plain.slice(0, point) + plain.slice(point + 1)), denominator };
}

/** "12.5" → 125 / 10 */
export function ratioOf(decimal: string): Ratio {
  let ratio = knownRatios.get(decimal);
  if (ratio) return ratio;
  ratio = readRatio(decimal);
  if (knownRatios.size < MAX_KNOWN_RATIOS) knownRatios.set(decimal, ratio);
  return ratio;
}

/** The nearest whole number to a quotient of 0 or more. Halves go up. */
export function roundedQuotient(numerator: bigint, denominator: bigint): number {
  return Number((numerator + denominator / 2n) / denominator);
}
