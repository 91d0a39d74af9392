import { RuleError, fieldLock, masterKey } from '@route-sales/core';
import { type RawBuilder, sql } from 'kysely';

import type { DataContext, Db } from '@/services/database/database';

import { currentUser } from './device';
import { type NamedKind, RECORD_NOUNS, requireRecord } from './masterEdits';
import { removeMaster } from './masterRecords';

// Lines and stops are JSON, in which an id can be found as plain text.
const USES: Record<NamedKind, (id: string) => RawBuilder<unknown>[]> = {
  customers: (id) => [
    sql`documents where "customerId" = ${id}`,
    sql`payments where "customerId" = ${id}`,
    sql`drafts where "customerId" = ${id}`,
    sql`"routeDays" where instr(stops, ${id})`,
    sql`accounts, json_each(entries) where "customerId" = ${id} and value ->> 'kind' != 'opening'`,
  ],
  items: (id) => [sql`drafts where instr(body, ${id})`, sql`documents where instr(lines, ${id})`],
  routes: (id) => [
    sql`customers where "routeId" = ${id}`,
    sql`"routeDays" where "routeId" = ${id}`,
    sql`device where user ->> 'routeId' = ${id}`,
  ],
  priceLevels: (id) => [sql`customers where "priceLevelId" = ${id}`],
};

export async function isUsed(db: Db, kind: NamedKind, id: string): Promise<boolean> {
  const tests = USES[kind](id).map((source) => sql`exists (select 1 from ${source})`);
  const { rows } = await sql<{ used: number }>`select ${sql.join(tests, sql` or `)} as used`.execute(db);
  return Boolean(rows[0]?.used);
}

const OWN_PRICES = {
  customers: [['customerPrices', 'customerId']],
  items: [
    ['customerPrices', 'itemId'],
    ['levelPrices', 'itemId'],
  ],
  routes: [],
  priceLevels: [['levelPrices', 'priceLevelId']],
} as const;

async function removePricesOf(tx: Db, kind: NamedKind, id: string): Promise<void> {
  for (const [table, column] of OWN_PRICES[kind]) {
    const prices = await tx.selectFrom(table).selectAll().where(column, '=', id).execute();
    for (const isSample of [true, false]) {
      const keys = prices.filter((price) => price.isSample === isSample).map((price) => masterKey(table, price));
      await removeMaster(tx, table, keys, isSample);
    }
  }
}

/** Deletes a record that nothing has used, with its prices. */
export function deleteRecord({ database }: DataContext, kind: NamedKind, id: string): Promise<void> {
  return database.write(async (tx) => {
    const stored = await requireRecord(tx, kind, id);
    const lock = fieldLock((await currentUser(tx)).role, kind, stored, 'active');
    if (lock) throw new RuleError(lock);
    if (await isUsed(tx, kind, id)) throw new RuleError(`This ${RECORD_NOUNS[kind]} is in use. Deactivate it instead.`);
    await removePricesOf(tx, kind, id);
    await removeMaster(tx, kind, [id], stored.isSample);
  });
}
