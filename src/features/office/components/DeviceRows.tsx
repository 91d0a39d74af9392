import { formatInstant } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Emblem, EntryRow, StatusTag } from '@/components/ui';

import { DEVICE_LIST } from '../hooks/useOffice';
import { PagedRows } from './PagedRows';

export function DeviceRows(): ReactElement {
  return (
    <PagedRows list={DEVICE_LIST} emptyTitle="No devices yet" emptyMessage="A device shows here once it joins.">
      {({ prefix, user, lastSyncAt, active }) => (
        <EntryRow
          key={prefix}
          variant="grouped"
          leading={<Emblem icon="phone-portrait-outline" />}
          title={user ? `${prefix} · ${user}` : prefix}
          subtitle={lastSyncAt ? `Last sync ${formatInstant(lastSyncAt)}` : 'Never synced'}
          status={active ? undefined : <StatusTag label="Revoked" tone="danger" />}
        />
      )}
    </PagedRows>
  );
}
