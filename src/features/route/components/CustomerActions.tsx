import { type ReactElement, memo } from 'react';

import { Row } from '@/components/layout';
import { ActionButton, Emblem, EntryRow, type GlyphName, Panel } from '@/components/ui';
import { useNewSale } from '@/features/documents/hooks/useNewSale';
import { useAction } from '@/hooks/useAction';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { CustomerStanding } from '../data/customerStanding';
import { useEnsureDay } from '../hooks/useEnsureDay';

interface NewSaleProps extends Pick<CustomerStanding, 'defaultDocType'> {
  customerId: string;
}

export function NewSaleButtons({ customerId, defaultDocType }: NewSaleProps): ReactElement {
  const saleLink = useNewSale(customerId);
  const otherType = defaultDocType === 'invoice' ? 'order' : 'invoice';
  return (
    <Row>
      <ActionButton label={`New ${otherType}`} variant="secondary" grow {...saleLink(otherType)} />
      <ActionButton label={`New ${defaultDocType}`} grow {...saleLink(defaultDocType)} />
    </Row>
  );
}

export const CustomerLinks = memo(function CustomerLinks({ customerId }: { customerId: string }): ReactElement {
  const navigation = useRootNavigation();
  const saleLink = useNewSale(customerId);
  const ensureDay = useEnsureDay();
  const collect = useAction('Could not open the payment', async () => {
    if (await ensureDay()) navigation.navigate('Payment', { customerId });
  });
  const links: [title: string, icon: GlyphName, onPress: () => void][] = [
    ['Collect payment', 'cash-outline', collect.run],
    ['Return', 'arrow-undo-outline', saleLink('return').onPress],
    ['Sales history', 'time-outline', () => navigation.navigate('SalesHistory', { customerId })],
    ['Payments and refunds', 'wallet-outline', () => navigation.navigate('CustomerPayments', { customerId })],
    ['Customer prices', 'pricetag-outline', () => navigation.navigate('CustomerPrices', { customerId })],
    ['Edit customer', 'create-outline', () => navigation.navigate('CustomerEdit', { customerId })],
  ];
  return (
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
  );
});
