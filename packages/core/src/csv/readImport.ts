import type { Catalog, ImportKind, ImportPlan, Importer } from './catalog';
import { readCustomersCsv } from './customersFile';
import { readItemsCsv } from './itemsFile';
import { planCustomers } from './planCustomers';
import { planItems } from './planItems';
import { planPrices } from './planPrices';
import { readPricesCsv } from './pricesFile';

/** A file that has been read, and not yet compared with anything stored. */
export interface ReadImport {
  /** The codes of the only items that the file can touch. Undefined when it finds some by name. */
  itemCodes?: string[];
  /** Works out what would change. Load the kinds in `CATALOG_NEEDS` and save the plan in one transaction. */
  plan: (catalog: Catalog, importer: Importer) => ImportPlan;
}

const READERS: Record<ImportKind, (bytes: Uint8Array) => ReadImport> = {
  customers(bytes) {
    const contents = readCustomersCsv(bytes, (terms) => terms);
    return { plan: (catalog, importer) => planCustomers(contents, catalog, importer) };
  },
  items(bytes) {
    const contents = readItemsCsv(bytes);
    const codes = contents.rows.flatMap(({ code, codeMayBeName }) => (code && !codeMayBeName ? [code] : []));
    return {
      itemCodes: codes.length === contents.rows.length ? codes : undefined,
      plan: (catalog, importer) => planItems(contents, catalog, importer),
    };
  },
  prices(bytes) {
    const contents = readPricesCsv(bytes);
    return {
      itemCodes: contents.rows.map(({ itemCode }) => itemCode),
      plan: (catalog, importer) => planPrices(contents, catalog, importer),
    };
  },
};

/** Throws a `RuleError` when the whole file is refused. */
export function readImport(kind: ImportKind, bytes: Uint8Array): ReadImport {
  return READERS[kind](bytes);
}

/** Both steps at once, for a caller that holds the whole catalog. */
export function planImport(kind: ImportKind, bytes: Uint8Array, catalog: Catalog, importer: Importer): ImportPlan {
  return readImport(kind, bytes).plan(catalog, importer);
}
