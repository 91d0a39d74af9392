import { type ReviewList, formatInstant } from '@route-sales/core';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EntryRow, Typography } from '@/components/ui';
import { space } from '@/config/tokens';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { reviewList } from '../hooks/useOffice';
import { PagedRows } from './PagedRows';

const WHEN_EMPTY: Record<ReviewList, { emptyTitle: string; emptyMessage: string }> = {
  flagged: {
    emptyTitle: 'Nothing flagged',
    emptyMessage: 'A sale that the server accepted but doubts, such as one over a credit limit, shows here.',
  },
  quarantined: {
    emptyTitle: 'Nothing in quarantine',
    emptyMessage: 'A record that the server had to reject waits here.',
  },
  overrides: { emptyTitle: 'No price overrides', emptyMessage: 'A sale at a price that a driver typed shows here.' },
  voids: { emptyTitle: 'No voids', emptyMessage: 'A voided document or payment shows here.' },
};

export function ReviewRows({ list }: { list: ReviewList }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <PagedRows list={reviewList(list)} {...WHEN_EMPTY[list]}>
      {({ key, title, detail, at, documentId }) => (
        <View key={key}>
          <EntryRow
            variant="grouped"
            title={title}
            subtitle={formatInstant(at)}
            onPress={documentId ? () => navigation.navigate('OfficeDocument', { documentId }) : undefined}
          />
          {/* A row's subtitle is cut after a few lines, and a reason must be read to its end. */}
          <Typography style={styles.detail}>{detail}</Typography>
        </View>
      )}
    </PagedRows>
  );
}

const styles = StyleSheet.create({ detail: { paddingHorizontal: space.gap, paddingBottom: space.gap } });
