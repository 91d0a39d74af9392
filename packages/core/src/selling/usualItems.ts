import { Decimal } from '../money/decimal';
import type { DocumentLine, SalesDocument } from '../records/document';

export interface UsualItem {
  itemId: string;
  lastQty: string;
  lastDate: string;
  timesBought: number;
}

/** The quantity of each item, in the order of the lines. */
export function quantitiesByItem(lines: readonly Pick<DocumentLine, 'itemId' | 'qty'>[]): Map<string, string> {
  const quantities = new Map<string, string>();
  for (const { itemId, qty } of lines) {
    const earlier = quantities.get(itemId);
    quantities.set(itemId, earlier ? Decimal(earlier).plus(qty).toFixed() : qty);
  }
  return quantities;
}

/** What a customer buys, the most often bought first. `sales` are newest first. */
export function usualItemsOf(sales: readonly Pick<SalesDocument, 'lines' | 'localDate'>[]): UsualItem[] {
  const usual = new Map<string, UsualItem>();
  for (const { lines, localDate } of sales) {
    for (const [itemId, qty] of quantitiesByItem(lines)) {
      const known = usual.get(itemId);
      if (known) known.timesBought += 1;
      else usual.set(itemId, { itemId, lastQty: qty, lastDate: localDate, timesBought: 1 });
    }
  }
  return [...usual.values()].sort((a, b) => b.timesBought - a.timesBought);
}
