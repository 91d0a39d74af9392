import { type LoginRequest, RuleError } from '@route-sales/core';

import { getDevice, updateDevice } from '@/features/records/data/device';
import { type SyncContext, register } from '@/features/sync/data/registration';
import { HostError } from '@/services/api/host';

export interface SignInDetails extends LoginRequest {
  hostUrl: string;
  licenseKey: string;
}

function blame(field: keyof SignInDetails, code?: HostError['code'], message?: string): (error: unknown) => never {
  return (error) => {
    const atFault = error instanceof HostError && (!code || error.code === code);
    throw atFault ? new RuleError(message ?? error.message, field) : error;
  };
}

/** Joins a host, or signs in to it again. A refusal names the field at fault, and deletes nothing. */
export async function signIn(context: SyncContext, { hostUrl, licenseKey, ...login }: SignInDetails): Promise<void> {
  const { database, host, secrets } = context;
  const { mode, hostCompanyId } = await database.read(getDevice);
  const { companyId } = await host
    .describe()
    .catch(blame('hostUrl', 'not_found', 'No Route Sales host answers there. Check the host URL.'))
    .catch(blame('hostUrl'));
  if (mode === 'synced' && companyId !== hostCompanyId) {
    throw new RuleError('That host belongs to another company than the work on this device.', 'hostUrl');
  }
  const { token, user } = await host.login(login).catch(blame('password', 'wrong_password'));
  await register(context, { token, licenseKey, syncToken: '' }, false).catch(
    blame('licenseKey', 'license_required', 'License required: this key is unknown or has expired.'),
  );
  await secrets.set('session', token);
  await database.write(async (tx) => {
    if (mode !== 'synced') await tx.updateTable('outbox').set({ beforeJoin: true }).execute();
    await updateDevice(tx, { mode: 'synced', hostUrl, licenseKey, user });
  });
}
