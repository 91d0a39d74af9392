import type { ReactElement, ReactNode } from 'react';

import { Page, PagedList, Row, type RenderRow } from '@/components/layout';
import { SearchPill } from '@/components/ui';

import type { ListSearch } from '../hooks/useListSearch';

interface SearchPageProps<Search, Found> {
  list: ListSearch<Search, Found>;
  /** Names the search field. */
  label: string;
  renderItem: RenderRow<Found>;
  heightOf?: (row: Found) => number;
  empty: ReactElement;
  /** A button beside the search field. */
  beside?: ReactNode;
  /** Goes under the search field. */
  filters?: ReactNode;
  /** Scrolls with the rows. */
  heading?: ReactElement;
  footer?: ReactNode;
}

/** A search field over a paged list. */
export function SearchPage<Search extends { text: string }, Found>(
  props: SearchPageProps<Search, Found>,
): ReactElement {
  const { list, label, renderItem, heightOf, empty, beside, filters, heading, footer } = props;
  const toolbar = (
    <>
      <Row>
        <SearchPill label={label} searching={Boolean(list.rows.search?.text)} {...list.field} />
        {beside}
      </Row>
      {filters}
    </>
  );
  return (
    <Page list toolbar={toolbar} footer={footer}>
      <PagedList from={list.rows} {...{ renderItem, heightOf, empty }} ListHeaderComponent={heading} />
    </Page>
  );
}
