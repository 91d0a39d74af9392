import { type Loadable, useStored } from '@/hooks/useStored';

import { type MapStop, listMapStops } from '../data/mapStops';

export function useMapStops(): Loadable<MapStop[]> {
  return useStored(listMapStops);
}
