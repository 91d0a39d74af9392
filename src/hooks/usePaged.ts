import { type RefObject, useCallback, useMemo, useRef, useState } from 'react';

import { FIRST_SLICE, type Slice } from '@/features/records/data/search';
import type { Db } from '@/services/database/database';

import { reportFailure } from './useAction';
import { useDataContext } from './useDataContext';
import { useSteady } from './useLatest';
import { type Loadable, useStored } from './useStored';

const LATER_PAGE_ROWS = 100;

export interface Paged<Row, Search = unknown> extends Loadable<Row[]> {
  /** For the list's `onEndReached`. */
  loadMore: () => void;
  /** The search that the rows answer, which trails the one being typed. */
  search: Search | undefined;
  /** Changes when the rows come to answer another search. */
  searchKey: string | undefined;
}

interface Pages<Search, Row> {
  search: Search;
  rows: Row[];
  ended: boolean;
}

/**
 * `useStored` for a list that is read a page at a time. A new search starts again from its first page; a commit
 * rereads the rows that were showing, so the list keeps its place. `amendment` is laid over the search at each read.
 */
export function usePaged<Search, Row>(
  query: (db: Db, search: Search, slice: Slice) => Promise<Row[]>,
  search: Search,
  amendment?: RefObject<Partial<Search>>,
): Paged<Row, Search> {
  const { database } = useDataContext();
  const reach = useRef({ key: '', rows: 0 });
  const extending = useRef<Pages<Search, Row>>(null);

  const readShowing = useCallback(
    async (db: Db, given: Search): Promise<Pages<Search, Row>> => {
      const wanted = amendment ? { ...given, ...amendment.current } : given;
      const key = JSON.stringify(wanted);
      if (reach.current.key !== key) reach.current = { key, rows: FIRST_SLICE.limit };
      const limit = reach.current.rows;
      const rows = await query(db, wanted, { offset: 0, limit });
      return { search: wanted, rows, ended: rows.length < limit };
    },
    [query, amendment],
  );
  const { data: read, error, reload } = useStored(readShowing, search);
  const [extended, setExtended] = useState<{ from: unknown; pages: Pages<Search, Row> }>();
  const pages = extended && extended.from === read ? extended.pages : read;
  const searchKey = pages && JSON.stringify(pages.search);

  const loadMore = useSteady(() => {
    if (!pages || pages.ended || extending.current === pages || reach.current.key !== searchKey) return;
    extending.current = pages;
    const slice = { offset: pages.rows.length, limit: LATER_PAGE_ROWS };
    reach.current.rows = slice.offset + slice.limit;
    database
      .read((db) => query(db, pages.search, slice))
      .then((more) => {
        const rows = [...pages.rows, ...more];
        setExtended({ from: read, pages: { ...pages, rows, ended: more.length < slice.limit } });
      })
      .catch((failure: unknown) => {
        extending.current = null;
        reportFailure('Could not load more')(failure);
      });
  });

  return useMemo(
    () => ({ data: pages?.rows, error, reload, loadMore, search: pages?.search, searchKey }),
    [pages, error, reload, loadMore, searchKey],
  );
}
