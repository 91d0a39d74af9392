import { countOf } from '@route-sales/core';
import type { ReactElement } from 'react';

import { NamedListPage } from '@/features/records/components/NamedListPage';
import type { ScreenProps } from '@/navigation/types';

import { useRoutesWithStops } from '../hooks/useRoutes';

export function RoutesScreen({ navigation }: ScreenProps<'Routes'>): ReactElement {
  return (
    <NamedListPage
      kind="routes"
      noun="route"
      icon="navigate-outline"
      purpose="A route lists the customers that a driver visits, in order."
      from={useRoutesWithStops()}
      subtitleOf={({ stops }) => countOf(stops, 'stop')}
      onOpen={({ id }) => navigation.navigate('RouteStops', { routeId: id })}
      onAdd={() => navigation.navigate('RouteEdit')}
    />
  );
}
