import { RuleError } from '../errors';
import { sumCents } from '../money/decimal';
import { AMOUNT_LIMIT_CENTS, MAX_DOCUMENT_LINES } from '../money/entry';
import { ratioOf, roundedQuotient } from '../money/ratio';

export interface LineAmounts {
  qty: string;
  unitPrice: string;
  discountPct: string;
}

export interface DocumentTotals {
  subtotalCents: number;
  taxCents: number;
  totalCents: number;
}

export function lineTotalCents({ qty, unitPrice, discountPct }: LineAmounts): number {
  const quantity = ratioOf(qty);
  if (quantity.numerator <= 0n) throw new RuleError('Quantity must be more than 0', 'qty');
  const discount = ratioOf(discountPct);
  const keptPercent = 100n * discount.denominator - discount.numerator;
  if (discount.numerator < 0n || keptPercent < 0n) {
    throw new RuleError('Discount must be between 0 and 100', 'discountPct');
  }
  const price = ratioOf(unitPrice);
  if (price.numerator < 0n) throw new RuleError('Price must be 0 or more', 'unitPrice');
  // A percent of a price in dollars is in cents.
  return roundedQuotient(
    quantity.numerator * keptPercent * price.numerator,
    quantity.denominator * discount.denominator * price.denominator,
  );
}

function taxOn(cents: number, rate: string): number {
  const { numerator, denominator } = ratioOf(rate);
  return roundedQuotient(BigInt(cents) * numerator, denominator);
}

/** Tax is rounded once per document, and once per member of a tax group. Pass no rates for an exempt customer. */
export function documentTotals(
  lines: readonly { lineTotalCents: number; taxable: boolean }[],
  taxRates: readonly string[],
): DocumentTotals {
  if (lines.length > MAX_DOCUMENT_LINES) throw new RuleError('A document can have at most 1,000 lines');
  const subtotalCents = sumCents(lines, (line) => line.lineTotalCents);
  const taxableCents = sumCents(lines, (line) => (line.taxable ? line.lineTotalCents : 0));
  const taxCents = sumCents(taxRates, (rate) => taxOn(taxableCents, rate));
  const totalCents = subtotalCents + taxCents;
  if (totalCents >= AMOUNT_LIMIT_CENTS) throw new RuleError('A document must total less than 100,000,000');
  return { subtotalCents, taxCents, totalCents };
}

/** The rates that a customer pays: none when exempt, else its own, else the company's. */
export function taxRatesFor(
  customer: { taxable: boolean; taxRates: readonly string[] | null },
  companyRate: string,
): string[] {
  return customer.taxable ? [...(customer.taxRates ?? [companyRate])] : [];
}
