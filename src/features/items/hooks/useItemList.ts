import { type ListSearch, useListSearch } from '@/features/records/hooks/useListSearch';
import { useStored } from '@/hooks/useStored';

import { type ItemSearch, type ListedItem, listCategories, searchItems } from '../data/searchItems';

const EVERY_ITEM: Required<ItemSearch> = { text: '', category: '', inactive: false, sort: 'name' };
const NO_CATEGORIES: string[] = [];

export function useItemList(): ListSearch<Required<ItemSearch>, ListedItem> {
  return useListSearch(searchItems, EVERY_ITEM);
}

export function useCategories(): string[] {
  return useStored(listCategories).data ?? NO_CATEGORIES;
}
