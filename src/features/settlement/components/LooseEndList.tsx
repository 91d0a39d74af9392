import { DOCUMENT_TYPE_LABELS, documentTitle, formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { EntryRow, Panel, StatusTag, Typography } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { LooseEnds } from '../data/settleDay';

export function LooseEndList({ drafts, unpaidInvoices, pendingCards }: LooseEnds): ReactElement | null {
  const navigation = useRootNavigation();
  if (drafts.length + unpaidInvoices.length + pendingCards.length === 0) return null;
  return (
    <Section title="Before you settle">
      <Panel variant="rows">
        {unpaidInvoices.map((invoice) => (
          <EntryRow
            key={invoice.id}
            variant="grouped"
            title={documentTitle(invoice)}
            subtitle={invoice.customerName}
            value={formatCents(invoice.unpaidCents)}
            status={<StatusTag label="Unpaid" tone="warning" />}
            onPress={() => navigation.navigate('DocumentDetail', { documentId: invoice.id })}
          />
        ))}
        {pendingCards.map(({ id, customerId, customerName, documentId, amountCents }) => (
          <EntryRow
            key={id}
            variant="grouped"
            title="Card payment"
            subtitle={customerName}
            value={formatCents(amountCents)}
            status={<StatusTag label="Pending" tone="warning" />}
            onPress={() => navigation.navigate('Payment', { customerId, documentId: documentId ?? undefined })}
          />
        ))}
        {drafts.map((draft) => (
          <EntryRow
            key={draft.id}
            variant="grouped"
            title={DOCUMENT_TYPE_LABELS[draft.type]}
            subtitle={draft.customerName}
            status={<StatusTag label="Draft" />}
            onPress={() => navigation.navigate('DocumentEditor', { draftId: draft.id })}
          />
        ))}
      </Panel>
      <Typography variant="caption">
        You can settle without finishing these. Unpaid invoices stay owed, and the rest carry over.
      </Typography>
    </Section>
  );
}
