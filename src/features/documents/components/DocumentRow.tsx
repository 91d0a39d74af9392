import { documentTitle, formatCents, formatDate } from '@route-sales/core';
import type { ReactElement } from 'react';

import { EntryRow, StatusTag } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { DocumentSummary } from '../data/documents';
import { rowTag } from './documentTags';

interface DocumentRowProps {
  /** From `documentSummaries`. */
  document: DocumentSummary;
  /** Names the customer in place of the date, for a list of one day's documents. */
  showCustomer?: boolean;
  variant?: 'card' | 'grouped';
}

/** Opens the document when tapped. A return shows as the credit that it is. */
export function DocumentRow({ document, showCustomer, variant }: DocumentRowProps): ReactElement {
  const navigation = useRootNavigation();
  const tag = rowTag(document, useDevice().mode === 'synced');
  return (
    <EntryRow
      variant={variant}
      title={documentTitle(document)}
      subtitle={showCustomer ? document.customerName : formatDate(document.localDate)}
      value={formatCents(document.type === 'return' ? 0 - document.totalCents : document.totalCents)}
      status={tag && <StatusTag {...tag} />}
      onPress={() => navigation.push('DocumentDetail', { documentId: document.id })}
    />
  );
}
