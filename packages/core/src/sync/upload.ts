import { z } from 'zod';

import { MAX_DOCUMENT_LINES } from '../money/entry';
import { ACTIVITY_KINDS } from '../records/activity';
import type { DocumentLine, SalesDocument } from '../records/document';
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

/** Lines may still be the JSON that they were stored as, so that only the batch being packed is parsed. */
export type UnsentDocument = Omit<SalesDocument, 'lines'> & { lines: DocumentLine[] | string };

/** A document's lines travel as columns. A field that a line lacks is null, and one that all lack is left out. */
export function packLines(entry: UploadEntry): UploadEntry {
  if (entry.kind !== 'documents' || !entry.record) return entry;
  const { lines: unsent } = entry.record as UnsentDocument;
  const lines = typeof unsent === 'string' ? (JSON.parse(unsent) as DocumentLine[]) : unsent;
  const columns: Record<string, unknown[]> = {};
  lines.forEach((line, position) => {
    for (const field in line)
      (columns[field] ??= Array(lines.length).fill(null))[position] = line[field as keyof DocumentLine];
  });
  return { ...entry, record: { ...entry.record, lines: columns } };
}

type SentColumns = Partial<Record<keyof DocumentLine, unknown[]>>;

/** Spelt out, which is three times as fast as a loop over the fields. The type keeps the list whole. */
function lineAt(columns: SentColumns, position: number): Record<keyof DocumentLine, unknown> {
  return {
    lineNo: columns.lineNo?.[position],
    itemId: columns.itemId?.[position],
    itemCode: columns.itemCode?.[position],
    itemName: columns.itemName?.[position],
    qty: columns.qty?.[position],
    unitPrice: columns.unitPrice?.[position],
    listPrice: columns.listPrice?.[position],
    priceSource: columns.priceSource?.[position],
    discountPct: columns.discountPct?.[position],
    taxable: columns.taxable?.[position],
    lineTotalCents: columns.lineTotalCents?.[position],
    sourceLineNo: columns.sourceLineNo?.[position] ?? undefined,
    returnReason: columns.returnReason?.[position] ?? undefined,
  };
}

/** The reverse of `packLines`. Anything else is passed on as it is, for the record's schema to judge. */
export function unpackLines(entry: UploadEntry): UploadEntry {
  const columns = (entry.record as { lines?: SentColumns } | null)?.lines;
  if (entry.kind !== 'documents' || !Array.isArray(columns?.lineNo)) return entry;
  const lines = columns.lineNo.slice(0, MAX_DOCUMENT_LINES + 1).map((_, position) => lineAt(columns, position));
  return { ...entry, record: { ...(entry.record as object), lines } };
}
