import { countOf } from '@route-sales/core';
import { type ReactElement, useCallback } from 'react';

import type { RenderRow } from '@/components/layout';
import { EntryRow, StatusTag } from '@/components/ui';
import { CustomerChooser } from '@/features/customers/components/CustomerChooser';
import { oneLineAddress } from '@/features/customers/components/CustomerRow';
import type { ScreenProps } from '@/navigation/types';

import type { PricedCustomer } from '../data/pricedCustomers';
import { usePricedCustomers } from '../hooks/useSpecialPrices';

export function PriceCustomersScreen({ navigation }: ScreenProps<'PriceCustomers'>): ReactElement {
  const renderItem = useCallback<RenderRow<PricedCustomer>>(
    ({ item: { id, name, address, specialPrices } }) => (
      <EntryRow
        title={name}
        subtitle={oneLineAddress(address)}
        status={specialPrices > 0 && <StatusTag label={countOf(specialPrices, 'price')} tone="success" />}
        onPress={() => navigation.navigate('CustomerPrices', { customerId: id })}
      />
    ),
    [navigation],
  );
  return (
    <CustomerChooser
      list={usePricedCustomers()}
      onAdd={() => navigation.navigate('CustomerEdit')}
      renderItem={renderItem}
    />
  );
}
