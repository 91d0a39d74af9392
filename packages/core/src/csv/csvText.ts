import Papa from 'papaparse';

/** Without the byte-order mark, Excel reads UTF-8 as the system's own encoding. */
export function csvText(rows: string[][]): string {
  // Where the list separator is a semicolon or a tab, an unquoted one would start a new cell, which could be a formula.
  return `\ufeff${Papa.unparse(rows, { quotes: (cell: string) => /[;\t]/.test(cell) })}\r\n`;
}
