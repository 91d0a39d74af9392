import { type UnpostedRecord, formatCents, formatDate } from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Row } from '@/components/layout';
import { ActionButton, Notice, Panel, Typography } from '@/components/ui';

interface UnpostedCardProps {
  record: UnpostedRecord;
  systemName: string;
  /** Given for a held record only. */
  onRetry?: () => void;
  onMarkEntered: () => void;
}

export function UnpostedCard({ record, systemName, onRetry, onMarkEntered }: UnpostedCardProps): ReactElement {
  const { kind, title, customerName, date, cents, problem } = record;
  return (
    <Panel>
      <Row spread>
        <Typography variant="strong" style={styles.title}>
          {title}
        </Typography>
        {cents !== null && (
          <Typography variant="strong" amount>
            {formatCents(cents)}
          </Typography>
        )}
      </Row>
      {date && <Typography variant="caption">{`${formatDate(date)} · ${customerName}`}</Typography>}
      {problem && <Notice tone={onRetry ? 'warning' : 'neutral'} message={problem} />}
      <Row wrap>
        {onRetry && (
          <ActionButton
            label="Retry"
            accessibleName={`Retry ${title}`}
            variant="tinted"
            size="compact"
            onPress={onRetry}
          />
        )}
        {(kind === 'documents' || kind === 'payments') && (
          <ActionButton
            label={`Already in ${systemName}`}
            accessibleName={`Already in ${systemName}: ${title}`}
            variant="plain"
            size="compact"
            onPress={onMarkEntered}
          />
        )}
      </Row>
    </Panel>
  );
}

const styles = StyleSheet.create({ title: { flexShrink: 1 } });
