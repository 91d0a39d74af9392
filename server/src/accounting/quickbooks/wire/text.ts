import anyAscii from 'any-ascii';

/** Longest texts that QuickBooks takes. */
export const LIMITS = {
  customerName: 41,
  itemName: 31,
  addressLine: 41,
  phone: 21,
  email: 1_023,
  accountNumber: 99,
  barcode: 50,
  refNumber: 11,
  paymentRefNumber: 20,
  poNumber: 25,
  memo: 4_095,
} as const;

const ADDRESS_LINES = 5;

function latin1(text: string): string {
  return text
    .normalize()
    .replace(/[^\s -~¡-ÿ]/gu, (character) => anyAscii(character).replace(/^:(\w+):$/, '($1)'))
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

/** QuickBooks keeps only Latin-1, so other letters and emoji are spelled out before the text is cut to length. */
export function fitText(text: string | null, limit: number): string {
  return latin1(text ?? '')
    .slice(0, limit)
    .trimEnd();
}

/** A colon would make the name a job or a sub-item. `suffix` sets it apart from a name that is taken. */
export function fitName(name: string, limit: number, suffix = ''): string {
  return (fitText(latin1(name).replaceAll(':', '-'), limit - suffix.length) || 'Unnamed') + suffix;
}

export function nameSuffix(id: string): string {
  return ` #${id.slice(-6).toUpperCase()}`;
}

/** QuickBooks prints only the address on an invoice or a statement, so its first line is the name if there is room. */
export function billingLines(name: string, address: string): string[] {
  const lines = addressLines(address);
  return lines.length > 0 && lines.length < ADDRESS_LINES ? [name, ...lines] : lines;
}

export function addressLines(address: string): string[] {
  const wrap = new RegExp(`\\S.{0,${LIMITS.addressLine - 1}}(?=\\s|$)|\\S{${LIMITS.addressLine}}`, 'g');
  const lines = address.split('\n').flatMap((line) => latin1(line).match(wrap) ?? []);
  return lines.map((line) => line.trimEnd()).slice(0, ADDRESS_LINES);
}
