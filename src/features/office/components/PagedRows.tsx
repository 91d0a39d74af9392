import { type ReactElement, useState } from 'react';

import { Row } from '@/components/layout';
import { ActionButton, BlankState, Loaded, Panel } from '@/components/ui';

import { type OfficeList, useOfficePage } from '../hooks/useOffice';

interface PagedRowsProps<Entry> {
  list: OfficeList<Entry>;
  emptyTitle: string;
  emptyMessage: string;
  /** Refreshes whatever must agree with the rows. */
  onRefresh?: () => void;
  /** Returns a keyed, grouped `EntryRow`. */
  children: (entry: Entry) => ReactElement;
}

interface OnePageProps<Entry> extends PagedRowsProps<Entry> {
  page: number;
  turnTo: (page: number) => void;
}

function OnePage<Entry>(props: OnePageProps<Entry>): ReactElement {
  const { list, page, turnTo, emptyTitle, emptyMessage, onRefresh, children } = props;
  const from = useOfficePage(list, page);
  function refresh(): void {
    from.reload();
    onRefresh?.();
  }
  return (
    <Loaded from={from}>
      {({ rows, more }) => (
        <>
          {rows.length > 0 ? (
            <Panel variant="rows">{rows.map((entry) => children(entry))}</Panel>
          ) : (
            <BlankState icon="file-tray-outline" title={emptyTitle} message={emptyMessage} />
          )}
          <Row>
            {page > 0 && (
              <ActionButton label="Previous" variant="secondary" size="compact" grow onPress={() => turnTo(page - 1)} />
            )}
            <ActionButton label="Refresh" variant="plain" size="compact" grow onPress={refresh} />
            {more && (
              <ActionButton label="Next" variant="secondary" size="compact" grow onPress={() => turnTo(page + 1)} />
            )}
          </Row>
        </>
      )}
    </Loaded>
  );
}

/** Each page is mounted afresh, so that it opens at its top and never shows the rows of another page or filter. */
export function PagedRows<Entry>(props: PagedRowsProps<Entry>): ReactElement {
  const { path } = props.list;
  const [turned, setTurned] = useState({ path, page: 0 });
  const page = turned.path === path ? turned.page : 0;
  return <OnePage key={`${path}:${page}`} {...props} page={page} turnTo={(to) => setTurned({ path, page: to })} />;
}
