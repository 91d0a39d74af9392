import { isAmong } from '@route-sales/sql';

import type { Db } from '../database/store';
import type { PostingRow } from './tables';

/** An order comes up a second time, after the invoices, to be closed. */
const RANKS = { customers: 1, items: 2, order: 3, invoice: 4, return: 5, payment: 6, closing: 8 };

export const UNPOSTED: readonly PostingRow['state'][] = ['waiting', 'held'];
export const NEVER_SENT: readonly PostingRow['state'][] = ['earlier', 'carried', 'entered'];

export function positionOf(rank: keyof typeof RANKS, id: string, createdAt?: string): string {
  const time = createdAt ? Math.max(0, Date.parse(createdAt)) : 0;
  return `${RANKS[rank]}${String(time).padStart(15, '0')}${id.replaceAll('-', '')}`;
}

export async function loadPostings(db: Db, ids: readonly string[]): Promise<Map<string, PostingRow>> {
  const rows = await db
    .selectFrom('postings')
    .selectAll()
    .where(isAmong(db, 'id', ids))
    .execute();
  return new Map(rows.map((row) => [row.id, row]));
}

export function nextWaiting(db: Db, afterPosition: string): Promise<PostingRow | undefined> {
  const waiting = db.selectFrom('postings').selectAll().where('state', '=', 'waiting');
  return waiting.where('position', '>', afterPosition).orderBy('position').limit(1).executeTakeFirst();
}

export async function updatePosting(db: Db, id: string, fields: Partial<PostingRow>): Promise<void> {
  await db.updateTable('postings').set(fields).where('id', '=', id).execute();
}

/** The books hold these records, and now say something else about them, so finished and held ones are looked at again. */
export async function reopenPostings(db: Db, ids: readonly string[]): Promise<void> {
  const theirs = db.updateTable('postings').where(isAmong(db, 'id', ids));
  await theirs.set({ sent: 1 }).execute();
  await theirs.set({ state: 'waiting', problem: null }).where('state', 'in', ['posted', 'needless', 'held']).execute();
}

/** The books have lost these records, so they count as unposted again. An admin decides whether to send them. */
export async function holdAgain(db: Db, ids: readonly string[], problem: string): Promise<void> {
  const sent = db
    .updateTable('postings')
    .where('state', 'not in', NEVER_SENT)
    .where(isAmong(db, 'id', ids));
  await sent.set({ state: 'held', problem, retried: 0 }).execute();
}

/** Whether a write may have reached the books without this server learning of it. */
export async function hasUnsettledWrite(db: Db): Promise<boolean> {
  const unsettled = db.selectFrom('postings').select('id').where('state', 'in', UNPOSTED).where('sent', '=', 1);
  return (await unsettled.limit(1).execute()).length > 0;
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
  // Only a retry of the one record, while it is held as a suspected duplicate, overrides that suspicion.
  const retried = id ? held.set((row) => ({ retried: row.ref('suspected') })).where('id', '=', id) : held;
  return Number((await retried.executeTakeFirst()).numUpdatedRows);
}
