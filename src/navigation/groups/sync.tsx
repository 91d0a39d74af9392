import type { ReactElement } from 'react';

import { ConnectHostScreen } from '@/features/auth/screens/ConnectHostScreen';
import { HostScreen } from '@/features/auth/screens/HostScreen';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import { SyncLogScreen } from '@/features/sync/screens/SyncLogScreen';
import { SyncQueueScreen } from '@/features/sync/screens/SyncQueueScreen';

import { Stack } from '../Stack';

export type SyncParams = {
  SyncQueue: undefined;
  SyncLog: undefined;
  ConnectHost: undefined;
  SyncHost: undefined;
  SignIn: undefined;
};

export function syncScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="SyncQueue" component={SyncQueueScreen} options={{ title: 'Sync' }} />
      <Stack.Screen name="SyncLog" component={SyncLogScreen} options={{ title: 'Successful syncs' }} />
      <Stack.Screen name="ConnectHost" component={ConnectHostScreen} options={{ title: 'Connect to a host' }} />
    </>
  );
}

/** The screens that mend a link to the host, which a first download may need too. They close when `stage` changes. */
export function hostScreens(stage: string): ReactElement {
  return (
    <Stack.Group navigationKey={stage}>
      <Stack.Screen name="SyncHost" component={HostScreen} options={{ title: 'Host and license' }} />
      <Stack.Screen name="SignIn" component={SignInScreen} options={{ headerShown: false }} />
    </Stack.Group>
  );
}
