import { type Customer, RuleError } from '@route-sales/core';
import { Linking, Platform } from 'react-native';

import { coordinatesOf } from './mapPins';

type Destination = Pick<Customer, 'address' | 'lat' | 'lng'>;

/** The map app finds the starting point itself, so this app needs no location permission. */
export async function openDirections({ address, ...stored }: Destination): Promise<void> {
  const point = coordinatesOf(stored);
  const place = point ? `${point.latitude},${point.longitude}` : address.trim().replace(/\s*\n\s*/g, ', ');
  if (place === '') throw new RuleError('This customer has no address. Add one, then try again.');
  const destination = encodeURIComponent(place);
  const url =
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`;
  await Linking.openURL(url).catch(() => {
    throw new RuleError('No map app or browser on this device could open the directions.');
  });
}
