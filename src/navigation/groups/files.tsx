import type { ImportKind } from '@route-sales/core';
import type { ReactElement } from 'react';

import { BackupScreen } from '@/features/backup/screens/BackupScreen';
import { ExportScreen } from '@/features/importing/screens/ExportScreen';
import { ImportScreen } from '@/features/importing/screens/ImportScreen';
import { SampleWipeScreen } from '@/features/sample/screens/SampleWipeScreen';

import { Stack } from '../Stack';

export type FilesParams = {
  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
  Backup: undefined;
  SampleWipe: undefined;
};

export function filesScreens(): ReactElement {
  return (
    <Stack.Group>
      <Stack.Screen name="Import" component={ImportScreen} options={{ title: 'Import CSV' }} />
      <Stack.Screen name="Export" component={ExportScreen} options={{ title: 'Export CSV' }} />
      <Stack.Screen name="Backup" component={BackupScreen} options={{ title: 'Backup' }} />
      <Stack.Screen name="SampleWipe" component={SampleWipeScreen} options={{ title: 'Sample data' }} />
    </Stack.Group>
  );
}
