import type { PriceLevel } from '@route-sales/core';
import { sql } from 'kysely';

import {
  createRecord,
  inListOrder,
  requireFreeName,
  requireRecord,
  reviseRecord,
} from '@/features/records/data/masterEdits';
import type { DataContext, Db } from '@/services/database/database';

export type ListedLevel = PriceLevel & { itemPrices: number };
type LevelEntry = Pick<PriceLevel, 'name' | 'percentAdjust'>;

export async function listPriceLevels(db: Db): Promise<ListedLevel[]> {
  const levels = await db
    .selectFrom('priceLevels')
    .select(['id', 'externalRef', 'name', 'percentAdjust', 'active'])
    .select(sql<number>`(select count(*) from "levelPrices" where "priceLevelId" = "priceLevels".id)`.as('itemPrices'))
    .execute();
  return inListOrder(levels);
}

/** Returns the new level's id. */
export function createPriceLevel({ database, newId }: DataContext, entry: LevelEntry): Promise<string> {
  return database.write(async (tx) => {
    const id = newId();
    await requireFreeName(tx, 'priceLevels', entry.name, id);
    await createRecord(tx, 'priceLevels', { ...entry, id, externalRef: null, active: true });
    return id;
  });
}

export function updatePriceLevel(
  { database, now }: DataContext,
  id: string,
  changes: Partial<LevelEntry & Pick<PriceLevel, 'active'>>,
): Promise<void> {
  return database.write(async (tx) => {
    if (changes.name !== undefined) await requireFreeName(tx, 'priceLevels', changes.name, id);
    await reviseRecord(tx, 'priceLevels', await requireRecord(tx, 'priceLevels', id), changes, now());
  });
}
