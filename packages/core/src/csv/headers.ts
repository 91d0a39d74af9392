import { RuleError } from '../errors';
import { foldText } from '../text/fold';
import { quoted } from './cellText';

export interface Layout<Column extends string> {
  /** Each column's headers, best first. The first is its name in messages. An earlier column has the first pick. */
  headers: Record<Column, readonly string[]>;
  /** The header row has at least one column of each group. */
  required: readonly (readonly Column[])[];
  /** The columns whose values show whether the file uses decimal points or decimal commas. */
  numbers: readonly Column[];
  /** Headers that give away another kind of file, which would overwrite the wrong records. */
  foreign: { headers: readonly string[]; kind: string }[];
  /** For a file with several price columns: the headers that say which is meant, and those that never are. */
  price?: { sure: readonly string[]; never: RegExp };
}

export interface Header<Column extends string> {
  cells: readonly string[];
  positions: Map<Column, number>;
}

/** The yes-or-no columns that customers and items share, each with its opposite. */
export const STATUS_HEADERS = {
  taxable: ['taxable', 'is taxable', 'sales tax code', 'tax code'],
  exempt: ['tax exempt', 'exempt', 'non-taxable'],
  active: ['active', 'is active', 'active status'],
  inactive: ['inactive', 'is inactive'],
};

/** "Credit_Limit ($)" and "creditLimit" are one header, and so are "Item #" and "Item No." */
export function headerKey(header: string): string {
  return foldText(header.slice(0, 100))
    .replace(/\((usd|each|y\/n|yes\/no|optional|required)\)/g, '')
    .replace(/#|\bnumber\b|\bnum\b/g, 'no')
    .replace(/[^a-z0-9]/g, '');
}

/** Reads a row as if it were the header. */
export function matchHeader<Column extends string>(cells: readonly string[], layout: Layout<Column>): Header<Column> {
  const unclaimed = new Map(cells.map((cell, position) => [headerKey(cell), position]));
  const positions = new Map<Column, number>();
  for (const column of Object.keys(layout.headers) as Column[]) {
    const key = layout.headers[column].map(headerKey).find((name) => unclaimed.has(name)) ?? '';
    const position = key ? unclaimed.get(key) : undefined;
    if (position === undefined) continue;
    positions.set(column, position);
    unclaimed.delete(key);
  }
  return { cells, positions };
}

/** A list with a case price and a unit price does not say which one to sell at. */
function checkOnePrice(cells: readonly string[], { sure, never }: NonNullable<Layout<string>['price']>): void {
  const prices = cells.filter((cell) => /price(each)?$|^wholesale$/.test(headerKey(cell)) && !never.test(cell));
  if (prices.length < 2 || prices.some((cell) => sure.map(headerKey).includes(headerKey(cell)))) return;
  const names = prices.slice(0, 3).map((cell) => quoted(cell.trim()));
  throw new RuleError(`This file has several prices: ${names.join(', ')}. Rename the one to sell at to "${sure[0]}".`);
}

export function checkHeader<Column extends string>({ cells, positions }: Header<Column>, layout: Layout<Column>): void {
  const keys = cells.map(headerKey);
  for (const { headers, kind } of layout.foreign) {
    const found = cells[keys.findIndex((key) => headers.includes(key))];
    if (found === undefined) continue;
    throw new RuleError(
      `This looks like a file of ${kind}, because it has a ${quoted(found)} column. Import it as that, or delete the column.`,
    );
  }
  const missing = layout.required.find((group) => !group.some((column) => positions.has(column)));
  if (missing) {
    const names = missing.map((column) => `"${layout.headers[column][0]}"`).join(' or ');
    throw new RuleError(`No header row with a ${names} column was found. Add one above the data, as in the template.`);
  }
  for (const position of positions.values()) {
    if (keys.indexOf(keys[position] ?? '') === position) continue;
    throw new RuleError(`Two columns are headed ${quoted(cells[position] ?? '')}. Delete or rename one of them.`);
  }
  if (layout.price) checkOnePrice(cells, layout.price);
}

export function ignoredHeaders({ cells, positions }: Header<string>): string[] {
  const used = new Set(positions.values());
  return cells.map((cell, position) => (used.has(position) ? '' : cell.trim())).filter(Boolean);
}
