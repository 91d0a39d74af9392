import { Decimal, centsToDecimal } from './decimal';

function asDollars(decimal: string): string {
  const [whole = '', fraction = ''] = decimal.replace('-', '').split('.');
  const sign = decimal.startsWith('-') ? '−' : '';
  return `${sign}$${whole.replace(/\B(?=(\d{3})+$)/g, ',')}.${fraction.padEnd(2, '0')}`;
}

/** -123450 → "−$1,234.50" */
export function formatCents(cents: number): string {
  return asDollars(centsToDecimal(cents));
}

/** Keeps every decimal that a unit price has, so that quantity × price visibly gives the line total. */
export function formatPrice(price: string): string {
  return asDollars(Decimal(price).toFixed());
}
