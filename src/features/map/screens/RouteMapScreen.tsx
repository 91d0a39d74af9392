import { countOf } from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList, Page } from '@/components/layout';
import { ActionButton, BlankState, Emblem, EntryRow, Loaded, Notice } from '@/components/ui';
import { reportFailure } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/types';
import { type MapPin, PinMap, coordinatesOf, openDirections, whyNoMap } from '@/services/maps';

import type { MapStop } from '../data/mapStops';
import { useMapStops } from '../hooks/useMapStops';

/** More markers than this make a handheld's map crawl. */
const MOST_PINS = 300;

function pinsOf(stops: readonly MapStop[]): MapPin[] {
  return stops
    .flatMap(({ id, name, position, status, ...stored }) => {
      const point = coordinatesOf(stored);
      if (!point) return [];
      return [{ id, title: position ? `${position}. ${name}` : name, done: status !== 'pending', ...point }];
    })
    .slice(0, MOST_PINS);
}

function missingPinsNote(missing: number): string | null {
  if (missing === 0) return null;
  return `The map leaves out ${countOf(missing, 'stop')}. It shows the first ${MOST_PINS} whose customer has coordinates.`;
}

export function RouteMapScreen({ navigation }: ScreenProps<'RouteMap'>): ReactElement {
  return (
    <Page list>
      <Loaded from={useMapStops()}>
        {(stops) => {
          const noMapReason = whyNoMap();
          const pins = noMapReason ? [] : pinsOf(stops);
          const note = noMapReason ?? missingPinsNote(stops.length - pins.length);
          return (
            <>
              {pins.length > 0 && (
                <View style={styles.map}>
                  <PinMap pins={pins} onOpen={(customerId) => navigation.navigate('CustomerDetail', { customerId })} />
                </View>
              )}
              <CardList
                data={stops}
                keyExtractor={(stop) => stop.id}
                ListHeaderComponent={note ? <Notice message={note} /> : null}
                ListEmptyComponent={
                  <BlankState icon="map-outline" title="No stops today" message="Put customers on this route first." />
                }
                renderItem={({ item: stop }) => (
                  <EntryRow
                    title={stop.name}
                    subtitle={stop.address || 'No address'}
                    leading={stop.position ? <Emblem text={String(stop.position)} /> : <Emblem icon="add" />}
                    trailing={
                      <ActionButton
                        label={`Directions to ${stop.name}`}
                        icon="navigate-outline"
                        iconOnly
                        variant="tinted"
                        onPress={() => openDirections(stop).catch(reportFailure('Could not open directions'))}
                      />
                    }
                  />
                )}
              />
            </>
          );
        }}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ map: { height: '55%' } });
