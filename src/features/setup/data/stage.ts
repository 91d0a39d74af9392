import { UNNAMED_COMPANY } from '@route-sales/core';

import { getDevice } from '@/features/records/data/device';
import type { Db } from '@/services/database/database';

/** What still stands between this device and selling. */
export type Stage = 'setup' | 'signedOut' | 'firstDownload' | 'nameCompany' | 'awaitCompany' | 'ready';

/** Nothing is sold until the host's company has arrived and been named, since a new server's tax rate is 0%. */
export async function stageOf(db: Db): Promise<Stage> {
  const { mode, user } = await getDevice(db);
  const company = await db.selectFrom('company').select('name').executeTakeFirst();
  if (mode !== 'synced') return mode ? 'ready' : 'setup';
  if (!user) return 'signedOut';
  if (!company) return 'firstDownload';
  if (company.name !== UNNAMED_COMPANY) return 'ready';
  return user.role === 'admin' ? 'nameCompany' : 'awaitCompany';
}
