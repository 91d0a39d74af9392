import { type LedgerEntry, accountWith, openingPostings } from '@route-sales/core';
import { type RawBuilder, sql } from 'kysely';

import type { Db } from '@/services/database/database';

/** The live balance of each row of `customers`, for lists. It equals `balanceOf(await accountOf(…))`. */
export const customerBalanceCents: RawBuilder<number> = sql<number>`(
  coalesce((select "balanceCents" from accounts where "customerId" = customers.id), customers."openingBalanceCents")
  + coalesce((select sum("effectCents" - "countedCents") from ledger where "customerId" = customers.id), 0))`;

/** Everything that a customer owes or has as credit right now, oldest first. */
export async function accountOf(db: Db, customerId: string): Promise<LedgerEntry[]> {
  const customer = await db
    .selectFrom('customers')
    .leftJoin('accounts', 'accounts.customerId', 'customers.id')
    .select(['id', 'openingBalanceCents', 'entries'])
    .where('id', '=', customerId)
    .executeTakeFirstOrThrow();
  const own = await db
    .selectFrom('ledger')
    .select(['entries', 'counted'])
    .where('customerId', '=', customerId)
    .whereRef('entries', '!=', 'counted')
    .execute();
  const changes = own.map(({ entries, counted }) => ({ postings: entries, counted }));
  return accountWith(customer.entries ?? openingPostings(customer), changes);
}
