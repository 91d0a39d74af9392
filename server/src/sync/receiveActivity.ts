import {
  ACTIVITY_SCHEMAS,
  type ActivityKind,
  type ActivityRecords,
  type LedgerChange,
  type UploadEntry,
  type UploadResult,
  arithmeticFault,
  postingsOf,
  revisionFault,
} from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';
import { z } from 'zod';

import type { Change } from '../database/store';
import type { Uploaded } from '../database/tables';
import { postToAccounts } from '../records/accounts';
import { type StoredMaster, loadMaster } from '../records/master';

type Activity = ActivityRecords[ActivityKind];
type Held = Activity & Uploaded;
type Customers = ReadonlyMap<string, StoredMaster<'customers'>>;

function faultOf(sent: Activity, held: Held | undefined, deviceId: string, customers: Customers): string | null {
  if (held) {
    const foreign = held.deviceId !== deviceId && sent.revision > held.revision;
    return foreign ? 'This record belongs to another device' : revisionFault(held, sent);
  }
  if ('customerId' in sent && !customers.has(sent.customerId)) return 'The server does not know this customer';
  return 'lines' in sent ? arithmeticFault(sent) : null;
}

/** Stores each new record or revision once, with its customer's account and what that account counts for it. */
export async function receiveActivity(
  change: Change,
  deviceId: string,
  kind: ActivityKind,
  entries: UploadEntry[],
): Promise<UploadResult[]> {
  const { db } = change;
  const checked = entries.map((entry) => ({ entry, parsed: ACTIVITY_SCHEMAS[kind].safeParse(entry.record) }));
  const heldRows = await db
    .selectFrom(kind)
    .selectAll()
    .where(
      isAmong(
        db,
        'id',
        entries.map(({ id }) => id),
      ),
    )
    .execute();
  const held = new Map((heldRows as Held[]).map((row) => [row.id, row]));
  const customerIds = checked.flatMap(({ parsed: { data } }) =>
    data && 'customerId' in data ? [data.customerId] : [],
  );
  const customers = await loadMaster(db, 'customers', customerIds);
  const [rows, receipts, posted] = [
    new Map<string, Held>(),
    new Map<string, object>(),
    new Map<string, LedgerChange[]>(),
  ];

  const results = checked.map(({ entry, parsed }): UploadResult => {
    if (!parsed.success) return { status: 'rejected', message: z.prettifyError(parsed.error) };
    const [sent, before] = [parsed.data, held.get(entry.id)];
    const message = sent.id === entry.id ? faultOf(sent, before, deviceId, customers) : 'id differs from the record’s';
    if (message) return { status: 'rejected', message };

    const isNewer = !before || sent.revision > before.revision;
    const customer = 'customerId' in sent ? customers.get(sent.customerId) : undefined;
    if (isNewer) {
      const row = {
        ...sent,
        deviceId,
        stamp: change.nextStamp(),
        receivedAt: before?.receivedAt ?? change.now.toISOString(),
        beforeJoin: before?.beforeJoin ?? entry.beforeJoin,
        ...(customer && { historyRouteId: customer.routeId ?? '', editedBy: deviceId }),
      };
      rows.set(sent.id, row);
      held.set(sent.id, row);
    }
    if ('customerId' in sent) {
      const counted = before && 'customerId' in before ? postingsOf(before) : [];
      const postings = isNewer ? postingsOf(sent) : counted;
      if (isNewer) posted.set(sent.customerId, [...(posted.get(sent.customerId) ?? []), { postings, counted }]);
      receipts.set(sent.id, { id: sent.id, deviceId, counted: postings, stamp: change.nextStamp() });
    }
    return { status: 'stored' };
  });

  await upsertRows(db, kind, ['id'], [...rows.values()]);
  await upsertRows(db, 'receipts', ['id', 'deviceId'], [...receipts.values()]);
  await postToAccounts(change, posted);
  return results;
}
