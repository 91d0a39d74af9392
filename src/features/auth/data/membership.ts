import { MASTER_KINDS, RuleError, UPLOAD_ORDER, type User, mayCreate } from '@route-sales/core';

import { listDrafts } from '@/features/documents/data/openWork';
import { getDevice, updateDevice } from '@/features/records/data/device';
import { UNSENT_STATES, unsentEditCount } from '@/features/records/data/outbox';
import type { Db } from '@/services/database/database';

const COMPANY_TABLES = [
  ...UPLOAD_ORDER,
  'drafts',
  'accounts',
  'ledger',
  'outbox',
  'serials',
  'syncLog',
  'printed',
] as const;

/** The host would turn away a driver's routes and prices, and they would be gone from the device too. */
export async function checkMayJoin(db: Db, { role }: User): Promise<void> {
  for (const kind of MASTER_KINDS) {
    if (kind === 'company' || mayCreate(role, kind)) continue;
    if (await db.selectFrom(kind).select('isSample').where('isSample', '=', false).limit(1).executeTakeFirst()) {
      throw new RuleError(
        'This device holds routes, prices or a logo. Sign in as an admin to bring them to the host.',
        'email',
      );
    }
  }
}

/** The host judges an edit by who sends it, so the next user may not be able to send these. */
export async function adminEditCount(db: Db): Promise<number> {
  return (await getDevice(db)).user?.role === 'admin' ? unsentEditCount(db) : 0;
}

export async function checkMayLeave(db: Db): Promise<void> {
  const unsent = await db.selectFrom('outbox').select('id').where('state', 'in', UNSENT_STATES).limit(1).execute();
  if (unsent.length > 0 || (await listDrafts(db)).length > 0) {
    throw new RuleError(
      'That host belongs to another company. First sync the work on this device, and finish or discard its drafts.',
      'hostUrl',
    );
  }
}

/** The counters stay, so that no number is issued twice should the device come back. */
export async function leaveCompany(tx: Db): Promise<void> {
  await checkMayLeave(tx);
  for (const table of COMPANY_TABLES) await tx.deleteFrom(table).execute();
  await updateDevice(tx, { since: 0, historyRouteIds: [], cableUrl: null, premium: false, licenseValidUntil: null });
}
