import Constants from 'expo-constants';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Marker, type Region } from 'react-native-maps';

import { palette } from '@/config/tokens';

import type { MapPin, PinMapProps } from './mapPins';

const MARGIN = 1.4;
const SMALLEST_SPAN_DEGREES = 0.01;

/** Ask before mounting `PinMap`: without its key, Google's map crashes the app on Android. iOS draws Apple's. */
export function whyNoMap(): string | null {
  if (Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasGoogleMapsKey) return null;
  return 'This copy of the app was built without a Google Maps key, so it has no map.';
}

function regionAround(pins: readonly MapPin[]): Region {
  function span(degrees: number[], widest: number): [middle: number, width: number] {
    const [least, most] = [Math.min(...degrees), Math.max(...degrees)];
    return [(least + most) / 2, Math.min(widest, Math.max(SMALLEST_SPAN_DEGREES, (most - least) * MARGIN))];
  }
  const [latitude, latitudeDelta] = span(
    pins.map((pin) => pin.latitude),
    170,
  );
  const [longitude, longitudeDelta] = span(
    pins.map((pin) => pin.longitude),
    350,
  );
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Fills its parent. It never shows the user's own position, so it needs no location permission. */
export function PinMap({ pins, onOpen }: PinMapProps): ReactElement {
  return (
    <MapView testID="map" initialRegion={regionAround(pins)} toolbarEnabled={false} style={StyleSheet.absoluteFill}>
      {pins.map(({ id, title, done, latitude, longitude }) => (
        <Marker
          // Android keeps a marker's first colour.
          key={`${id}:${done}`}
          testID="map-pin"
          coordinate={{ latitude, longitude }}
          title={title}
          pinColor={done ? palette.action : palette.danger}
          onCalloutPress={() => onOpen(id)}
        />
      ))}
    </MapView>
  );
}
