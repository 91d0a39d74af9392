import { countOf } from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout';
import { Emblem, Panel, StatusTag, type StatusTagProps, Typography } from '@/components/ui';
import { space } from '@/config/tokens';

import type { Stop, StopState } from '../data/stops';
import type { CustomerLink } from '../hooks/useCustomerLink';

export const STOP_TAGS: Record<StopState['status'], StatusTagProps> = {
  pending: { label: 'Pending', tone: 'neutral', icon: 'time-outline' },
  visited: { label: 'Visited', tone: 'success', icon: 'checkmark-circle' },
  skipped: { label: 'Skipped', tone: 'warning', icon: 'play-skip-forward' },
};

export function StopEntry({ stop, ...link }: { stop: Stop } & CustomerLink): ReactElement {
  const { name, address, position, status, reason, waitingOrders, hasDraft, hasUnpaid } = stop;
  const tag = STOP_TAGS[status];
  const detail = reason ?? address.replace(/\s*\n\s*/g, ', ');
  return (
    <Panel {...link} style={styles.card}>
      {position === null ? <Emblem icon="add" tone={tag.tone} /> : <Emblem text={String(position)} tone={tag.tone} />}
      <View style={styles.text}>
        <Typography variant="strong" numberOfLines={2}>
          {name}
        </Typography>
        {detail ? (
          <Typography variant="caption" numberOfLines={2}>
            {detail}
          </Typography>
        ) : null}
        <Row wrap style={styles.tags}>
          <StatusTag {...tag} />
          {hasUnpaid && <StatusTag label="Unpaid invoice" tone="warning" />}
          {hasDraft && <StatusTag label="Draft" tone="warning" />}
          {waitingOrders > 0 && <StatusTag label={`${countOf(waitingOrders, 'order')} waiting`} tone="info" />}
          {position === null && <StatusTag label="Off route" />}
        </Row>
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', padding: space.gap },
  text: { flex: 1, gap: 2 },
  tags: { gap: space.xs, marginTop: 2 },
});
