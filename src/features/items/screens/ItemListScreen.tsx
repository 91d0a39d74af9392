import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, useCallback, useMemo } from 'react';

import { ChipStrip, Page, PagedList, Row } from '@/components/layout';
import { ChoiceChip, PickChip, type PickOption, SearchPill } from '@/components/ui';
import { HeaderAddButton, NoMatch, NothingYet } from '@/features/records/components/listParts';
import { ItemScanner } from '@/features/scanning/components/ItemScanner';
import { usePreferences } from '@/features/settings/hooks/usePreferences';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { ItemRow } from '../components/ItemRow';
import type { ItemSort, ListedItem } from '../data/searchItems';
import { useCategories, useItemList } from '../hooks/useItemList';

const SORTS: PickOption<ItemSort>[] = [
  { value: 'name', label: 'Name' },
  { value: 'code', label: 'Code' },
  { value: 'price', label: 'Price' },
];

export function ItemListScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { search, refine, narrowed, clear, rows } = useItemList();
  const showPrices = usePreferences().data?.showPrices ?? false;
  const categories = useCategories();
  const categoryOptions = useMemo(() => {
    // The chosen category stays on offer after its last item has left it.
    const names = new Set(['', ...categories, search.category]);
    return [...names].map((value) => ({ value, label: value || 'All categories' }));
  }, [categories, search.category]);

  const add = (): void => navigation.navigate('ItemEdit');
  const open = useCallback(({ id }: { id: string }) => navigation.navigate('ItemEdit', { itemId: id }), [navigation]);
  const renderItem = useCallback<ListRenderItem<ListedItem>>(
    ({ item }) => <ItemRow item={item} price={showPrices ? item.basePrice : null} onPress={() => open(item)} />,
    [open, showPrices],
  );

  const toolbar = (
    <>
      <Row>
        <SearchPill label="Search items" value={search.text} onChangeText={(text) => refine({ text })} />
        <ItemScanner allowInactive onItem={open} />
      </Row>
      <ChipStrip>
        <PickChip
          label="Sort by"
          icon="swap-vertical"
          options={showPrices ? SORTS : SORTS.filter(({ value }) => value !== 'price' || value === search.sort)}
          value={search.sort}
          onChange={(sort) => refine({ sort })}
        />
        <PickChip
          label="Filter by category"
          options={categoryOptions}
          value={search.category}
          selected={search.category !== ''}
          onChange={(category) => refine({ category })}
        />
        <ChoiceChip
          role="checkbox"
          label="Inactive"
          selected={search.inactive}
          onPress={() => refine({ inactive: !search.inactive })}
        />
      </ChipStrip>
    </>
  );
  return (
    <Page list toolbar={toolbar}>
      <HeaderAddButton noun="item" onPress={add} />
      <PagedList
        from={rows}
        renderItem={renderItem}
        empty={
          narrowed ? (
            <NoMatch kind="items" onClear={clear} />
          ) : (
            <NothingYet kind="items" noun="item" icon="cube-outline" onAdd={add} />
          )
        }
      />
    </Page>
  );
}
