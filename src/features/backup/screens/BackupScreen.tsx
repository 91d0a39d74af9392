import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';
import { ActionButton, Notice, Panel, Typography } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';

import { RestoreBackupButton } from '../components/RestoreBackupButton';
import { useSaveBackup } from '../hooks/useBackup';

export function BackupScreen(): ReactElement {
  const { mode } = useDevice();
  const save = useSaveBackup();
  if (mode !== 'standalone') {
    const message =
      mode === 'synced'
        ? 'This device’s records are kept on the sync host. Back that up instead.'
        : 'Wipe the sample data and choose Standalone first.';
    return (
      <Page>
        <Notice title="Backups are for standalone mode" message={message} />
      </Page>
    );
  }
  return (
    <Page footer={<ActionButton label="Save a backup" icon="download-outline" busy={save.busy} onPress={save.run} />}>
      <Section title="Back up">
        <Panel>
          <Typography>
            This device holds the only copy of your records. A backup puts all of them, with your settings and logo, in
            one file.
          </Typography>
          <Typography variant="caption">
            The file has no password. Keep it somewhere private, off this device.
          </Typography>
        </Panel>
      </Section>
      <Section title="Restore">
        <Panel>
          <Typography>Restoring replaces everything here. The file is checked and you are asked first.</Typography>
          <RestoreBackupButton variant="secondary" />
        </Panel>
      </Section>
    </Page>
  );
}
