import type { ReactElement } from 'react';

import { FormEntry, FormSwitch, Loaded, Panel } from '@/components/ui';
import { RecordGone, RecordPage } from '@/features/records/components/RecordPage';
import type { Stored } from '@/features/records/data/masterEdits';
import { useRecord } from '@/features/records/hooks/useRecord';
import type { ScreenProps } from '@/navigation/types';

import { useRouteForm } from '../hooks/useRoutes';

function RouteFields({ route }: { route: Stored<'routes'> | null }): ReactElement {
  const form = useRouteForm(route);
  return (
    <RecordPage noun="route" form={form} deletable={route !== null}>
      <Panel>
        <FormEntry control={form.control} name="name" label="Name" autoCapitalize="words" />
        {route && (
          <FormSwitch
            control={form.control}
            name="active"
            label="Active"
            hint="A day starts only on an active route."
          />
        )}
      </Panel>
    </RecordPage>
  );
}

export function RouteEditScreen({ route: { params } }: ScreenProps<'RouteEdit'>): ReactElement {
  return (
    <Loaded from={useRecord('routes', params?.routeId)}>
      {(route) => (params && !route ? <RecordGone noun="route" /> : <RouteFields route={route} />)}
    </Loaded>
  );
}
