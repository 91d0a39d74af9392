import { RuleError } from '../errors';
import { amountEntry } from '../money/entry';
import { meansNoPosition } from '../records/position';
import { emailListEntry, latitudeEntry, longitudeEntry, stopOrderEntry } from '../text/entries';
import { readAddress } from './addressCells';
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

const creditLimit = amountEntry('Credit limit', 'zeroOrMore');
const openingBalance = amountEntry('Opening balance', 'any');

function readEmail(cells: Cells): Cell<string> {
  const written = cells.text('email');
  if (written == null) return written;
  if (/^(none|no e-?mail)$/i.test(written)) return null;
  // An address copied from a mail program comes as: Pat Lee <pat@example.com>
  const email = /^[^<>@]*<([^<>]+)>$/.exec(written)?.[1] ?? written;
  if (emailListEntry.safeParse(email).success) return email;
  throw new RuleError(`email ${quoted(written)} is not an e-mail address`);
}

/** A contact list may hold every number in one cell, "Phone: 555-0101 Fax: 555-0102". The first is kept. */
function readPhone(cells: Cells): Cell<string> {
  const listed =
    /numbers/i.test(cells.heading('phone')) && /^\w+: *([^a-z]{7,30})/i.exec(cells.text('phone') ?? '')?.[1];
  return listed ? listed.trim() : cells.code('phone');
}

function readPosition(cells: Cells): Pick<CustomerCsvRow, 'lat' | 'lng'> {
  const lat = cells.number('lat', 'coordinate', latitudeEntry);
  const lng = cells.number('lng', 'coordinate', longitudeEntry);
  return meansNoPosition(lat, lng) ? { lat: null, lng: null } : { lat, lng };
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
    phone: readPhone(cells),
    route: cells.text('route'),
    terms: terms && readTerms(terms),
    creditLimitCents: unlimited ? 0 : cells.number('creditLimit', 'amount', creditLimit),
    code,
    priceLevel: cells.text('priceLevel'),
    taxable: cells.flagOrOpposite('taxable', 'exempt'),
    stopOrder: cells.number('stopOrder', 'amount', stopOrderEntry),
    openingBalanceCents: cells.number('openingBalance', 'amount', openingBalance),
    ...readPosition(cells),
    active: cells.flagOrOpposite('active', 'inactive'),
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
