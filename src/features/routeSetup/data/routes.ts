import type { Route } from '@route-sales/core';
import { sql } from 'kysely';

import { createRecord, requireFreeName, requireRecord, reviseRecord } from '@/features/records/data/masterEdits';
import type { DataContext, Db } from '@/services/database/database';

export type ListedRoute = Route & { stops: number };

/** By name, with the inactive ones last. */
export function listRoutes(db: Db): Promise<ListedRoute[]> {
  return db
    .selectFrom('routes')
    .select(['id', 'name', 'active'])
    .select(sql<number>`(select count(*) from customers where "routeId" = routes.id and active)`.as('stops'))
    .orderBy('active', 'desc')
    .orderBy(sql`lower(name)`)
    .execute();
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
