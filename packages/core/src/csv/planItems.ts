import { RuleError } from '../errors';
import { Decimal } from '../money/decimal';
import { newItem } from '../records/defaults';
import type { Item } from '../records/master';
import { blankIsTaxable } from './blankTaxable';
import type { Catalog, ImportPlan, Importer } from './catalog';
import { quoted } from './cellText';
import { droppedZerosCheck, withoutZeros } from './droppedZeros';
import type { ItemCsvRow } from './itemsFile';
import { PlanBuilder, givenFields, onlyMatch } from './PlanBuilder';
import type { CsvContents } from './readRows';
import { RecordIndex } from './RecordIndex';

/** Keeps the stored spelling of an equal price, so that "2.50" against "2.5" is no change. */
export function keptIfEqual(stored: string | undefined, price: string): string {
  return stored !== undefined && Decimal(stored).eq(price) ? stored : price;
}

export function planItems(contents: CsvContents<ItemCsvRow>, { items }: Catalog, importer: Importer): ImportPlan {
  const builder = new PlanBuilder(contents, importer);
  const byCode = RecordIndex.byCode(items);
  const byName = RecordIndex.byName(items);
  const checkZeros = droppedZerosCheck(items);
  const taxable = blankIsTaxable(contents.rows);
  const updatedAt = importer.now.toISOString();

  function create({ code, name, price }: ItemCsvRow): Item {
    if (!name) throw new RuleError('name required for a new item');
    if (price === undefined) throw new RuleError('price required for a new item. No column is headed "Price"');
    // Every item needs a code, and its name serves as one.
    if (!code && byCode.find(name).length > 0) {
      throw new RuleError(`code required, because another item has ${quoted(name)} as its code`);
    }
    checkZeros(code, name);
    return newItem({ id: importer.newId(), code: code ?? name, name, basePrice: price, taxable, updatedAt });
  }

  /** A lone "Item" cell is a code if an item has that code, and otherwise a name. */
  function settled(row: ItemCsvRow): ItemCsvRow {
    const isName = row.codeMayBeName && row.code && byCode.find(row.code).length === 0;
    return isName ? { ...row, code: null, name: row.code ?? undefined } : row;
  }

  return builder.eachRow((written) => {
    const row = settled(written);
    const key = row.code ?? row.name ?? '';
    const before = onlyMatch((row.code ? byCode : byName).find(key), 'item', key);
    const after: Item = {
      ...(before ?? create(row)),
      ...givenFields({
        name: row.code ? row.name : undefined,
        barcode: before?.barcode && withoutZeros(before.barcode) === row.barcode ? undefined : row.barcode,
        category: row.category,
        basePrice: row.price && keptIfEqual(before?.basePrice, row.price),
        taxable: row.taxable ?? undefined,
        active: row.active ?? undefined,
      }),
      updatedAt,
    };
    builder.accept(row, 'items', before, after);
    for (const index of [byCode, byName]) index.put(after, before);
  });
}
