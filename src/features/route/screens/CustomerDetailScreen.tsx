import { documentTitle, formatCents } from '@route-sales/core';
import { type ReactElement, useDeferredValue } from 'react';

import { Page } from '@/components/layout';
import { ActionButton, BlankState, Loaded, Notice } from '@/components/ui';
import { OpenWork } from '@/features/documents/components/OpenWork';
import { PendingCards } from '@/features/payments/components/PendingCards';
import type { ScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CustomerLinks, NewSaleButtons } from '../components/CustomerActions';
import { CustomerCard } from '../components/CustomerCard';
import { StopOutcome } from '../components/StopOutcome';
import type { CustomerStanding } from '../data/customerStanding';
import { useCustomerStanding } from '../hooks/useStops';

function CustomerPage({ standing }: { standing: CustomerStanding }): ReactElement {
  const { customer, stop, unpaid, openWork, defaultDocType } = standing;
  const customerId = customer.id;
  const navigation = useRootNavigation();
  // The card is drawn first, and what lies under it in the next frame.
  const whole = useDeferredValue(true, false);
  return (
    <Page footer={<NewSaleButtons {...{ customerId, defaultDocType }} />}>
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
      <OpenWork {...openWork} />
      {whole && <CustomerLinks customerId={customerId} />}
      {whole && stop && !stop.served && <StopOutcome {...{ customerId, stop }} />}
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
