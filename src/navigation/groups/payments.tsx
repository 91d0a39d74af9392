import type { ReactElement } from 'react';

import { CardReaderScreen } from '@/features/payments/screens/CardReaderScreen';
import { CustomerPaymentsScreen } from '@/features/payments/screens/CustomerPaymentsScreen';
import { PaymentScreen } from '@/features/payments/screens/PaymentScreen';
import { CustomerDetailScreen } from '@/features/route/screens/CustomerDetailScreen';
import { StartDayScreen } from '@/features/route/screens/StartDayScreen';
import { PreferencesScreen } from '@/features/settings/screens/PreferencesScreen';

import { Stack } from '../Stack';

export type PaymentsParams = {
  StartDay: undefined;
  CustomerDetail: { customerId: string };
  /** With a document, pays that invoice; without, collects on the account. */
  Payment: { customerId: string; documentId?: string };
  CustomerPayments: { customerId: string };
  Preferences: undefined;
  CardReader: undefined;
};

export function paymentsScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="StartDay" component={StartDayScreen} options={{ title: 'Start day' }} />
      <Stack.Screen name="CustomerDetail" component={CustomerDetailScreen} options={{ title: 'Customer' }} />
      <Stack.Screen
        name="Payment"
        component={PaymentScreen}
        options={({ route }) => ({ title: route.params.documentId ? 'Payment' : 'Collect payment' })}
      />
      <Stack.Screen name="CustomerPayments" component={CustomerPaymentsScreen} options={{ title: 'Payments' }} />
      <Stack.Screen name="Preferences" component={PreferencesScreen} />
      <Stack.Screen name="CardReader" component={CardReaderScreen} options={{ title: 'Card reader' }} />
    </Stack.Group>
  );
}
