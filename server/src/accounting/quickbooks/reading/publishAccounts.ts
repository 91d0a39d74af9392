import { subDays } from 'date-fns';

import type { Change, Db } from '../../../database/store';
import { loadMaster } from '../../../records/master';
import { type BookAccount, type Presence, publishBalances } from '../../balances';
import { discoverWork } from '../../discovery';
import { addMarks, markedAmong } from '../../marks';
import { loadPostings } from '../../queue';
import { expectedOf } from '../expected';
import { loadList } from '../lists';
import { findHandEntered } from '../namesakes';
import type { TransactionRow } from '../tables';
import { TXN_TYPES, dateOf, isGone, loadKnown } from '../transactions';
import { linkedIds } from './identify';

/** After this long, a phone that has not sent a sale again is taken to be lost, and QuickBooks' word stands. */
const AWAITED_DAYS = 30;

/** What this server posted before it was restored from a backup, and no phone has sent again yet. */
export async function listLost(db: Db, now: Date): Promise<Record<'awaited' | 'givenUp', TransactionRow[]>> {
  const lost = await db
    .selectFrom('quickbooksTransactions')
    .leftJoin('postings', 'postings.id', 'quickbooksTransactions.id')
    .selectAll('quickbooksTransactions')
    .where('foundAt', 'is not', null)
    .where('postings.id', 'is', null)
    .execute();
  const since = subDays(now, AWAITED_DAYS).toISOString();
  const isAwaited = (row: TransactionRow): boolean => (row.foundAt ?? '') > since && !isGone(row);
  return { awaited: lost.filter(isAwaited), givenUp: lost.filter((row) => !isAwaited(row)) };
}

/** A copy that the office entered by hand stands for the record too, unless an admin has said that it is another. */
function presenceIn(db: Db): Presence {
  return async (records) => {
    const [ids, customerIds] = [records.map(({ id }) => id), records.map(({ customerId }) => customerId)];
    const customers = await loadMaster(db, 'customers', customerIds);
    const expected = records.map((record) => expectedOf(record, customers.get(record.customerId)));
    const [known, postings] = [await loadKnown(db, ids), await loadPostings(db, ids)];
    const copies = await findHandEntered(db, expected);
    const billed = await markedAmong(db, 'billed', ids);
    const presence = new Map<string, 'live' | 'final'>();
    for (const { id, customerRef } of expected) {
      const ours = known.get(id);
      const hasCopy = billed.has(id) || copies.get(id)?.customerRef === customerRef;
      if (ours) presence.set(id, isGone(ours) || ours.customerRef !== customerRef ? 'final' : 'live');
      else if (hasCopy && !postings.get(id)?.retried) presence.set(id, 'final');
    }
    return presence;
  };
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
  const { awaited, givenUp } = await listLost(db, now);
  await addMarks(
    db,
    'final',
    givenUp.map(({ id }) => id),
  );
  for (const { id, type, customerRef, refNumber, date, cents } of awaited) {
    const { ledger } = TXN_TYPES[type];
    if (!ledger) continue;
    const entry = { id, kind: ledger.kind, number: ledger.kind === 'payment' ? '' : refNumber, date: dateOf(date) };
    accountOf(customerRef)?.awaited.push({ ...entry, dueDate: null, cents: ledger.sign * cents });
  }
  await publishBalances(change, books, presenceIn(db));
}
