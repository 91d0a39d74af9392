import { currentUser } from '@/features/records/data/device';
import type { DataContext, Db } from '@/services/database/database';
import type { PreferencesRow } from '@/services/database/tables';

export type Preferences = Omit<PreferencesRow, 'userId'>;

export interface EffectivePreferences extends Preferences {
  /** The preferences that an admin has fixed for drivers. */
  locked: (keyof Preferences)[];
}

const DEFAULTS: Preferences = {
  showPrices: true,
  allowPriceOverride: false,
  requireSignature: false,
  defaultDocType: 'invoice',
  hideCard: false,
};

/** The current user's preferences, with an admin's locks applied. */
export async function getPreferences(db: Db): Promise<EffectivePreferences> {
  const user = await currentUser(db);
  const own = await db.selectFrom('preferences').selectAll().where('userId', '=', user.id).executeTakeFirst();
  const company = user.role === 'driver' ? await db.selectFrom('company').selectAll().executeTakeFirst() : undefined;
  const locks: Partial<Preferences> = {};
  if (company?.lockedPriceOverride != null) locks.allowPriceOverride = company.lockedPriceOverride;
  if (company?.lockedRequireSignature != null) locks.requireSignature = company.lockedRequireSignature;
  return { ...DEFAULTS, ...own, ...locks, locked: Object.keys(locks) as (keyof Preferences)[] };
}

export function setPreferences({ database }: DataContext, changes: Partial<Preferences>): Promise<void> {
  return database.write(async (tx) => {
    await tx
      .insertInto('preferences')
      .values({ ...DEFAULTS, ...changes, userId: (await currentUser(tx)).id })
      .onConflict((conflict) => conflict.doUpdateSet(changes))
      .execute();
  });
}
