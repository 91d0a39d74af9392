import { type ReactElement, useState } from 'react';

import { ChipStrip, Page, PagedList, Row } from '@/components/layout';
import { ActionButton, BlankState, ChoiceChip, Notice, SearchPill, StatusTag, Typography } from '@/components/ui';
import { ItemRow } from '@/features/items/components/ItemRow';
import type { ScreenProps } from '@/navigation/types';

import { PriceSheet } from '../components/PriceSheet';
import type { PriceOwner, PricedItem } from '../data/specialPrices';
import { useSpecialPrices } from '../hooks/useSpecialPrices';

function SpecialPrices({ owner }: { owner: PriceOwner }): ReactElement {
  const { search, refine, rows, details, setPrice } = useSpecialPrices(owner);
  const [editing, setEditing] = useState<PricedItem | null>(null);
  const lock = details.data?.lock;
  const showEveryItem = (): void => refine({ everyItem: true });
  const toolbar = (
    <>
      <Row>
        <SearchPill label="Search items" value={search.text} onChangeText={(text) => refine({ text })} />
      </Row>
      <ChipStrip>
        <ChoiceChip label="Special prices" selected={!search.everyItem} onPress={() => refine({ everyItem: false })} />
        <ChoiceChip label="All items" selected={search.everyItem} onPress={showEveryItem} />
      </ChipStrip>
    </>
  );
  const footer = lock ? (
    <Notice message={`${lock}.`} />
  ) : (
    !search.everyItem && <ActionButton label="Add a price" icon="add" onPress={showEveryItem} />
  );
  const empty = search.everyItem ? (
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
  return (
    <Page list toolbar={toolbar} footer={footer}>
      <PagedList
        from={rows}
        empty={empty}
        ListHeaderComponent={
          <Typography variant="heading" color="title">
            {details.data?.record.name}
          </Typography>
        }
        renderItem={({ item }) => (
          <ItemRow
            item={item}
            price={item.specialPrice ?? item.usualPrice}
            status={item.specialPrice !== null && <StatusTag label="Special" tone="success" />}
            onPress={lock === null ? () => setEditing(item) : undefined}
          />
        )}
      />
      {editing && <PriceSheet item={editing} setPrice={setPrice} onClose={() => setEditing(null)} />}
    </Page>
  );
}

export function CustomerPricesScreen({ route: { params } }: ScreenProps<'CustomerPrices'>): ReactElement {
  return <SpecialPrices key={params.customerId} owner={{ kind: 'customers', id: params.customerId }} />;
}

export function LevelPricesScreen({ route: { params } }: ScreenProps<'LevelPrices'>): ReactElement {
  return <SpecialPrices key={params.priceLevelId} owner={{ kind: 'priceLevels', id: params.priceLevelId }} />;
}
