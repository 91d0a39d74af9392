import { countOf, formatInstant, localDateOf } from '@route-sales/core';

import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { openDeviceFile } from '@/services/database/deviceFile';
import { pickFile, saveFile } from '@/services/files/files';
import { askToConfirm, showToast, tell } from '@/store/feedback';

import { checkBackupSize, createBackup } from '../data/backupFile';
import { type CheckedBackup, checkBackup } from '../data/checkBackup';
import { restoreBackup } from '../data/restoreBackup';

export function useSaveBackup(): Action<[]> {
  const context = useDataContext();
  return useAction('Could not save a backup', async () => {
    const name = `route-sales-backup-${localDateOf(context.now())}.json`;
    const contents = await createBackup(context);
    if (await saveFile({ name, mimeType: 'application/json', contents })) showToast('Backup saved');
  });
}

function confirmRestore({ companyName, createdAt, counts }: CheckedBackup): Promise<boolean> {
  const holds = `${countOf(counts.customers, 'customer')}, ${countOf(counts.items, 'item')} and ${countOf(counts.documents, 'document')}`;
  return askToConfirm({
    title: 'Restore this backup?',
    message: `${companyName}, saved ${formatInstant(createdAt)}, with ${holds}.\n\nIt replaces everything on this device.`,
    confirmLabel: 'Replace and restore',
    destructive: true,
  });
}

export function useRestoreBackup(): Action<[]> {
  const context = useDataContext();
  return useAction('Could not restore', async () => {
    const file = await pickFile();
    if (!file) return;
    checkBackupSize(file.size);
    const backup = await checkBackup(await file.bytes(), () => openDeviceFile(':memory:'));
    if (!(await confirmRestore(backup))) return;
    await restoreBackup(context, backup);
    void tell(
      'Backup restored',
      'If another device made this backup and went on selling, raise the next document numbers in Settings before you sell.',
    );
  });
}
