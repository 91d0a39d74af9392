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
