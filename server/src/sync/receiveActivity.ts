import {
  type ActivityKind,
  type ActivityRecords,
  NO_ROUTE,
  furtherAlong,
  onlyClosesOrder,
  postingsOf,
  revisionFault,
  sameContent,
  withAliasesResolved,
} from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';

import { type Arrival, postArrivals } from '../accounting/arrivals';
import type { Change, Db } from '../database/store';
import type { Uploaded } from '../database/tables';
import { aliasesIn } from './aliases';
import type { Answers, Checked } from './checkEntries';
import { copiedDevices, originsOf } from './devices';

type Activity = ActivityRecords[ActivityKind];
type Held = Activity & Uploaded;
type Receipt = Pick<Held, 'id' | 'deviceId'>;

/** What to do with a record: refuse it, store this version of it, or leave things as they are. */
type Verdict = { fault: string } | { store: Activity } | null;

function verdictOnNew(
  { record, wrongFigure, sender }: Checked<Activity>,
  customers: ReadonlyMap<string, string>,
): Verdict {
  if ('customerId' in record && !customers.has(record.customerId))
    return { fault: 'The server does not know this customer' };
  return wrongFigure && !sender.excused ? { fault: wrongFigure } : { store: record };
}

function verdictOnHeld(sent: Activity, held: Activity, isOwn: boolean, wasCopied: boolean): Verdict {
  const closedReason = ('closedReason' in held && held.closedReason) || ('closedReason' in sent && sent.closedReason);
  const staysClosed = (record: Activity): Activity =>
    closedReason && 'lines' in record ? { ...record, closedReason } : record;
  // Closing leaves the revision alone, so that the next one from the order's own device is still newer.
  if (!isOwn && onlyClosesOrder(held, sent)) return sameContent(held, sent) ? null : { store: staysClosed(held) };
  const further = isOwn && wasCopied && !sameContent(held, sent) && furtherAlong(held, sent);
  if (further) return { store: staysClosed({ ...further, revision: Math.max(held.revision, sent.revision) }) };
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

/** Tells each sender, and every device that sent a record before it changed, what the account now counts for it. */
async function issueReceipts(
  change: Change,
  senders: Receipt[],
  held: Map<string, Held>,
  revisedIds: string[],
): Promise<void> {
  const { db } = change;
  const earlier = db
    .selectFrom('receipts')
    .select(['id', 'deviceId'])
    .where(isAmong(db, 'id', revisedIds));
  const receipts = new Map<string, object>();
  for (const { id, deviceId } of [...senders, ...(revisedIds.length > 0 ? await earlier.execute() : [])]) {
    const record = held.get(id);
    if (!record || !('customerId' in record)) continue;
    receipts.set(deviceId + id, { id, deviceId, counted: postingsOf(record), stamp: change.nextStamp() });
  }
  await upsertRows(db, 'receipts', ['id', 'deviceId'], [...receipts.values()]);
}

/** After a restore an order can arrive later than its delivery, which devices may have been spared as too old. */
async function republishDeliveries({ db, nextStamp }: Change, stored: readonly Held[]): Promise<void> {
  const orderIds = stored.filter((row) => 'type' in row && row.type === 'order').map(({ id }) => id);
  if (orderIds.length === 0) return;
  const deliveries = db
    .selectFrom('documents')
    .select('id')
    .where(isAmong(db, 'sourceDocumentId', orderIds));
  for (const { id } of await deliveries.execute()) {
    await db.updateTable('documents').set({ stamp: nextStamp() }).where('id', '=', id).execute();
  }
}

/** Stores each new record or revision once, with its customer's account and what that account counts for it. */
export async function receiveActivity(
  change: Change,
  kind: ActivityKind,
  checked: Checked<Activity>[],
  answers: Answers,
): Promise<void> {
  if (checked.length === 0) return;
  const { db } = change;
  const ids = checked.map(({ entry }) => entry.id);
  const heldRows = (await db
    .selectFrom(kind)
    .selectAll()
    .where(isAmong(db, 'id', ids))
    .execute()) as Held[];
  const aliases = await aliasesIn(db, () => [checked.map(({ record }) => record), heldRows]);
  const held = new Map(heldRows.map((row) => [row.id, withAliasesResolved(row, aliases)]));
  const resolved = checked.map((sent) => ({ ...sent, record: withAliasesResolved(sent.record, aliases) }));
  const routeOf = await routesOfCustomers(
    db,
    resolved.map(({ record }) => record),
  );
  const originOf = await originsOf(db, [...checked.map(({ sender }) => sender), ...heldRows]);
  const copied = await copiedDevices(db, heldRows);
  const receivedAt = change.now.toISOString();
  const [rows, senders, arrivals] = [new Map<string, Held>(), [] as Receipt[], [] as Arrival[]];

  for (const sent of resolved) {
    const { entry, record, sender } = sent;
    const { deviceId } = sender;
    const before = held.get(entry.id);
    const isOwn = sender.excused || originOf.get(before?.deviceId ?? deviceId) === originOf.get(deviceId);
    const verdict = before
      ? verdictOnHeld(record, before, isOwn, copied.has(before.deviceId))
      : verdictOnNew(sent, routeOf);
    if (verdict && 'fault' in verdict) {
      answers.set(entry, { status: 'rejected', message: verdict.fault });
      continue;
    }
    senders.push({ id: entry.id, deviceId });
    if (!verdict) continue;

    const { store } = verdict;
    const uploaded: Uploaded = {
      deviceId: before?.deviceId ?? deviceId,
      stamp: change.nextStamp(),
      receivedAt: before?.receivedAt ?? receivedAt,
      beforeJoin: before?.beforeJoin ?? entry.beforeJoin,
    };
    const routed = 'customerId' in store && {
      historyRouteId: routeOf.get(store.customerId),
      editedBy: store === record ? deviceId : null,
    };
    // Fields added after a spread give every row a shape of its own in V8, which slows all that reads them.
    const row: Held = Object.assign({}, store, uploaded, routed);
    for (const byId of [held, rows]) byId.set(entry.id, row);
    if ('customerId' in row)
      arrivals.push({ record: row, counted: before && 'customerId' in before ? postingsOf(before) : [] });
  }

  await republishDeliveries(change, [...rows.values()]);
  await upsertRows(db, kind, ['id'], [...rows.values()]);
  await issueReceipts(
    change,
    senders,
    held,
    heldRows.map(({ id }) => id).filter((id) => rows.has(id)),
  );
  await postArrivals(change, arrivals);
}
