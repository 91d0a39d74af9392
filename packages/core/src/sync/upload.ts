import { z } from 'zod';

import { ACTIVITY_KINDS } from '../records/activity';
import { MASTER_KINDS } from '../records/master';

export const MAX_UPLOAD_RECORDS = 500;
/** Every kind after the kinds that it refers to. */
export const UPLOAD_ORDER = [...MASTER_KINDS, ...ACTIVITY_KINDS];

export const keyField = z.string().regex(/^[0-9a-f-]{36}(:[0-9a-f-]{36})?$/i, 'must be an id');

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
  status: z.enum(['stored', 'replaced', 'rejected', 'dismissed']),
  message: z.string().optional(),
  /** With "replaced": the server's version of the master record, or null when it has none. */
  current: z.unknown().optional(),
});

export const uploadRequestSchema = z.object({ records: z.array(uploadEntrySchema).max(MAX_UPLOAD_RECORDS) });
/** One result for each record, in the order sent. */
export const uploadReplySchema = z.object({ results: z.array(uploadResultSchema), syncToken: z.string() });

export type UploadEntry = z.infer<typeof uploadEntrySchema>;
export type UploadResult = z.infer<typeof uploadResultSchema>;
export type UploadReply = z.infer<typeof uploadReplySchema>;
