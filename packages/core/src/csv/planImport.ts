import type { Catalog, ImportKind, ImportPlan, Importer } from './catalog';
import { planCustomers } from './planCustomers';
import { planItems } from './planItems';
import { planPrices } from './planPrices';

const PLANNERS = { customers: planCustomers, items: planItems, prices: planPrices };

/**
 * Works out what a file would change. Load the kinds in `CATALOG_NEEDS[kind]`, then save each of `IMPORTED_KINDS`
 * from the plan, all in one transaction. Throws a `RuleError` when the whole file is refused.
 */
export function planImport(kind: ImportKind, bytes: Uint8Array, catalog: Catalog, importer: Importer): ImportPlan {
  return PLANNERS[kind](bytes, catalog, importer);
}
