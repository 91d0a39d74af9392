import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { Emblem, EntryRow } from '@/components/ui';
import { HostRows } from '@/features/auth/components/HostRows';
import { useDevice } from '@/hooks/useDevice';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { SyncStatusBar } from './SyncStatusBar';

export function SyncSettings(): ReactElement | null {
  const navigation = useRootNavigation();
  const { mode } = useDevice();
  if (mode === 'sample') return null;
  return (
    <Section title="Sync">
      {mode === 'synced' ? (
        <>
          <SyncStatusBar />
          <HostRows />
        </>
      ) : (
        <EntryRow
          title="Connect to a host"
          subtitle="Share data with the office"
          leading={<Emblem icon="cloud-outline" />}
          onPress={() => navigation.navigate('ConnectHost')}
        />
      )}
    </Section>
  );
}
