import type { Customer } from '@route-sales/core';

import { findOpenDay } from '@/features/route/data/openDay';
import { getRouteChoice } from '@/features/route/data/routeChoice';
import type { Db } from '@/services/database/database';

export type MapStop = Pick<Customer, 'id' | 'name' | 'address' | 'lat' | 'lng'>;

export async function listMapStops(db: Db): Promise<MapStop[]> {
  const day = await findOpenDay(db);
  const routeId = day ? day.routeId : (await getRouteChoice(db)).usualRouteId;
  return db
    .selectFrom('customers')
    .select(['id', 'name', 'address', 'lat', 'lng'])
    .where('routeId', 'is', routeId)
    .where('active', '=', true)
    .orderBy('stopOrder')
    .orderBy('search')
    .execute();
}
