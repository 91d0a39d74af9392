import type { Route } from '@route-sales/core';
import { sql } from 'kysely';

import {
  createRecord,
  inListOrder,
  requireFreeName,
  requireRecord,
  reviseRecord,
} from '@/features/records/data/masterEdits';
import type { DataContext, Db } from '@/services/database/database';

export type ListedRoute = Route & { stops: number };

const ROUTE_COLUMNS = ['id', 'name', 'active'] as const;

export async function listRoutes(db: Db): Promise<Route[]> {
  return inListOrder(await db.selectFrom('routes').select(ROUTE_COLUMNS).execute());
}

export async function listRoutesWithStops(db: Db): Promise<ListedRoute[]> {
  const stops = sql<number>`(select count(*) from customers where "routeId" = routes.id and active)`.as('stops');
  return inListOrder(await db.selectFrom('routes').select(ROUTE_COLUMNS).select(stops).execute());
}

/** Returns the new route's id. */
export function createRoute({ database, newId }: DataContext, { name }: Pick<Route, 'name'>): Promise<string> {
  return database.write(async (tx) => {
    const id = newId();
    await requireFreeName(tx, 'routes', name, id);
    await createRecord(tx, 'routes', { id, name, active: true });
    return id;
  });
}

export function updateRoute(context: DataContext, id: string, changes: Partial<Omit<Route, 'id'>>): Promise<void> {
  return context.database.write(async (tx) => {
    if (changes.name !== undefined) await requireFreeName(tx, 'routes', changes.name, id);
    await reviseRecord(tx, 'routes', await requireRecord(tx, 'routes', id), changes, context.now());
  });
}
