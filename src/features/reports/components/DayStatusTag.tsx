import { type RouteDay, describeVariance, isBalanced, variancesOf } from '@route-sales/core';
import type { ReactElement } from 'react';

import { StatusTag } from '@/components/ui';

export function DayStatusTag({ settlement }: Pick<RouteDay, 'settlement'>): ReactElement {
  if (!settlement) return <StatusTag label="Open" tone="info" />;
  const variances = variancesOf(settlement);
  if (isBalanced(variances)) return <StatusTag label={describeVariance(variances)} tone="success" />;
  // A row has no room to say how cash and checks cancel out.
  return <StatusTag label={variances.totalCents === 0 ? 'Unbalanced' : describeVariance(variances)} tone="warning" />;
}
