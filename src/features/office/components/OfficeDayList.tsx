import { formatCents, formatDate, routeLabel } from '@route-sales/core';
import { type ReactElement, useState } from 'react';

import { EntryRow, PickField } from '@/components/ui';
import { DayStatusTag } from '@/features/reports/components/DayStatusTag';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { dayList, useOfficeRoutes } from '../hooks/useOffice';
import { PagedRows } from './PagedRows';

export function OfficeDayList(): ReactElement {
  const navigation = useRootNavigation();
  const [routeId, setRouteId] = useState('');
  const routes = useOfficeRoutes().map((route) => ({ value: route.id, label: route.name }));
  return (
    <>
      {routes.length > 1 && (
        <PickField
          label="Route"
          options={[{ value: '', label: 'All routes' }, ...routes]}
          value={routeId}
          onChange={setRouteId}
        />
      )}
      <PagedRows
        list={dayList(routeId)}
        emptyTitle="No route days yet"
        emptyMessage="A day shows here once its device has synced."
      >
        {({ id, localDate, routeName, totals, settlement }) => (
          <EntryRow
            key={id}
            variant="grouped"
            title={`${formatDate(localDate)}\n${routeLabel(routeName)}`}
            subtitle={`Sales ${formatCents(totals.netSalesCents)}\nCollected ${formatCents(totals.collectedCents)}`}
            status={<DayStatusTag settlement={settlement} />}
            onPress={() => navigation.navigate('OfficeDay', { routeDayId: id })}
          />
        )}
      </PagedRows>
    </>
  );
}
