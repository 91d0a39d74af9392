import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Loaded } from '@/components/ui';
import { useSignInPrompt } from '@/features/auth/hooks/useSignInPrompt';
import { SignInScreen } from '@/features/auth/screens/SignInScreen';
import type { Stage } from '@/features/setup/data/stage';
import { useStage } from '@/features/setup/hooks/useStage';
import { FirstSyncScreen } from '@/features/setup/screens/FirstSyncScreen';
import { NewHostScreen } from '@/features/setup/screens/NewHostScreen';
import { SetupScreen } from '@/features/setup/screens/SetupScreen';
import { useAutomaticSync } from '@/features/sync/hooks/useAutomaticSync';

import { HEADER_LOOK, NAVIGATION_THEME } from './chrome';
import { accountingScreens } from './groups/accounting';
import { dayScreens } from './groups/day';
import { documentsScreens } from './groups/documents';
import { filesScreens } from './groups/files';
import { paymentsScreens } from './groups/payments';
import { printingScreens } from './groups/printing';
import { hostScreens, syncScreens } from './groups/sync';
import { tablesScreens } from './groups/tables';
import { MainTabs } from './MainTabs';
import { Stack } from './Stack';
import type { RootParams } from './types';

const NO_HEADER = { headerShown: false };

const BEFORE_SELLING: Record<Exclude<Stage, 'ready'>, ReactElement> = {
  setup: <SetupScreen />,
  signedOut: <SignInScreen />,
  firstDownload: <FirstSyncScreen stage="firstDownload" />,
  awaitCompany: <FirstSyncScreen stage="awaitCompany" />,
  nameCompany: <NewHostScreen />,
};

function Screens({ stage }: { stage: Stage }): ReactElement {
  const navigation = useNavigationContainerRef<RootParams>();
  useSignInPrompt(navigation);
  return (
    <NavigationContainer ref={navigation} theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ ...HEADER_LOOK, headerBackButtonDisplayMode: 'minimal' }}>
        {stage === 'ready' ? (
          <>
            <Stack.Screen name="Tabs" component={MainTabs} options={{ ...NO_HEADER, title: 'Home' }} />
            {documentsScreens()}
            {paymentsScreens()}
            {tablesScreens()}
            {filesScreens()}
            {dayScreens()}
            {printingScreens()}
            {accountingScreens()}
            {syncScreens()}
          </>
        ) : (
          <Stack.Screen name="Setup" options={NO_HEADER}>
            {() => BEFORE_SELLING[stage]}
          </Stack.Screen>
        )}
        {hostScreens(stage)}
      </Stack.Navigator>
    </NavigationContainer>
  );
}

export function RootNavigator(): ReactElement {
  useAutomaticSync();
  return <Loaded from={useStage()}>{(stage) => <Screens stage={stage} />}</Loaded>;
}
