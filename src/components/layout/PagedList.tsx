import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { Paged } from '@/hooks/usePaged';

import { Loaded } from '../ui/Loaded';
import { CardList, type CardListProps, showTop } from './CardList';

interface PagedListProps<Row> extends Pick<CardListProps<Row>, 'renderItem' | 'heightOf' | 'ListHeaderComponent'> {
  from: Paged<Row>;
  /** Shown when there are no rows. */
  empty: ReactElement;
}

/** A `CardList` that reads further pages as it is scrolled, and goes back to the top for a new search. */
export function PagedList<Row>({ from, empty, ...list }: PagedListProps<Row>): ReactElement {
  const ref = useRef<FlashListRef<Row>>(null);
  useLayoutEffect(() => showTop(ref.current), [from.searchKey]);
  return (
    <Loaded from={from}>
      {(rows) => <CardList ref={ref} data={rows} onEndReached={from.loadMore} ListEmptyComponent={empty} {...list} />}
    </Loaded>
  );
}
