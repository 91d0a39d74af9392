/** The digit that completes a GTIN of any length. */
export function checkDigitOf(digits: string): string {
  const sum = [...digits].reverse().reduce((total, digit, place) => total + Number(digit) * (place % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
}

export function isGtin14(code: string): boolean {
  return /^\d{14}$/.test(code) && code.endsWith(checkDigitOf(code.slice(0, -1)));
}

/** The GTIN that a UPC-E code abbreviates, from its first seven digits: the number system and the six bars. */
export function expandUpcE(digits: string): string {
  const mode = Number(digits[6]);
  const kept = mode <= 2 ? 3 : Math.min(mode + 1, 6);
  const maker = digits.slice(0, kept) + (mode <= 2 ? mode : '');
  const product = digits.slice(kept, 6) + (mode >= 5 ? mode : '');
  const upcA = maker + product.padStart(11 - maker.length, '0');
  return `00${upcA}${checkDigitOf(upcA)}`;
}
