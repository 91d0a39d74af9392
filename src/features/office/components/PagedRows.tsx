import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { ActionButton, BlankState, Loaded, Panel } from '@/components/ui';

import type { HostPages } from '../hooks/useOffice';

interface PagedRowsProps<Entry> {
  from: HostPages<Entry>;
  emptyTitle: string;
  emptyMessage: string;
  /** Returns a keyed, grouped `EntryRow`. */
  children: (entry: Entry) => ReactElement;
}

/** One page of a list from the server, with the way to the others. */
export function PagedRows<Entry>({ from, emptyTitle, emptyMessage, children }: PagedRowsProps<Entry>): ReactElement {
  const { page, turnTo, reload } = from;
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
            <ActionButton label="Refresh" variant="plain" size="compact" grow onPress={reload} />
            {more && (
              <ActionButton label="Next" variant="secondary" size="compact" grow onPress={() => turnTo(page + 1)} />
            )}
          </Row>
        </>
      )}
    </Loaded>
  );
}
