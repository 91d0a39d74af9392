import { formatCents, fractionToPercent } from '@route-sales/core';
import { type ReactElement, useState } from 'react';
import { Image, StyleSheet } from 'react-native';

import { Section } from '@/components/layout';
import { ActionButton, FigureRow, Panel } from '@/components/ui';
import { DocumentPayments } from '@/features/payments/components/DocumentPayments';

import type { DocumentView } from '../data/documentView';
import type { DocumentActions } from '../hooks/useDocumentActions';
import { useReorder } from '../hooks/useReorder';
import { CloseOrderSheet } from './CloseOrderSheet';
import { DocumentRow } from './DocumentRow';

/** What follows a finalized document's lines: totals, payments, its relatives, and what can still be done to it. */
export function DocumentFoot({ view, actions }: { view: DocumentView; actions: DocumentActions }): ReactElement {
  const { document, source, followers, canVoid, takesReturns } = view;
  const [closing, setClosing] = useState(false);
  const reorder = useReorder();
  const related = source ? [source, ...followers] : followers;
  const rates = document.taxRates.map((rate) => `${fractionToPercent(rate)}%`).join(' + ');
  return (
    <>
      <Panel>
        <FigureRow label="Subtotal" value={formatCents(document.subtotalCents)} />
        <FigureRow label={rates ? `Tax (${rates})` : 'Tax'} value={formatCents(document.taxCents)} />
        <FigureRow label="Total" value={formatCents(document.totalCents)} emphasized />
      </Panel>
      {document.type !== 'order' && <DocumentPayments documentId={document.id} />}
      {document.signature && (
        <Section title="Signature">
          <Panel>
            <Image
              alt="The customer’s signature"
              source={{ uri: document.signature }}
              resizeMode="contain"
              style={styles.signature}
            />
          </Panel>
        </Section>
      )}
      {related.length > 0 && (
        <Section title="Related">
          <Panel variant="rows">
            {related.map((other) => (
              <DocumentRow key={other.id} document={other} variant="grouped" />
            ))}
          </Panel>
        </Section>
      )}
      {document.type !== 'return' && (
        <ActionButton label="Reorder" icon="repeat" variant="secondary" onPress={() => reorder.run(document.id)} />
      )}
      {takesReturns && (
        <ActionButton
          label="Return items"
          icon="return-down-back-outline"
          variant="secondary"
          onPress={actions.takeBack.run}
        />
      )}
      {takesReturns && !canVoid && (
        <ActionButton label="Correct invoice" icon="create-outline" variant="secondary" onPress={actions.correct.run} />
      )}
      {view.orderState === 'waiting' && (
        <ActionButton
          label="Close order"
          icon="close-circle-outline"
          variant="secondary"
          onPress={() => setClosing(true)}
        />
      )}
      {canVoid && <ActionButton label={`Void ${document.type}`} variant="danger" onPress={actions.makeVoid.run} />}
      {closing && <CloseOrderSheet orderId={document.id} onClose={() => setClosing(false)} />}
    </>
  );
}

const styles = StyleSheet.create({ signature: { height: 110 } });
