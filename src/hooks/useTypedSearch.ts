import { type RefObject, useCallback, useMemo, useRef } from 'react';

import type { Slice } from '@/features/records/data/search';
import type { Db } from '@/services/database/database';

import { type Paged, usePaged } from './usePaged';

export interface SearchField {
  ref: RefObject<{ clear: () => void } | null>;
  onChangeText: (text: string) => void;
}

export interface TypedSearch<Search, Row> {
  /** The props of its `SearchPill`. */
  field: SearchField;
  clearText: () => void;
  rows: Paged<Row, Search>;
}

/** The text stays in its field and goes straight to the query, so a keystroke draws nothing until it is answered. */
export function useTypedSearch<Search extends { text: string }, Row>(
  query: (db: Db, search: Search, slice: Slice) => Promise<Row[]>,
  search: Search,
): TypedSearch<Search, Row> {
  const typed = useRef({ text: '' } as Partial<Search>);
  const rows = usePaged(query, search, typed);
  const { reload } = rows;
  const ref: SearchField['ref'] = useRef(null);
  const field = useMemo(() => {
    function onChangeText(text: string): void {
      if (text.trim() === typed.current.text) return;
      typed.current.text = text.trim();
      reload();
    }
    return { ref, onChangeText };
  }, [reload]);
  return { field, rows, clearText: useCallback(() => ref.current?.clear(), []) };
}
