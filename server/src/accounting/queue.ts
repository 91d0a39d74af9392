import { RuleError } from '@route-sales/core';
import { deleteRows, isAmong, upsertRows } from '@route-sales/sql';

import type { Change, Db } from '../database/store';
import { flagPosting } from './flags';
import { loadLink } from './link';
import { type Transaction, loadDocuments, loadPayments, transactionTitle } from './records';
import type { PostingRow } from './tables';

const SCAN_ROWS = 1_000;
/** An order comes up a second time, after the invoices, to be closed. */
const RANKS = { customers: 1, items: 2, order: 3, invoice: 4, return: 5, payment: 6, reversal: 7, closing: 8 };

export const UNPOSTED: readonly PostingRow['state'][] = ['waiting', 'held'];

function positionOf(rank: keyof typeof RANKS, id: string, createdAt?: string): string {
  const time = createdAt ? Math.max(0, Date.parse(createdAt)) : 0;
  return `${RANKS[rank]}${String(time).padStart(15, '0')}${id.replaceAll('-', '')}`;
}

function newPosting(row: Pick<PostingRow, 'id' | 'kind' | 'version' | 'position' | 'state'>): PostingRow {
  return { ...row, problem: null, failures: 0, retried: 0, request: null };
}

function masterPosting(kind: 'customers' | 'items', id: string): PostingRow {
  return newPosting({ id, kind, version: '', position: positionOf(kind, id), state: 'waiting' });
}

