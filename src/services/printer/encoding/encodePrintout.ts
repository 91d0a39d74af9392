import {
  type Bitmap,
  DOTS_PER_COLUMN,
  type Printer,
  type PrinterLanguage,
  type Printout,
  encodeCpcl,
  encodeZpl,
  layOutRoll,
} from '@route-sales/core';
import anyAscii from 'any-ascii';

import { ESC_POS_MAX_COLUMNS, encodeEscPos } from './escPos';
import { rasterize } from './rasterize';

/** The characters that each language's resident font lacks. They print as their nearest ASCII spelling. */
const MISSING: Record<PrinterLanguage, RegExp> = {
  zpl: /[^\x00-\x7fÀ-ÿ]+/g,
  cpcl: /[^\x00-\x7f]+/g,
  escp: /[^\x00-\x7fÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜáíóúñÑß]+/g,
};

let lastLogo: { png: string | null; dots: Bitmap | null } = { png: null, dots: null };

/** Decoding the logo takes longer than all the rest, and it is the same on every document. */
function logoDots(png: string | null): Bitmap | null {
  if (png !== lastLogo.png) lastLogo = { png, dots: rasterize(png) };
  return lastLogo.dots;
}

export function encodePrintout(
  printout: Printout,
  { language, widthDots }: Pick<Printer, 'language' | 'widthDots'>,
): Uint8Array {
  const columns = Math.min(
    Math.floor(widthDots / DOTS_PER_COLUMN),
    language === 'escp' ? ESC_POS_MAX_COLUMNS : Infinity,
  );
  const spell = (text: string): string => text.normalize().replace(MISSING[language], (missing) => anyAscii(missing));
  const rows = layOutRoll(printout, {
    columns,
    spell,
    logo: logoDots(printout.logo),
    signature: rasterize(printout.signature),
  });
  if (language === 'escp') return encodeEscPos(rows, columns);
  return new TextEncoder().encode((language === 'zpl' ? encodeZpl : encodeCpcl)(rows, widthDots));
}
