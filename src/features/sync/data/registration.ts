import type { RegisterReply, RegisterRequest } from '@route-sales/core';

import { getDevice, updateDevice } from '@/features/records/data/device';
import type { Credentials, Host } from '@/services/api/host';
import type { DataContext, Db } from '@/services/database/database';
import type { Secrets } from '@/services/secrets/port';

export interface SyncContext extends DataContext {
  host: Host;
  secrets: Secrets;
}

/** A document takes its draft's id, and the original phone may finish the same draft as another sale. */
async function renameDrafts(tx: Db, newId: () => string): Promise<void> {
  for (const { id } of await tx.selectFrom('drafts').select('id').execute()) {
    await tx.updateTable('drafts').set({ id: newId() }).where('id', '=', id).execute();
  }
}

/** Who this installation is. A database copied from another phone disagrees with the secret, and becomes a new one. */
export async function identify({ database, secrets, newId }: SyncContext): Promise<RegisterRequest> {
  const device = await database.read(getDevice);
  const known = device.installationId === (await secrets.get('installation')) ? device.installationId : null;
  const installationId = known ?? newId();
  const originId = device.originId ?? installationId;
  if (!known) {
    await secrets.set('installation', installationId);
    await database.write(async (tx) => {
      await updateDevice(tx, { installationId, originId, syncToken: null });
      if (device.mode === 'synced') await renameDrafts(tx, newId);
    });
  }
  // A copy never asks for the original's prefix, which a restored server may have forgotten giving out.
  const isCopy = device.mode === 'synced' && (!known || device.syncToken === null);
  return { installationId, originId, prefix: device.mode === null || isCopy ? undefined : device.prefix };
}

/** `afresh` queues all of the device's records again and downloads from the start. */
export async function adoptRegistration(
  tx: Db,
  { prefix, companyId, syncToken }: RegisterReply,
  afresh: boolean,
): Promise<void> {
  await updateDevice(tx, { prefix, hostCompanyId: companyId });
  // Otherwise the old token stays, so that a restored server is still noticed.
  if (!afresh && (await getDevice(tx)).syncToken) return;
  await tx.updateTable('outbox').set({ state: 'pending' }).where('state', '=', 'synced').execute();
  await tx.deleteFrom('stagedChanges').execute();
  await updateDevice(tx, { syncToken, downloadCursor: { since: 0 } });
}

/** Binds the session to this installation. */
export async function register(context: SyncContext, credentials: Credentials, afresh: boolean): Promise<void> {
  const registration = await context.host.register(credentials, await identify(context));
  await context.database.write((tx) => adoptRegistration(tx, registration, afresh));
}
