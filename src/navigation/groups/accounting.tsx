import type { ReactElement } from 'react';

import { AccountingScreen } from '@/features/accounting/screens/AccountingScreen';

import { Stack } from '../Stack';

export type AccountingParams = {
  Accounting: undefined;
};

export function accountingScreens(): ReactElement {
  return <Stack.Screen name="Accounting" component={AccountingScreen} options={{ title: 'Accounting' }} />;
}
