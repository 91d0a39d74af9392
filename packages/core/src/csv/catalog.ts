import type { MasterRecords } from '../records/master';
import type { User } from '../records/user';
import type { CsvRowError } from './readRows';

export const IMPORT_KINDS = ['customers', 'items', 'prices'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export type CatalogKind = 'routes' | 'priceLevels' | 'customers' | 'items' | 'customerPrices';

/** The stored records that a file is matched against or written from. A kind that is left out counts as empty. */
export type Catalog = { [Kind in CatalogKind]?: readonly MasterRecords[Kind][] };

/** The kinds of record to load for the import or export of each kind of file. */
export const CATALOG_NEEDS: Record<ImportKind, readonly CatalogKind[]> = {
  customers: ['routes', 'priceLevels', 'customers'],
  items: ['items'],
  prices: ['customers', 'items', 'customerPrices'],
};

/** The kinds that an import writes, in the order to save them. */
export const IMPORTED_KINDS = ['routes', 'customers', 'items', 'customerPrices'] as const;
export type ImportedKind = (typeof IMPORTED_KINDS)[number];

export interface Importer {
  role: User['role'];
  now: Date;
  newId: () => string;
}

export interface ImportOutcome {
  created: number;
  updated: number;
  unchanged: number;
  errors: CsvRowError[];
  ignoredColumns: string[];
}

export interface ImportPlan extends ImportOutcome {
  /** Only the records that are new or different. */
  save: { [Kind in ImportedKind]: MasterRecords[Kind][] };
}
