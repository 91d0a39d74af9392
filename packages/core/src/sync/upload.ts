import { z } from 'zod';

import { MAX_DOCUMENT_LINES } from '../money/entry';
import { ACTIVITY_KINDS } from '../records/activity';
import { type DocumentLine, type SalesDocument, documentLineSchema } from '../records/document';
import { MASTER_KINDS } from '../records/master';
import { columnsFrom } from './columns';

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

const LINE_FIELDS = Object.keys(documentLineSchema.shape) as (keyof DocumentLine)[];

/** A document's lines travel as columns. A field that a line lacks is null, and one that all lack is left out. */
export function packLines(entry: UploadEntry): UploadEntry {
  if (entry.kind !== 'documents' || !entry.record) return entry;
  const { lines } = entry.record as SalesDocument;
  const used = LINE_FIELDS.filter((field) => lines.some((line) => line[field] !== undefined));
  return { ...entry, record: { ...entry.record, lines: columnsFrom(lines, used) } };
}

/** The reverse of `packLines`. Anything else is passed on as it is, for the record's schema to judge. */
export function unpackLines(entry: UploadEntry): UploadEntry {
  const columns = (entry.record as { lines?: Record<string, unknown[] | undefined> } | null)?.lines;
  if (entry.kind !== 'documents' || !Array.isArray(columns?.lineNo)) return entry;
  const lines = columns.lineNo.slice(0, MAX_DOCUMENT_LINES + 1).map((_, position) => {
    const line: Record<string, unknown> = {};
    for (const field of LINE_FIELDS) {
      const value = columns[field]?.[position] ?? null;
      if (value !== null) line[field] = value;
    }
    return line;
  });
  return { ...entry, record: { ...(entry.record as object), lines } };
}
