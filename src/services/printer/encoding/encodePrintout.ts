import {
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
import { type CacheFile, logoDots } from './logoDots';
import { rasterizeSignature } from './rasterize';

/** The characters that each language's resident font lacks. They print as their nearest ASCII spelling. */
const MISSING: Record<PrinterLanguage, RegExp> = {
  zpl: /[^\x00-\x7fÀ-ÿ]+/g,
  cpcl: /[^\x00-\x7f]+/g,
  escp: /[^\x00-\x7fÇüéâäàåçêëèïîìÄÅÉæÆôöòûùÿÖÜáíóúñÑß]+/g,
};

export function encodePrintout(
  printout: Printout,
  { language, widthDots }: Pick<Printer, 'language' | 'widthDots'>,
  logoCache: CacheFile,
): Uint8Array {
  const columns = Math.min(
    Math.floor(widthDots / DOTS_PER_COLUMN),
    language === 'escp' ? ESC_POS_MAX_COLUMNS : Infinity,
  );
  const spell = (text: string): string => text.normalize().replace(MISSING[language], (missing) => anyAscii(missing));
  const rows = layOutRoll(printout, {
    columns,
    spell,
    logo: logoDots(printout.logo, logoCache),
    signature: printout.signature ? rasterizeSignature(printout.signature) : null,
  });
  if (language === 'escp') return encodeEscPos(rows, columns);
  return new TextEncoder().encode((language === 'zpl' ? encodeZpl : encodeCpcl)(rows, widthDots));
}
