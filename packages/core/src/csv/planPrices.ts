import { RuleError } from '../errors';
import { type Customer, masterKey } from '../records/master';
import type { Catalog, ImportPlan, Importer } from './catalog';
import { quoted } from './cellText';
import { PlanBuilder, onlyMatch } from './PlanBuilder';
import { keptIfEqual } from './planItems';
import type { PriceCsvRow } from './pricesFile';
import type { CsvContents } from './readRows';
import { RecordIndex } from './RecordIndex';

export function planPrices(contents: CsvContents<PriceCsvRow>, catalog: Catalog, importer: Importer): ImportPlan {
  const builder = new PlanBuilder(contents, importer);
  const customersByCode = RecordIndex.byCode(catalog.customers);
  const customersByName = RecordIndex.byName(catalog.customers);
  const items = RecordIndex.byCode(catalog.items);
  const stored = new Map(catalog.customerPrices?.map((price) => [masterKey('customerPrices', price), price]));

  function customerOf({ customer, customerCode }: PriceCsvRow): Customer {
    const text = customerCode ?? customer ?? '';
    const matches = new Set([...customersByCode.find(text), ...(customerCode ? [] : customersByName.find(text))]);
    const match = onlyMatch([...matches], 'customer', text);
    if (!match) throw new RuleError(`customer ${quoted(text)} does not exist`);
    return match;
  }

  return builder.eachRow((row) => {
    const customerId = customerOf(row).id;
    const item = onlyMatch(items.find(row.itemCode), 'item', row.itemCode);
    if (!item) throw new RuleError(`no item has the code ${quoted(row.itemCode)}`);
    const price = { customerId, itemId: item.id, price: row.price };
    const before = stored.get(masterKey('customerPrices', price));
    builder.accept(row, 'customerPrices', before, { ...price, price: keptIfEqual(before?.price, row.price) });
  });
}
