import type { Customer } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import { type Stop, getRoutePlan } from '@/features/route/data/stops';
import type { Db } from '@/services/database/database';

export type MapStop = Stop & Pick<Customer, 'lat' | 'lng'>;

/** The Route tab's stops, with their coordinates. */
export async function listMapStops(db: Db): Promise<MapStop[]> {
  const { stops } = await getRoutePlan(db);
  const ids = stops.map((stop) => stop.id);
  const places = await db
    .selectFrom('customers')
    .select(['id', 'lat', 'lng'])
    .where(isAmong(db, 'id', ids))
    .execute();
  const placeOf = new Map(places.map((place) => [place.id, place]));
  return stops.map((stop) => ({ ...stop, lat: null, lng: null, ...placeOf.get(stop.id) }));
}
