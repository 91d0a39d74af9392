import { Decimal } from '../money/decimal';

export const PRICE_SOURCES = ['override', 'customer', 'levelItem', 'level', 'base'] as const;
export type PriceSource = (typeof PRICE_SOURCES)[number];

export interface PriceInputs {
  basePrice: string;
  percentAdjust?: string | null;
  levelPrice?: string | null;
  customerPrice?: string | null;
  overridePrice?: string | null;
}

export interface UnitPrice {
  unitPrice: string;
  priceSource: PriceSource;
  /** The price before any override. */
  listPrice: string;
}

function listPriceOf({ basePrice, percentAdjust, levelPrice, customerPrice }: PriceInputs): [Decimal, PriceSource] {
  if (customerPrice != null) return [Decimal(customerPrice), 'customer'];
  if (levelPrice != null) return [Decimal(levelPrice), 'levelItem'];
  if (percentAdjust == null || Decimal(percentAdjust).eq(0)) return [Decimal(basePrice), 'base'];
  return [Decimal(percentAdjust).plus(100).times('0.01').times(basePrice), 'level'];
}

/** A level price is never rounded: only the line total is. */
export function resolveUnitPrice(inputs: PriceInputs): UnitPrice {
  const [price, source] = listPriceOf(inputs);
  const listPrice = price.toFixed();
  if (inputs.overridePrice == null) return { unitPrice: listPrice, priceSource: source, listPrice };
  return { unitPrice: Decimal(inputs.overridePrice).toFixed(), priceSource: 'override', listPrice };
}
