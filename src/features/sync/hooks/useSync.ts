import { addEventListener, configure } from '@react-native-community/netinfo';
import { Mutex } from 'async-mutex';
import { useCallback, useEffect } from 'react';
import { create } from 'zustand';

import { getDevice } from '@/features/records/data/device';
import { unsyncedCount } from '@/features/records/data/outbox';
import { useDataContext } from '@/hooks/useDataContext';
import { useDevice } from '@/hooks/useDevice';
import { type Loadable, useStored } from '@/hooks/useStored';
import { HostError } from '@/services/api/host';
import { httpHost } from '@/services/api/httpHost';
import type { SyncLogRow } from '@/services/database/tables';
import { describeError } from '@/services/errors/describeError';
import { secrets } from '@/services/secrets/secrets';

import { listSuccessfulSyncs, runSync } from '../data/runSync';

interface SyncStatus {
  online: boolean;
  running: boolean;
  failuresInRow: number;
  failure: { message: string; needsSignIn: boolean } | null;
}

export const useSyncStatus = create<SyncStatus>(() => ({
  online: true,
  running: false,
  failuresInRow: 0,
  failure: null,
}));
const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 900_000;
const oneAtATime = new Mutex();

// The default probe would call a third party.
configure({ reachabilityShouldRun: () => false });

/** A sync always tries, whatever the network state claims: a cable link counts as offline. */
export function useSync(): { syncInBackground: () => void } {
  const context = useDataContext();
  const syncInBackground = useCallback(() => {
    void oneAtATime.runExclusive(async () => {
      const { mode, hostUrl } = await context.database.read(getDevice);
      if (mode !== 'synced' || !hostUrl) return;
      useSyncStatus.setState({ running: true, failure: null });
      const failure = await runSync({ ...context, host: httpHost(hostUrl), secrets }).then(
        () => null,
        (error: unknown) => ({
          message: describeError(error),
          needsSignIn: error instanceof HostError && error.code === 'signed_out',
        }),
      );
      useSyncStatus.setState(({ failuresInRow }) => ({
        running: false,
        failure,
        failuresInRow: failure ? failuresInRow + 1 : 0,
      }));
    });
  }, [context]);
  return { syncInBackground };
}

/** Follows the network state, and syncs at start, when the network returns, and ever later after a failure. */
export function useAutomaticSync(): void {
  const { syncInBackground } = useSync();
  const { mode } = useDevice();
  useEffect(() => {
    syncInBackground();
    return addEventListener(({ isConnected }) => {
      const online = isConnected !== false;
      if (online && !useSyncStatus.getState().online) syncInBackground();
      useSyncStatus.setState({ online });
    });
  }, [mode, syncInBackground]);

  const failures = useSyncStatus((status) => status.failuresInRow);
  useEffect(() => {
    if (failures === 0) return;
    const retry = setTimeout(syncInBackground, Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS));
    return () => clearTimeout(retry);
  }, [failures, syncInBackground]);
}

export const useUnsyncedCount = (): number => useStored(unsyncedCount).data ?? 0;
export const useSuccessfulSyncs = (): Loadable<SyncLogRow[]> => useStored(listSuccessfulSyncs);
