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
  failure: { message: string; needsSignIn: boolean } | null;
}

export const useSyncStatus = create<SyncStatus>(() => ({ online: true, running: false, failure: null }));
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
      useSyncStatus.setState({ running: false, failure });
    });
  }, [context]);
  return { syncInBackground };
}

/** Follows the network state, and syncs at start and whenever the network returns. */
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
}

export const useUnsyncedCount = (): number => useStored(unsyncedCount).data ?? 0;
export const useSuccessfulSyncs = (): Loadable<SyncLogRow[]> => useStored(listSuccessfulSyncs);
