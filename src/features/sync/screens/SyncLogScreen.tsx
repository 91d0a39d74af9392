import { countOf, formatInstant } from '@route-sales/core';
import type { ReactElement } from 'react';

import { CardList, Page } from '@/components/layout';
import { BlankState, EntryRow, Loaded } from '@/components/ui';

import { useSuccessfulSyncs } from '../hooks/useQueue';

export function SyncLogScreen(): ReactElement {
  return (
    <Page list>
      <Loaded from={useSuccessfulSyncs()}>
        {(syncs) => (
          <CardList
            data={syncs}
            renderItem={({ item }) => (
              <EntryRow
                title={formatInstant(item.finishedAt)}
                subtitle={item.message}
                value={countOf(item.records, 'record')}
              />
            )}
            ListEmptyComponent={
              <BlankState
                icon="sync-outline"
                title="No syncs yet"
                message="Each successful sync with a host is listed here."
              />
            }
          />
        )}
      </Loaded>
    </Page>
  );
}
