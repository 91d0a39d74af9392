import { type RouteDay, describeVariance, isBalanced, variancesOf } from '@route-sales/core';
import type { ReactElement } from 'react';

import { StatusTag } from '@/components/ui';

export function DayStatusTag({ settlement }: Pick<RouteDay, 'settlement'>): ReactElement {
  if (!settlement) return <StatusTag label="Open" tone="info" />;
  const variances = variancesOf(settlement);
  return <StatusTag label={describeVariance(variances)} tone={isBalanced(variances) ? 'success' : 'warning'} />;
}
