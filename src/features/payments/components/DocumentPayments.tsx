import { formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { FigureRow, Loaded } from '@/components/ui';

import { useDocumentStanding } from '../hooks/usePaymentLists';

export function DocumentPayments({ documentId }: { documentId: string }): ReactElement {
  return (
    <Loaded from={useDocumentStanding(documentId)}>
      {({ dueCents }) => <FigureRow label="Amount due" value={formatCents(dueCents)} />}
    </Loaded>
  );
}
