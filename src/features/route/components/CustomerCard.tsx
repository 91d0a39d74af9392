import {
  availableCreditCents,
  balanceOf,
  formatCents,
  formatCreditLimit,
  overdueCents,
  termsLabel,
} from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/layout';
import { ActionButton, FigureRow, Panel, StatusTag, Typography } from '@/components/ui';
import { palette, space } from '@/config/tokens';
import { useAction } from '@/hooks/useAction';
import { useToday } from '@/hooks/useToday';
import { openDirections } from '@/services/maps';

import type { CustomerStanding } from '../data/customerStanding';
import { STOP_TAGS } from './StopEntry';

export function CustomerCard({ standing }: { standing: CustomerStanding }): ReactElement {
  const { customer, priceLevel, account, stop } = standing;
  const directions = useAction('Could not open directions', () => openDirections(customer));
  const balanceCents = balanceOf(account);
  const overdue = overdueCents(account, useToday());
  const available = availableCreditCents(customer.creditLimitCents, balanceCents);
  const contact = [customer.address, customer.phone].filter(Boolean).join('\n');
  return (
    <Panel>
      <Row alignTop>
        <View style={styles.who}>
          <Typography role="heading" variant="title">
            {customer.name}
          </Typography>
          {contact ? (
            <Typography variant="caption" selectable>
              {contact}
            </Typography>
          ) : null}
          <Row wrap style={styles.tags}>
            {stop && <StatusTag {...STOP_TAGS[stop.status]} />}
            {!customer.active && <StatusTag label="Inactive" tone="danger" />}
            {customer.isSample && <StatusTag label="Sample" tone="warning" />}
          </Row>
        </View>
        <ActionButton label="Directions" icon="navigate-outline" variant="tinted" iconOnly onPress={directions.run} />
      </Row>
      <View style={styles.figures}>
        <FigureRow label="Balance" value={formatCents(balanceCents)} emphasized />
        {overdue > 0 && <FigureRow label="Overdue" value={formatCents(overdue)} color="danger" />}
        <FigureRow label="Credit limit" value={formatCreditLimit(customer.creditLimitCents)} />
        {available !== null && (
          <FigureRow
            label="Available credit"
            value={formatCents(available)}
            color={available === 0 ? 'danger' : undefined}
          />
        )}
        <FigureRow label="Terms" value={termsLabel(customer.terms)} />
        <FigureRow label="Price level" value={priceLevel?.name ?? 'Base prices'} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  who: { flex: 1, gap: space.xs },
  tags: { gap: space.xs },
  figures: { gap: space.xs, paddingTop: space.gap, borderTopWidth: 1, borderTopColor: palette.border },
});
