import { NavigationContainer } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useHostNeedsCompany } from '@/features/setup/hooks/useNewHost';
import { NewHostScreen } from '@/features/setup/screens/NewHostScreen';
import { SetupScreen } from '@/features/setup/screens/SetupScreen';
import { useAutomaticSync } from '@/features/sync/hooks/useSync';
import { useDevice } from '@/hooks/useDevice';

import { HEADER_LOOK, NAVIGATION_THEME } from './chrome';
import { accountingScreens } from './groups/accounting';
import { dayScreens } from './groups/day';
import { documentsScreens } from './groups/documents';
import { filesScreens } from './groups/files';
import { paymentsScreens } from './groups/payments';
import { printingScreens } from './groups/printing';
import { syncScreens } from './groups/sync';
import { tablesScreens } from './groups/tables';
import { MainTabs } from './MainTabs';
import { Stack } from './Stack';

const NO_HEADER = { headerShown: false };

export function RootNavigator(): ReactElement {
  const { mode } = useDevice();
  const hostNeedsCompany = useHostNeedsCompany();
  useAutomaticSync();
  return (
    <NavigationContainer theme={NAVIGATION_THEME} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ ...HEADER_LOOK, headerBackButtonDisplayMode: 'minimal' }}>
        {mode === null || hostNeedsCompany ? (
          <Stack.Screen name="Setup" component={hostNeedsCompany ? NewHostScreen : SetupScreen} options={NO_HEADER} />
        ) : (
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
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
