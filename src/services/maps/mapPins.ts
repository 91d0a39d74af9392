export interface MapPin {
  id: string;
  title: string;
  /** Drawn in another colour, so that what is left of the route stands out. */
  done: boolean;
  latitude: number;
  longitude: number;
}

export interface PinMapProps {
  /** At least one. */
  pins: readonly MapPin[];
  onOpen: (id: string) => void;
}
