import { type DocumentLine, RETURN_REASON_LABELS, formatPrice, priceReason } from '@route-sales/core';

/** "$2.189 less 5%" */
export function netPriceText({ unitPrice, discountPct }: DocumentLine): string {
  return discountPct === '0' ? formatPrice(unitPrice) : `${formatPrice(unitPrice)} less ${discountPct}%`;
}

export function reasonText({ returnReason }: DocumentLine): string | null {
  return returnReason ? RETURN_REASON_LABELS[returnReason] : null;
}

/** What a line says under its name: its price and why, or its code when prices are hidden. */
export function lineFacts(line: DocumentLine, showPrices: boolean): (string | null)[] {
  if (!showPrices) return [line.itemCode, reasonText(line)];
  const price = line.discountPct === '0' ? `${netPriceText(line)} each` : netPriceText(line);
  const asInvoiced = line.returnReason !== undefined && line.sourceLineNo !== undefined;
  return [price, asInvoiced ? 'As invoiced' : priceReason(line), reasonText(line)];
}
