import { type Item, RuleError, matchKey, newItem } from '@route-sales/core';

import { createRecord, requireRecord, reviseRecord } from '@/features/records/data/masterEdits';
import type { DataContext, Db } from '@/services/database/database';

export type ItemChanges = Partial<Omit<Item, 'id' | 'externalRef' | 'updatedAt'>>;

async function requireFreeCode(tx: Db, code: string, id: string): Promise<void> {
  const holder = await tx
    .selectFrom('items')
    .select(['name', 'active'])
    .where('codeKey', '=', matchKey(code))
    .where('id', '!=', id)
    .executeTakeFirst();
  if (holder) {
    throw new RuleError(`${holder.name}${holder.active ? '' : ' (inactive)'} has this code. Use another.`, 'code');
  }
}

/** Returns the new item's id. */
export function createItem(
  { database, newId, now }: DataContext,
  entry: ItemChanges & Pick<Item, 'code' | 'name' | 'basePrice'>,
): Promise<string> {
  return database.write(async (tx) => {
    const id = newId();
    await requireFreeCode(tx, entry.code, id);
    await createRecord(tx, 'items', newItem({ ...entry, id, updatedAt: now().toISOString() }));
    return id;
  });
}

export function updateItem({ database, now }: DataContext, id: string, changes: ItemChanges): Promise<void> {
  return database.write(async (tx) => {
    const stored = await requireRecord(tx, 'items', id);
    if (changes.code !== undefined) await requireFreeCode(tx, changes.code, id);
    await reviseRecord(tx, 'items', stored, changes, now());
  });
}
