export interface MapPin {
  id: string;
  /** The stop's place on the route, from 1. */
  position: number;
  title: string;
  latitude: number;
  longitude: number;
}

export interface PinMapProps {
  /** At least one. */
  pins: readonly MapPin[];
  onOpen: (id: string) => void;
}
