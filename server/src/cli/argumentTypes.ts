import { emailEntry, localDateField, textField } from '@route-sales/core';
import { InvalidArgumentError } from 'commander';
import { type ZodType, z } from 'zod';

/** Commander puts the argument's name before the advice. */
function parsedBy<T>(schema: ZodType<T>, advice: string): (text: string) => T {
  return (text) => {
    const { success, data } = schema.safeParse(text);
    if (!success) throw new InvalidArgumentError(advice);
    return data;
  };
}

export const wholeNumber = (min: number, max: number): ((text: string) => number) =>
  parsedBy(
    z.string().regex(/^\d+$/).transform(Number).pipe(z.int().min(min).max(max)),
    `Use a whole number from ${min} to ${max}.`,
  );
export const localDate = parsedBy(localDateField, 'Use a date such as 2030-12-31.');
export const emailAddress = parsedBy(textField('name').pipe(emailEntry), 'Use an address such as name@example.com.');
