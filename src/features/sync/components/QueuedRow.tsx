import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EntryRow, Panel, StatusTag, Typography } from '@/components/ui';
import { space } from '@/config/tokens';
import { SYNC_TAGS } from '@/features/documents/components/documentTags';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import type { QueuedRecord } from '../data/queue';

export function QueuedRow({ record }: { record: QueuedRecord }): ReactElement {
  const navigation = useRootNavigation();
  const { kind, recordId, state, error, title, detail, amount } = record;
  return (
    <Panel variant="rows">
      <EntryRow
        variant="grouped"
        title={title}
        subtitle={detail}
        value={amount}
        status={<StatusTag {...SYNC_TAGS[state]} />}
        onPress={
          kind === 'documents' ? () => navigation.navigate('DocumentDetail', { documentId: recordId }) : undefined
        }
      />
      {/* Pending records all share the reason that the sync gave, which the screen says once. */}
      {state === 'failed' && (
        <Typography variant="caption" color="danger" style={styles.reason}>
          {error}
        </Typography>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({ reason: { paddingHorizontal: space.gap, paddingBottom: space.gap } });
