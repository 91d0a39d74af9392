import type { ReactElement } from 'react';

import { Row } from '@/components/layout';
import { ActionButton, Notice, StatusTag } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useSync, useSyncStatus, useUnsyncedCount } from '../hooks/useSync';

export function SyncStatusBar(): ReactElement | null {
  const { online, running, failure } = useSyncStatus();
  const { syncInBackground } = useSync();
  const unsynced = useUnsyncedCount();
  const navigation = useRootNavigation();
  if (useDevice().mode !== 'synced') return null;
  return (
    <>
      <Row spread wrap>
        <StatusTag label={online ? 'Online' : 'Offline'} tone={online ? 'success' : 'neutral'} />
        <StatusTag label={`${unsynced} unsynced`} tone={unsynced > 0 ? 'warning' : 'success'} />
        <ActionButton label="Sync now" variant="secondary" size="compact" busy={running} onPress={syncInBackground} />
      </Row>
      {failure && (
        <Notice tone="warning" title={failure.message} message="Your work is saved on this device.">
          {failure.needsSignIn && <ActionButton label="Sign in" onPress={() => navigation.navigate('SyncHost')} />}
        </Notice>
      )}
    </>
  );
}
