import { z } from 'zod';

import { idField, instantField, localDateField, textField } from '../records/fields';

/** A record that has been uploaded and not yet posted. A held one waits for an admin. */
const unpostedRecordSchema = z.object({
  id: idField,
  kind: z.enum(['customers', 'items', 'documents', 'payments']),
  title: z.string(),
  customerName: z.string().nullable(),
  date: localDateField.nullable(),
  cents: z.int().nullable(),
  problem: z.string().nullable(),
});

/** An account or payment method of the company file that postings use. */
const accountingSettingSchema = z.object({
  key: z.string(),
  label: z.string(),
  value: z.string().nullable(),
  options: z.array(z.object({ value: z.string(), label: z.string() })),
});

const accountingLinkSchema = z.object({
  systemName: z.string(),
  companyName: z.string().nullable(),
  /** A date or an instant. Earlier transactions count as posted. */
  startsFrom: z.union([localDateField, instantField]),
  lastRunAt: instantField.nullable(),
  /** Why the last run stopped short. */
  lastError: z.string().nullable(),
  warnings: z.array(z.string()),
  counts: z.object({ held: z.int(), waiting: z.int(), posted: z.int(), flagged: z.int() }),
  /** Each of these lists is cut short; `counts` has the totals. */
  held: z.array(unpostedRecordSchema),
  waiting: z.array(unpostedRecordSchema),
  flags: z.array(z.object({ recordId: idField, code: z.string(), message: z.string() })),
  settings: z.array(accountingSettingSchema),
});

export const accountingStatusSchema = z.object({ link: accountingLinkSchema.nullable() });

/** Without an id, every held record is retried. */
export const retryPostingSchema = z.object({ id: idField.optional() });
export const alreadyPostedSchema = z.object({ id: idField });
export const dismissAccountingFlagSchema = z.object({ recordId: idField, code: textField('code') });
export const chooseAccountingSettingSchema = z.object({ key: textField('code'), value: textField('name') });

export type AccountingStatus = z.infer<typeof accountingStatusSchema>;
export type AccountingLink = z.infer<typeof accountingLinkSchema>;
export type AccountingSetting = z.infer<typeof accountingSettingSchema>;
export type UnpostedRecord = z.infer<typeof unpostedRecordSchema>;
