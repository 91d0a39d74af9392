import {
  ADMIN_ONLY,
  type Item,
  type PriceLevel,
  RuleError,
  fieldLock,
  masterKey,
  mayCreate,
  resolveUnitPrice,
} from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import { searchItems } from '@/features/items/data/searchItems';
import { currentUser } from '@/features/records/data/device';
import { type Stored, findRecord, requireRecord } from '@/features/records/data/masterEdits';
import { removeMaster, saveMaster } from '@/features/records/data/masterRecords';
import { type Slice, hasEveryWord } from '@/features/records/data/search';
import type { DataContext, Db } from '@/services/database/database';

/** The customer or price level that has prices of its own for some items. */
export interface PriceOwner {
  kind: 'customers' | 'priceLevels';
  id: string;
}

const PRICE_TABLES = {
  customers: { table: 'customerPrices', ownerColumn: 'customerId' },
  priceLevels: { table: 'levelPrices', ownerColumn: 'priceLevelId' },
} as const;

export interface PriceSearch {
  owner: PriceOwner;
  text: string;
  /** Also lists the items that have no special price. */
  everyItem: boolean;
}

export interface PricedItem extends Pick<Item, 'id' | 'code' | 'name' | 'category' | 'basePrice' | 'active'> {
  specialPrice: string | null;
  /** What the item would cost without the special price. */
  usualPrice: string;
}

async function pricesOf(db: Db, owner: PriceOwner, itemIds: readonly string[]): Promise<Map<string, string>> {
  const { table, ownerColumn } = PRICE_TABLES[owner.kind];
  const rows = await db
    .selectFrom(table)
    .select(['itemId', 'price'])
    .where(ownerColumn, '=', owner.id)
    .where(isAmong(db, 'itemId', itemIds))
    .execute();
  return new Map(rows.map(({ itemId, price }) => [itemId, price]));
}

async function levelOf(db: Db, owner: PriceOwner): Promise<PriceLevel | null> {
  if (owner.kind === 'priceLevels') return findRecord(db, 'priceLevels', owner.id);
  const { priceLevelId } = await requireRecord(db, 'customers', owner.id);
  const level = await findRecord(db, 'priceLevels', priceLevelId);
  return level?.active ? level : null;
}

export async function searchSpecialPrices(db: Db, search: PriceSearch, slice: Slice): Promise<PricedItem[]> {
  const { owner, text, everyItem } = search;
  const { table, ownerColumn } = PRICE_TABLES[owner.kind];
  const items = everyItem
    ? await searchItems(db, { text }, slice)
    : await db
        .selectFrom('items')
        .select(['id', 'code', 'name', 'category', 'basePrice', 'active'])
        .where('id', 'in', db.selectFrom(table).select('itemId').where(ownerColumn, '=', owner.id))
        .where(hasEveryWord(text))
        .orderBy('search')
        .offset(slice.offset)
        .limit(slice.limit)
        .execute();
  const ids = items.map(({ id }) => id);
  const special = await pricesOf(db, owner, ids);
  const level = await levelOf(db, owner);
  const levelPrices =
    level && owner.kind === 'customers' ? await pricesOf(db, { kind: 'priceLevels', id: level.id }, ids) : null;
  return items.map((item) => ({
    ...item,
    specialPrice: special.get(item.id) ?? null,
    usualPrice: resolveUnitPrice({
      basePrice: item.basePrice,
      percentAdjust: level?.percentAdjust,
      levelPrice: levelPrices?.get(item.id),
    }).unitPrice,
  }));
}

export interface PriceOwnerDetails {
  record: Stored<PriceOwner['kind']>;
  /** Why this user cannot change the prices, or null when they can. */
  lock: string | null;
}

export async function getPriceOwner(db: Db, owner: PriceOwner): Promise<PriceOwnerDetails> {
  const record = await requireRecord(db, owner.kind, owner.id);
  const { role } = await currentUser(db);
  // A level's item prices belong to whoever owns its percentage.
  if ('percentAdjust' in record) return { record, lock: fieldLock(role, 'priceLevels', record, 'percentAdjust') };
  return { record, lock: mayCreate(role, 'customerPrices') ? null : ADMIN_ONLY };
}

/** Sets one item's price for a customer or a level or, with null, removes it. */
export function setSpecialPrice(
  { database }: DataContext,
  owner: PriceOwner,
  itemId: string,
  price: string | null,
): Promise<void> {
  return database.write(async (tx) => {
    const { record, lock } = await getPriceOwner(tx, owner);
    if (lock) throw new RuleError(lock);
    const item = await requireRecord(tx, 'items', itemId);
    if (((await pricesOf(tx, owner, [itemId])).get(itemId) ?? null) === price) return;
    // A price cannot outlive, or be uploaded without, a sample record that it refers to.
    const isSample = record.isSample || item.isSample;
    const { table } = PRICE_TABLES[owner.kind];
    const ownerId = owner.kind === 'customers' ? { customerId: owner.id } : { priceLevelId: owner.id };
    const row = { ...ownerId, itemId, price: price ?? '0' };
    if (price === null) await removeMaster(tx, table, [masterKey(table, row)], isSample);
    else await saveMaster(tx, table, [row], isSample);
  });
}
