import { emailEntry } from '@route-sales/core';
import { z } from 'zod';

import { getDevice } from '@/features/records/data/device';
import { useSync } from '@/features/sync/hooks/useSync';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { type Loadable, useStored } from '@/hooks/useStored';
import { httpHost } from '@/services/api/httpHost';
import type { DeviceRow } from '@/services/database/tables';
import { secrets } from '@/services/secrets/secrets';

import { hostUrlEntry } from '../data/hostUrl';
import { type SignInDetails, signIn } from '../data/signIn';

const schema = z.object({
  hostUrl: hostUrlEntry,
  licenseKey: z
    .string()
    .trim()
    .regex(/^[\w-]+$/, 'Enter the license key as the server printed it'),
  email: emailEntry,
  password: z.string().min(1, 'Password is required'),
});

export const useHostSettings = (): Loadable<DeviceRow> => useStored(getDevice);

export function useSignInForm(
  device: DeviceRow | null,
  onSignedIn?: () => void,
): EntryForm<z.input<typeof schema>, SignInDetails> {
  const context = useDataContext();
  const { syncInBackground } = useSync();
  const known = {
    hostUrl: device?.hostUrl ?? '',
    licenseKey: device?.licenseKey ?? '',
    email: device?.user?.email ?? '',
  };
  return useEntryForm(schema, { ...known, password: '' }, async (details) => {
    await signIn({ ...context, host: httpHost(details.hostUrl), secrets }, details);
    if (device) syncInBackground();
    onSignedIn?.();
  });
}
