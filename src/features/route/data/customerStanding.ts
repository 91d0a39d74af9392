import type { Customer, LedgerEntry, PriceLevel } from '@route-sales/core';

import { type UnpaidInvoice, listUnpaidInvoices } from '@/features/payments/data/documentPayments';
import { accountOf } from '@/features/records/data/accounts';
import { getPreferences } from '@/features/settings/data/preferences';
import type { Db } from '@/services/database/database';

import { findOpenDay } from './openDay';
import { PENDING_STOP, type StopState, stopStatesOf } from './stops';

export interface CustomerStanding {
  customer: Customer & { isSample: boolean };
  priceLevel: PriceLevel | null;
  account: LedgerEntry[];
  /** Null unless the customer is a stop of the open day. */
  stop: StopState | null;
  /** Today's invoices that are neither paid nor charged. */
  unpaid: UnpaidInvoice[];
  defaultDocType: 'order' | 'invoice';
}

/** Null once the customer has been deleted. */
export async function getCustomerStanding(db: Db, customerId: string): Promise<CustomerStanding | null> {
  const customer = await db.selectFrom('customers').selectAll().where('id', '=', customerId).executeTakeFirst();
  if (!customer) return null;
  const level = await db
    .selectFrom('priceLevels')
    .selectAll()
    .where('id', 'is', customer.priceLevelId)
    .executeTakeFirst();
  const day = await findOpenDay(db);
  const planned = day !== null && day.routeId === customer.routeId && customer.active;
  return {
    customer,
    priceLevel: level ?? null,
    account: await accountOf(db, customerId),
    stop: (await stopStatesOf(db, day)).get(customerId) ?? (planned ? PENDING_STOP : null),
    unpaid: day ? await listUnpaidInvoices(db, day.id, customerId) : [],
    defaultDocType: (await getPreferences(db)).defaultDocType,
  };
}
