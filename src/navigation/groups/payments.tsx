import type { ReactElement } from 'react';

import { StartDayScreen } from '@/features/route/screens/StartDayScreen';

import { Stack } from '../Stack';

export type PaymentsParams = {
  StartDay: undefined;
  CustomerDetail: { customerId: string };
  /** With a document, pays that invoice; without, collects on the account. */
  Payment: { customerId: string; documentId?: string };
  Preferences: undefined;
  CardReader: undefined;
};

export function paymentsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="StartDay" component={StartDayScreen} options={{ title: 'Start day' }} />
    </Stack.Group>
  );
}
