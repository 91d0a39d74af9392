import { type Customer, RuleError, matchKey, newCustomer } from '@route-sales/core';

import { createRecord, findRecord, requireRecord, reviseRecord } from '@/features/records/data/masterEdits';
import { hasEveryWord } from '@/features/records/data/search';
import { nextStopOrder, resolveSharedStop } from '@/features/routeSetup/data/stops';
import type { DataContext, Db } from '@/services/database/database';

type FixedField = 'id' | 'externalRef' | 'updatedAt' | 'openingBalanceCents';

export interface CustomerChanges extends Partial<Omit<Customer, FixedField | 'stopOrder'>> {
  /** Null puts the customer last on its route. */
  stopOrder?: number | null;
}

export type NewCustomer = CustomerChanges & Pick<Customer, 'name'> & Partial<Pick<Customer, 'openingBalanceCents'>>;

async function requireFreeCode(tx: Db, code: string, id: string): Promise<void> {
  const others = await tx
    .selectFrom('customers')
    .select(['name', 'code'])
    .where(hasEveryWord(code))
    .where('id', '!=', id)
    .execute();
  const holder = others.find((other) => matchKey(other.code ?? '') === matchKey(code));
  if (holder) throw new RuleError(`${holder.name} has this code. Use another.`, 'code');
}

/** Checks what only the whole record or the database can tell, and settles the stop order. */
async function checked(tx: Db, before: Customer, changes: CustomerChanges): Promise<Partial<Customer>> {
  const { lat, lng, routeId } = { ...before, ...changes };
  if (('lat' in changes || 'lng' in changes) && (lat === null) !== (lng === null)) {
    throw new RuleError('Give both coordinates, or neither', lat === null ? 'lat' : 'lng');
  }
  if (changes.code) await requireFreeCode(tx, changes.code, before.id);
  if (changes.routeId && !(await findRecord(tx, 'routes', changes.routeId))) {
    throw new RuleError('That route has been deleted. Choose another.', 'routeId');
  }
  if (changes.priceLevelId && !(await findRecord(tx, 'priceLevels', changes.priceLevelId))) {
    throw new RuleError('That price level has been deleted. Choose another.', 'priceLevelId');
  }
  // A customer who never had a stop number would otherwise join a route at its head.
  const { stopOrder = routeId !== before.routeId && before.stopOrder === 0 ? null : before.stopOrder } = changes;
  return { ...changes, stopOrder: stopOrder ?? (routeId ? await nextStopOrder(tx, routeId, before.id) : 0) };
}

/** Returns the new customer's id. */
export function createCustomer({ database, newId, now }: DataContext, entry: NewCustomer): Promise<string> {
  return database.write(async (tx) => {
    const blank = newCustomer({ id: newId(), name: entry.name, updatedAt: now().toISOString() });
    const customer = { ...blank, ...(await checked(tx, blank, { stopOrder: null, ...entry })) };
    await createRecord(tx, 'customers', customer);
    await resolveSharedStop(tx, blank, customer, now());
    return customer.id;
  });
}

export function updateCustomer({ database, now }: DataContext, id: string, changes: CustomerChanges): Promise<void> {
  return database.write(async (tx) => {
    const stored = await requireRecord(tx, 'customers', id);
    const revision = { ...(await checked(tx, stored, changes)), openingBalanceCents: stored.openingBalanceCents };
    await reviseRecord(tx, 'customers', stored, revision, now());
    await resolveSharedStop(tx, stored, { ...stored, ...revision }, now());
  });
}
