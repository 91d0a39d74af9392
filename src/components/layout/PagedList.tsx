import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef, useState } from 'react';

import type { Paged } from '@/hooks/usePaged';

import { Loaded } from '../ui/Loaded';
import { CardList } from './CardList';

interface PagedListProps<Row> extends Omit<FlashListProps<Row>, 'data'> {
  from: Paged<Row>;
  /** Shown when there are no rows. */
  empty: ReactElement;
}

/** How far beyond the screen rows are kept ready. A keystroke redraws them all, so there are none until it scrolls. */
const DRAW_DISTANCE = { still: 0, scrolled: 250 };

/** Keyed by place, a new search rewrites the rows in view and moves none. */
const placeOf = (_: unknown, place: number): string => String(place);

/** A `CardList` that reads further pages as it is scrolled, and goes back to the top for a new search. */
export function PagedList<Row>({ from, empty, ...list }: PagedListProps<Row>): ReactElement {
  const ref = useRef<FlashListRef<Row>>(null);
  const [scrolled, setScrolled] = useState<string | null | undefined>(null);
  useLayoutEffect(() => {
    if (ref.current?.getAbsoluteLastScrollOffset()) ref.current.scrollToOffset({ offset: 0, animated: false });
  }, [from.searchKey]);
  return (
    <Loaded from={from}>
      {(rows) => (
        <CardList
          ref={ref}
          data={rows}
          keyExtractor={placeOf}
          drawDistance={scrolled === from.searchKey ? DRAW_DISTANCE.scrolled : DRAW_DISTANCE.still}
          onScroll={({ nativeEvent }) => nativeEvent.contentOffset.y > 0 && setScrolled(from.searchKey)}
          onEndReached={from.loadMore}
          onEndReachedThreshold={2}
          ListEmptyComponent={rows.length === 0 ? empty : null}
          {...list}
        />
      )}
    </Loaded>
  );
}
