import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, memo, useCallback } from 'react';

import { PagedList } from '@/components/layout';
import { BlankState } from '@/components/ui';
import type { Paged } from '@/hooks/usePaged';

import type { ItemToAdd } from '../data/addLines';
import type { Offer } from '../hooks/editorRows';
import { OfferRow } from './OfferRow';

interface FoundItemsProps {
  results: Paged<Offer>;
  onAdd: (adding: ItemToAdd) => void;
}

const NO_MATCH = (
  <BlankState icon="search-outline" title="No items match" message="Try fewer letters, or scan the barcode." />
);

export const FoundItems = memo(function FoundItems({ results, onAdd }: FoundItemsProps): ReactElement {
  const renderItem = useCallback<ListRenderItem<Offer>>(({ item }) => <OfferRow {...item} onAdd={onAdd} />, [onAdd]);
  return <PagedList from={results} renderItem={renderItem} empty={NO_MATCH} />;
});
