import { RuleError } from '@route-sales/core';
import { ZodError } from 'zod';

/** The one place that turns an error into a sentence for the user. */
export function describeError(error: unknown): string {
  if (error instanceof RuleError) return error.message;
  if (error instanceof ZodError) {
    return error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('\n');
  }
  const detail = error instanceof Error ? error.message : String(error);
  if (/disk is full|QuotaExceeded/i.test(detail)) {
    return 'This device is out of storage, so nothing was saved. Free some space and try again.';
  }
  return `Something went wrong. Try again, and tell the office if it keeps happening. (${detail})`;
}
