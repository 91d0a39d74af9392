import type { ReactElement } from 'react';

import { CardList, Page } from '@/components/layout';
import { BlankState, Loaded, Typography } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';

import { PaymentRow } from '../components/PaymentRow';
import { PendingCards } from '../components/PendingCards';
import { RefundButton } from '../components/RefundButton';
import { useOpenPayment } from '../hooks/usePaymentActions';
import { useCustomerPayments } from '../hooks/usePaymentLists';

export function CustomerPaymentsScreen({ route }: ScreenProps<'CustomerPayments'>): ReactElement {
  const { customerId } = route.params;
  const openPayment = useOpenPayment();
  return (
    <Loaded from={useCustomerPayments(customerId)}>
      {({ payments, hasOlder, creditCents }) => (
        <Page list footer={creditCents > 0 && <RefundButton {...{ customerId, creditCents }} documentId={null} />}>
          <CardList
            data={payments}
            keyExtractor={({ id }) => id}
            renderItem={({ item }) => <PaymentRow payment={item} onPress={() => openPayment.run(item)} />}
            ListHeaderComponent={<PendingCards customerId={customerId} />}
            ListEmptyComponent={
              <BlankState
                icon="cash-outline"
                title="No payments yet"
                message="Payments taken from this customer show here."
              />
            }
            ListFooterComponent={
              hasOlder ? (
                <Typography variant="caption" centered>
                  Find older payments through their invoices in Sales history.
                </Typography>
              ) : null
            }
          />
        </Page>
      )}
    </Loaded>
  );
}
