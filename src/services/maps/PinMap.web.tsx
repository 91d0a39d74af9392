import type { PinMapProps } from './mapPins';

export function whyNoMap(): string | null {
  return 'The map is drawn only in the phone app.';
}

export function PinMap(_: PinMapProps): null {
  return null;
}
