import { type ReactElement, useCallback, useMemo } from 'react';

import type { RenderRow } from '@/components/layout';
import { HeaderAddButton, NoMatch, NothingYet } from '@/features/records/components/listParts';
import { SearchPage } from '@/features/records/components/SearchPage';
import { ItemScanner } from '@/features/scanning/components/ItemScanner';
import { usePreferences } from '@/features/settings/hooks/usePreferences';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { ItemFilters } from '../components/ItemFilters';
import { ItemEntry } from '../components/ItemEntry';
import type { ListedItem } from '../data/searchItems';
import { useCategories, useItemList } from '../hooks/useItemList';

export function ItemListScreen(): ReactElement {
  const navigation = useRootNavigation();
  // Queries answer in this order, so the rows are drawn once, with their prices.
  const showPrices = usePreferences().data?.showPrices ?? false;
  const list = useItemList();
  const categories = useCategories();

  const add = (): void => navigation.navigate('ItemEdit');
  const open = useCallback(({ id }: { id: string }) => navigation.navigate('ItemEdit', { itemId: id }), [navigation]);
  const renderItem = useCallback<RenderRow<ListedItem>>(
    ({ item }) => <ItemEntry item={item} price={showPrices ? item.basePrice : null} onPress={() => open(item)} />,
    [open, showPrices],
  );
  const scanner = useMemo(() => <ItemScanner allowInactive onItem={open} />, [open]);
  const empty = list.narrowed ? (
    <NoMatch kind="items" onClear={list.clear} />
  ) : (
    <NothingYet kind="items" noun="item" icon="cube-outline" onAdd={add} />
  );
  return (
    <>
      <HeaderAddButton noun="item" onPress={add} />
      <SearchPage
        label="Search items"
        list={list}
        renderItem={renderItem}
        empty={empty}
        beside={scanner}
        filters={<ItemFilters {...list.filters} categories={categories} showPrices={showPrices} refine={list.refine} />}
      />
    </>
  );
}
