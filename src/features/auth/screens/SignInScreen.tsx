import { countOf } from '@route-sales/core';
import type { ReactElement } from 'react';

import { BrandPage } from '@/components/layout';
import { ActionButton, Loaded, Typography } from '@/components/ui';
import { useUnsyncedCount } from '@/features/sync/hooks/useQueue';
import { useDevice } from '@/hooks/useDevice';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { SignInForm } from '../components/SignInForm';
import { useBackToStart } from '../hooks/useBackToStart';
import { useHostSettings } from '../hooks/useHostSettings';

/** After a sign-out it is the only screen. After the host has ended a session, the last user can put it off. */
export function SignInScreen(): ReactElement {
  const navigation = useRootNavigation();
  const backToStart = useBackToStart();
  const { user } = useDevice();
  const unsynced = useUnsyncedCount();
  return (
    <BrandPage tagline={user ? 'Your session has ended. Sign in to sync.' : 'Sign in to start your route.'}>
      {!!unsynced && (
        <Typography variant="caption">
          {countOf(unsynced, 'transaction')} saved on this device will sync once you sign in.
        </Typography>
      )}
      <Loaded from={useHostSettings()}>
        {(device) => (
          <SignInForm device={device} onSignedIn={backToStart}>
            {user && <ActionButton label="Keep working offline" variant="secondary" onPress={navigation.goBack} />}
          </SignInForm>
        )}
      </Loaded>
    </BrandPage>
  );
}
