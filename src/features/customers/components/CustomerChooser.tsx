import type { ReactElement, ReactNode } from 'react';

import type { RenderRow } from '@/components/layout';
import { NoMatch, NothingYet } from '@/features/records/components/listParts';
import { SearchPage } from '@/features/records/components/SearchPage';

import type { ListedCustomer } from '../data/searchCustomers';
import type { CustomerList } from '../hooks/useCustomerList';

interface CustomerChooserProps<Customer> {
  list: CustomerList<Customer>;
  renderItem: RenderRow<Customer>;
  onAdd: () => void;
  /** Goes under the search field. */
  filters?: ReactNode;
  footer?: ReactNode;
}

const heightOf = ({ address, routeName }: ListedCustomer): number => (address && routeName ? 85 : 56);

/** A searchable page of customers, with its empty states. */
export function CustomerChooser<Customer extends ListedCustomer>(props: CustomerChooserProps<Customer>): ReactElement {
  const { onAdd, ...page } = props;
  const empty = page.list.narrowed ? (
    <NoMatch kind="customers" onClear={page.list.clear} />
  ) : (
    <NothingYet kind="customers" noun="customer" icon="storefront-outline" onAdd={onAdd} />
  );
  return <SearchPage {...page} label="Search customers" heightOf={heightOf} empty={empty} />;
}
