import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactElement, ReactNode } from 'react';

import { Page, PagedList, Row } from '@/components/layout';
import { SearchPill } from '@/components/ui';
import { NoMatch, NothingYet } from '@/features/records/components/listParts';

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
  const { list, renderItem, onAdd, filters, footer } = props;
  const { search, refine, narrowed, clear, rows } = list;
  const toolbar = (
    <>
      <Row>
        <SearchPill label="Search customers" value={search.text} onChangeText={(text) => refine({ text })} />
      </Row>
      {filters}
    </>
  );
  const empty = narrowed ? (
    <NoMatch kind="customers" onClear={clear} />
  ) : (
    <NothingYet kind="customers" noun="customer" icon="storefront-outline" onAdd={onAdd} />
  );
  return (
    <Page list toolbar={toolbar} footer={footer}>
      <PagedList from={rows} renderItem={renderItem} empty={empty} />
    </Page>
  );
}
