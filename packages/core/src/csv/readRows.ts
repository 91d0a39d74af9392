import { RuleError } from '../errors';
import { matchKey, nameKey } from '../text/fold';
import { type Layout, ignoredHeaders } from './headers';
import { numberStyleOf } from './numbers';
import { RowCells } from './RowCells';
import { readSheet } from './sheet';

export interface CsvRowError {
  /** Counts data rows from 1, without the header or empty rows. */
  row: number;
  reason: string;
}

export interface CsvContents<Row> {
  rows: Row[];
  errors: CsvRowError[];
  /** The headers of columns that mean nothing to the import. */
  ignoredColumns: string[];
}

interface RowReader<Column extends string, Fields> {
  read: (cells: RowCells<Column>) => Fields;
  /** What the row is matched on, in words, and its value. */
  key: (fields: Fields) => [what: string, key: string];
}

/** The key of a customer's or an item's row. */
export function codeOrName({ code, name = '' }: { code?: string | null; name?: string }): [string, string] {
  return code ? ['code', matchKey(code)] : ['name', nameKey(name)];
}

/** Runs one row's work, and lists a refusal against the row in place of throwing it. */
export function tryRow(row: number, errors: CsvRowError[], work: () => void): void {
  try {
    work();
  } catch (error) {
    if (!(error instanceof RuleError)) throw error;
    errors.push({ row, reason: error.message });
  }
}

/** A spreadsheet's closing line of sums. A shop that is called Total has more than numbers beside its name. */
function isTotalLine(cells: readonly string[]): boolean {
  const [label = '', ...figures] = cells.map((cell) => cell.trim()).filter(Boolean);
  return /^(grand )?totals?:?$/i.test(label) && figures.every((figure) => /^[-($ ]*\d[\d., ]*\)?$/.test(figure));
}

/** A report's last line, which says when it was run. */
function isTimeLine(cells: readonly string[]): boolean {
  const [text = '', ...others] = cells.filter((cell) => cell.trim() !== '');
  return others.length === 0 && /\b20\d\d\b.{0,20}\d:\d\d/.test(text);
}

export function readRows<Column extends string, Fields>(
  bytes: Uint8Array,
  layout: Layout<Column>,
  reader: RowReader<Column, Fields>,
): CsvContents<Fields & { row: number }> {
  const { header, delimiter, rows: table } = readSheet(bytes, layout);
  const numberPositions = layout.numbers.flatMap((column) => header.positions.get(column) ?? []);
  const numbers = table.flatMap((cells) => numberPositions.map((position) => cells[position] ?? ''));
  const file = { layout, header, style: numberStyleOf(numbers, delimiter) };
  const width = header.cells.findLastIndex((cell) => cell.trim() !== '') + 1;

  const rows: (Fields & { row: number })[] = [];
  const errors: CsvRowError[] = [];
  const firstRows = new Map<string, number>();
  table.forEach((cells, index) => {
    const row = index + 1;
    tryRow(row, errors, () => {
      if (cells.length > header.cells.length && cells.slice(width).some((cell) => cell.trim() !== '')) {
        throw new RuleError(`more cells than the header has; put quotes around a value that contains "${delimiter}"`);
      }
      if (row === table.length && isTotalLine(cells)) throw new RuleError('a line of totals, which is not imported');
      if (row === table.length && isTimeLine(cells)) return;
      const fields = reader.read(new RowCells(cells, file));
      const [what, key] = reader.key(fields);
      const firstRow = firstRows.get(`${what}:${key}`);
      if (firstRow) {
        const advice = what === 'name' ? '. To keep both, give each a code' : '';
        throw new RuleError(`duplicate: repeats the ${what} of row ${firstRow}${advice}`);
      }
      firstRows.set(`${what}:${key}`, row);
      rows.push({ row, ...fields });
    });
  });
  return { rows, errors, ignoredColumns: ignoredHeaders(header) };
}
