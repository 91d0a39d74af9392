import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { NoMatch, NothingYet } from '@/features/records/components/listParts';
import { SearchPage } from '@/features/records/components/SearchPage';

import type { ListedCustomer } from '../data/searchCustomers';
import type { CustomerList } from '../hooks/useCustomerList';

interface CustomerChooserProps<Customer> {
  list: CustomerList<Customer>;
  renderItem: ListRenderItem<Customer>;
  onAdd: () => void;
  /** Goes under the search field. */
  filters?: ReactNode;
  footer?: ReactNode;
}

/** A searchable page of customers, with its empty states. */
export function CustomerChooser<Customer extends ListedCustomer>(props: CustomerChooserProps<Customer>): ReactElement {
  const { onAdd, ...page } = props;
  const empty = page.list.narrowed ? (
    <NoMatch kind="customers" onClear={page.list.clear} />
  ) : (
    <NothingYet kind="customers" noun="customer" icon="storefront-outline" onAdd={onAdd} />
  );
  return <SearchPage {...page} label="Search customers" empty={empty} />;
}
