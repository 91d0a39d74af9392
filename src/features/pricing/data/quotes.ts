import { type Quote, levelLabelOf, resolveUnitPrice } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';
import { type RawBuilder, sql } from 'kysely';

import type { Db } from '@/services/database/database';

export interface ItemQuote extends Quote {
  active: boolean;
  isSample: boolean;
}

interface PricedRow extends Pick<ItemQuote, 'itemId' | 'itemCode' | 'itemName' | 'taxable' | 'active' | 'isSample'> {
  basePrice: string;
  level: string | null;
  percentAdjust: string | null;
  levelPrice: string | null;
  customerPrice: string | null;
}

function quoteOf({ basePrice, level, percentAdjust, levelPrice, customerPrice, ...item }: PricedRow): ItemQuote {
  const { listPrice, priceSource } = resolveUnitPrice({ basePrice, percentAdjust, levelPrice, customerPrice });
  const quote: ItemQuote = { ...item, listPrice, listSource: priceSource as Quote['listSource'] };
  if (priceSource === 'levelItem') quote.levelLabel = `${level} price`;
  if (priceSource === 'level' && level && percentAdjust) {
    quote.levelLabel = levelLabelOf({ name: level, percentAdjust });
  }
  return quote;
}

/** Today's price for a customer of each item that `items` selects, in its order. An inactive level no longer applies. */
export async function quoteSelected(db: Db, customerId: string, items: RawBuilder<unknown>): Promise<ItemQuote[]> {
  // SQLite never reorders a cross join.
  const { rows } = await sql<PricedRow>`
    select item.id as "itemId", item.code as "itemCode", item.name as "itemName", item.taxable, item.active,
      item."isSample", "basePrice", level.name as level, "percentAdjust", listed.price as "levelPrice",
      special.price as "customerPrice"
    from (${items}) as item
    cross join customers on customers.id = ${customerId}
    left join "priceLevels" as level on level.id = customers."priceLevelId" and level.active
    left join "levelPrices" as listed on listed."priceLevelId" = level.id and listed."itemId" = item.id
    left join "customerPrices" as special on special."customerId" = customers.id and special."itemId" = item.id
  `.execute(db);
  return rows.map(quoteOf);
}

/** The quotes of these items, by item id. */
export async function quoteItems(
  db: Db,
  customerId: string,
  itemIds: readonly string[],
): Promise<Map<string, ItemQuote>> {
  if (itemIds.length === 0) return new Map();
  const quotes = await quoteSelected(db, customerId, sql`select * from items where ${isAmong(db, 'id', itemIds)}`);
  return new Map(quotes.map((quote) => [quote.itemId, quote]));
}
