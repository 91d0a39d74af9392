import { type PriceLevel, type Route } from '@route-sales/core';

import { listPriceLevels } from '@/features/pricing/data/priceLevels';
import { customerBalanceCents } from '@/features/records/data/accounts';
import type { Stored } from '@/features/records/data/masterEdits';
import { listRoutes } from '@/features/routeSetup/data/routes';
import type { Db } from '@/services/database/database';

export interface CustomerFormData {
  /** Null for a new customer. */
  customer: (Stored<'customers'> & { balanceCents: number }) | null;
  routes: Route[];
  levels: PriceLevel[];
}

export async function getCustomerFormData(db: Db, customerId: string | null): Promise<CustomerFormData> {
  const customer = await db
    .selectFrom('customers')
    .selectAll()
    .select(customerBalanceCents.as('balanceCents'))
    .where('id', '=', customerId)
    .executeTakeFirst();
  return { customer: customer ?? null, routes: await listRoutes(db), levels: await listPriceLevels(db) };
}
