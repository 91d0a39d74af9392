import { type RouteDay, describeVariance } from '@route-sales/core';
import type { ReactElement } from 'react';

import { StatusTag } from '@/components/ui';

export function DayStatusTag({ settlement }: Pick<RouteDay, 'settlement'>): ReactElement {
  if (!settlement) return <StatusTag label="Open" tone="info" />;
  const { varianceCents } = settlement;
  return <StatusTag label={describeVariance(varianceCents)} tone={varianceCents === 0 ? 'success' : 'warning'} />;
}
