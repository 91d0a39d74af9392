import type { ReactElement } from 'react';

import { ActionButton, type ActionLook } from '@/components/ui';

import { useRestoreBackup } from '../hooks/useBackup';

export function RestoreBackupButton({ variant = 'plain' }: { variant?: ActionLook }): ReactElement {
  const { run, busy } = useRestoreBackup();
  return <ActionButton label="Restore a backup" variant={variant} busy={busy} onPress={run} />;
}
