import { countOf } from '@route-sales/core';
import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout';
import { ActionButton, Panel, ProgressTrack, Typography } from '@/components/ui';
import { space } from '@/config/tokens';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { RoutePlan } from '../data/stops';

export function DayCard({ plan: { day, route, stops }, today }: { plan: RoutePlan; today: string }): ReactElement {
  const navigation = useRootNavigation();
  const done = stops.filter((stop) => stop.status !== 'pending').length;
  const progress = day
    ? `${done} of ${countOf(stops.length, 'stop')} done`
    : `${countOf(stops.length, 'stop')} · Day not started`;
  return (
    <Panel style={styles.card}>
      <Row>
        <View style={styles.text}>
          <Typography variant="overline">{format(parseISO(day?.localDate ?? today), 'EEEE, MMM d')}</Typography>
          <Typography variant="title" numberOfLines={2}>
            {route?.name ?? 'No route'}
          </Typography>
        </View>
        {stops.length > 0 && (
          <ActionButton
            label="Map"
            icon="map-outline"
            variant="tinted"
            iconOnly
            onPress={() => navigation.navigate('RouteMap')}
          />
        )}
      </Row>
      {day && stops.length > 0 && <ProgressTrack label="Stops done" done={done} total={stops.length} />}
      <Typography variant="caption">{stops.length > 0 ? progress : day ? 'Day started' : 'Day not started'}</Typography>
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, paddingVertical: space.gap }, text: { flex: 1 } });
