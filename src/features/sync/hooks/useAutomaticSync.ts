import { addEventListener, configure } from '@react-native-community/netinfo';
import { useEffect } from 'react';

import { useSyncStatus } from './syncStatus';
import { useSync } from './useSync';

const FIRST_RETRY_MS = 30_000;
const LONGEST_RETRY_MS = 900_000;

// The default probe would call a third party.
configure({ reachabilityShouldRun: () => false });

/** Follows the network state, and syncs at start, when the network returns, and ever later after a failure. */
export function useAutomaticSync(): void {
  const { syncInBackground } = useSync();
  useEffect(() => {
    syncInBackground();
    let lastType: string | undefined;
    return addEventListener(({ isConnected, type }) => {
      const before = useSyncStatus.getState();
      const online = isConnected !== false;
      // Going from a weak cellular signal to the depot's WiFi or a cradle never passes through offline.
      const betterLink = before.failure !== null && lastType !== undefined && type !== lastType;
      if (online && (!before.online || betterLink)) syncInBackground();
      lastType = type;
      useSyncStatus.setState({ online });
    });
  }, [syncInBackground]);

  // Only signing in mends an ended session.
  const failures = useSyncStatus(({ failure, failuresInRow }) => (failure?.code === 'signed_out' ? 0 : failuresInRow));
  useEffect(() => {
    if (failures === 0) return;
    const retry = setTimeout(syncInBackground, Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS));
    return () => clearTimeout(retry);
  }, [failures, syncInBackground]);
}
