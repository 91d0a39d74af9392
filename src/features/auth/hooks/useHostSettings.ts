import { z } from 'zod';

import { getDevice } from '@/features/records/data/device';
import { useSync } from '@/features/sync/hooks/useSync';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { type Loadable, useStored } from '@/hooks/useStored';
import type { DeviceRow } from '@/services/database/tables';
import { showToast } from '@/store/feedback';

import { type HostSettings, changeHost } from '../data/changeHost';
import { cableUrlEntry, hostUrlEntry, isLoopback, isUnencrypted, licenseKeyEntry } from '../data/hostUrl';
import { useHostContext } from './useHostContext';

const schema = z.object({ hostUrl: hostUrlEntry, cableUrl: cableUrlEntry, licenseKey: licenseKeyEntry });

export const useHostSettings = (): Loadable<DeviceRow> => useStored(getDevice);

export function encryptionWarning(url: string): string | null {
  if (!isUnencrypted(url)) return null;
  return isLoopback(url)
    ? 'This link is not encrypted, but it stays on this device.'
    : 'This link is not encrypted. Use it only on a cable or a network that you trust.';
}

export function useHostForm(device: DeviceRow, onSaved: () => void): EntryForm<z.input<typeof schema>, HostSettings> {
  const context = useHostContext();
  const { betweenSyncs } = useSync();
  const saved = { hostUrl: device.hostUrl ?? '', cableUrl: device.cableUrl ?? '', licenseKey: device.licenseKey ?? '' };
  const form = useEntryForm(schema, saved, async (settings) => {
    await betweenSyncs(() => changeHost(context, settings));
    showToast('Host settings saved');
    onSaved();
  });
  useLeaveGuard(form.formState.isDirty && !form.submitting);
  return form;
}
