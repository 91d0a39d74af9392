import { RuleError } from '@route-sales/core';

import { getDevice, updateDevice } from '@/features/records/data/device';
import {
  type Connect,
  OtherCompanyError,
  chooseHost,
  confirmCable,
  confirmHost,
} from '@/features/sync/data/chooseHost';
import { type SyncContext, register } from '@/features/sync/data/registration';
import { credentialsOf } from '@/features/sync/data/runSync';
import { HostError, isRefusal } from '@/services/api/host';

export interface HostSettings {
  hostUrl: string;
  cableUrl: string | null;
  licenseKey: string;
}

export type HostContext = Omit<SyncContext, 'host'> & { connect: Connect };

export function blameHostUrl(error: unknown): never {
  if (!(error instanceof HostError)) throw error;
  const message = error.code === 'not_found' ? 'No Route Sales host answers there. Check the host URL.' : error.message;
  throw new RuleError(message, 'hostUrl');
}

/** Changes the addresses or the key of the same company's host. What has changed is tried before it is saved. */
export async function changeHost({ connect, ...context }: HostContext, settings: HostSettings): Promise<void> {
  const { hostUrl, cableUrl, licenseKey } = settings;
  const device = await context.database.read(getDevice);
  if (hostUrl !== device.hostUrl) {
    await confirmHost(connect, hostUrl, device.hostCompanyId).catch((error: unknown) => {
      if (!(error instanceof OtherCompanyError)) blameHostUrl(error);
      throw new RuleError('That host belongs to another company. To move to it, sign out first.', 'hostUrl');
    });
  }
  if (cableUrl && cableUrl !== device.cableUrl) {
    // Silence is no fault here: the cable need not be plugged in now.
    await confirmCable(connect, cableUrl, device.hostCompanyId).catch((error: unknown) => {
      if (error instanceof OtherCompanyError) throw new RuleError('That host belongs to another company.', 'cableUrl');
    });
  }
  if (licenseKey !== device.licenseKey) {
    const synced = { ...context, host: connect(await chooseHost(connect, { ...device, ...settings })) };
    await register(synced, { ...(await credentialsOf(synced)), licenseKey }, false).catch((error: unknown) => {
      if (!isRefusal(error, 'license_required')) throw error;
      throw new RuleError('This key is unknown or has expired.', 'licenseKey');
    });
  }
  // The next download brings the new key's date.
  const licenseValidUntil = licenseKey === device.licenseKey ? device.licenseValidUntil : null;
  await context.database.write((tx) => updateDevice(tx, { ...settings, licenseValidUntil }));
}
