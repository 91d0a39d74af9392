import ReceiptPrinterEncoder from '@point-of-sale/receipt-printer-encoder';
import type { Bitmap, RollRow } from '@route-sales/core';

/** The encoder allows no more, so 4-inch paper gets the 3-inch layout. */
export const ESC_POS_MAX_COLUMNS = 48;
const TEAR_OFF_ROWS = 4;
const ALIGN = { left: [0x1b, 0x61, 0], center: [0x1b, 0x61, 1] };

/** GS v 0. The dots are already packed, which the encoder's own image command would do all over again. */
function centeredRaster({ bytesPerRow, height, bits }: Bitmap): number[] {
  return [...ALIGN.center, 0x1d, 0x76, 0x30, 0, bytesPerRow, 0, height, 0, ...bits, ...ALIGN.left];
}

export function encodeEscPos(rows: readonly RollRow[], columns: number): Uint8Array {
  const encoder = new ReceiptPrinterEncoder({ language: 'esc-pos', columns, newline: '\n' });
  // Makers number their code pages differently, except for this one.
  encoder.initialize().codepage('cp437');
  for (const row of rows) {
    if (row.kind === 'image') encoder.raw(centeredRaster(row.bitmap)).newline();
    else if (row.kind === 'rule') encoder.line('-'.repeat(columns));
    else if (row.tall) encoder.height(2).line(row.text).height(1);
    else encoder.line(row.text);
  }
  return encoder.newline(TEAR_OFF_ROWS).encode();
}
