import type { Route } from '@route-sales/core';

import { currentUser } from '@/features/records/data/device';
import type { Db } from '@/services/database/database';

export interface RouteChoice {
  routes: Pick<Route, 'id' | 'name'>[];
  /** The user's own route, else the one last driven, else the first. */
  usualRouteId: string | null;
}

export async function getRouteChoice(db: Db): Promise<RouteChoice> {
  const routes = await db.selectFrom('routes').select(['id', 'name']).where('active', '=', true).execute();
  routes.sort((a, b) => a.name.localeCompare(b.name, 'en', { numeric: true }));
  const lastDay = await db
    .selectFrom('routeDays')
    .select('routeId')
    .orderBy('openedAt', 'desc')
    .limit(1)
    .executeTakeFirst();
  const liked = [(await currentUser(db)).routeId, lastDay?.routeId, routes[0]?.id];
  return { routes, usualRouteId: liked.find((id) => routes.some((route) => route.id === id)) ?? null };
}
