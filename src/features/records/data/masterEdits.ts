import {
  ADMIN_ONLY,
  type MasterKind,
  type MasterRecords,
  RuleError,
  changedFields,
  fieldLock,
  inNameOrder,
  mayCreate,
  nameKey,
} from '@route-sales/core';

import type { Db } from '@/services/database/database';

import { currentUser } from './device';
import { saveMaster } from './masterRecords';

export const RECORD_NOUNS = { customers: 'customer', items: 'item', routes: 'route', priceLevels: 'price level' };

/** The records that have a name of their own and can be inactive. */
export type NamedKind = keyof typeof RECORD_NOUNS;
export type Stored<Kind extends MasterKind> = MasterRecords[Kind] & { isSample: boolean };

/** By name, with the inactive ones last. */
export function inListOrder<Entry extends { name: string; active: boolean }>(records: readonly Entry[]): Entry[] {
  return inNameOrder(records, ({ name }) => name).sort((a, b) => Number(b.active) - Number(a.active));
}

/** Null for a record that is new or has been deleted. */
export async function findRecord<Kind extends NamedKind>(
  db: Db,
  kind: Kind,
  id: string | null,
): Promise<Stored<Kind> | null> {
  const row = await db.selectFrom<NamedKind>(kind).selectAll().where('id', '=', id).executeTakeFirst();
  return (row as Stored<Kind> | undefined) ?? null;
}

export async function requireRecord<Kind extends NamedKind>(db: Db, kind: Kind, id: string): Promise<Stored<Kind>> {
  const record = await findRecord(db, kind, id);
  if (!record) throw new RuleError(`That ${RECORD_NOUNS[kind]} is no longer on this device`);
  return record;
}

export async function requireMayCreate(db: Db, kind: MasterKind): Promise<void> {
  if (!mayCreate((await currentUser(db)).role, kind)) throw new RuleError(ADMIN_ONLY);
}

export async function requireFreeName(db: Db, kind: 'routes' | 'priceLevels', name: string, id: string): Promise<void> {
  const others = await db.selectFrom(kind).select('name').where('id', '!=', id).execute();
  if (others.some((other) => nameKey(other.name) === nameKey(name))) {
    throw new RuleError(`Another ${RECORD_NOUNS[kind]} has this name`, 'name');
  }
}

export async function createRecord<Kind extends NamedKind>(
  tx: Db,
  kind: Kind,
  record: MasterRecords[Kind],
): Promise<void> {
  await requireMayCreate(tx, kind);
  await saveMaster(tx, kind, [record]);
}

/**
 * Lays `changes` over the record as it is stored now, so that whatever a sync brought while a form was open stays.
 * Refuses a field that the user may not change, and writes nothing when nothing differs.
 */
export async function reviseRecord<Kind extends NamedKind | 'company'>(
  tx: Db,
  kind: Kind,
  stored: Stored<Kind>,
  changes: Partial<MasterRecords[Kind]>,
  now: Date,
): Promise<void> {
  const revised: MasterRecords[Kind] = { ...stored, ...changes, updatedAt: now.toISOString() };
  const fields = changedFields<Kind>(kind, stored, revised);
  const { role } = await currentUser(tx);
  for (const field of fields) {
    const lock = fieldLock<Kind>(role, kind, stored, field);
    if (lock) throw new RuleError(lock, field);
  }
  if (fields.length > 0) await saveMaster(tx, kind, [revised], stored.isSample);
}
