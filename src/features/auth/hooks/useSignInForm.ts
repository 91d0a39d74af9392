import { countOf, emailEntry } from '@route-sales/core';
import { Platform } from 'react-native';
import { z } from 'zod';

import { useSync } from '@/features/sync/hooks/useSync';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import type { DeviceRow } from '@/services/database/tables';
import { askToConfirm } from '@/store/feedback';

import { hostUrlEntry, licenseKeyEntry } from '../data/hostUrl';
import type { SignInDetails } from '../data/signIn';
import { signInAt } from '../data/signInAt';
import { useHostContext } from './useHostContext';

const schema = z.object({
  hostUrl: hostUrlEntry,
  licenseKey: licenseKeyEntry,
  email: emailEntry,
  password: z.string().min(1, 'Password is required'),
});

function askToChangeCompany(): Promise<boolean> {
  return askToConfirm({
    title: 'Change to another company?',
    message:
      'That host is not the one this device has been using. Changing erases the customers, items and sales ' +
      'kept on this device, and downloads the new company’s. The old host keeps everything that has synced.',
    confirmLabel: 'Erase and change',
    destructive: true,
  });
}

function askToRiskEdits(count: number): Promise<boolean> {
  return askToConfirm({
    title: 'An admin should sign in first',
    message: `An admin left ${countOf(count, 'edit')} unsent. If a driver signs in now, admin-only edits will be undone.`,
    confirmLabel: 'Sign in anyway',
    destructive: true,
  });
}

/** `device` is null when there is no host to remember. */
export function useSignInForm(
  device: DeviceRow | null,
  onSignedIn?: () => void,
): EntryForm<z.input<typeof schema>, SignInDetails> {
  const context = useHostContext();
  const { betweenSyncs } = useSync();
  const known = {
    // In a browser, the host is usually the server that the page came from.
    hostUrl: device?.hostUrl ?? (Platform.OS === 'web' ? window.location.origin : ''),
    licenseKey: device?.licenseKey ?? '',
    email: device?.user?.email ?? '',
  };
  return useEntryForm(schema, { ...known, password: '' }, async (details) => {
    if (await betweenSyncs(() => signInAt(context, details, askToChangeCompany, askToRiskEdits))) onSignedIn?.();
  });
}
