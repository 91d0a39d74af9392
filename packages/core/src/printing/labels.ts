import { type Bitmap, DOTS_PER_COLUMN, type RollRow } from './roll';

/** 30 cm. A printer silently clips what does not fit its memory, which on a ZQ620 is about 6,500 dots. */
const MAX_LABEL_DOTS = 2_400;
/** Blank paper after the last row, to bring it past the tear bar. */
const TEAR_OFF_DOTS = 96;
const ROW_DOTS = { text: 26, tall: 50, rule: 18, underImage: 10 };
const RULE_OFFSET_DOTS = 6;

export interface PlacedRow {
  row: RollRow;
  x: number;
  y: number;
}

export interface Label {
  heightDots: number;
  rows: PlacedRow[];
}

function heightOf(row: RollRow): number {
  if (row.kind === 'image') return row.bitmap.height + ROW_DOTS.underImage;
  return row.kind === 'text' && row.tall ? ROW_DOTS.tall : ROW_DOTS[row.kind];
}

function place(row: RollRow, y: number, widthDots: number): PlacedRow {
  if (row.kind === 'rule') return { row, x: 0, y: y + RULE_OFFSET_DOTS };
  if (row.kind === 'image') return { row, x: (widthDots - row.bitmap.bytesPerRow * 8) >> 1, y };
  const text = row.text.trimStart();
  return { row: { ...row, text }, x: (row.text.length - text.length) * DOTS_PER_COLUMN, y };
}

/** ZPL and CPCL print pages of a stated height, so a long roll is sent as several, one after the other. */
export function splitIntoLabels(rows: readonly RollRow[], widthDots: number): Label[] {
  let label: Label = { heightDots: 0, rows: [] };
  const labels = [label];
  for (const row of rows) {
    if (label.heightDots + heightOf(row) > MAX_LABEL_DOTS - TEAR_OFF_DOTS) {
      label = { heightDots: 0, rows: [] };
      labels.push(label);
    }
    label.rows.push(place(row, label.heightDots, widthDots));
    label.heightDots += heightOf(row);
  }
  label.heightDots += TEAR_OFF_DOTS;
  return labels;
}

const HEX = Array.from({ length: 256 }, (_, byte) => byte.toString(16).toUpperCase().padStart(2, '0'));

export function hexRows({ bits, bytesPerRow, height }: Bitmap): string[] {
  return Array.from({ length: height }, (_, y) =>
    bits.subarray(y * bytesPerRow, (y + 1) * bytesPerRow).reduce((hex, byte) => hex + HEX[byte], ''),
  );
}
