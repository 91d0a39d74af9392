import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Emblem, EntryRow } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { SyncStatusBar } from './SyncStatusBar';

export function SyncSettings(): ReactElement | null {
  const navigation = useRootNavigation();
  const { mode, user } = useDevice();
  if (mode !== 'synced') return null;
  return (
    <Section title="Sync">
      <SyncStatusBar />
      <EntryRow
        title="Host, license and user"
        subtitle={user?.email}
        leading={<Emblem icon="cloud-outline" />}
        onPress={() => navigation.navigate('SyncHost')}
      />
    </Section>
  );
}
