import { z } from 'zod';

import { documentSchema } from '../records/document';
import { idField, instantField, prefixField } from '../records/fields';
import { routeDaySchema } from '../records/routeDay';
import { dayTotalsSchema } from './figures';

export const OFFICE_PAGE_ROWS = 30;

export const officePageQuerySchema = z.object({ page: z.coerce.number().int().min(0).max(100_000).default(0) });

function pageOf<Row extends z.ZodType>(row: Row): z.ZodObject<{ rows: z.ZodArray<Row>; more: z.ZodBoolean }> {
  return z.object({ rows: z.array(row), more: z.boolean() });
}

export interface OfficePage<Row> {
  rows: Row[];
  more: boolean;
}

export const officeDaySchema = routeDaySchema
  .pick({ id: true, localDate: true, openingCashCents: true, status: true, settlement: true })
  .extend({ routeName: z.string().nullable(), driver: z.string().nullable(), totals: dayTotalsSchema });

const officeDocumentSchema = documentSchema
  .pick({ id: true, type: true, number: true, status: true, customerName: true, totalCents: true })
  .extend({
    overridden: z.boolean(),
    /** The part of an invoice that is neither paid nor charged. */
    unpaidCents: z.int(),
  });

export const REVIEW_LISTS = ['flagged', 'quarantined', 'overrides', 'voids'] as const;

const reviewEntrySchema = z.object({
  /** Unique within its list. */
  key: z.string(),
  title: z.string(),
  detail: z.string(),
  at: instantField,
  /** The document to open, if the entry is about one that the server holds. */
  documentId: idField.nullable(),
});

const officeDeviceSchema = z.object({
  prefix: prefixField,
  /** The last user who signed in on it. */
  user: z.string().nullable(),
  lastSyncAt: instantField.nullable(),
  active: z.boolean(),
});

export const officeDaysSchema = pageOf(officeDaySchema);
export const officeDocumentsSchema = pageOf(officeDocumentSchema);
export const officeReviewSchema = pageOf(reviewEntrySchema);
export const officeDevicesSchema = pageOf(officeDeviceSchema);

export type OfficeDay = z.infer<typeof officeDaySchema>;
export type OfficeDocument = z.infer<typeof officeDocumentSchema>;
export type ReviewList = (typeof REVIEW_LISTS)[number];
export type ReviewEntry = z.infer<typeof reviewEntrySchema>;
export type OfficeDevice = z.infer<typeof officeDeviceSchema>;
