import type { ReactElement } from 'react';

import { RouteMapScreen } from '@/features/map/screens/RouteMapScreen';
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
    </Stack.Group>
  );
}
