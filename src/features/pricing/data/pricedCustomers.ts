import { isAmong } from '@route-sales/sql';

import { type CustomerSearch, type ListedCustomer, searchCustomers } from '@/features/customers/data/searchCustomers';
import type { Slice } from '@/features/records/data/search';
import type { Db } from '@/services/database/database';

export type PricedCustomer = ListedCustomer & { specialPrices: number };

/** One page of customers, each with the number of prices that it has of its own. */
export async function searchPricedCustomers(db: Db, search: CustomerSearch, slice: Slice): Promise<PricedCustomer[]> {
  const customers = await searchCustomers(db, search, slice);
  const ids = customers.map(({ id }) => id);
  const counts = await db
    .selectFrom('customerPrices')
    .select(['customerId', db.fn.countAll<number>().as('count')])
    .where(isAmong(db, 'customerId', ids))
    .groupBy('customerId')
    .execute();
  const countsById = new Map(counts.map(({ customerId, count }) => [customerId, count]));
  return customers.map((customer) => ({ ...customer, specialPrices: countsById.get(customer.id) ?? 0 }));
}
