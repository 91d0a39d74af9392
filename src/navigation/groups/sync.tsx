import type { ReactElement } from 'react';

import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { SyncLogScreen } from '@/features/sync/screens/SyncLogScreen';

import { Stack } from '../Stack';

export type SyncParams = {
  SyncLog: undefined;
  SyncHost: undefined;
};

export function syncScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="SyncLog" component={SyncLogScreen} options={{ title: 'Successful syncs' }} />
      <Stack.Screen name="SyncHost" component={SignInScreen} options={{ title: 'Host and sign-in' }} />
    </>
  );
}
