import type { Customer } from '@route-sales/core';
import { sql } from 'kysely';

import { customerBalanceCents } from '@/features/records/data/accounts';
import { FIRST_SLICE, type Slice, hasEveryWord } from '@/features/records/data/search';
import type { Db } from '@/services/database/database';

export interface ListedCustomer extends Pick<Customer, 'id' | 'name' | 'address' | 'routeId' | 'stopOrder' | 'active'> {
  routeName: string | null;
  balanceCents: number;
}

const ORDERS = {
  name: sql`search, customers.rowid`,
  stop: sql`lower(routes.name) nulls last, "routeId", "stopOrder", search, customers.rowid`,
  balance: sql`"balanceCents" desc, search, customers.rowid`,
};

export type CustomerSort = keyof typeof ORDERS;

export interface CustomerSearch {
  text: string;
  /** Null finds the customers that are on no route. */
  routeId?: string | null;
  /** Only those who owe or have credit. */
  hasBalance?: boolean;
  /** Lists the inactive customers in place of the active ones. */
  inactive?: boolean;
  sort?: CustomerSort;
}

/** A phone number is found however it is punctuated. */
function withBareDigits(word: string): string[] {
  const digits = word.replace(/[()+.-]/g, '');
  return /^\d{3,}$/.test(digits) ? [word, digits] : [word];
}

/** One page of the customers whose name, code, address or phone holds every word. */
export function searchCustomers(db: Db, search: CustomerSearch, slice: Slice = FIRST_SLICE): Promise<ListedCustomer[]> {
  const { text, routeId, hasBalance = false, inactive = false, sort = 'name' } = search;
  return db
    .selectFrom('customers')
    .leftJoin('routes', 'routes.id', 'customers.routeId')
    .select(['customers.id', 'customers.name', 'address', 'routeId', 'stopOrder', 'customers.active'])
    .select(['routes.name as routeName', customerBalanceCents.as('balanceCents')])
    .where('customers.active', '=', !inactive)
    .where(hasEveryWord(text, withBareDigits))
    .$if(routeId !== undefined, (query) => query.where('routeId', 'is', routeId ?? null))
    .$if(hasBalance, (query) => query.where(customerBalanceCents, '!=', 0))
    .orderBy(ORDERS[sort])
    .offset(slice.offset)
    .limit(slice.limit)
    .execute();
}
