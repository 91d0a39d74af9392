import { z } from 'zod';

import { textField } from '../records/fields';
import { emailEntry } from '../records/user';

export function wholeNumberEntry(label: string, least: number, most: number): z.ZodType<number, string> {
  const message = `${label} must be a whole number from ${least} to ${most.toLocaleString('en-US')}`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= least && value <= most, message);
}

export const stopOrderEntry = wholeNumberEntry('Stop order', 0, 1_000_000);

function degreesEntry(label: string, limit: number): z.ZodType<number, string> {
  return z
    .string()
    .transform((typed) => Number(typed.replace(',', '.').replace('−', '-')))
    .refine((value) => Math.abs(value) <= limit, `${label} must be a number from −${limit} to ${limit}`);
}

export const latitudeEntry = degreesEntry('Latitude', 90);
export const longitudeEntry = degreesEntry('Longitude', 180);

/** QuickBooks keeps several addresses in a customer's one e-mail field. */
export function emailAddressesIn(text: string): string[] {
  return text.split(/[;,\s]+/).filter(Boolean);
}

export const emailListEntry = textField('name').refine((text) => {
  const addresses = emailAddressesIn(text);
  return addresses.length > 0 && addresses.every((address) => emailEntry.safeParse(address).success);
}, 'Enter an e-mail address such as name@example.com');

/** A stored price as it goes into a field or a cell: "2.5" → "2.50". */
export function typedPrice(price: string): string {
  const [whole, fraction = ''] = price.split('.');
  return `${whole}.${fraction.replace(/0+$/, '').padEnd(2, '0')}`;
}
