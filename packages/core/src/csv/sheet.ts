import Papa from 'papaparse';

import { RuleError } from '../errors';
import { type Header, type Layout, checkHeader, headerKey, matchHeader } from './headers';
import { MAX_CSV_ROWS, checkCsvSize } from './limits';

export interface Sheet<Column extends string> {
  header: Header<Column>;
  delimiter: string;
  /** The rows below the header that are not empty. */
  rows: string[][];
}

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH = { characters: 65_536, rows: 30 };
const SAVE_AS = 'Open it in your spreadsheet, choose Save As, pick "CSV UTF-8" and import the new file.';
/** The first bytes of .xlsx, .ods and .numbers files, and of .xls files. */
const WORKBOOK_SIGNATURES = ['80,75,3,4', '208,207,17,224'];

function textOf(bytes: Uint8Array): string {
  checkCsvSize(bytes.length);
  if (WORKBOOK_SIGNATURES.includes(bytes.subarray(0, 4).join())) {
    throw new RuleError(`This is a spreadsheet workbook, such as an Excel file, and not a CSV file. ${SAVE_AS}`);
  }
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes);
  } catch {
    throw new RuleError(`This file is not UTF-8 text. ${SAVE_AS}`);
  }
}

/** A ruled line, such as -----, is as empty as a blank one, and so is a row of nothing but unticked checkboxes. */
function hasContent(cell: string): boolean {
  return !/^([-=_*`]{3,}|FALSE)?$/.test(cell.trim());
}

/** Visits each row that is not empty, until `visit` returns false. */
function eachRow(text: string, delimiter: string, visit: (cells: string[], wellQuoted: boolean) => boolean): void {
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first row, so it cannot stop early.
    fastMode: false,
    step({ data, errors }, parser) {
      if (data.some(hasContent) && !visit(data, errors.length === 0)) parser.abort();
    },
  });
}

/** The header is the row near the top that names the most columns, under whichever delimiter makes it so. */
function findHeader<Column extends string>(
  text: string,
  layout: Layout<Column>,
): Omit<Sheet<Column>, 'rows'> & { rowsAbove: number } {
  let best = { header: matchHeader([], layout), delimiter: ',', rowsAbove: 0 };
  for (const delimiter of DELIMITERS) {
    let rowsAbove = 0;
    eachRow(text.slice(0, HEADER_SEARCH.characters), delimiter, (cells) => {
      const header = matchHeader(cells, layout);
      if (header.positions.size > best.header.positions.size) best = { header, delimiter, rowsAbove };
      return ++rowsAbove < HEADER_SEARCH.rows;
    });
  }
  checkHeader(best.header, layout);
  return best;
}

/** Throws a `RuleError` that names the cause when the whole file is refused. */
export function readSheet<Column extends string>(bytes: Uint8Array, layout: Layout<Column>): Sheet<Column> {
  const text = textOf(bytes).replace(/\r\n?/g, '\n').trimEnd();
  if (text === '') throw new RuleError('This file is empty.');
  if (text.includes('\0')) throw new RuleError(`This file is not UTF-8 text. ${SAVE_AS}`);
  const { header, delimiter, rowsAbove } = findHeader(text, layout);
  const named = [...header.positions.values()].map((at) => [at, headerKey(header.cells[at] ?? '')] as const);
  const rows: string[][] = [];
  let toSkip = rowsAbove + 1;
  eachRow(text, delimiter, (cells, wellQuoted) => {
    if (toSkip-- > 0) return true;
    // Lists that were pasted together repeat their header.
    if (named.every(([at, key]) => headerKey(cells[at] ?? '') === key)) return true;
    // A stray quote swallows the rows after it, so none of them could be trusted.
    if (!wellQuoted) {
      throw new RuleError(
        `Row ${rows.length + 1} has a quotation mark (") that is never closed or is out of place. Correct it and import again.`,
      );
    }
    if (rows.push(cells) <= MAX_CSV_ROWS) return true;
    throw new RuleError('This file has more than 10,000 rows. Split it into smaller files and import each one.');
  });
  return { header, delimiter, rows };
}
