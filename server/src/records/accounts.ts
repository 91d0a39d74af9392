import { type LedgerChange, type LedgerEntry, accountWith, balanceOf, openingPostings } from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';
import { isDeepStrictEqual } from 'node:util';

import type { Change, Db } from '../database/store';

/** Each customer's open entries, by customer id. */
export type Accounts = Map<string, LedgerEntry[]>;

export async function loadAccounts(db: Db, customerIds: readonly string[]): Promise<Accounts> {
  const customers = await db
    .selectFrom('customers')
    .leftJoin('accounts', 'accounts.customerId', 'customers.id')
    .select(['id', 'openingBalanceCents', 'entries'])
    .where(isAmong(db, 'id', customerIds))
    .execute();
  return new Map(customers.map((customer) => [customer.id, customer.entries ?? openingPostings(customer)]));
}

export function storeAccounts(change: Change, accounts: Accounts): Promise<void> {
  const rows = [...accounts].map(([customerId, entries]) => ({
    customerId,
    entries,
    balanceCents: balanceOf(entries),
    stamp: change.nextStamp(),
  }));
  return upsertRows(change.db, 'accounts', ['customerId'], rows);
}

/**
 * Replaces accounts with figures worked out elsewhere, and restamps those that differ. Each must count the current
 * postings of every document and payment that the server holds for the customer: build it with `accountWith`.
 */
export async function replaceAccounts(change: Change, accounts: Accounts): Promise<void> {
  const stored = await loadAccounts(change.db, [...accounts.keys()]);
  await storeAccounts(
    change,
    new Map([...accounts].filter(([id, entries]) => !isDeepStrictEqual(entries, stored.get(id)))),
  );
}

/** Call it before the customers themselves change, since one without an account starts from its opening balance. */
export async function postToAccounts(change: Change, changes: ReadonlyMap<string, LedgerChange[]>): Promise<void> {
  if (changes.size === 0) return;
  const accounts = await loadAccounts(change.db, [...changes.keys()]);
  for (const [id, entries] of accounts) accounts.set(id, accountWith(entries, changes.get(id) ?? []));
  await storeAccounts(change, accounts);
}
