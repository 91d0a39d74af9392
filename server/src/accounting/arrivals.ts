import { type LedgerChange, type LedgerEntry, postingsOf } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Change, Db } from '../database/store';
import { postToAccounts } from '../records/accounts';
import { loadLink, predatesLink } from './link';
import { markedAmong } from './marks';
import { NEVER_SENT, loadPostings } from './queue';
import type { Transaction } from './records';

/** A new document or payment, or a new revision of one, with the postings of the revision that it replaces. */
export interface Arrival {
  record: Transaction & { beforeJoin: boolean };
  counted: readonly LedgerEntry[];
}

/** The records on which the books have the last word, so that nothing a phone says about them moves a balance. */
async function settledByBooks(db: Db, records: readonly Arrival['record'][]): Promise<Set<string>> {
  const link = records.length > 0 ? await loadLink(db) : undefined;
  if (!link) return new Set();
  const [ids, customerIds] = [records.map(({ id }) => id), records.map(({ customerId }) => customerId)];
  const customers = db.selectFrom('customers').select('id').where('externalRef', 'is not', null);
  const linked = new Set((await customers.where(isAmong(db, 'id', customerIds)).execute()).map(({ id }) => id));
  const postings = await loadPostings(db, ids);
  const awaited = await markedAmong(db, 'awaited', ids);
  const settled = await markedAmong(db, 'final', ids);
  for (const record of records) {
    const state = postings.get(record.id)?.state;
    const neverSent = state ? NEVER_SENT.includes(state) : predatesLink(link, record) && !awaited.has(record.id);
    if (neverSent && linked.has(record.customerId)) settled.add(record.id);
  }
  return settled;
}

/** Brings accounts up to date with what has arrived, to the figures that the link's next run would give. */
export async function postArrivals(change: Change, arrivals: readonly Arrival[]): Promise<void> {
  const settled = await settledByBooks(
    change.db,
    arrivals.map(({ record }) => record),
  );
  const changes = new Map<string, LedgerChange[]>();
  for (const { record, counted } of arrivals) {
    const ofCustomer = changes.get(record.customerId) ?? [];
    if (!settled.has(record.id)) ofCustomer.push({ postings: postingsOf(record), counted });
    changes.set(record.customerId, ofCustomer);
  }
  await postToAccounts(change, changes);
}
