import type { Customer, LedgerEntry, PriceLevel } from '@route-sales/core';

import { type OpenWorkList, openWorkOf } from '@/features/documents/data/openWork';
import { type UnpaidInvoice, listUnpaidInvoices } from '@/features/payments/data/unpaidInvoices';
import { accountOf } from '@/features/records/data/accounts';
import { getPreferences } from '@/features/settings/data/preferences';
import type { Db } from '@/services/database/database';

import { findOpenDay } from './openDay';
import { PENDING_STOP, type StopState, stopStatesOf } from './stops';

export interface CustomerStanding {
  customer: Customer & { isSample: boolean };
  /** Null when there is none, or it is inactive and no longer applies. */
  priceLevel: PriceLevel | null;
  account: LedgerEntry[];
  /** Null unless the customer is a stop of the open day. */
  stop: StopState | null;
  /** Today's invoices that are neither paid nor charged. */
  unpaid: UnpaidInvoice[];
  openWork: OpenWorkList;
  defaultDocType: 'order' | 'invoice';
}

/** Null once the customer has been deleted. */
export async function getCustomerStanding(db: Db, customerId: string): Promise<CustomerStanding | null> {
  const customer = await db.selectFrom('customers').selectAll().where('id', '=', customerId).executeTakeFirst();
  if (!customer) return null;
  const levels = db.selectFrom('priceLevels').selectAll().where('active', '=', true);
  const level = customer.priceLevelId ? await levels.where('id', '=', customer.priceLevelId).executeTakeFirst() : null;
  const day = await findOpenDay(db);
  const planned = day !== null && day.routeId === customer.routeId && customer.active;
  const stop = (await stopStatesOf(db, day)).get(customerId) ?? (planned ? PENDING_STOP : null);
  return {
    customer,
    priceLevel: level ?? null,
    account: await accountOf(db, customerId),
    stop,
    unpaid: day && stop?.served ? await listUnpaidInvoices(db, day.id, customerId) : [],
    openWork: await openWorkOf(db, customerId),
    defaultDocType: (await getPreferences(db)).defaultDocType,
  };
}
