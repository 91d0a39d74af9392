import { type Item, barcodeKeys, matchKey, plainBarcode, shortenedUpcEKeys } from '@route-sales/core';

import type { DataContext, Db } from '@/services/database/database';

export type ScannedItem = Item & { isSample: boolean };

async function withBarcode(db: Db, keys: string[]): Promise<ScannedItem[]> {
  if (keys.length === 0) return [];
  return db
    .selectFrom('items')
    .selectAll()
    .where((eb) => eb.or([eb('barcodeKey', 'in', keys), eb('barcodeAltKey', 'in', keys)]))
    .execute();
}

function withItemCode(db: Db, code: string): Promise<ScannedItem[]> {
  return db
    .selectFrom('items')
    .selectAll()
    .where('codeKey', '=', matchKey(plainBarcode(code)))
    .execute();
}

/**
 * The items that a scanned or typed code stands for, by name: by barcode, else by item code, which is what a
 * company's own labels carry. Inactive items come back only when no active one matches.
 */
export async function itemsForCode(db: Db, code: string): Promise<ScannedItem[]> {
  const searches = [
    () => withBarcode(db, barcodeKeys(code)),
    () => withItemCode(db, code),
    () => withBarcode(db, shortenedUpcEKeys(code)),
  ];
  const inactive: ScannedItem[] = [];
  for (const search of searches) {
    const found = (await search()).sort((a, b) => a.name.localeCompare(b.name));
    const active = found.filter((item) => item.active);
    if (active.length > 0) return active;
    if (inactive.length === 0) inactive.push(...found);
  }
  return inactive;
}

export function lookUpCode({ database }: DataContext, code: string): Promise<ScannedItem[]> {
  return database.read((db) => itemsForCode(db, code));
}
