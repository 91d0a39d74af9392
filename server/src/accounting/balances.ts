import {
  type LedgerChange,
  type LedgerEntry,
  accountWith,
  balanceOf,
  openingPostings,
  postingsOf,
} from '@route-sales/core';
import { chunksOf } from '@route-sales/sql';

import type { Change } from '../database/store';
import { replaceAccounts } from '../records/accounts';
import { discoverWork } from './discovery';
import { addMarks, clearMarks } from './marks';
import { UNPOSTED } from './queue';
import { type Transaction, loadTransactions } from './records';

const RECORDS_AT_ONCE = 1_000;

/** One customer in the books, as of a read during which nothing was written. */
export interface BookAccount {
  balanceCents: number;
  /** Its open invoices and credits. Whatever else the balance holds becomes its opening entry. */
  open: LedgerEntry[];
  /** Our own sales that the books include and this server has lost to a restore. Their phones send them again. */
  awaited: LedgerEntry[];
}

/**
 * Of the records with work outstanding, those that the books know. A "live" one is there as the link wrote it. On a
 * "final" one the books have the last word: they have voided, deleted or moved it, or hold the office's own copy.
 */
export type Presence = (records: readonly Transaction[]) => Promise<Map<string, 'live' | 'final'>>;

function countedInBooks(record: Transaction, presence: 'live' | 'final' | undefined): LedgerEntry[] {
  if (!presence || (presence === 'final' && record.status === 'voided')) return [];
  return postingsOf('method' in record ? { ...record, status: 'approved' } : { ...record, status: 'finalized' });
}

/** Publishes each customer's balance in the books plus whatever has been uploaded and not yet posted. */
export async function publishBalances(
  change: Change,
  books: ReadonlyMap<string, BookAccount>,
  presenceOf: Presence,
): Promise<void> {
  await discoverWork(change);
  const unposted = await change.db
    .selectFrom('postings')
    .select('id')
    .where('state', 'in', UNPOSTED)
    .where('kind', 'in', ['documents', 'payments'])
    .execute();
  const changes = new Map([...books.keys()].map((id) => [id, [] as LedgerChange[]]));
  for (const chunk of chunksOf(unposted, RECORDS_AT_ONCE)) {
    const ids = chunk.map(({ id }) => id);
    const records = await loadTransactions(change.db, ids);
    const presence = await presenceOf(records);
    await clearMarks(change.db, 'final', ids);
    await addMarks(
      change.db,
      'final',
      ids.filter((id) => presence.get(id) === 'final'),
    );
    for (const record of records) {
      const counted = countedInBooks(record, presence.get(record.id));
      changes.get(record.customerId)?.push({ postings: postingsOf(record), counted });
    }
  }
  await clearMarks(change.db, 'awaited');
  await addMarks(
    change.db,
    'awaited',
    [...books.values()].flatMap(({ awaited }) => awaited.map(({ id }) => id)),
  );
  const accounts = [...books].map(([id, { balanceCents, open, awaited }]): [string, LedgerEntry[]] => {
    const rest = openingPostings({ id, openingBalanceCents: balanceCents - balanceOf(open) });
    return [id, accountWith([...rest, ...open], [...(changes.get(id) ?? []), { postings: [], counted: awaited }])];
  });
  await replaceAccounts(change, new Map(accounts));
}
