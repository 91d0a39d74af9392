import { type Customer, meansNoPosition } from '@route-sales/core';

interface Coordinates {
  latitude: number;
  longitude: number;
}

export function coordinatesOf({ lat, lng }: Pick<Customer, 'lat' | 'lng'>): Coordinates | null {
  return lat === null || lng === null || meansNoPosition(lat, lng) ? null : { latitude: lat, longitude: lng };
}

export interface MapPin extends Coordinates {
  id: string;
  title: string;
  /** Drawn in another colour, so that what is left of the route stands out. */
  done: boolean;
}

export interface PinMapProps {
  /** At least one. */
  pins: readonly MapPin[];
  onOpen: (id: string) => void;
}
