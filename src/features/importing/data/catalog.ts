import { CATALOG_NEEDS, type Catalog, type CatalogKind, type ImportKind, masterFields } from '@route-sales/core';

import type { Db } from '@/services/database/database';

export type StoredCatalog = { [Kind in CatalogKind]?: (NonNullable<Catalog[Kind]>[number] & { isSample: boolean })[] };

/** The records that one kind of file is about, with customers and items in name order. */
export async function loadCatalog(db: Db, fileKind: ImportKind): Promise<StoredCatalog> {
  const catalog: Record<string, unknown[]> = {};
  for (const kind of CATALOG_NEEDS[fileKind]) {
    catalog[kind] = await db
      .selectFrom(kind)
      .select([...masterFields(kind), 'isSample'].map((column) => db.dynamic.ref(column)))
      .$if(kind === 'customers' || kind === 'items', (query) => query.orderBy(db.dynamic.ref('search')))
      .execute();
  }
  return catalog;
}
