import { RuleError } from '../errors';
import { TEXT_LIMITS } from '../records/fields';
import { nameKey } from '../text/fold';
import type { Cell, RowCells } from './RowCells';

/** How the headers of each address that a file may hold begin. */
const PLACES = {
  delivery: ['delivery', 'shipping', 'ship to'],
  main: [''],
  billing: ['billing', 'bill to'],
};

// prettier-ignore
const PARTS = {
  street: ['address', 'street address', 'street', 'address 1', 'address line 1', 'street 1', 'addr', 'addr 1'],
  street2: ['address 2', 'address line 2', 'street 2', 'addr 2'],
  city: ['city', 'town', 'city, state, zip', 'city, st, zip'],
  state: ['state', 'st', 'province', 'state/province'],
  zip: ['zip', 'zip code', 'postal code', 'postcode'],
  // QuickBooks' lists give a whole address as lines, from "Ship to 1" on.
  line1: ['1'], line2: ['2'], line3: ['3'], line4: ['4'], line5: ['5'],
};

type Place = keyof typeof PLACES;
type Part = keyof typeof PARTS;
type AddressColumn = `${Place} ${Part}`;

function headersOf(place: Place, part: Part): string[] {
  if (place === 'main') return part.startsWith('line') ? [] : PARTS[part];
  const headers = PLACES[place].flatMap((start) => PARTS[part].map((end) => `${start} ${end}`));
  return part === 'street' ? [...headers, place === 'delivery' ? 'ship to' : 'bill to'] : headers;
}

export const ADDRESS_HEADERS = Object.fromEntries(
  (Object.keys(PLACES) as Place[]).flatMap((place) =>
    (Object.keys(PARTS) as Part[]).map((part) => [`${place} ${part}`, headersOf(place, part)]),
  ),
) as Record<AddressColumn, string[]>;

function columnsOf(place: Place): Record<'street' | 'town' | 'lines', AddressColumn[]> {
  const named = (...parts: Part[]): AddressColumn[] => parts.map((part) => `${place} ${part}` as const);
  return {
    street: named('street', 'street2'),
    town: named('city', 'state', 'zip'),
    lines: named('line1', 'line2', 'line3', 'line4', 'line5'),
  };
}

const MAIN = columnsOf('main');
const BEST_FIRST = [columnsOf('delivery'), MAIN, columnsOf('billing')];

/** Their ZIP codes start with a zero, which a spreadsheet drops. */
const ZERO_ZIP_STATES = /^(CT|MA|ME|NH|NJ|PR|RI|VI|VT)$/i;

function townOf([city, state, zip]: Cell<string>[]): Cell<string>[] {
  const wholeZip = zip && ZERO_ZIP_STATES.test(state ?? '') ? zip.padStart(5, '0') : zip;
  return [city, [state, wholeZip].filter(Boolean).join(' ')];
}

/** Where the driver goes: the delivery address if the row has one, from however many columns it is spread over. */
export function readAddress(cells: Pick<RowCells<AddressColumn>, 'has' | 'text'>, name = ''): Cell<string> {
  const inFile = (columns: AddressColumn[]): boolean => columns.some((column) => cells.has(column));
  const read = (columns: AddressColumn[]): Cell<string>[] => columns.map((column) => cells.text(column, 'address'));
  // An address block often starts with the customer's name, or only says that it is the same as the other.
  const locates = (line: Cell<string>): boolean =>
    Boolean(line && nameKey(line) !== nameKey(name) && !/^same( as .*)?$/i.test(line));

  const found = BEST_FIRST.filter(({ street, lines }) => inFile(street) || inFile(lines)).map((place) => {
    const street = read(place.street).filter(place === MAIN ? Boolean : locates);
    const sharesTown = inFile(place.street) && !inFile(place.town) && !inFile(MAIN.street);
    return {
      lines: street.length > 0 ? street : read(place.lines).filter(locates),
      town: sharesTown ? MAIN.town : place.town,
    };
  });
  const best = found.find(({ lines }) => lines.length > 0) ?? found[0];
  if (!best) return undefined;
  const address = [...best.lines, ...townOf(read(best.town))].filter(Boolean).join(', ');
  if (address.length > TEXT_LIMITS.address) {
    throw new RuleError(`address is longer than ${TEXT_LIMITS.address} characters`);
  }
  return address || null;
}
