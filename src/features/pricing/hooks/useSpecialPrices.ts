import type { CustomerList } from '@/features/customers/hooks/useCustomerList';
import { type ListSearch, useListSearch } from '@/features/records/hooks/useListSearch';
import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';

import { type PricedCustomer, searchPricedCustomers } from '../data/pricedCustomers';
import {
  type PriceOwner,
  type PriceOwnerDetails,
  type PriceSearch,
  type PricedItem,
  getPriceOwner,
  searchSpecialPrices,
  setSpecialPrice,
} from '../data/specialPrices';

interface SpecialPrices extends ListSearch<PriceSearch, PricedItem> {
  details: Loadable<PriceOwnerDetails>;
  setPrice: (itemId: string, price: string | null) => Promise<void>;
}

export function usePricedCustomers(): CustomerList<PricedCustomer> {
  return useListSearch(searchPricedCustomers, { text: '' });
}

export function useSpecialPrices(owner: PriceOwner): SpecialPrices {
  const context = useDataContext();
  return {
    ...useListSearch<PriceSearch, PricedItem>(searchSpecialPrices, { owner, text: '', everyItem: false }),
    details: useStored(getPriceOwner, owner),
    setPrice: (itemId, price) => setSpecialPrice(context, owner, itemId, price),
  };
}
