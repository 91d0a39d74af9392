import { useCallback, useState } from 'react';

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
  rows: Paged<Row, Search>;
}

/** A list's search text, filters and sort, with the rows that they find. */
export function useListSearch<Search extends { text: string; sort?: string }, Row>(
  query: (db: Db, search: Search, slice: Slice) => Promise<Row[]>,
  initial: Search,
): ListSearch<Search, Row> {
  const [search, setSearch] = useState(initial);
  const rows = usePaged(query, search);
  const refine = useCallback((changes: Partial<Search>) => setSearch((before) => ({ ...before, ...changes })), []);
  const answered = rows.search ?? search;
  const fields = Object.keys(answered) as (keyof Search)[];
  return {
    search,
    refine,
    narrowed: fields.some((field) => field !== 'sort' && answered[field] !== initial[field]),
    clear: () => setSearch({ ...initial, sort: search.sort }),
    rows,
  };
}
