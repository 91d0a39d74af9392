import { RuleError } from '../errors';
import { priceEntry } from '../money/entry';
import { joinedBarcode } from '../text/barcodeText';
import { type Layout, STATUS_HEADERS, headerKey } from './headers';
import { type CsvContents, codeOrName, readRows } from './readRows';
import type { Cell, RowCells } from './RowCells';

export interface ItemCsvRow {
  row: number;
  code: Cell<string>;
  barcode: Cell<string>;
  name: string | undefined;
  category: Cell<string>;
  price: string | undefined;
  taxable: Cell<boolean>;
  active: Cell<boolean>;
  /** Set when the file has only an "Item" column, which may hold codes or names. */
  codeMayBeName?: true;
}

type Column = Exclude<keyof ItemCsvRow, 'row' | 'codeMayBeName'> | keyof typeof STATUS_HEADERS | 'type';

// prettier-ignore
const LAYOUT: Layout<Column> = {
  headers: {
    code: ['code', 'item code', 'sku', 'product code', 'item no', 'item id', 'product no', 'product id', 'part no',
      'stock code', 'item name/no', 'item'],
    barcode: ['barcode', 'upc', 'upc code', 'upc-a', 'ean', 'ean-13', 'upc/ean', 'gtin', 'barcode no'],
    name: ['name', 'item name', 'product name', 'product/service name', 'product/service', 'product', 'item',
      'description', 'item description', 'sales description', 'product description', 'desc'],
    category: ['category', 'item category', 'product category', 'group', 'department', 'dept'],
    price: ['price', 'base price', 'unit price', 'sales price', 'sale price', 'selling price', 'list price',
      'sales price / rate', 'price each', 'rate', 'item price', 'sell price', 'wholesale price', 'wholesale',
      'regular price', 'case price'],
    ...STATUS_HEADERS,
    taxable: [...STATUS_HEADERS.taxable, 'taxed', 'tax'],
    type: ['type'],
  },
  required: [['code', 'name']],
  numbers: ['price'],
  price: { sure: ['Price', 'Base price'], never: /cost|purchase|buy|vendor|supplier|retail|suggested/i },
  foreign: [
    { headers: ['customer', 'customername', 'customercode'], kind: 'customers or customer prices' },
    { headers: ['creditlimit'], kind: 'customers' },
  ],
};

/** QuickBooks keeps these in its item list, beside the goods. */
const NOT_GOODS = /^(subtotal|group|discount|payment|sales tax( item| group)?)$/i;

function readItem(cells: RowCells<Column>): Omit<ItemCsvRow, 'row'> {
  const type = cells.text('type');
  if (type && NOT_GOODS.test(type)) throw new RuleError(`a ${type.toLowerCase()} line, which is not something to sell`);
  const code = cells.code('code', 'name');
  let name = cells.text('name');
  // QuickBooks writes a line break in a description as a backslash and an n.
  if (name?.includes('\\n') && /description/i.test(cells.heading('name'))) {
    name = name.replace(/\s*(\\n\s*)+/g, ' ').trim() || null;
  }
  // In QuickBooks' list, "Item" is the item's own name and the description is optional.
  const isItemColumn = !name && headerKey(cells.heading('code')) === 'item';
  if (name === null && isItemColumn) name = code ?? null;
  if (name === null) throw new RuleError('name required');
  if (!code && !name) throw new RuleError('code required');
  const price = cells.number('price', 'price', priceEntry);
  if (price === null) throw new RuleError('price required');
  const barcode = cells.code('barcode');
  return {
    code,
    barcode: barcode && joinedBarcode(barcode.replace(/^(\d{8,14})\.0+$/, '$1')),
    name,
    category: cells.text('category'),
    price,
    taxable: cells.flagOrOpposite('taxable', 'exempt'),
    active: cells.flagOrOpposite('active', 'inactive'),
    ...(name === undefined && isItemColumn && { codeMayBeName: true }),
  };
}

/** Throws, with the cause in the message, when the whole file is refused. */
export function readItemsCsv(bytes: Uint8Array): CsvContents<ItemCsvRow> {
  return readRows(bytes, LAYOUT, { read: readItem, key: codeOrName });
}
