import { type DocumentTotals, documentTotals, lineTotalCents } from './totals';
import { type PriceInputs, type UnitPrice, resolveUnitPrice } from './unitPrice';

export interface LineToPrice extends PriceInputs {
  qty: string;
  discountPct: string;
  taxable: boolean;
}

export interface DocumentToPrice {
  /** Fractions; more than one only for a tax group. */
  taxRates: readonly string[];
  customerTaxable: boolean;
  lines: readonly LineToPrice[];
}

export interface PricedLine extends UnitPrice {
  qty: string;
  discountPct: string;
  taxable: boolean;
  lineTotalCents: number;
}

export interface PricedDocument extends DocumentTotals {
  lines: PricedLine[];
}

function priceLine(line: LineToPrice): PricedLine {
  const priced = { ...resolveUnitPrice(line), qty: line.qty, discountPct: line.discountPct, taxable: line.taxable };
  return { ...priced, lineTotalCents: lineTotalCents(priced) };
}

export function priceDocument({ taxRates, customerTaxable, lines }: DocumentToPrice): PricedDocument {
  const priced = lines.map(priceLine);
  return { lines: priced, ...documentTotals(priced, customerTaxable ? taxRates : []) };
}
