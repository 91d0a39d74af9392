import { RuleError } from '../errors';
import { priceEntry } from '../money/entry';
import { matchKey, nameKey } from '../text/fold';
import type { Layout } from './headers';
import { type CsvContents, readRows } from './readRows';
import type { Cell, RowCells } from './RowCells';

export interface PriceCsvRow {
  row: number;
  /** The customer's name or code. */
  customer: Cell<string>;
  customerCode: Cell<string>;
  itemCode: string;
  price: string;
}

type Column = Exclude<keyof PriceCsvRow, 'row'>;

/** Beside one of these, a plain "Price" is the list price. */
const OWN_PRICE = ['customer price', 'special price', 'custom price', 'contract price'];

const LAYOUT: Layout<Column> = {
  headers: {
    customer: ['customer', 'customer name', 'company name', 'company', 'store', 'store name', 'client'],
    customerCode: ['customer code', 'customer no', 'customer id', 'cust no', 'account no', 'acct no'],
    itemCode: ['item code', 'sku', 'product code', 'item no', 'item id', 'product id', 'item', 'code'],
    price: [...OWN_PRICE, 'price', 'unit price', 'rate'],
  },
  required: [['customer', 'customerCode'], ['itemCode'], ['price']],
  numbers: ['price'],
  price: { sure: OWN_PRICE, never: /cost|list|base|regular|standard|retail|suggested/i },
  foreign: [],
};

function readPrice(cells: RowCells<Column>): Omit<PriceCsvRow, 'row'> {
  const [customer, customerCode] = [cells.text('customer'), cells.code('customerCode')];
  if (!customer && !customerCode) throw new RuleError('customer required');
  const itemCode = cells.code('itemCode', 'name');
  if (!itemCode) throw new RuleError('item code required');
  const price = cells.number('price', 'price', priceEntry);
  if (price == null) throw new RuleError('price required');
  return { customer, customerCode, itemCode, price };
}

/** Throws, with the cause in the message, when the whole file is refused. */
export function readPricesCsv(bytes: Uint8Array): CsvContents<PriceCsvRow> {
  return readRows(bytes, LAYOUT, {
    read: readPrice,
    key: ({ customer, customerCode, itemCode }) => [
      'customer and item',
      `${nameKey(customerCode ?? customer ?? '')}\n${matchKey(itemCode)}`,
    ],
  });
}
