import { type License, localDateOf } from '@route-sales/core';
import { randomBytes } from 'node:crypto';

import type { Db, Store } from '../database/store';
import { Refusal } from '../http/refusal';

/** Returns the new key. */
export async function addLicense(store: Pick<Store, 'db'>, license: License): Promise<string> {
  const key = randomBytes(8)
    .toString('hex')
    .toUpperCase()
    .replace(/(.{4})(?=.)/g, '$1-');
  await store.db
    .insertInto('licenses')
    .values({ ...license, key })
    .execute();
  return key;
}

/** Null for a key that this server never issued. An expired license is still returned. */
export async function findLicense(db: Db, key: string): Promise<License | null> {
  const license = db
    .selectFrom('licenses')
    .select(['validUntil', 'premium'])
    .where('key', '=', key.trim().toUpperCase());
  return (await license.executeTakeFirst()) ?? null;
}

/** A license is good through its last day. */
export function isCurrent(license: License, now: Date): boolean {
  return license.validUntil >= localDateOf(now);
}

export async function requireLicense(store: Store, key: string): Promise<License> {
  const license = await findLicense(store.db, key);
  if (!license || !isCurrent(license, store.now())) throw new Refusal('license_required', 'License required');
  return license;
}
