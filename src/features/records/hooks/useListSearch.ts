import { useCallback, useState } from 'react';

import { type TypedSearch, useTypedSearch } from '@/hooks/useTypedSearch';
import type { Db } from '@/services/database/database';

import type { Slice } from '../data/search';

export interface ListSearch<Search, Row> extends TypedSearch<Search, Row> {
  filters: Omit<Search, 'text'>;
  refine: (changes: Partial<Omit<Search, 'text'>>) => void;
  /** Whether text or a filter is keeping rows out. */
  narrowed: boolean;
  /** Drops the text and filters, and keeps the sort. */
  clear: () => void;
}

/** A list's search text, filters and sort, with the rows that they find. */
export function useListSearch<Search extends { text: string; sort?: string }, Row>(
  query: (db: Db, search: Search, slice: Slice) => Promise<Row[]>,
  initial: Search,
): ListSearch<Search, Row> {
  const [filters, setFilters] = useState(initial);
  const typed = useTypedSearch(query, filters);
  const refine = useCallback((changes: object) => setFilters((before) => ({ ...before, ...changes })), []);
  const answered = typed.rows.search ?? filters;
  const fields = Object.keys(answered) as (keyof Search)[];
  return {
    ...typed,
    filters,
    refine,
    narrowed: fields.some((field) => field !== 'sort' && answered[field] !== initial[field]),
    clear() {
      typed.clearText();
      setFilters({ ...initial, sort: filters.sort });
    },
  };
}
