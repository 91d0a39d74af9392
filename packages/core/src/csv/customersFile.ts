import { z } from 'zod';

import { RuleError } from '../errors';
import { amountEntry } from '../money/entry';
import { TEXT_LIMITS } from '../records/fields';
import { emailEntry } from '../records/user';
import { nameKey } from '../text/fold';
import { quoted } from './cellText';
import { CUSTOMER_LAYOUT, type CustomerColumn } from './customerColumns';
import { type CsvContents, codeOrName, readRows } from './readRows';
import type { Cell, RowCells } from './RowCells';
import { standardTermsOf } from './terms';

export interface CustomerCsvRow {
  row: number;
  name: string | undefined;
  address: Cell<string>;
  email: Cell<string>;
  phone: Cell<string>;
  route: Cell<string>;
  terms: Cell<string>;
  creditLimitCents: Cell<number>;
  code: Cell<string>;
  priceLevel: Cell<string>;
  taxable: Cell<boolean>;
  stopOrder: Cell<number>;
  openingBalanceCents: Cell<number>;
  lat: Cell<number>;
  lng: Cell<number>;
  active: Cell<boolean>;
}

type Cells = RowCells<CustomerColumn>;

const SHIP_TO = ['shipTo1', 'shipTo2', 'shipTo3', 'shipTo4', 'shipTo5'] as const;
const BILL_TO = ['billTo1', 'billTo2', 'billTo3', 'billTo4', 'billTo5'] as const;

const creditLimit = amountEntry('Credit limit', 'zeroOrMore');
const openingBalance = amountEntry('Opening balance', 'any');
const stopOrder = z
  .string()
  .regex(/^\d{1,6}$/, 'Stop order must be a whole number from 0 to 999,999')
  .transform(Number);

function degrees(label: string, limit: number): z.ZodType<number, string> {
  const within = (value: number): boolean => Math.abs(value) <= limit;
  return z.string().transform(Number).refine(within, `${label} must be between −${limit} and ${limit}`);
}
const [latitude, longitude] = [degrees('lat', 90), degrees('lng', 180)];

/** One address from however many columns the file spreads it over. */
function readAddress(cells: Cells, name = ''): Cell<string> {
  const read = (columns: readonly CustomerColumn[]): Cell<string>[] =>
    columns.map((column) => cells.text(column, 'address'));
  const [street, street2, city, state, zip] = read(['address', 'address2', 'city', 'state', 'zip']);
  // QuickBooks' address blocks usually start with the customer's own name.
  const blocks = [SHIP_TO, BILL_TO].map((block) =>
    read(block).map((line) => (line && nameKey(line) === nameKey(name) ? null : line)),
  );
  if (street === undefined && blocks.flat().every((line) => line === undefined)) return undefined;
  const parts = [street, street2, city, [state, zip].filter(Boolean).join(' ')];
  const address = [parts, ...blocks].map((lines) => lines.filter(Boolean).join(', ')).find(Boolean) ?? null;
  if (address && address.length > TEXT_LIMITS.address) {
    throw new RuleError(`address is longer than ${TEXT_LIMITS.address} characters`);
  }
  return address;
}

function readEmail(cells: Cells): Cell<string> {
  const email = cells.text('email');
  // QuickBooks keeps several addresses in the one field.
  const addresses = email?.split(/[;,]/).filter(Boolean) ?? [];
  if (!email || addresses.every((address) => emailEntry.safeParse(address).success)) return email;
  throw new RuleError(`email ${quoted(email)} is not an e-mail address`);
}

function readCustomer(cells: Cells, readTerms: (text: string) => string): Omit<CustomerCsvRow, 'row'> {
  const [name, code] = [cells.text('name'), cells.code('code')];
  if (name === null) throw new RuleError('name required');
  if (!name && !code) throw new RuleError('code required');
  const terms = cells.text('terms', 'code');
  const unlimited = /^(no limit|unlimited)$/i.test(cells.text('creditLimit') ?? '');
  return {
    name,
    address: readAddress(cells, name),
    email: readEmail(cells),
    phone: cells.code('phone'),
    route: cells.text('route'),
    terms: terms && readTerms(terms),
    creditLimitCents: unlimited ? 0 : cells.number('creditLimit', 'amount', creditLimit),
    code,
    priceLevel: cells.text('priceLevel'),
    taxable: cells.flag('taxable'),
    stopOrder: cells.number('stopOrder', 'amount', stopOrder),
    openingBalanceCents: cells.number('openingBalance', 'amount', openingBalance),
    lat: cells.number('lat', 'coordinate', latitude),
    lng: cells.number('lng', 'coordinate', longitude),
    active: cells.flag('active'),
  };
}

/**
 * Throws, with the cause in the message, when the whole file is refused. Terms are held to the standard three, unless
 * the caller reads them itself.
 */
export function readCustomersCsv(
  bytes: Uint8Array,
  readTerms: (text: string) => string = standardTermsOf,
): CsvContents<CustomerCsvRow> {
  return readRows(bytes, CUSTOMER_LAYOUT, { read: (cells) => readCustomer(cells, readTerms), key: codeOrName });
}
