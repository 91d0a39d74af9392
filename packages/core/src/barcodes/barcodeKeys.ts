function hasValidCheckDigit(gtin: string): boolean {
  const sum = [...gtin].reverse().reduce((total, digit, place) => total + Number(digit) * (place % 2 === 1 ? 3 : 1), 0);
  return sum % 10 === 0;
}

/** The UPC-A that a UPC-E code abbreviates, or null when the digits are not a UPC-E code. */
function expandUpcE(code: string): string | null {
  if (!/^[01]\d{7}$/.test(code)) return null;
  const mode = Number(code[6]);
  const kept = mode <= 2 ? 3 : Math.min(mode + 1, 6);
  const maker = code.slice(0, kept) + (mode <= 2 ? mode : '');
  const product = code.slice(kept, 6) + (mode >= 5 ? mode : '');
  const upcA = maker + product.padStart(11 - maker.length, '0') + code[7];
  return hasValidCheckDigit(upcA) ? upcA : null;
}

/**
 * Two codes are the same barcode when they share a key. Retail codes become 14-digit GTINs; eight digits can be
 * EAN-8 or UPC-E, so they may give two keys. Any other code is its own text.
 */
export function barcodeKeys(code: string): string[] {
  // Scanners may put a symbology identifier such as "]E0" first, and GS1-128 wraps the GTIN in field 01.
  const text = code.trim().replace(/^\][A-Za-z]\d/, '');
  const wrapped = /^(?:01|\(01\))(\d{14})/.exec(text)?.[1];
  if (wrapped && hasValidCheckDigit(wrapped)) return [wrapped];
  if (!/^\d{8,14}$/.test(text)) return text === '' ? [] : [text];
  const gtin = text.padStart(14, '0');
  const upcA = gtin.startsWith('000000') ? expandUpcE(gtin.slice(6)) : null;
  return upcA ? [gtin, upcA.padStart(14, '0')] : [gtin];
}
