import type { ReactElement } from 'react';

import { Page } from '@/components/layout';
import { ActionButton, Loaded, Notice } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { DueCard } from '../components/DueCard';
import { TenderPage } from '../components/TenderPage';
import { TerminalSheet } from '../components/TerminalSheet';
import { usePaymentFlow } from '../hooks/usePaymentFlow';

export function PaymentScreen({ route }: ScreenProps<'Payment'>): ReactElement {
  const { customerId, documentId = null } = route.params;
  const flow = usePaymentFlow({ customerId, documentId });
  return (
    <>
      <Loaded from={flow.position}>
        {(position) =>
          position.document && position.debts.length === 0 ? (
            <Page footer={<ActionButton label="Continue" onPress={flow.handOver} />}>
              <DueCard position={position} dueCents={0} />
              <Notice tone="success" title="Nothing to pay" />
            </Page>
          ) : (
            <TenderPage key={flow.paymentId} {...{ position, flow }} />
          )
        }
      </Loaded>
      {flow.terminalPrompt && <TerminalSheet {...flow.terminalPrompt} />}
    </>
  );
}
