import { z } from 'zod';

import { ACTIVITY_KINDS } from '../records/activity';
import { idField } from '../records/fields';
import { ledgerEntrySchema } from '../records/ledgerEntry';
import { MASTER_KINDS, MASTER_SCHEMAS } from '../records/master';
import { userSchema } from '../records/user';
import { licenseSchema } from './protocol';

export const MAX_UPLOAD_RECORDS = 500;
/** Every kind after the kinds that it refers to. */
export const UPLOAD_ORDER = [...MASTER_KINDS, ...ACTIVITY_KINDS];

const keyField = z.string().regex(/^[0-9a-f-]{36}(:[0-9a-f-]{36})?$/i, 'must be an id');

const uploadEntrySchema = z.object({
  kind: z.enum(UPLOAD_ORDER),
  id: keyField,
  revision: z.int32().positive(),
  editedSince: z.int().min(0),
  beforeJoin: z.boolean(),
  /** Checked one by one, so that a bad record blocks no other. Null removes master data. */
  record: z.unknown(),
});

const uploadResultSchema = z.object({
  status: z.enum(['stored', 'replaced', 'rejected']),
  message: z.string().optional(),
  /** With "replaced": the server's version of the master record, or null when it has none. */
  current: z.unknown().optional(),
});

export const uploadRequestSchema = z.object({ records: z.array(uploadEntrySchema).max(MAX_UPLOAD_RECORDS) });
/** One result for each record, in the order sent. */
export const uploadReplySchema = z.object({ results: z.array(uploadResultSchema), syncToken: z.string() });

export const downloadQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

const rowsOf = <Row extends z.ZodType>(row: Row): z.ZodDefault<z.ZodArray<Row>> => z.array(row).default([]);

export const changesSchema = z.object({
  company: rowsOf(MASTER_SCHEMAS.company),
  logo: rowsOf(MASTER_SCHEMAS.logo),
  routes: rowsOf(MASTER_SCHEMAS.routes),
  priceLevels: rowsOf(MASTER_SCHEMAS.priceLevels),
  customers: rowsOf(MASTER_SCHEMAS.customers),
  items: rowsOf(MASTER_SCHEMAS.items),
  levelPrices: rowsOf(MASTER_SCHEMAS.levelPrices),
  customerPrices: rowsOf(MASTER_SCHEMAS.customerPrices),
  removals: rowsOf(z.object({ kind: z.enum(MASTER_KINDS), id: keyField })),
  accounts: rowsOf(z.object({ customerId: idField, balanceCents: z.int(), entries: z.array(ledgerEntrySchema) })),
  receipts: rowsOf(z.object({ id: idField, counted: z.array(ledgerEntrySchema) })),
});

export const downloadReplySchema = z.object({
  changes: changesSchema,
  /** The timestamp to ask from next. */
  since: z.int(),
  more: z.boolean(),
  syncToken: z.string(),
  license: licenseSchema,
  user: userSchema,
});

export type UploadEntry = z.infer<typeof uploadEntrySchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type UploadReply = z.infer<typeof uploadReplySchema>;
export type Changes = z.infer<typeof changesSchema>;
export type DownloadReply = z.infer<typeof downloadReplySchema>;
