import type { ReactElement } from 'react';

import type { HandoverSubject } from '@/features/printing/data/handover';
import { HandoverScreen } from '@/features/printing/screens/HandoverScreen';
import { PrintersScreen } from '@/features/printing/screens/PrintersScreen';

import { Stack } from '../Stack';

export type PrintingParams = {
  Handover: HandoverSubject;
  Printers: undefined;
};

export function printingScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Handover" component={HandoverScreen} options={{ title: 'Print or e-mail' }} />
      <Stack.Screen name="Printers" component={PrintersScreen} options={{ title: 'Printers' }} />
    </Stack.Group>
  );
}
