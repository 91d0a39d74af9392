import { type ListSearch, useListSearch } from '@/features/records/hooks/useListSearch';

import { type CustomerSearch, type ListedCustomer, searchCustomers } from '../data/searchCustomers';

const EVERY_CUSTOMER: CustomerSearch = { text: '', hasBalance: false, inactive: false };

export type CustomerList<Customer = ListedCustomer> = ListSearch<CustomerSearch, Customer>;

export function useCustomerList(fixed: Partial<CustomerSearch> = {}): CustomerList {
  return useListSearch(searchCustomers, { ...EVERY_CUSTOMER, ...fixed });
}
