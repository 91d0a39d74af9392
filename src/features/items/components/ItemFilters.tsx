import { type ReactElement, memo, useMemo } from 'react';

import { ChipStrip } from '@/components/layout';
import { ChoiceChip, PickChip, type PickOption } from '@/components/ui';

import type { ItemSearch, ItemSort } from '../data/searchItems';

const SORTS: PickOption<ItemSort>[] = [
  { value: 'name', label: 'Name' },
  { value: 'code', label: 'Code' },
  { value: 'price', label: 'Price' },
];

interface ItemFiltersProps extends Required<Omit<ItemSearch, 'text'>> {
  categories: string[];
  showPrices: boolean;
  refine: (changes: Partial<ItemSearch>) => void;
}

export const ItemFilters = memo(function ItemFilters(props: ItemFiltersProps): ReactElement {
  const { sort, category, inactive, categories, showPrices, refine } = props;
  const categoryOptions = useMemo(() => {
    // The chosen category stays on offer after its last item has left it.
    const names = new Set(['', ...categories, category]);
    return [...names].map((value) => ({ value, label: value || 'All categories' }));
  }, [categories, category]);

  return (
    <ChipStrip>
      <PickChip
        label="Sort by"
        icon="swap-vertical"
        options={showPrices ? SORTS : SORTS.filter(({ value }) => value !== 'price' || value === sort)}
        value={sort}
        onChange={(by) => refine({ sort: by })}
      />
      <PickChip
        label="Filter by category"
        options={categoryOptions}
        value={category}
        selected={category !== ''}
        onChange={(chosen) => refine({ category: chosen })}
      />
      <ChoiceChip
        role="checkbox"
        label="Inactive"
        selected={inactive}
        onPress={() => refine({ inactive: !inactive })}
      />
    </ChipStrip>
  );
});
