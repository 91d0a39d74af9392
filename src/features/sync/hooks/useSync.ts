import { useMemo } from 'react';

import { getDevice } from '@/features/records/data/device';
import { useDataContext } from '@/hooks/useDataContext';
import { httpHost } from '@/services/api/httpHost';
import type { DataContext } from '@/services/database/database';
import { secrets } from '@/services/secrets/secrets';

import { addressForSession } from '../data/chooseHost';
import { deferredHost } from '../data/deferredHost';
import { runSync } from '../data/runSync';
import { syncTurns } from '../data/syncTurns';
import { NO_FAILURE, noteFailure, useSyncStatus } from './syncStatus';

export interface SyncControl {
  /** Always tries, whatever the network state claims, and reports through `useSyncStatus`. */
  syncInBackground: () => void;
  /** The same, for a caller that waits until the sync has ended, well or not. */
  sync: () => Promise<void>;
  /** Changes the user or the host while no sync runs, and then syncs. Work that gives false changed nothing. */
  betweenSyncs: <T>(work: () => Promise<T>) => Promise<T>;
}

const turns = syncTurns();

async function syncOnce(context: DataContext, stop: AbortSignal): Promise<void> {
  try {
    const device = await context.database.read(getDevice);
    if (device.mode !== 'synced' || !device.user) return;
    useSyncStatus.setState({ running: true });
    const host = deferredHost(() => addressForSession(httpHost, device).then(httpHost), stop);
    await runSync({ ...context, host, secrets }, (progress) => useSyncStatus.setState({ progress }));
    useSyncStatus.setState(NO_FAILURE);
  } catch (error) {
    if (!stop.aborted) noteFailure(error);
  } finally {
    useSyncStatus.setState({ running: false, progress: null });
  }
}

export function useSync(): SyncControl {
  const context = useDataContext();
  return useMemo(() => {
    const sync = (): Promise<void> => turns.request((stop) => syncOnce(context, stop));
    const syncInBackground = (): void => void sync();
    async function betweenSyncs<T>(work: () => Promise<T>): Promise<T> {
      const cutShort = useSyncStatus.getState().running;
      let changed = false;
      try {
        return await turns.interrupt(async () => {
          const result = await work();
          changed = result !== false;
          if (changed) useSyncStatus.setState(NO_FAILURE);
          return result;
        });
      } finally {
        if (changed || cutShort) syncInBackground();
      }
    }
    return { sync, syncInBackground, betweenSyncs };
  }, [context]);
}
