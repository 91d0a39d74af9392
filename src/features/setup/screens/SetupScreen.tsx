import { type ReactElement, useState } from 'react';

import { BrandPage } from '@/components/layout';
import { ActionButton, Emblem, EntryRow, Typography } from '@/components/ui';
import { SignInForm } from '@/features/auth/components/SignInForm';
import { RestoreBackupButton } from '@/features/backup/components/RestoreBackupButton';
import { useLoadSample } from '@/features/sample/hooks/useLoadSample';

import { StandaloneForm } from '../components/StandaloneForm';

export function SetupScreen(): ReactElement {
  const [choice, setChoice] = useState<'standalone' | 'synced' | null>(null);
  const sample = useLoadSample();
  return (
    <BrandPage tagline="Sell, invoice and settle, with or without a signal.">
      {choice === null ? (
        <>
          <Typography variant="title">How will you work?</Typography>
          <EntryRow
            title="Standalone"
            subtitle="Everything stays on this device."
            leading={<Emblem icon="phone-portrait-outline" />}
            onPress={() => setChoice('standalone')}
          />
          <EntryRow
            title="Synced"
            subtitle="Sales go to your company’s server."
            leading={<Emblem icon="cloud-outline" />}
            onPress={() => setChoice('synced')}
          />
          <EntryRow
            title="Try sample data"
            subtitle={sample.busy ? 'Opening the sample company…' : 'Practice on a sample company and route.'}
            leading={<Emblem icon="flask-outline" />}
            onPress={() => sample.run()}
          />
          <RestoreBackupButton />
        </>
      ) : (
        <>
          {choice === 'synced' ? <SignInForm device={null} /> : <StandaloneForm />}
          <ActionButton label="Back" variant="plain" onPress={() => setChoice(null)} />
        </>
      )}
    </BrandPage>
  );
}
