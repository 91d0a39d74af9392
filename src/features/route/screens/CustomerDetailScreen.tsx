import { documentTitle, formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Page, Row } from '@/components/layout';
import { ActionButton, BlankState, Emblem, EntryRow, type GlyphName, Loaded, Notice, Panel } from '@/components/ui';
import { OpenWork } from '@/features/documents/components/OpenWork';
import { useStartDocument } from '@/features/documents/hooks/useStartDocument';
import { PendingCards } from '@/features/payments/components/PendingCards';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CustomerCard } from '../components/CustomerCard';
import { StopOutcome } from '../components/StopOutcome';
import type { CustomerStanding } from '../data/customerStanding';
import { useEnsureDay } from '../hooks/useEnsureDay';
import { useCustomerStanding } from '../hooks/useStops';

function CustomerPage({ standing }: { standing: CustomerStanding }): ReactElement {
  const { customer, stop, unpaid, defaultDocType } = standing;
  const customerId = customer.id;
  const navigation = useRootNavigation();
  const startDocument = useStartDocument();
  const ensureDay = useEnsureDay();
  const collect = useAction('Could not open the payment', async () => {
    if (await ensureDay()) navigation.navigate('Payment', { customerId });
  });
  const otherType = defaultDocType === 'invoice' ? 'order' : 'invoice';
  const links: [title: string, icon: GlyphName, onPress: () => void][] = [
    ['Collect payment', 'cash-outline', collect.run],
    ['Return', 'arrow-undo-outline', () => startDocument('return', customerId)],
    ['Sales history', 'time-outline', () => navigation.navigate('SalesHistory', { customerId })],
    ['Payments and refunds', 'wallet-outline', () => navigation.navigate('CustomerPayments', { customerId })],
    ['Special prices', 'pricetag-outline', () => navigation.navigate('CustomerPrices', { customerId })],
    ['Edit customer', 'create-outline', () => navigation.navigate('CustomerEdit', { customerId })],
  ];
  return (
    <Page
      footer={
        <Row>
          <ActionButton
            label={`New ${otherType}`}
            variant="secondary"
            grow
            onPress={() => startDocument(otherType, customerId)}
          />
          <ActionButton
            label={`New ${defaultDocType}`}
            grow
            onPress={() => startDocument(defaultDocType, customerId)}
          />
        </Row>
      }
    >
      <CustomerCard standing={standing} />
      <PendingCards customerId={customerId} />
      {unpaid.map((invoice) => (
        <Notice key={invoice.id} tone="warning" title={`${documentTitle(invoice)} is unpaid`}>
          <ActionButton
            label={`Take payment of ${formatCents(invoice.unpaidCents)}`}
            variant="secondary"
            size="compact"
            onPress={() => navigation.navigate('Payment', { customerId, documentId: invoice.id })}
          />
        </Notice>
      ))}
      <OpenWork customerId={customerId} />
      <Panel variant="rows">
        {links.map(([title, icon, onPress]) => (
          <EntryRow
            key={title}
            variant="grouped"
            title={title}
            leading={<Emblem icon={icon} />}
            onPress={() => onPress()}
          />
        ))}
      </Panel>
      {stop && !stop.served && <StopOutcome {...{ customerId, stop }} />}
    </Page>
  );
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>): ReactElement {
  return (
    <Loaded from={useCustomerStanding(route.params.customerId)}>
      {(standing) =>
        standing ? (
          <CustomerPage standing={standing} />
        ) : (
          <Page>
            <BlankState
              icon="storefront-outline"
              title="This customer was removed"
              message="Go back and choose another."
            />
          </Page>
        )
      }
    </Loaded>
  );
}
