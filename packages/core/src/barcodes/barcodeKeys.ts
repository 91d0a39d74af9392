import { expandUpcE, isGtin14 } from './gtin';

/** What some scanners put first to name the symbology, such as "]E0". */
const SYMBOLOGY_IDENTIFIER = /^\][A-Za-z]\d/;
/** GS1 field 01, first, after a group separator, or as printed under the bars. */
const GTIN_FIELD = /(?:^01|\x1d01|\(01\))(\d{14})/;

/** What identifies the product in a scan, without what the scanner or a GS1 label adds around it. */
export function plainBarcode(code: string): string {
  const text = code.trim().replace(SYMBOLOGY_IDENTIFIER, '');
  const gtin = GTIN_FIELD.exec(text)?.[1];
  return gtin && isGtin14(gtin) ? gtin : text;
}

/**
 * Two codes are the same barcode when they share a key. Retail codes become 14-digit GTINs; eight digits can be
 * EAN-8 or UPC-E, so they may give two keys. Any other code is its own text.
 */
export function barcodeKeys(code: string): string[] {
  const text = plainBarcode(code);
  if (!/^\d{8,14}$/.test(text)) return text === '' ? [] : [text];
  const gtin = text.padStart(14, '0');
  const expanded = /^0{6}[01]/.test(gtin) ? expandUpcE(gtin.slice(6)) : gtin;
  return expanded !== gtin && expanded.at(-1) === gtin.at(-1) ? [gtin, expanded] : [gtin];
}

/**
 * A handheld can be set to send UPC-E without its leading zero, its check digit or both. These are the keys that
 * such a scan may stand for; being guesses, they are for when nothing matches the scan as it is.
 */
export function shortenedUpcEKeys(code: string): string[] {
  const text = plainBarcode(code);
  if (/^\d{6}$/.test(text)) return [expandUpcE(`0${text}`)];
  if (!/^\d{7}$/.test(text)) return [];
  return [...barcodeKeys(`0${text}`).slice(1), ...(/^[01]/.test(text) ? [expandUpcE(text)] : [])];
}
