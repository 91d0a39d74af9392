import { formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { ActionButton, FigureRow, Loaded, Panel } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { DocumentStanding } from '../data/paymentHistory';
import { useOpenPayment } from '../hooks/usePaymentActions';
import { useDocumentStanding } from '../hooks/usePaymentLists';
import { PaymentRow } from './PaymentRow';
import { RefundButton } from './RefundButton';

function Standing({ documentId, standing }: { documentId: string; standing: DocumentStanding }): ReactElement | null {
  const { type, status, customerId, payments, dueCents, creditCents } = standing;
  const navigation = useRootNavigation();
  const openPayment = useOpenPayment();
  const owable = type === 'invoice' && status === 'finalized';
  if (!owable && creditCents === 0 && payments.length === 0) return null;
  return (
    <Section title="Payments">
      {payments.length > 0 && (
        <Panel variant="rows">
          {payments.map((payment) => (
            <PaymentRow
              key={payment.id}
              {...{ payment, documentId }}
              variant="grouped"
              onPress={() => openPayment.run(payment)}
            />
          ))}
        </Panel>
      )}
      {(owable || creditCents > 0) && (
        <Panel>
          {owable && <FigureRow label="Amount due" value={formatCents(dueCents)} />}
          {dueCents > 0 && (
            <ActionButton
              label="Take payment"
              icon="cash-outline"
              variant="secondary"
              onPress={() => navigation.navigate('Payment', { customerId, documentId })}
            />
          )}
          {creditCents > 0 && <FigureRow label="Open credit" value={formatCents(creditCents)} />}
          {creditCents > 0 && <RefundButton {...{ customerId, documentId, creditCents }} />}
        </Panel>
      )}
    </Section>
  );
}

/** A document's payments and what is left of it. Draws nothing for an order. */
export function DocumentPayments({ documentId }: { documentId: string }): ReactElement {
  return (
    <Loaded from={useDocumentStanding(documentId)}>{(standing) => <Standing {...{ documentId, standing }} />}</Loaded>
  );
}
