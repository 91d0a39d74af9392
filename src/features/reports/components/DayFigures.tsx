import { formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { FigureRow, Loaded, Panel } from '@/components/ui';
import { space } from '@/config/tokens';

import { useDayReport } from '../hooks/useDayReport';

/** A white card with the day's sales and collections so far. */
export function DayFigures({ routeDayId }: { routeDayId: string }): ReactElement {
  return (
    <Loaded from={useDayReport(routeDayId)}>
      {({ totals }) => (
        <Panel style={styles.compact}>
          <FigureRow label="Sales so far" value={formatCents(totals.netSalesCents)} />
          <FigureRow label="Collected so far" value={formatCents(totals.collectedCents)} />
        </Panel>
      )}
    </Loaded>
  );
}

const styles = StyleSheet.create({ compact: { gap: space.xs, paddingVertical: space.gap } });
