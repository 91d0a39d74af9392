import { type RouteDay, formatDate, routeLabel } from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout';
import { Panel, StatusTag, Typography } from '@/components/ui';

interface DayHeadingProps extends Pick<RouteDay, 'localDate' | 'status'> {
  routeName: string | null;
}

export function DayHeading({ localDate, status, routeName }: DayHeadingProps): ReactElement {
  return (
    <Panel variant="summary">
      <Row>
        <View style={styles.text}>
          <Typography variant="heading" color="onDark">
            {formatDate(localDate)}
          </Typography>
          <Typography variant="caption" color="onDark">
            {routeLabel(routeName)}
          </Typography>
        </View>
        <StatusTag label={status === 'settled' ? 'Settled' : 'Open'} tone={status === 'settled' ? 'success' : 'info'} />
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 2 } });
