import { z } from 'zod';

import { AMOUNT_LIMIT_CENTS } from '../money/entry';

export const TEXT_LIMITS = { code: 64, name: 255, address: 500, note: 2_000 } as const;

export const idField = z.guid();
export const instantField = z.iso.datetime();
export const localDateField = z.iso.date();
export const centsField = z.int().gt(-AMOUNT_LIMIT_CENTS).lt(AMOUNT_LIMIT_CENTS);
export const revisionField = z.int32().positive();
export const decimalField = z.string().regex(/^\d{1,9}(\.\d{1,15})?$/, 'must be a decimal such as "12.5"');
export const signedDecimalField = z.string().regex(/^-?\d{1,4}(\.\d{1,5})?$/, 'must be a decimal such as "-2.5"');
export const taxRateField = z.string().regex(/^(0(\.\d{1,7})?|1)$/, 'must be a fraction such as "0.08"');
export const taxRatesField = z.array(taxRateField).max(20);
export const prefixField = z.string().regex(/^[A-Z0-9]{3}$/, 'must be three capital letters or digits');
/** A PNG as a data URL: a signature or the logo. */
export const imageField = z
  .string()
  .max(400_000)
  .regex(/^data:image\/png;base64,[A-Za-z0-9+/]+=*$/, 'must be a PNG data URL');

// A NUL or half of a surrogate pair cannot be stored as text.
const STORABLE = /^[^\0\ud800-\udfff]*$/u;

export function textField(limit: keyof typeof TEXT_LIMITS): z.ZodString {
  const max = TEXT_LIMITS[limit];
  return z.string().max(max, `Use at most ${max} characters`).regex(STORABLE, 'Remove the unreadable character');
}
