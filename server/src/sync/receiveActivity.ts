import {
  ACTIVITY_SCHEMAS,
  type ActivityKind,
  type ActivityRecords,
  NO_ROUTE,
  type UploadEntry,
  arithmeticFault,
  onlyClosesOrder,
  postingsOf,
  revisionFault,
  sameContent,
  withAliasesResolved,
} from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';
import { z } from 'zod';

import { type Arrival, postArrivals } from '../accounting/arrivals';
import type { Change, Db } from '../database/store';
import type { Uploaded } from '../database/tables';
import { aliasesIn } from './aliases';
import { type Answers, checkEntries } from './checkEntries';
import { devicesOfSameOrigin } from './devices';
import type { Sender } from './receiveMaster';

type Activity = ActivityRecords[ActivityKind];
type Held = Activity & Uploaded;

const SCHEMAS = { ...ACTIVITY_SCHEMAS, documents: z.compile(ACTIVITY_SCHEMAS.documents) };

/** What to do with a record: refuse it, store this version of it, or leave things as they are. */
type Verdict = { fault: string } | { store: Activity } | null;

function verdictOnNew(sent: Activity, knownCustomers: ReadonlyMap<string, string>, { excused }: Sender): Verdict {
  if ('customerId' in sent && !knownCustomers.has(sent.customerId))
    return { fault: 'The server does not know this customer' };
  const fault = 'lines' in sent && !excused ? arithmeticFault(sent) : null;
  return fault ? { fault } : { store: sent };
}

function verdictOnHeld(sent: Activity, held: Activity, isOwn: boolean): Verdict {
  const closedReason = ('closedReason' in held && held.closedReason) || ('closedReason' in sent && sent.closedReason);
  const staysClosed = (record: Activity): Activity =>
    closedReason && 'lines' in record ? { ...record, closedReason } : record;
  // Closing leaves the revision alone, so that the next one from the order's own device is still newer.
  if (!isOwn && onlyClosesOrder(held, sent)) return sameContent(held, sent) ? null : { store: staysClosed(held) };
  const isNewer = sent.revision > held.revision;
  const fault = isNewer && !isOwn ? 'This record belongs to another device' : revisionFault(held, sent);
  if (fault) return { fault };
  if (isNewer) return { store: staysClosed(sent) };
  // Another copy of the database gave this revision other content: storing the first again sends it down.
  return sent.revision === held.revision && !sameContent(held, sent) ? { store: staysClosed(held) } : null;
}

async function routesOfCustomers(db: Db, records: readonly Activity[]): Promise<Map<string, string>> {
  const ids = records.flatMap((record) => ('customerId' in record ? [record.customerId] : []));
  const customers = await db
    .selectFrom('customers')
    .select(['id', 'routeId'])
    .where(isAmong(db, 'id', ids))
    .execute();
  return new Map(customers.map(({ id, routeId }) => [id, routeId ?? NO_ROUTE]));
}

/** Tells the sender, and every device that sent a record before it changed, what the account now counts for it. */
async function issueReceipts(
  change: Change,
  deviceId: string,
  taken: Map<string, Held>,
  revisedIds: string[],
): Promise<void> {
  const { db } = change;
  const earlier = db.selectFrom('receipts').select(['id', 'deviceId']).where('deviceId', '!=', deviceId);
  const others = revisedIds.length > 0 ? await earlier.where(isAmong(db, 'id', revisedIds)).execute() : [];
  const receipts = [...[...taken.keys()].map((id) => ({ id, deviceId })), ...others].flatMap((receipt) => {
    const record = taken.get(receipt.id);
    return record && 'customerId' in record
      ? [{ ...receipt, counted: postingsOf(record), stamp: change.nextStamp() }]
      : [];
  });
  await upsertRows(db, 'receipts', ['id', 'deviceId'], receipts);
}

/** Stores each new record or revision once, with its customer's account and what that account counts for it. */
export async function receiveActivity(
  change: Change,
  sender: Sender,
  kind: ActivityKind,
  entries: UploadEntry[],
): Promise<Answers> {
  const { db } = change;
  const { checked, answers } = checkEntries<Activity>(entries, SCHEMAS[kind], ({ id }) => id);
  const ids = checked.map(({ entry }) => entry.id);
  const heldRows = (await db
    .selectFrom(kind)
    .selectAll()
    .where(isAmong(db, 'id', ids))
    .execute()) as Held[];
  const aliases = await aliasesIn(db, () => [checked.map(({ record }) => record), heldRows]);
  const held = new Map(heldRows.map((row) => [row.id, withAliasesResolved(row, aliases)]));
  const sentRecords = checked.map(({ record }) => withAliasesResolved(record, aliases));
  const routeOf = await routesOfCustomers(db, sentRecords);
  const kin = held.size > 0 ? await devicesOfSameOrigin(db, sender.deviceId) : new Set();
  const [taken, rows] = [new Map<string, Held>(), new Map<string, Held>()];
  const arrivals: Arrival[] = [];

  checked.forEach(({ entry }, position) => {
    const [sent, before] = [sentRecords[position] as Activity, held.get(entry.id)];
    const verdict = before
      ? verdictOnHeld(sent, before, sender.excused || kin.has(before.deviceId))
      : verdictOnNew(sent, routeOf, sender);
    if (verdict && 'fault' in verdict) return void answers.set(entry, { status: 'rejected', message: verdict.fault });
    if (!verdict) return void taken.set(entry.id, before as Held);

    const { store } = verdict;
    const row: Held = {
      ...store,
      deviceId: before?.deviceId ?? sender.deviceId,
      stamp: change.nextStamp(),
      receivedAt: before?.receivedAt ?? change.now.toISOString(),
      beforeJoin: before?.beforeJoin ?? entry.beforeJoin,
      ...('customerId' in store && {
        historyRouteId: routeOf.get(store.customerId),
        editedBy: store === sent ? sender.deviceId : null,
      }),
    };
    for (const byId of [held, taken, rows]) byId.set(entry.id, row);
    if ('customerId' in row)
      arrivals.push({ record: row, counted: before && 'customerId' in before ? postingsOf(before) : [] });
  });

  await upsertRows(db, kind, ['id'], [...rows.values()]);
  await issueReceipts(
    change,
    sender.deviceId,
    taken,
    heldRows.map(({ id }) => id).filter((id) => rows.has(id)),
  );
  await postArrivals(change, arrivals);
  return answers;
}
