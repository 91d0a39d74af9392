import type { ListRenderItem } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useMemo } from 'react';

import { Page, PagedList, Row } from '@/components/layout';
import { SearchPill } from '@/components/ui';

import type { ListSearch } from '../hooks/useListSearch';

interface SearchPageProps<Search, Found> {
  list: ListSearch<Search, Found>;
  /** Names the search field. */
  label: string;
  /** Keep it the same between renders, or each keystroke draws the rows twice. */
  renderItem: ListRenderItem<Found>;
  empty: ReactElement;
  /** A button beside the search field. */
  beside?: ReactNode;
  /** Goes under the search field. */
  filters?: ReactNode;
  /** Scrolls with the rows. */
  heading?: ReactElement;
  footer?: ReactNode;
}

const NOTHING = <></>;

/** A search field over a paged list. Typing redraws only the field, and its answer only the rows. */
export function SearchPage<Search extends { text: string }, Found extends { id: string }>(
  props: SearchPageProps<Search, Found>,
): ReactElement {
  const { list, label, renderItem, beside, filters, heading, footer } = props;
  const { search, refine, rows } = list;
  const empty = rows.data?.length === 0 ? props.empty : NOTHING;
  const field = useMemo(
    () => <SearchPill label={label} value={search.text} onChangeText={(text) => refine({ text } as Partial<Search>)} />,
    [label, search.text, refine],
  );
  const found = useMemo(
    () => <PagedList from={rows} renderItem={renderItem} empty={empty} ListHeaderComponent={heading} />,
    [rows, renderItem, empty, heading],
  );
  const toolbar = (
    <>
      <Row>
        {field}
        {beside}
      </Row>
      {filters}
    </>
  );
  return (
    <Page list toolbar={toolbar} footer={footer}>
      {found}
    </Page>
  );
}
