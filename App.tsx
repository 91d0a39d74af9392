import { preventAutoHideAsync } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';

import { StartupFailureScreen } from '@/features/setup/screens/StartupFailureScreen';
import { RootNavigator } from '@/navigation/RootNavigator';
import { RootProviders } from '@/providers/RootProviders';
import { useStartup } from '@/providers/useStartup';

void preventAutoHideAsync();

export default function App(): ReactElement | null {
  const startup = useStartup();
  if (!startup) return null;
  return (
    <RootProviders data={startup.data}>
      <StatusBar style="dark" />
      {startup.data ? <RootNavigator /> : <StartupFailureScreen failure={startup.failure} />}
    </RootProviders>
  );
}
