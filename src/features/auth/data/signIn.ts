import { type LoginRequest, RuleError } from '@route-sales/core';

import { getDevice, updateDevice } from '@/features/records/data/device';
import { type SyncContext, identify, adoptRegistration } from '@/features/sync/data/registration';
import { HostError, isRefusal } from '@/services/api/host';

import { adminEditCount, checkMayJoin, checkMayLeave, leaveCompany } from './membership';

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

/**
 * Joins a host, signs in to it again, or moves to another company's, which clears the old company's data.
 * A refusal names the field at fault, and deletes nothing. A driver takes over an admin's unsent edits only if
 * `mayRiskEdits` says so. False when it did not.
 */
export async function signIn(
  context: SyncContext,
  { hostUrl, licenseKey, ...login }: SignInDetails,
  mayRiskEdits?: (count: number) => Promise<boolean>,
): Promise<boolean> {
  const { database, host, secrets } = context;
  const { mode, hostCompanyId, licenseKey: savedKey } = await database.read(getDevice);
  const { companyId } = await host
    .describe()
    .catch(blame('hostUrl', 'not_found', 'No Route Sales host answers there. Check the host URL.'))
    .catch(blame('hostUrl'));
  const changesCompany = mode === 'synced' && companyId !== hostCompanyId;
  if (changesCompany) await database.read(checkMayLeave);
  const { token, user } = await host.login(login).catch(blame('password', 'wrong_password'));
  if (mode !== 'synced') await database.read((db) => checkMayJoin(db, user));
  const editsAtRisk = user.role === 'admin' ? 0 : await database.read(adminEditCount);
  if (editsAtRisk > 0 && !(await mayRiskEdits?.(editsAtRisk))) return false;
  const identity = await identify(context);
  // A lapsed license stops sync, not selling, so a device that has its prefix lets the user in and registers later.
  const canWait = mode === 'synced' && !changesCompany && identity.prefix !== undefined && licenseKey === savedKey;
  const registration = await host
    .register({ token, licenseKey, syncToken: '' }, identity)
    .catch((error: unknown) => (canWait && isRefusal(error, 'license_required') ? null : Promise.reject(error)))
    .catch(blame('licenseKey', 'license_required', 'License required: this key is unknown or has expired.'));
  await secrets.set('session', token);
  await database.write(async (tx) => {
    if (changesCompany) await leaveCompany(tx);
    if (mode !== 'synced') await tx.updateTable('outbox').set({ beforeJoin: true }).execute();
    if (registration) await adoptRegistration(tx, registration, mode !== 'synced' || changesCompany);
    await updateDevice(tx, { mode: 'synced', hostUrl, licenseKey, user });
  });
  return true;
}
