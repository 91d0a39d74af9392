import { subDays } from 'date-fns';

import type { Change, Db } from '../../../database/store';
import { type BookAccount, publishBalances } from '../../balances';
import { discoverWork } from '../../queue';
import { loadList } from '../lists';
import type { TransactionRow } from '../tables';
import { TXN_TYPES, dateOf, isGone, loadKnown } from '../transactions';
import { linkedIds } from './publishLists';

/** After this long, a phone that has not sent a sale again is taken to be lost, and QuickBooks' word stands. */
const AWAITED_DAYS = 30;

/** What this server posted before it was restored from a backup, and no phone has sent again yet. */
export function listAwaited(db: Db, now: Date): Promise<TransactionRow[]> {
  return db
    .selectFrom('quickbooksTransactions')
    .leftJoin('postings', 'postings.id', 'quickbooksTransactions.id')
    .selectAll('quickbooksTransactions')
    .where('foundAt', '>', subDays(now, AWAITED_DAYS).toISOString())
    .where('postings.id', 'is', null)
    .where('deleted', '=', 0)
    .execute();
}

export async function publishAccounts(change: Change): Promise<void> {
  const { db, now } = change;
  const customerIds = await linkedIds(db, 'customers');
  const balances = new Map([...(await loadList(db, 'balances')).values()].flatMap((page) => Object.entries(page)));
  const books = new Map<string, BookAccount>();
  // A linked customer that the read left out has been deleted or merged, and owes nothing in QuickBooks.
  for (const [listId, id] of customerIds)
    books.set(id, { balanceCents: balances.get(listId) ?? 0, open: [], awaited: [] });
  const accountOf = (customerRef: string): BookAccount | undefined => books.get(customerIds.get(customerRef) ?? '');

  const open = await db.selectFrom('quickbooksOpen').selectAll().orderBy('txnId').execute();
  for (const { id, kind, number, date, dueDate, cents, customerRef } of open) {
    accountOf(customerRef)?.open.push({ id, kind, number, date, dueDate, cents });
  }
  await discoverWork(change);
  for (const { id, type, customerRef, refNumber, date, cents } of await listAwaited(db, now)) {
    const { ledger } = TXN_TYPES[type];
    if (!ledger) continue;
    const entry = { id, kind: ledger.kind, number: ledger.kind === 'payment' ? '' : refNumber, date: dateOf(date) };
    accountOf(customerRef)?.awaited.push({ ...entry, dueDate: null, cents: ledger.sign * cents });
  }
  await publishBalances(change, books, async (ids) => {
    const known = [...(await loadKnown(db, ids)).values()];
    return new Map(known.map((row) => [row.id, isGone(row) ? 'gone' : 'live']));
  });
}
