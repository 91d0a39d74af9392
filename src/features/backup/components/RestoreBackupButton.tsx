import type { ReactElement } from 'react';

import { ActionButton, type ButtonVariant } from '@/components/ui';

import { useRestoreBackup } from '../hooks/useBackup';

export function RestoreBackupButton({ variant = 'plain' }: { variant?: ButtonVariant }): ReactElement {
  const { run, busy } = useRestoreBackup();
  return <ActionButton label="Restore a backup" variant={variant} busy={busy} onPress={run} />;
}
