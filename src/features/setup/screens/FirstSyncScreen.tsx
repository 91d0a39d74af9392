import type { ReactElement } from 'react';

import { BrandPage } from '@/components/layout';
import { ActionButton, Typography } from '@/components/ui';
import { useSignOut } from '@/features/auth/hooks/useSignOut';
import { SyncFailureNotice } from '@/features/sync/components/SyncFailureNotice';
import { SyncNowButton } from '@/features/sync/components/SyncNowButton';
import { SyncProgressBar } from '@/features/sync/components/SyncProgressBar';
import { useSyncStatus } from '@/features/sync/hooks/syncStatus';
import { useRootNavigation } from '@/navigation/useRootNavigation';

const WORDS = {
  firstDownload: {
    title: 'Getting your company’s data',
    message:
      'Selling opens once every customer, item and price is here. A download that stops carries on where it was.',
    retry: 'Try again',
  },
  awaitCompany: {
    title: 'Waiting for the office',
    message: 'This host has no company name or tax rate yet. Ask an admin to sign in and enter them, then check again.',
    retry: 'Check again',
  },
};

/** Stands in for the tabs while a sale could not be priced or taxed correctly. */
export function FirstSyncScreen({ stage }: { stage: keyof typeof WORDS }): ReactElement {
  const navigation = useRootNavigation();
  const running = useSyncStatus((status) => status.running);
  const failure = useSyncStatus((status) => status.failure);
  const signOut = useSignOut();
  const { title, message, retry } = WORDS[stage];
  return (
    <BrandPage tagline="Nearly ready to sell.">
      <Typography role="heading" variant="title">
        {title}
      </Typography>
      <Typography color="textSoft">{message}</Typography>
      {running ? (
        <SyncProgressBar />
      ) : (
        <>
          {failure && <SyncFailureNotice failure={failure} />}
          <SyncNowButton label={retry} icon="refresh-outline" />
          <ActionButton label="Host and license" variant="plain" onPress={() => navigation.navigate('SyncHost')} />
        </>
      )}
      <ActionButton label="Sign out" variant="plain" onPress={signOut.run} />
    </BrandPage>
  );
}
