import type { ReactElement } from 'react';

import { CustomerChooser } from '@/features/customers/components/CustomerChooser';
import { CustomerRow } from '@/features/customers/components/CustomerRow';
import { useCustomerList } from '@/features/customers/hooks/useCustomerList';
import type { ScreenProps } from '@/navigation/types';

export function PriceCustomersScreen({ navigation }: ScreenProps<'PriceCustomers'>): ReactElement {
  return (
    <CustomerChooser
      list={useCustomerList()}
      onAdd={() => navigation.navigate('CustomerEdit')}
      renderItem={({ item }) => (
        <CustomerRow customer={item} onPress={() => navigation.navigate('CustomerPrices', { customerId: item.id })} />
      )}
    />
  );
}
