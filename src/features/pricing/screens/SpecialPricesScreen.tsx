import { type ReactElement, useCallback, useMemo, useState } from 'react';

import { ChipStrip, type RenderRow } from '@/components/layout';
import { ActionButton, BlankState, ChoiceChip, Notice, StatusTag, Typography } from '@/components/ui';
import { ItemEntry } from '@/features/items/components/ItemEntry';
import { SearchPage } from '@/features/records/components/SearchPage';
import type { ScreenProps } from '@/navigation/types';

import { PriceSheet } from '../components/PriceSheet';
import type { PriceOwner, PricedItem } from '../data/specialPrices';
import { useSpecialPrices } from '../hooks/useSpecialPrices';

function SpecialPrices({ owner }: { owner: PriceOwner }): ReactElement {
  const { details, setPrice, ...list } = useSpecialPrices(owner);
  const { refine, rows } = list;
  const { everyItem } = list.filters;
  const [editing, setEditing] = useState<PricedItem | null>(null);
  const lock = details.data?.lock;
  const showEveryItem = (): void => refine({ everyItem: true });
  const filters = (
    <ChipStrip>
      <ChoiceChip label="Special prices" selected={!everyItem} onPress={() => refine({ everyItem: false })} />
      <ChoiceChip label="All items" selected={everyItem} onPress={showEveryItem} />
    </ChipStrip>
  );
  const footer = lock ? (
    <Notice message={`${lock}.`} />
  ) : (
    !everyItem && <ActionButton label="Add a price" icon="add" onPress={showEveryItem} />
  );
  const empty = everyItem ? (
    <BlankState
      icon="search-outline"
      title="No items found"
      message="Try fewer words, or add items on the Items tab."
    />
  ) : (
    <BlankState
      icon="pricetag-outline"
      title={rows.search?.text ? 'No special prices match' : 'No special prices yet'}
      message="Choose an item under All items to give it one."
    />
  );
  const name = details.data?.record.name;
  const heading = useMemo(
    () => (
      <Typography variant="heading" color="title">
        {name}
      </Typography>
    ),
    [name],
  );
  const renderItem = useCallback<RenderRow<PricedItem>>(
    ({ item }) => (
      <ItemEntry
        item={item}
        price={item.specialPrice ?? item.usualPrice}
        status={item.specialPrice !== null && <StatusTag label="Special" tone="success" />}
        onPress={lock === null ? () => setEditing(item) : undefined}
      />
    ),
    [lock],
  );
  return (
    <>
      <SearchPage label="Search items" {...{ list, renderItem, empty, filters, heading, footer }} />
      {editing && <PriceSheet item={editing} setPrice={setPrice} onClose={() => setEditing(null)} />}
    </>
  );
}

export function CustomerPricesScreen({ route: { params } }: ScreenProps<'CustomerPrices'>): ReactElement {
  return <SpecialPrices key={params.customerId} owner={{ kind: 'customers', id: params.customerId }} />;
}

export function LevelPricesScreen({ route: { params } }: ScreenProps<'LevelPrices'>): ReactElement {
  return <SpecialPrices key={params.priceLevelId} owner={{ kind: 'priceLevels', id: params.priceLevelId }} />;
}
