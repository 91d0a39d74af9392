import { type PlacedRow, hexRows, splitIntoLabels } from './labels';
import type { Bitmap, RollRow } from './roll';

/** After ^FH these are written in hex, so that no text can start a ZPL command or one of Zebra's setting commands. */
function escapeField(text: string): string {
  return text.replace(/[\^~_\\!{]/g, (character) => `_${character.charCodeAt(0).toString(16).toUpperCase()}`);
}

/** G to Y count 1 to 19 repeats of the next digit, and g to z count 20 to 400. */
function repeatCount(count: number): string {
  const [twenties, ones] = [Math.floor(count / 20), count % 20];
  return (twenties ? String.fromCharCode(102 + twenties) : '') + (ones ? String.fromCharCode(70 + ones) : '');
}

/** ZPL's own run-length coding: a colon repeats the row above, and a comma fills the rest of a row with white. */
function compress(bitmap: Bitmap): string {
  return hexRows(bitmap)
    .map((hex, y, rows) =>
      hex === rows[y - 1]
        ? ':'
        : hex.replace(/(00)+$/, ',').replace(/(.)\1{2,}/g, (run, digit: string) => repeatCount(run.length) + digit),
    )
    .join('');
}

function field({ row, x, y }: PlacedRow, widthDots: number): string {
  if (row.kind === 'rule') return `^FO${x},${y}^GB${widthDots},2,2^FS`;
  if (row.kind === 'text') return `^FO${x},${y}${row.tall ? '^ADN,36,10' : ''}^FH^FD${escapeField(row.text)}^FS`;
  const { bits, bytesPerRow } = row.bitmap;
  return `^FO${x},${y}^GFA,${bits.length},${bits.length},${bytesPerRow},${compress(row.bitmap)}^FS`;
}

/** To be sent as UTF-8. Settings outlive a job, so every label states its paper, size, origin and font. */
export function encodeZpl(rows: readonly RollRow[], widthDots: number): string {
  return splitIntoLabels(rows, widthDots)
    .map((label) => {
      const fields = label.rows.map((placed) => field(placed, widthDots)).join('');
      return `^XA^CI28^MNN^PON^PW${widthDots}^LL${label.heightDots}^LH0,0^CFD,18,10${fields}^XZ\r\n`;
    })
    .join('');
}
