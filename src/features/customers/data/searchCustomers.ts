import type { Customer, Route } from '@route-sales/core';
import { type AliasedRawBuilder, sql } from 'kysely';

import { customerBalanceCents } from '@/features/records/data/accounts';
import { FIRST_SLICE, type Slice, hasEveryWord } from '@/features/records/data/search';
import { listRoutes } from '@/features/routeSetup/data/routes';
import type { Db } from '@/services/database/database';

export interface ListedCustomer extends Pick<Customer, 'id' | 'name' | 'address' | 'routeId' | 'stopOrder' | 'active'> {
  routeName: string | null;
  balanceCents: number;
}

const ORDERS = {
  name: sql`search, customers.rowid`,
  stop: sql`"stopOrder", search, customers.rowid`,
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
function bareDigits(word: string): string[] {
  const digits = word.replace(/[()+.-]/g, '');
  return /^\d{3,}$/.test(digits) ? [digits] : [];
}

/** Each route's place in the list of routes, as a table. */
function placesOf(routes: readonly Route[]): AliasedRawBuilder<{ route: string; place: number }, 'places'> {
  const ids = routes.map(({ id }) => id);
  // The limit makes SQLite build the table once, and not for each customer.
  return sql<{
    route: string;
    place: number;
  }>`(select value as route, key as place from json_each(${ids}) limit -1)`.as('places');
}

/** One page of the customers whose name, code, address or phone holds every word. */
export async function searchCustomers(
  db: Db,
  search: CustomerSearch,
  slice: Slice = FIRST_SLICE,
): Promise<ListedCustomer[]> {
  const { text, routeId, hasBalance = false, inactive = false, sort = 'name' } = search;
  const routes = sort === 'stop' && routeId === undefined ? await listRoutes(db) : [];
  return db
    .selectFrom('customers')
    .leftJoin('routes', 'routes.id', 'customers.routeId')
    .select(['customers.id', 'customers.name', 'address', 'routeId', 'stopOrder', 'customers.active'])
    .select(['routes.name as routeName', customerBalanceCents.as('balanceCents')])
    .where('customers.active', '=', !inactive)
    .where(hasEveryWord(text, bareDigits))
    .$if(routeId !== undefined, (query) => query.where('routeId', 'is', routeId ?? null))
    .$if(hasBalance, (query) => query.where(customerBalanceCents, '!=', 0))
    .$if(routes.length > 0, (query) =>
      query.leftJoin(placesOf(routes), 'places.route', 'customers.routeId').orderBy(sql`place nulls last`),
    )
    .orderBy(ORDERS[sort])
    .offset(slice.offset)
    .limit(slice.limit)
    .execute();
}
