import { type License, RuleError, localDateOf } from '@route-sales/core';
import { randomBytes } from 'node:crypto';

import type { Db, Store } from '../database/store';
import { Refusal } from '../http/refusal';

const asIssued = (key: string): string => key.trim().toUpperCase();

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
  const license = db.selectFrom('licenses').select(['validUntil', 'premium']).where('key', '=', asIssued(key));
  return (await license.executeTakeFirst()) ?? null;
}

/** The key stays the same, so devices need no change. */
export async function changeLicense(db: Db, key: string, change: (license: License) => License): Promise<License> {
  const license = await findLicense(db, key);
  if (!license) throw new RuleError(`There is no license ${key}. "license list" shows them all.`);
  const changed = change(license);
  await db.updateTable('licenses').set(changed).where('key', '=', asIssued(key)).execute();
  return changed;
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
