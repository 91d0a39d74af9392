import type { UploadEntry, UploadResult } from '@route-sales/core';
import { z } from 'zod';

/** An entry without an answer here was stored. */
export type Answers = Map<UploadEntry, UploadResult>;

export interface Checked<Record> {
  entry: UploadEntry;
  record: Record;
}

export const STORED: UploadResult = { status: 'stored' };

/** Gives the entries that are well formed, and rejects each of the others with the field at fault. */
export function checkEntries<Record>(
  entries: readonly UploadEntry[],
  schema: z.ZodType<Record>,
  keyOf: (record: Record, entry: UploadEntry) => string,
): { checked: Checked<Record>[]; answers: Answers } {
  const answers: Answers = new Map();
  const checked = entries.flatMap((entry) => {
    const parsed = schema.safeParse(entry.record);
    if (parsed.success && keyOf(parsed.data, entry) === entry.id) return [{ entry, record: parsed.data }];
    const message = parsed.error ? z.prettifyError(parsed.error) : 'id differs from the record’s';
    answers.set(entry, { status: 'rejected', message });
    return [];
  });
  return { checked, answers };
}
