import type { FlashListProps, FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useLayoutEffect, useRef } from 'react';

import type { Paged } from '@/hooks/usePaged';

import { Loaded } from '../ui/Loaded';
import { CardList } from './CardList';

interface PagedListProps<Row> extends Omit<FlashListProps<Row>, 'data'> {
  from: Paged<Row>;
  /** Shown when there are no rows. */
  empty: ReactElement;
}

const idOf = ({ id }: { id: string }): string => id;

/** A `CardList` that reads further pages as it is scrolled, and goes back to the top for a new search. */
export function PagedList<Row extends { id: string }>({ from, empty, ...list }: PagedListProps<Row>): ReactElement {
  const ref = useRef<FlashListRef<Row>>(null);
  useLayoutEffect(() => {
    if (ref.current?.getAbsoluteLastScrollOffset()) ref.current.scrollToOffset({ offset: 0, animated: false });
  }, [from.searchKey]);
  return (
    <Loaded from={from}>
      {(rows) => (
        <CardList
          ref={ref}
          data={rows}
          keyExtractor={idOf}
          onEndReached={from.loadMore}
          onEndReachedThreshold={2}
          ListEmptyComponent={rows.length === 0 ? empty : null}
          {...list}
        />
      )}
    </Loaded>
  );
}
