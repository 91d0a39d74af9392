import type { ReactElement } from 'react';

import { ActionButton, Emblem, EntryRow, Panel, StatusTag } from '@/components/ui';
import { useToday } from '@/hooks/useToday';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { encryptionWarning, useHostSettings } from '../hooks/useHostSettings';
import { useSignOut } from '../hooks/useSignOut';
import { licenseStanding } from './licenseStanding';

const describeLink = (url: string): string => (encryptionWarning(url) ? `${url}\nNot encrypted` : url);

/** The host, the license and who is signed in on this device. */
export function HostRows(): ReactElement | null {
  const navigation = useRootNavigation();
  const device = useHostSettings().data;
  const today = useToday();
  const signOut = useSignOut();
  if (!device?.user || !device.hostUrl) return null;
  const { hostUrl, cableUrl, user, prefix } = device;
  const license = licenseStanding(device.licenseValidUntil, today);
  const openHost = (): void => navigation.navigate('SyncHost');
  return (
    <Panel variant="rows">
      <EntryRow
        variant="grouped"
        title="Host"
        subtitle={describeLink(hostUrl)}
        leading={<Emblem icon="cloud-outline" />}
        onPress={openHost}
      />
      {cableUrl && (
        <EntryRow
          variant="grouped"
          title="Cable"
          subtitle={describeLink(cableUrl)}
          leading={<Emblem icon="git-commit-outline" />}
          onPress={openHost}
        />
      )}
      <EntryRow
        variant="grouped"
        title="License"
        subtitle={license.text}
        leading={<Emblem icon="key-outline" />}
        status={license.tag && <StatusTag {...license.tag} />}
        onPress={openHost}
      />
      <EntryRow
        variant="grouped"
        title={user.email}
        subtitle={`${user.role === 'admin' ? 'Admin' : 'Driver'} · device prefix ${prefix}`}
        leading={<Emblem icon="person-outline" />}
      />
      <ActionButton
        label="Sign out"
        icon="log-out-outline"
        variant="plain"
        size="compact"
        busy={signOut.busy}
        onPress={signOut.run}
      />
    </Panel>
  );
}
