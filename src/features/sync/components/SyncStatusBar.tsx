import { countOf } from '@route-sales/core';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { ActionButton, Glyph, Notice, StatusTag, Typography } from '@/components/ui';
import { TOUCH_TARGET, palette, space } from '@/config/tokens';
import { useDevice } from '@/hooks/useDevice';
import { useToday } from '@/hooks/useToday';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { useSyncStatus } from '../hooks/syncStatus';
import { useFailedCount, useLastSyncedAt, useUnsentEditCount, useUnsyncedCount } from '../hooks/useQueue';
import { SyncFailureNotice } from './SyncFailureNotice';
import { SyncNowButton } from './SyncNowButton';
import { lastSyncText, progressText } from './syncText';

function NetworkTag(): ReactElement {
  const online = useSyncStatus((status) => status.online);
  return <StatusTag label={online ? 'Online' : 'Offline'} tone={online ? 'success' : 'neutral'} />;
}

/** Always one line, so that a sync never moves the stops under the driver's thumb. */
function ActivityLine(): ReactElement {
  const lastSync = lastSyncText(useLastSyncedAt(), useToday());
  // The unsynced count leaves these out, so a new price would otherwise seem to have reached the drivers.
  const edits = useUnsentEditCount();
  const activity = useSyncStatus(({ running, progress, failure }) => {
    if (running) return progressText(progress);
    return failure?.code === 'unreachable' ? 'Host out of reach' : null;
  });
  return (
    <Row style={styles.line}>
      <Typography variant="caption" numberOfLines={1} style={styles.activity}>
        {activity ?? (edits > 0 ? `${countOf(edits, 'edit')} to send` : lastSync)}
      </Typography>
      <Glyph name="chevron-forward" size={14} color={palette.textSoft} />
    </Row>
  );
}

function HostStatus(): ReactElement {
  const navigation = useRootNavigation();
  const failure = useSyncStatus((status) => status.failure);
  const [unsynced, failed] = [useUnsyncedCount(), useFailedCount()];
  const openQueue = (): void => navigation.navigate('SyncQueue');
  return (
    <>
      <Row>
        <Pressable role="button" onPress={openQueue} style={({ pressed }) => [styles.facts, pressed && styles.pressed]}>
          <Row wrap style={styles.line}>
            <NetworkTag />
            {unsynced !== undefined && (
              <StatusTag
                label={`${unsynced.toLocaleString('en-US')} unsynced`}
                tone={unsynced ? 'warning' : 'success'}
              />
            )}
          </Row>
          <ActivityLine />
        </Pressable>
        <SyncNowButton variant="secondary" size="compact" />
      </Row>
      {/* Being out of reach is a normal part of the day, and gets no more than the line above. */}
      {failure && failure.code !== 'unreachable' && <SyncFailureNotice failure={failure} />}
      {failed > 0 && (
        <Notice tone="danger" title={`The host rejected ${countOf(failed, 'record')}`}>
          <ActionButton label="See why" variant="secondary" size="compact" onPress={openQueue} />
        </Notice>
      )}
    </>
  );
}

export function SyncStatusBar(): ReactElement {
  const { mode } = useDevice();
  if (mode === 'synced') return <HostStatus />;
  return (
    <Row>
      <NetworkTag />
      <Typography variant="caption" style={styles.activity}>
        {mode === 'sample' ? 'Sample data never syncs' : 'Standalone: nothing to sync'}
      </Typography>
    </Row>
  );
}

const styles = StyleSheet.create({
  facts: { flex: 1, justifyContent: 'center', gap: space.xs, minHeight: TOUCH_TARGET },
  line: { gap: space.xs },
  activity: { flexShrink: 1 },
  pressed: { opacity: 0.7 },
});
