import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback } from 'react';

import { HeaderAddButton } from '@/features/records/components/listParts';
import { useCustomerLink } from '@/features/route/hooks/useCustomerLink';
import { useRoutes } from '@/features/routeSetup/hooks/useRoutes';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CustomerChooser } from '../components/CustomerChooser';
import { CustomerFilters } from '../components/CustomerFilters';
import { CustomerRow } from '../components/CustomerRow';
import type { ListedCustomer } from '../data/searchCustomers';
import { useCustomerList } from '../hooks/useCustomerList';

export function CustomerListScreen(): ReactElement {
  const navigation = useRootNavigation();
  const linkTo = useCustomerLink();
  const list = useCustomerList();
  const routes = useRoutes().data;
  const { text: _, ...filters } = list.search;
  const add = (): void => navigation.navigate('CustomerEdit', { routeId: list.search.routeId ?? undefined });
  const renderItem = useCallback<ListRenderItem<ListedCustomer>>(
    ({ item }) => <CustomerRow customer={item} {...linkTo(item.id)} />,
    [linkTo],
  );
  return (
    <>
      <HeaderAddButton noun="customer" onPress={add} />
      <CustomerChooser
        list={list}
        renderItem={renderItem}
        onAdd={add}
        filters={<CustomerFilters {...filters} routes={routes} refine={list.refine} />}
      />
    </>
  );
}
