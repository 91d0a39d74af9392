import type { ReactElement } from 'react';

import { Page } from '@/components/layout';
import { Loaded } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { SignInForm } from '../components/SignInForm';
import { useHostSettings } from '../hooks/useSignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SyncHost'>): ReactElement {
  return (
    <Page>
      <Loaded from={useHostSettings()}>
        {(device) => <SignInForm device={device} onSignedIn={navigation.goBack} />}
      </Loaded>
    </Page>
  );
}
