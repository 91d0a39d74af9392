import type { Route } from '@route-sales/core';
import { z } from 'zod';

import type { Stored } from '@/features/records/data/masterEdits';
import { requiredText } from '@/features/records/hooks/entryRules';
import { type RecordForm, useRecordForm } from '@/features/records/hooks/useRecordForm';
import { type BoundCommands, useCommands, useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { type ListedRoute, createRoute, listRoutes, listRoutesWithStops, updateRoute } from '../data/routes';
import { assignRoute, moveStop } from '../data/stops';

const STOP_COMMANDS = { assignRoute, moveStop };
const rules = z.object({ name: requiredText('Name', 'name'), active: z.boolean() });

export function useRoutes(): Loadable<Route[]> {
  return useStored(listRoutes);
}

export function useRoutesWithStops(): Loadable<ListedRoute[]> {
  return useStored(listRoutesWithStops);
}

export function useStopCommands(): BoundCommands<typeof STOP_COMMANDS> {
  return useCommands(STOP_COMMANDS);
}

export function useRouteForm(route: Stored<'routes'> | null): RecordForm<typeof rules> {
  const context = useDataContext();
  const navigation = useRootNavigation();
  return useRecordForm(
    rules,
    { name: route?.name ?? '', active: route?.active ?? true },
    route
      ? {
          update: (changes) => updateRoute(context, route.id, changes),
          removable: { kind: 'routes', record: route, onDeleted: () => navigation.popTo('Routes') },
        }
      : { create: (entry) => createRoute(context, entry) },
  );
}
