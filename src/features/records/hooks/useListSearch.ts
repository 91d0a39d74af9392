import { useCallback, useMemo, useState } from 'react';

import { useLatest } from '@/hooks/useLatest';
import { type Paged, usePaged } from '@/hooks/usePaged';
import type { Db } from '@/services/database/database';

import type { Slice } from '../data/search';

export interface ListSearch<Search, Row> {
  search: Search;
  refine: (changes: Partial<Search>) => void;
  /** Whether text or a filter is keeping rows out. */
  narrowed: boolean;
  /** Drops the text and filters, and keeps the sort. */
  clear: () => void;
  /** Stays the same while a keystroke waits for its answer, so that the list is drawn once. */
  rows: Paged<Row, Search>;
}

/** A list's search text, filters and sort, with the rows that they find. */
export function useListSearch<Search extends { text: string; sort?: string }, Row>(
  query: (db: Db, search: Search, slice: Slice) => Promise<Row[]>,
  initial: Search,
): ListSearch<Search, Row> {
  const [search, setSearch] = useState(initial);
  const paged = usePaged(query, search);
  const { data, error, reload, search: found, searchKey } = paged;
  const latest = useLatest(paged);
  const rows = useMemo(
    () => ({ data, error, reload, search: found, searchKey, loadMore: () => latest.current.loadMore() }),
    [data, error, reload, found, searchKey, latest],
  );
  const refine = useCallback((changes: Partial<Search>) => setSearch((before) => ({ ...before, ...changes })), []);
  const answered = found ?? search;
  const fields = Object.keys(answered) as (keyof Search)[];
  return {
    search,
    refine,
    narrowed: fields.some((field) => field !== 'sort' && answered[field] !== initial[field]),
    clear: () => setSearch({ ...initial, sort: search.sort }),
    rows,
  };
}
