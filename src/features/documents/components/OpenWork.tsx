import { countOf } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Emblem, EntryRow, Panel } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { OpenWorkList } from '../data/openWork';
import { DocumentRow } from './DocumentRow';
import { DOCUMENT_ICONS } from './documentTags';

/** A customer's drafts and the orders that wait for delivery. Draws nothing when there are none. */
export function OpenWork({ drafts, orders }: OpenWorkList): ReactElement | null {
  const navigation = useRootNavigation();
  if (drafts.length + orders.length === 0) return null;
  return (
    <Section title="Open work">
      <Panel variant="rows">
        {orders.map((order) => (
          <DocumentRow key={order.id} document={order} variant="grouped" />
        ))}
        {drafts.map(({ id, type, lineCount }) => (
          <EntryRow
            key={id}
            variant="grouped"
            leading={<Emblem icon={DOCUMENT_ICONS[type]} tone="warning" />}
            title={`Draft ${type}`}
            subtitle={`${countOf(lineCount, 'line')} · Tap to resume`}
            onPress={() => navigation.navigate('DocumentEditor', { draftId: id })}
          />
        ))}
      </Panel>
    </Section>
  );
}
