import { RuleError } from '../errors';

export const MAX_CSV_ROWS = 10_000;
export const MAX_CSV_BYTES = 20 * 1024 * 1024;

/** Call it with the size that the file system reports, to refuse a file unread. */
export function checkCsvSize(byteCount: number): void {
  if (byteCount > MAX_CSV_BYTES) {
    throw new RuleError('This file is larger than 20 MB. Split it into smaller files and import each one.');
  }
}
