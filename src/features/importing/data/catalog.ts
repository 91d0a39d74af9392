import {
  CATALOG_NEEDS,
  type Catalog,
  type CatalogKind,
  type ImportKind,
  masterFields,
  matchKey,
} from '@route-sales/core';
import { type RawBuilder, type SqlBool, sql } from 'kysely';

import type { Db } from '@/services/database/database';

export type StoredCatalog = { [Kind in CatalogKind]?: (NonNullable<Catalog[Kind]>[number] & { isSample: boolean })[] };

/** Keeps to the items with these codes, with or without leading zeros, and to their prices. */
function filtersFor(itemCodes: readonly string[]): { [Kind in CatalogKind]?: RawBuilder<SqlBool> } {
  const wanted = sql`(select value from json_each(${[...new Set(itemCodes)].map(matchKey)}))`;
  return {
    items: sql`("codeKey" in ${wanted} or ("codeKey" glob '0*' and ltrim("codeKey", '0') in ${wanted}))`,
    customerPrices: sql`"itemId" in (select id from items where "codeKey" in ${wanted})`,
  };
}

/** The records that one kind of file is about, with customers and items in name order. */
export async function loadCatalog(db: Db, fileKind: ImportKind, itemCodes?: readonly string[]): Promise<StoredCatalog> {
  const filters = itemCodes ? filtersFor(itemCodes) : {};
  const catalog: Record<string, unknown[]> = {};
  for (const kind of CATALOG_NEEDS[fileKind]) {
    catalog[kind] = await db
      .selectFrom(kind)
      .select([...masterFields(kind), 'isSample'].map((column) => db.dynamic.ref(column)))
      .where(filters[kind] ?? sql<SqlBool>`true`)
      .$if(kind === 'customers' || kind === 'items', (query) => query.orderBy(db.dynamic.ref('search')))
      .execute();
  }
  return catalog;
}
