import { type PlacedRow, hexRows, splitIntoLabels } from './labels';
import type { RollRow } from './roll';

function command({ row, x, y }: PlacedRow, widthDots: number): string {
  if (row.kind === 'rule') return `LINE ${x} ${y} ${widthDots - 1} ${y} 2`;
  // Font 7 is 12 × 24 dots in size 0, and twice as tall in size 1.
  if (row.kind === 'text') return `TEXT 7 ${Number(row.tall)} ${x} ${y} ${row.text}`;
  return `EG ${row.bitmap.bytesPerRow} ${row.bitmap.height} ${x} ${y} ${hexRows(row.bitmap).join('')}`;
}

/** A command runs to the end of its line, and rows hold no line breaks, so text needs no escaping. */
export function encodeCpcl(rows: readonly RollRow[], widthDots: number): string {
  return splitIntoLabels(rows, widthDots)
    .flatMap((label) => [
      `! 0 200 200 ${label.heightDots} 1`,
      `PAGE-WIDTH ${widthDots}`,
      'JOURNAL',
      ...label.rows.map((placed) => command(placed, widthDots)),
      'PRINT',
    ])
    .map((line) => `${line}\r\n`)
    .join('');
}
