import { getDevice, updateDevice } from '@/features/records/data/device';
import type { Credentials, Host } from '@/services/api/host';
import type { DataContext } from '@/services/database/database';
import type { Secrets } from '@/services/secrets/port';

export interface SyncContext extends DataContext {
  host: Host;
  secrets: Secrets;
}

/** Binds the session to this installation. `afresh` queues all of its records again and restarts the download. */
export async function register(context: SyncContext, credentials: Credentials, afresh: boolean): Promise<void> {
  const { database, host, secrets } = context;
  const device = await database.read(getDevice);
  // A database copied from another phone disagrees with the secret, and must not issue that phone's numbers.
  const known = device.installationId === (await secrets.get('installation')) ? device.installationId : null;
  const installationId = known ?? context.newId();
  if (!known) {
    await secrets.set('installation', installationId);
    await database.write((tx) => updateDevice(tx, { installationId, syncToken: null }));
  }
  const wanted = device.mode === null ? undefined : device.prefix;
  const { prefix, companyId, syncToken } = await host.register(credentials, { installationId, prefix: wanted });
  await database.write(async (tx) => {
    await updateDevice(tx, { prefix, hostCompanyId: companyId });
    // Otherwise the old token stays, so that a restored server is still noticed.
    if (!afresh && known && device.syncToken) return;
    await tx.updateTable('outbox').set({ state: 'pending' }).where('state', '=', 'synced').execute();
    await tx.deleteFrom('stagedPages').execute();
    await updateDevice(tx, { syncToken, since: 0, downloadCursor: null });
  });
}
