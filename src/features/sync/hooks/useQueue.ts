import { unsentEditCount, unsyncedCount } from '@/features/records/data/outbox';
import { type Paged, usePaged } from '@/hooks/usePaged';
import { type Loadable, useStored } from '@/hooks/useStored';
import type { SyncLogRow } from '@/services/database/tables';

import { type QueueCounts, type QueuedRecord, countFailed, countQueue, lastSyncedAt, listQueue } from '../data/queue';
import { listSuccessfulSyncs } from '../data/runSync';

export const useUnsyncedCount = (): number | undefined => useStored(unsyncedCount).data;
export const useUnsentEditCount = (): number => useStored(unsentEditCount).data ?? 0;
export const useFailedCount = (): number => useStored(countFailed).data ?? 0;
export const useQueueCounts = (): QueueCounts | undefined => useStored(countQueue).data;
export const useQueue = (): Paged<QueuedRecord> => usePaged(listQueue, null);
/** Null before the first successful sync. */
export const useLastSyncedAt = (): string | null | undefined => useStored(lastSyncedAt).data;
export const useSuccessfulSyncs = (): Loadable<SyncLogRow[]> => useStored(listSuccessfulSyncs);
