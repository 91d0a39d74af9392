import type { ReactElement } from 'react';

import { ActionButton, Notice } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { SyncFailure } from '../hooks/syncStatus';

interface Advice {
  title: string;
  /** Takes the place of the host's own words. */
  message?: string;
  action?: { label: string; screen: 'SignIn' | 'SyncHost' };
}

const KEPT = 'Your work is kept on this device';

const ADVICE: Partial<Record<NonNullable<SyncFailure['code']>, Advice>> = {
  unreachable: { title: 'The host is out of reach' },
  signed_out: {
    title: 'Your session has ended',
    message: `${KEPT}, and syncs once you sign in.`,
    action: { label: 'Sign in', screen: 'SignIn' },
  },
  license_required: {
    title: 'License required',
    message: `${KEPT}. Ask the office to renew the license, or enter a new key.`,
    action: { label: 'Enter a license key', screen: 'SyncHost' },
  },
  device_revoked: {
    title: 'The office has revoked this device',
    message: `It can no longer sync. ${KEPT}: talk to the office before you remove the app.`,
  },
  protocol: { title: 'An update is needed' },
};

/** Why sync failed, and what to do about it. */
export function SyncFailureNotice({ failure }: { failure: SyncFailure }): ReactElement {
  const navigation = useRootNavigation();
  const {
    title = 'Sync did not finish',
    message = failure.message,
    action,
  } = (failure.code && ADVICE[failure.code]) ?? {};
  return (
    <Notice tone="warning" title={title} message={message}>
      {action && (
        <ActionButton
          label={action.label}
          variant="secondary"
          size="compact"
          onPress={() => navigation.navigate(action.screen)}
        />
      )}
    </Notice>
  );
}
