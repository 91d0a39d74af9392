import type { ReactElement } from 'react';

import { RouteMapScreen } from '@/features/map/screens/RouteMapScreen';
import { OfficeDayScreen } from '@/features/office/screens/OfficeDayScreen';
import { OfficeDocumentScreen } from '@/features/office/screens/OfficeDocumentScreen';
import { OfficeScreen } from '@/features/office/screens/OfficeScreen';
import { SettlementScreen } from '@/features/settlement/screens/SettlementScreen';

import { Stack } from '../Stack';

export type DayParams = {
  RouteMap: undefined;
  Settlement: { routeDayId: string };
  Office: undefined;
  OfficeDay: { routeDayId: string };
  OfficeDocument: { documentId: string };
};

export function dayScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="RouteMap" component={RouteMapScreen} options={{ title: 'Map' }} />
      <Stack.Screen name="Settlement" component={SettlementScreen} />
      <Stack.Screen name="Office" component={OfficeScreen} options={{ title: 'Office view' }} />
      <Stack.Screen name="OfficeDay" component={OfficeDayScreen} options={{ title: 'Route day' }} />
      <Stack.Screen name="OfficeDocument" component={OfficeDocumentScreen} options={{ title: 'Document' }} />
    </Stack.Group>
  );
}
