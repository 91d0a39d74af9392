import { RuleError } from '../errors';
import { Decimal, sumCents } from '../money/decimal';
import { AMOUNT_LIMIT_CENTS, MAX_DOCUMENT_LINES } from '../money/entry';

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

const ZERO = Decimal(0);
const HUNDRED = Decimal(100);
/** A few quantities and discounts make up most lines, and working one out is most of a line's arithmetic. */
const knownPercents = new Map<string, Decimal>();

function wholeCents(cents: Decimal): number {
  return Number(cents.toFixed(0, Decimal.roundHalfUp));
}

/** Quantity × the percent that is kept. Times a price in dollars, it is in cents. */
function chargedPercent(qty: string, discountPct: string): Decimal {
  const [quantity, discount] = [Decimal(qty), Decimal(discountPct)];
  if (quantity.lte(ZERO)) throw new RuleError('Quantity must be more than 0', 'qty');
  if (discount.lt(ZERO) || discount.gt(HUNDRED)) {
    throw new RuleError('Discount must be between 0 and 100', 'discountPct');
  }
  return quantity.times(HUNDRED.minus(discount));
}

export function lineTotalCents({ qty, unitPrice, discountPct }: LineAmounts): number {
  const key = `${qty} ${discountPct}`;
  const charged = knownPercents.get(key) ?? chargedPercent(qty, discountPct);
  if (knownPercents.size < 1_000) knownPercents.set(key, charged);
  const cents = charged.times(unitPrice);
  if (unitPrice.startsWith('-') && Decimal(unitPrice).lt(ZERO))
    throw new RuleError('Price must be 0 or more', 'unitPrice');
  return wholeCents(cents);
}

/** Tax is rounded once per document, and once per member of a tax group. Pass no rates for an exempt customer. */
export function documentTotals(
  lines: readonly { lineTotalCents: number; taxable: boolean }[],
  taxRates: readonly string[],
): DocumentTotals {
  if (lines.length > MAX_DOCUMENT_LINES) throw new RuleError('A document can have at most 1,000 lines');
  const subtotalCents = sumCents(lines, (line) => line.lineTotalCents);
  const taxableCents = sumCents(lines, (line) => (line.taxable ? line.lineTotalCents : 0));
  const taxCents = sumCents(taxRates, (rate) => wholeCents(Decimal(rate).times(taxableCents)));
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