export async function loadPostings(db: Db, ids: readonly string[]): Promise<Map<string, PostingRow>> {
  const rows = await db
    .selectFrom('postings')
    .selectAll()
    .where(isAmong(db, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

async function queueMaster(db: Db, kind: 'customers' | 'items', since: number): Promise<void> {
  const changed = await db
    .selectFrom(kind)
    .select(['id', 'externalRef', 'active'])
    .where('stamp', '>', since)
    .execute();
  const linked = changed.filter((row) => row.externalRef !== null).map((row) => row.id);
  await deleteRows(db, 'postings', ['id'], linked);
  const unlinked = changed.filter((row) => row.externalRef === null && row.active);
  await upsertRows(
    db,
    'postings',
    ['id'],
    unlinked.map(({ id }) => masterPosting(kind, id)),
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
    await upsertRows(
      db,
      'postings',
      ['id'],
      missing.map(({ id }) => masterPosting(kind, id)),
    );
  }
}

function postingOf(record: Transaction, state: PostingRow['state']): PostingRow {
  const { id, status, createdAt } = record;
  if ('method' in record) {
    const position = positionOf(record.reversesPaymentId ? 'reversal' : 'payment', id, createdAt);
    return newPosting({ id, kind: 'payments', version: status, position, state });
  }
  const version = record.closedReason === null ? status : `${status}, closed`;
  return newPosting({ id, kind: 'documents', version, position: positionOf(record.type, id, createdAt), state });
}

function canPost(record: Transaction): boolean {
  return !('method' in record) || (record.method !== 'account' && ['approved', 'voided'].includes(record.status));
}

function isBefore(startsFrom: string, { localDate, createdAt }: Transaction): boolean {
  return startsFrom.includes('T') ? Date.parse(createdAt) < Date.parse(startsFrom) : localDate < startsFrom;
}

interface Arrival {
  id: string;
  beforeJoin: boolean;
  receivedAt: string;
}

async function queueArrivals(
  change: Change,
  records: readonly Transaction[],
  arrivals: ReadonlyMap<string, Arrival>,
  startsFrom: string,
): Promise<void> {
  const known = await loadPostings(change.db, [...arrivals.keys()]);
  const rows: PostingRow[] = [];
  const waiting: Transaction[] = [];
  for (const record of records.filter(canPost)) {
    const [before, arrival] = [known.get(record.id), arrivals.get(record.id)];
    const startState = arrival?.beforeJoin || isBefore(startsFrom, record) ? 'earlier' : 'waiting';
    const neverSent = before?.state === 'earlier' || before?.state === 'entered';
    const row = postingOf(record, neverSent ? before.state : before ? 'waiting' : startState);
    if (before?.version === row.version) continue;
    rows.push({ ...row, request: before?.request ?? null });
    const title = transactionTitle(record);
    if (row.state === 'waiting') waiting.push(record);
    else if (before && record.status === 'voided') {
      await flagPosting(change, row, 'unsent', `${title} was voided. It was entered by hand, so void it by hand too.`);
    } else if (arrival && !before && !arrival.beforeJoin && arrival.receivedAt > startsFrom) {
      const message = `${title} arrived after the start date but was made before it, so it was not sent. Check that it is in the books.`;
      if (record.status !== 'voided') await flagPosting(change, row, 'unsent', message);
    }
  }
  await upsertRows(change.db, 'postings', ['id'], rows);
  await queueWhatSalesNeed(change.db, waiting);
}

/** Queues what has arrived or changed since the last look. */
export async function discoverWork(change: Change): Promise<void> {
  const { db } = change;
  const link = await loadLink(db);
  if (!link) return;
  for (const kind of ['customers', 'items'] as const) await queueMaster(db, kind, link.scannedStamp);
  for (const kind of ['documents', 'payments'] as const) {
    for (let after: number | undefined = link.scannedStamp; after !== undefined;) {
      const page: (Arrival & { stamp: number })[] = await db
        .selectFrom(kind)
        .select(['id', 'stamp', 'beforeJoin', 'receivedAt'])
        .where('stamp', '>', after)
        .orderBy('stamp')
        .limit(SCAN_ROWS)
        .execute();
      if (page.length === 0) break;
      const arrivals = new Map(page.map((row) => [row.id, row]));
      const records = await (kind === 'documents' ? loadDocuments : loadPayments)(db, [...arrivals.keys()]);
      await queueArrivals(change, records, arrivals, link.startsFrom);
      after = page.at(SCAN_ROWS - 1)?.stamp;
    }
  }
  await db.updateTable('accountingLink').set({ scannedStamp: change.nextStamp() }).execute();
}

export function nextWaiting(db: Db, afterPosition: string): Promise<PostingRow | undefined> {
  const waiting = db.selectFrom('postings').selectAll().where('state', '=', 'waiting');
  return waiting.where('position', '>', afterPosition).orderBy('position').limit(1).executeTakeFirst();
}

export async function updatePosting(db: Db, id: string, fields: Partial<PostingRow>): Promise<void> {
  await db.updateTable('postings').set(fields).where('id', '=', id).execute();
}

/** Has finished records looked at again, because the books now say something else about them. */
export async function reopenPostings(db: Db, ids: readonly string[]): Promise<void> {
  const finished = db.updateTable('postings').where('state', 'in', ['posted', 'needless']);
  await finished
    .set({ state: 'waiting' })
    .where(isAmong(db, 'id', ids))
    .execute();
}

export async function reopenDeliveredOrder(db: Db, orderId: string): Promise<void> {
  const posted = db.updateTable('postings').where('id', '=', orderId).where('state', '=', 'posted');
  await posted.set({ state: 'waiting', position: positionOf('closing', orderId) }).execute();
}

/** Releases one held record, or all of them. Returns how many. */
export async function retryPostings(db: Db, id?: string): Promise<number> {
  const held = db
    .updateTable('postings')
    .set({ state: 'waiting', problem: null, failures: 0 })
    .where('state', '=', 'held');
  // Only a retry of the one record overrides a suspected duplicate.
  const retried = id ? held.set({ retried: 1 }).where('id', '=', id) : held;
  return Number((await retried.executeTakeFirst()).numUpdatedRows);
}

export async function markEntered(change: Change, id: string): Promise<void> {
  await discoverWork(change);
  const row = (await loadPostings(change.db, [id])).get(id);
  if (row?.state === 'entered') return;
  if (!row || !UNPOSTED.includes(row.state)) throw new RuleError('That record is not waiting to be posted');
  if (row.kind === 'customers' || row.kind === 'items') {
    throw new RuleError('Give it the same name in the accounting system; the next run then pairs the two');
  }
  await updatePosting(change.db, id, { state: 'entered', problem: null });
}
