import { balanceOf, documentTitle, formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { Panel, StatusTag, Typography } from '@/components/ui';
import { space } from '@/config/tokens';

import type { Position } from '../data/position';

export function DueCard({ position, dueCents }: { position: Position; dueCents: number }): ReactElement {
  const { customer, document, isSample, otherDebts } = position;
  const ofTotal = document && document.totalCents !== dueCents ? ` · total ${formatCents(document.totalCents)}` : '';
  return (
    <Panel variant="summary" style={styles.card}>
      <Row spread>
        <Typography variant="strong" color="onDark" numberOfLines={2} style={styles.name}>
          {customer.name}
        </Typography>
        {isSample && <StatusTag label="Practice" tone="warning" />}
      </Row>
      <Typography variant="caption" color="onDarkSoft">
        {document ? `${documentTitle(document)}${ofTotal}` : 'Everything open on the account'}
      </Typography>
      <Row spread wrap>
        <Typography variant="overline" color="onDarkSoft">
          Amount due
        </Typography>
        <Typography testID="figure-Amount due" variant="display" color="onDark" amount>
          {formatCents(dueCents)}
        </Typography>
      </Row>
      {otherDebts.length > 0 && (
        <Typography variant="caption" color="onDarkSoft" amount>
          {`${formatCents(dueCents + balanceOf(otherDebts))} with other open invoices`}
        </Typography>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ card: { gap: 2, paddingVertical: space.gap }, name: { flexShrink: 1 } });
