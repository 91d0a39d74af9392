import { type ReactElement, useCallback } from 'react';

import type { RenderRow } from '@/components/layout';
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
  const add = (): void => navigation.navigate('CustomerEdit', { routeId: list.filters.routeId ?? undefined });
  const renderItem = useCallback<RenderRow<ListedCustomer>>(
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
        filters={<CustomerFilters {...list.filters} routes={routes} refine={list.refine} />}
      />
    </>
  );
}
