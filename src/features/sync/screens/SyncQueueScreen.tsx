import { formatInstant } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Page, PagedList } from '@/components/layout';
import { BlankState, EntryRow, FigureRow, Notice, Panel } from '@/components/ui';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { QueuedRow } from '../components/QueuedRow';
import { SyncFailureNotice } from '../components/SyncFailureNotice';
import { SyncNowButton } from '../components/SyncNowButton';
import { SyncProgressBar } from '../components/SyncProgressBar';
import type { QueueCounts } from '../data/queue';
import { useSyncStatus } from '../hooks/syncStatus';
import { useLastSyncedAt, useQueue, useQueueCounts } from '../hooks/useQueue';

function QueueSummary({ pending, failed }: QueueCounts): ReactElement {
  const navigation = useRootNavigation();
  const failure = useSyncStatus((status) => status.failure);
  const lastSyncedAt = useLastSyncedAt();
  return (
    <>
      {failure && <SyncFailureNotice failure={failure} />}
      <EntryRow
        title="Last successful sync"
        subtitle={lastSyncedAt ? formatInstant(lastSyncedAt) : 'None yet'}
        onPress={() => navigation.navigate('SyncLog')}
      />
      {pending + failed > 0 && (
        <Panel>
          <FigureRow label="Waiting to send" value={pending.toLocaleString('en-US')} />
          {failed > 0 && <FigureRow label="Failed" value={failed.toLocaleString('en-US')} color="danger" />}
        </Panel>
      )}
      {failed > 0 && (
        <Notice message="Tell the office, which can accept or dismiss what failed. Until then, each sync tries again." />
      )}
    </>
  );
}

export function SyncQueueScreen(): ReactElement {
  const queue = useQueue();
  const counts = useQueueCounts();
  const running = useSyncStatus((status) => status.running);
  return (
    <Page
      list
      footer={
        <>
          {running && <SyncProgressBar />}
          <SyncNowButton label={counts?.failed ? 'Retry now' : 'Sync now'} icon="sync-outline" />
        </>
      }
    >
      <PagedList
        from={queue}
        renderItem={({ item }) => <QueuedRow record={item} />}
        ListHeaderComponent={counts && <QueueSummary {...counts} />}
        empty={
          <BlankState icon="cloud-done-outline" title="Nothing is waiting" message="The host has all of your work." />
        }
      />
    </Page>
  );
}
