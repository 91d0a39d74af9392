import { type Item, barcodeKeys, masterFields, matchKey } from '@route-sales/core';
import { sql } from 'kysely';

import { FIRST_SLICE, type Slice, hasEveryWord } from '@/features/records/data/search';
import type { Db } from '@/services/database/database';

export type ListedItem = Item & { isSample: boolean };

// Each is an index's own order, so a page is read without sorting the table. The cast only orders; it prices nothing.
const ORDERS = {
  name: sql`search, rowid`,
  code: sql`"codeKey", rowid`,
  price: sql`cast("basePrice" as real), rowid`,
};

export type ItemSort = keyof typeof ORDERS;

export interface ItemSearch {
  text: string;
  category?: string;
  /** Lists the inactive items in place of the active ones. */
  inactive?: boolean;
  sort?: ItemSort;
}

const COLUMNS = [...masterFields('items'), 'isSample'] as const;

/** One page of the items that hold every word. An item whose code or barcode is the whole text comes first. */
export async function searchItems(db: Db, search: ItemSearch, slice: Slice = FIRST_SLICE): Promise<ListedItem[]> {
  const { text, category, inactive = false, sort = 'name' } = search;
  const filtered = db
    .selectFrom('items')
    .select(COLUMNS)
    .where('active', '=', !inactive)
    .$if(Boolean(category), (query) => query.where('category', '=', category ?? ''));

  const keys = barcodeKeys(text);
  const exact =
    keys.length === 0
      ? []
      : await filtered
          .where((eb) =>
            eb.or([eb('codeKey', '=', matchKey(text)), eb('barcodeKey', 'in', keys), eb('barcodeAltKey', 'in', keys)]),
          )
          .limit(FIRST_SLICE.limit)
          .execute();
  const leading = exact.slice(slice.offset, slice.offset + slice.limit);

  const others = await filtered
    .where(hasEveryWord(text))
    .where(
      'id',
      'not in',
      exact.map(({ id }) => id),
    )
    .orderBy(ORDERS[sort])
    .offset(Math.max(0, slice.offset - exact.length))
    .limit(slice.limit - leading.length)
    .execute();
  return [...leading, ...others];
}

export async function listCategories(db: Db): Promise<string[]> {
  const rows = await db.selectFrom('items').select('category').distinct().orderBy('category').execute();
  return rows.flatMap(({ category }) => category || []);
}
