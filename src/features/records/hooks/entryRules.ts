import { type TEXT_LIMITS, emailEntry, textField } from '@route-sales/core';
import { z } from 'zod';

type TextLimit = keyof typeof TEXT_LIMITS;

export function requiredText(label: string, limit: TextLimit): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .pipe(textField(limit).min(1, `${label} is required`));
}

/** A field that may be left blank, and is then stored as null. */
export function orBlank<Output>(rule: z.ZodType<Output, string>): z.ZodType<Output | null, string> {
  return z
    .string()
    .transform((typed): string | null => typed.trim() || null)
    .pipe(rule.nullable());
}

export function optionalText(limit: TextLimit): z.ZodType<string | null, string> {
  return orBlank(textField(limit));
}

export const optionalEmail = orBlank(textField('name').pipe(emailEntry));

export function wholeNumber(label: string, least: number, most: number): z.ZodType<number, string> {
  const message = `${label} must be a whole number from ${least} to ${most.toLocaleString('en-US')}`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine((value) => value >= least && value <= most, message);
}

/** A stored price as it goes into a field: "2.5" → "2.50". */
export function typedPrice(price: string): string {
  const [whole, fraction = ''] = price.split('.');
  return `${whole}.${fraction.padEnd(2, '0')}`;
}
