import { type Quote, levelLabelOf, resolveUnitPrice } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '@/services/database/database';

export interface ItemQuote extends Quote {
  active: boolean;
  isSample: boolean;
}

/** Today's price of each item for a customer, by item id. An inactive price level no longer applies. */
export async function quoteItems(
  db: Db,
  customerId: string,
  itemIds: readonly string[],
): Promise<Map<string, ItemQuote>> {
  if (itemIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('items')
    .innerJoin('customers', (join) => join.on('customers.id', '=', customerId))
    .leftJoin('priceLevels', (join) =>
      join.onRef('priceLevels.id', '=', 'customers.priceLevelId').on('priceLevels.active', '=', true),
    )
    .leftJoin('levelPrices', (join) =>
      join.onRef('levelPrices.priceLevelId', '=', 'priceLevels.id').onRef('levelPrices.itemId', '=', 'items.id'),
    )
    .leftJoin('customerPrices', (join) =>
      join.onRef('customerPrices.customerId', '=', 'customers.id').onRef('customerPrices.itemId', '=', 'items.id'),
    )
    .select(['items.id as itemId', 'items.code as itemCode', 'items.name as itemName', 'items.taxable'])
    .select(['items.active', 'items.isSample', 'items.basePrice', 'priceLevels.name as level', 'percentAdjust'])
    .select(['levelPrices.price as levelPrice', 'customerPrices.price as customerPrice'])
    .where(isAmong(db, 'items.id', itemIds))
    .execute();
  return new Map(
    rows.map(({ basePrice, level, percentAdjust, levelPrice, customerPrice, ...item }) => {
      const { listPrice, priceSource } = resolveUnitPrice({ basePrice, percentAdjust, levelPrice, customerPrice });
      const quote: ItemQuote = { ...item, listPrice, listSource: priceSource as Quote['listSource'] };
      if (priceSource === 'levelItem') quote.levelLabel = `${level} price`;
      if (priceSource === 'level' && level && percentAdjust) {
        quote.levelLabel = levelLabelOf({ name: level, percentAdjust });
      }
      return [item.itemId, quote];
    }),
  );
}
