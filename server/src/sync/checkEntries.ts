import {
  ACTIVITY_SCHEMAS,
  type ActivityRecords,
  MASTER_SCHEMAS,
  type MasterRecords,
  type RecordKind,
  type UploadEntry,
  type UploadResult,
  type User,
  arithmeticFault,
  isMasterKind,
  masterKey,
  unpackLines,
} from '@route-sales/core';
import { z } from 'zod';

import { describeFaults } from '../http/describeFaults';

export interface Sender {
  deviceId: string;
  role: User['role'];
  /** An admin has accepted the record from quarantine. */
  excused?: boolean;
}

type AnyRecord = (MasterRecords & ActivityRecords)[RecordKind] | null;

/** A well-formed record. Null removes master data. */
export interface Checked<Record = AnyRecord> {
  sender: Sender;
  entry: UploadEntry;
  record: Record;
  wrongFigure?: string | null;
}

/** An entry without an answer here was stored. */
export type Answers = Map<UploadEntry, UploadResult>;

export interface CheckedUpload {
  sender: Sender;
  entries: UploadEntry[];
  checked: Checked[];
  answers: Answers;
}

export const STORED: UploadResult = { status: 'stored' };

const SCHEMAS = Object.fromEntries(
  Object.entries({ ...MASTER_SCHEMAS, ...ACTIVITY_SCHEMAS }).map(([kind, schema]) => [
    kind,
    z.compile<z.ZodType<AnyRecord>>(schema),
  ]),
) as Record<RecordKind, z.ZodType<AnyRecord>>;

/** All that can be judged without the database, so that it holds up no other writer. */
export function checkUpload(sender: Sender, entries: UploadEntry[]): CheckedUpload {
  const answers: Answers = new Map();
  const checked = entries.flatMap((entry): Checked[] => {
    if (entry.record === null && isMasterKind(entry.kind)) return [{ sender, entry, record: null }];
    const { data: record, error } = SCHEMAS[entry.kind].safeParse(unpackLines(entry).record);
    if (record && ('id' in record ? record.id : masterKey(entry.kind as 'levelPrices', record as never)) === entry.id) {
      return [{ sender, entry, record, wrongFigure: 'lines' in record ? arithmeticFault(record) : null }];
    }
    answers.set(entry, {
      status: 'rejected',
      message: error ? describeFaults(error.issues, 'record') : 'id differs from the record’s',
    });
    return [];
  });
  return { sender, entries, checked, answers };
}
