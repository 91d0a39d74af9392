import { type Item, barcodeKeys, inNameOrder, masterFields, matchKey } from '@route-sales/core';
import { type RawBuilder, sql } from 'kysely';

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

const COLUMNS = sql.raw([...masterFields('items'), 'isSample'].map((column) => `"${column}"`).join(', '));

/** The rowids of the items whose code or barcode is the whole text, each found through its index. */
function namedBy(text: string): RawBuilder<unknown> {
  const [key = null, otherKey = key] = barcodeKeys(text);
  return sql`select rowid from items where "codeKey" = ${matchKey(text)}
    or "barcodeKey" in (${key}, ${otherKey}) or "barcodeAltKey" in (${key}, ${otherKey})`;
}

const SPELLINGS = sql`select distinct category from items`;

/** "Snacks" and "SNACKS" are one category. Naming each spelling lets the index find its items. */
function spellingsOf(category: string): RawBuilder<unknown> {
  return sql`select category from (${SPELLINGS}) where category = ${category} collate nocase`;
}

/**
 * Selects one page of the items that hold every word. An item whose code or barcode is the whole text comes first.
 * The editor runs this on each keystroke, so it is a single statement.
 */
export function itemsFound(search: ItemSearch, slice: Slice = FIRST_SLICE): RawBuilder<ListedItem> {
  const { text, category, inactive = false, sort = 'name' } = search;
  const { offset, limit } = slice;
  const filters = sql`active = ${!inactive} ${category ? sql`and category in (${spellingsOf(category)})` : sql``}`;
  // Few rows may match, and then reading the table straight through beats looking each row up from an index.
  // The name index is spared that, since it holds the text itself.
  const readThrough = !category && (inactive || (sort !== 'name' && text.trim() !== ''));
  return sql<ListedItem>`
    with exact as materialized (
      select rowid as id from items not indexed where rowid in (${namedBy(text)}) and ${filters})
    select * from (select ${COLUMNS} from items where rowid in exact order by rowid limit ${limit} offset ${offset})
    union all
    select * from (
      select ${COLUMNS} from items ${sql.raw(readThrough ? 'not indexed' : '')}
      where ${hasEveryWord(text)} and ${filters} and rowid not in exact
      order by ${ORDERS[sort]} limit ${limit} offset max(0, ${offset} - (select count(*) from exact)))
    limit ${limit}`;
}

export async function searchItems(db: Db, search: ItemSearch, slice?: Slice): Promise<ListedItem[]> {
  return (await itemsFound(search, slice).execute(db)).rows;
}

export async function listCategories(db: Db): Promise<string[]> {
  const { rows } = await sql<{ name: string }>`select max(category) as name from (${SPELLINGS})
    where category != '' group by category collate nocase`.execute(db);
  return inNameOrder(rows, ({ name }) => name).map(({ name }) => name);
}
