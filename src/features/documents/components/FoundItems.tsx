import { type ReactElement, memo, useCallback } from 'react';

import { PagedList, type RenderRow } from '@/components/layout';
import { BlankState } from '@/components/ui';
import type { Paged } from '@/hooks/usePaged';

import type { ItemToAdd } from '../data/addLines';
import type { Offer } from '../hooks/editorRows';
import { OFFER_HEIGHT, OfferRow } from './OfferRow';

interface FoundItemsProps {
  results: Paged<Offer>;
  onAdd: (adding: ItemToAdd) => void;
}

const NO_MATCH = (
  <BlankState icon="search-outline" title="No items match" message="Try fewer letters, or scan the barcode." />
);

export const FoundItems = memo(function FoundItems({ results, onAdd }: FoundItemsProps): ReactElement {
  const renderItem = useCallback<RenderRow<Offer>>(({ item }) => <OfferRow {...item} onAdd={onAdd} />, [onAdd]);
  return <PagedList from={results} renderItem={renderItem} heightOf={() => OFFER_HEIGHT} empty={NO_MATCH} />;
});
