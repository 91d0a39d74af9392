import {
  ACTIVITY_SCHEMAS,
  type ActivityKind,
  type ActivityRecords,
  type Payment,
  type SalesDocument,
  balanceOf,
  postingsOf,
} from '@route-sales/core';
import { upsertRows } from '@route-sales/sql';

import type { Db } from '@/services/database/database';

import { enqueue } from './outbox';

/** Leaves `counted` alone: only a completed download sets it. */
export function postToLedger(tx: Db, records: readonly (SalesDocument | Payment)[]): Promise<void> {
  const rows = records.map((record) => {
    const entries = postingsOf(record);
    return { id: record.id, customerId: record.customerId, entries, effectCents: balanceOf(entries) };
  });
  return upsertRows(tx, 'ledger', ['id'], rows);
}

/**
 * The one way to write a route day, document or payment on the device: it validates and stores the record, posts it
 * to the customer's account and queues it. A new record has revision 1; change one with `reviseActivity`.
 */
export async function saveActivity<Kind extends ActivityKind>(
  tx: Db,
  kind: Kind,
  record: ActivityRecords[Kind] & { isSample: boolean },
): Promise<void> {
  const { isSample } = record;
  const valid: ActivityRecords[ActivityKind] = ACTIVITY_SCHEMAS[kind].parse(record);
  await upsertRows(tx, kind, ['id'], [{ ...valid, isSample }]);
  if ('customerId' in valid) await postToLedger(tx, [valid]);
  await enqueue(tx, kind, [valid.id], valid.revision, isSample ? 'practice' : 'pending');
}

export function reviseActivity<Kind extends ActivityKind>(
  tx: Db,
  kind: Kind,
  stored: ActivityRecords[Kind] & { isSample: boolean },
  changes: Partial<ActivityRecords[Kind]>,
): Promise<void> {
  return saveActivity(tx, kind, { ...stored, ...changes, revision: stored.revision + 1 });
}
