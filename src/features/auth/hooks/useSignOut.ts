import { countOf } from '@route-sales/core';
import { z } from 'zod';

import { getDevice } from '@/features/records/data/device';
import { unsyncedCount } from '@/features/records/data/outbox';
import { addressForSession } from '@/features/sync/data/chooseHost';
import { useSyncStatus } from '@/features/sync/hooks/syncStatus';
import { useSync } from '@/features/sync/hooks/useSync';
import { type Action, useAction } from '@/hooks/useAction';
import { callHost } from '@/services/api/httpHost';
import { askToConfirm } from '@/store/feedback';

import type { HostContext } from '../data/changeHost';
import { adminEditCount } from '../data/membership';
import { signOut } from '../data/signOut';
import { useHostContext } from './useHostContext';

function askToSignOut(unsynced: number, adminEdits: number): Promise<boolean> {
  const { online, failure } = useSyncStatus.getState();
  const kept =
    unsynced > 0
      ? `Nothing is deleted: ${countOf(unsynced, 'unsynced transaction')} will go up when someone signs in.`
      : 'Nothing is deleted from this device.';
  const atRisk =
    adminEdits > 0 &&
    `${countOf(adminEdits, 'edit')} could not be sent. If a driver signs in next, admin-only edits will be undone.`;
  const wayBack =
    !online || failure?.code === 'unreachable'
      ? 'The host is out of reach now, and nobody can sign in or sell until it is back.'
      : 'Signing in again needs a link to the host.';
  return askToConfirm({
    title: 'Sign out?',
    message: `${atRisk || kept} ${wayBack}`,
    confirmLabel: 'Sign out',
    destructive: true,
  });
}

async function endAtHost({ database, connect }: HostContext, token: string): Promise<void> {
  const url = await addressForSession(connect, await database.read(getDevice));
  await callHost(`${url}/auth/logout`, z.unknown(), { token }, {});
}

export function useSignOut(): Action<[]> {
  const context = useHostContext();
  const { sync, betweenSyncs } = useSync();
  return useAction('Could not sign out', async () => {
    const { database } = context;
    if ((await database.read(adminEditCount)) > 0) await sync();
    if (!(await askToSignOut(await database.read(unsyncedCount), await database.read(adminEditCount)))) return;
    const token = await betweenSyncs(() => signOut(context));
    // If the host is out of reach, the session lapses there in time, and no copy of its token is left to use.
    if (token) endAtHost(context, token).catch(() => undefined);
  });
}
