import { deleteRows, isAmong, upsertRows } from '@route-sales/sql';

import type { Change, Db } from '../database/store';
import { clearFlags, flagPosting } from './flags';
import { loadLink, predatesLink } from './link';
import { markedAmong } from './marks';
import { NEVER_SENT, UNPOSTED, loadPostings, positionOf } from './queue';
import { type Transaction, loadDocuments, loadPayments, transactionTitle } from './records';
import type { LinkRow, PostingRow } from './tables';

const SCAN_ROWS = 1_000;

function newPosting(row: Pick<PostingRow, 'id' | 'kind' | 'version' | 'position' | 'state'>): PostingRow {
  return { ...row, problem: null, failures: 0, retried: 0, suspected: 0, sent: 0, request: null };
}

async function queueEntries(db: Db, kind: 'customers' | 'items', entries: readonly { id: string }[]): Promise<void> {
  const known = await loadPostings(
    db,
    entries.map(({ id }) => id),
  );
  const rows = entries.map(({ id }) => ({
    ...newPosting({ id, kind, version: '', position: positionOf(kind, id), state: 'waiting' }),
    sent: known.get(id)?.sent ?? 0,
  }));
  await upsertRows(db, 'postings', ['id'], rows);
}

async function queueMaster(db: Db, kind: 'customers' | 'items', since: number): Promise<void> {
  const changed = await db
    .selectFrom(kind)
    .select(['id', 'externalRef', 'active'])
    .where('stamp', '>', since)
    .execute();
  const linked = changed.filter((row) => row.externalRef !== null).map((row) => row.id);
  await deleteRows(db, 'postings', ['id'], linked);
  await queueEntries(
    db,
    kind,
    changed.filter((row) => row.externalRef === null && row.active),
  );
}

/** An inactive customer or item is sent only once a sale needs it. */
async function queueWhatSalesNeed(db: Db, records: readonly Transaction[]): Promise<void> {
  const needed = {
    customers: records.map((record) => record.customerId),
    items: records.flatMap((record) => ('lines' in record ? record.lines.map((line) => line.itemId) : [])),
  };
  for (const kind of ['customers', 'items'] as const) {
    const missing = await db
      .selectFrom(kind)
      .select('id')
      .where(isAmong(db, 'id', [...new Set(needed[kind])]))
      .where('externalRef', 'is', null)
      .where('id', 'not in', db.selectFrom('postings').select('id').where('state', 'in', UNPOSTED))
      .execute();
    await queueEntries(db, kind, missing);
  }
}

function postingOf(record: Transaction, state: PostingRow['state']): PostingRow {
  const { id, status, createdAt } = record;
  if ('method' in record) {
    return newPosting({ id, kind: 'payments', version: status, position: positionOf('payment', id, createdAt), state });
  }
  const version = record.closedReason === null ? status : `${status}, closed`;
  return newPosting({ id, kind: 'documents', version, position: positionOf(record.type, id, createdAt), state });
}

function canPost(record: Transaction): boolean {
  return !('method' in record) || (record.method !== 'account' && ['approved', 'voided'].includes(record.status));
}

type Received = Transaction & { beforeJoin: boolean; receivedAt: string };

/** What the office has to do about a record that is not sent, if anything. */
function unsentAdvice(record: Received, seenBefore: boolean, link: LinkRow, customerAdded: boolean): string | null {
  const title = transactionTitle(record);
  if (record.status === 'voided') {
    return seenBefore ? `${title} was voided. The link did not post it, so void it in the books by hand.` : null;
  }
  if (seenBefore) return null;
  if (customerAdded) {
    return `${title} dates from before the link, and arrived after its customer was added to the books. Enter it there by hand.`;
  }
  return !record.beforeJoin && record.receivedAt > link.startsFrom
    ? `${title} arrived after the start date but was made before it, so it was not sent. Check that it is in the books.`
    : null;
}

async function queueRecords(change: Change, link: LinkRow, records: readonly Received[]): Promise<void> {
  const { db } = change;
  const [ids, customerIds] = [records.map(({ id }) => id), records.map(({ customerId }) => customerId)];
  const known = await loadPostings(db, ids);
  const awaited = await markedAmong(db, 'awaited', ids);
  const addedCustomers = await markedAmong(db, 'added', customerIds);
  const rows: PostingRow[] = [];
  const waiting: Transaction[] = [];
  for (const record of records) {
    const before = known.get(record.id);
    const startState = predatesLink(link, record) && !awaited.has(record.id) ? 'earlier' : 'waiting';
    const row = postingOf(record, !before ? startState : NEVER_SENT.includes(before.state) ? before.state : 'waiting');
    if (before?.version === row.version) continue;
    rows.push({ ...row, request: before?.request ?? null, sent: before?.sent ?? 0 });
    if (row.state === 'waiting') waiting.push(record);
    else {
      const advice = unsentAdvice(record, before !== undefined, link, addedCustomers.has(record.customerId));
      if (advice) await flagPosting(change, row, 'unsent', advice);
    }
  }
  await upsertRows(db, 'postings', ['id'], rows);
  await clearFlags(
    db,
    waiting.map(({ id }) => id),
    ['unsent'],
  );
  await queueWhatSalesNeed(db, waiting);
}

/** Queues what has arrived or changed since the last look. */
export async function discoverWork(change: Change): Promise<void> {
  const { db } = change;
  const link = await loadLink(db);
  if (!link) return;
  for (const kind of ['customers', 'items'] as const) await queueMaster(db, kind, link.scannedStamp);
  for (const kind of ['documents', 'payments'] as const) {
    for (let after: number | undefined = link.scannedStamp; after !== undefined;) {
      const page: { id: string; stamp: number; beforeJoin: boolean; receivedAt: string }[] = await db
        .selectFrom(kind)
        .select(['id', 'stamp', 'beforeJoin', 'receivedAt'])
        .where('stamp', '>', after)
        .orderBy('stamp')
        .limit(SCAN_ROWS)
        .execute();
      if (page.length === 0) break;
      const receipts = new Map(page.map((row) => [row.id, row]));
      const records = await (kind === 'documents' ? loadDocuments : loadPayments)(db, [...receipts.keys()]);
      const received = records.filter(canPost).map((record) => ({ ...receipts.get(record.id), ...record }) as Received);
      await queueRecords(change, link, received);
      after = page.at(SCAN_ROWS - 1)?.stamp;
    }
  }
  await db.updateTable('accountingLink').set({ scannedStamp: change.nextStamp() }).execute();
}
