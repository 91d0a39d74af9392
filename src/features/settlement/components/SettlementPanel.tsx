import { type Settlement, formatCents, variancesOf } from '@route-sales/core';
import type { ReactElement } from 'react';

import { FigureRow, Panel } from '@/components/ui';

import { VarianceRows } from './VarianceRows';

interface SettlementPanelProps {
  openingCashCents: number;
  settlement: Settlement;
}

/** The figures as they stood when the day was closed. */
export function SettlementPanel({ openingCashCents, settlement }: SettlementPanelProps): ReactElement {
  return (
    <Panel>
      <FigureRow label="Opening cash" value={formatCents(openingCashCents)} />
      <FigureRow label="Expected cash" value={formatCents(settlement.expectedCashCents)} />
      <FigureRow label="Counted cash" value={formatCents(settlement.countedCashCents)} />
      <FigureRow label="Expected checks" value={formatCents(settlement.expectedChecksCents)} />
      <FigureRow label="Counted checks" value={formatCents(settlement.countedChecksCents)} />
      <VarianceRows {...variancesOf(settlement)} />
    </Panel>
  );
}
