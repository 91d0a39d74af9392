import type { ReactElement } from 'react';

import { Page } from '@/components/layout';
import { Notice } from '@/components/ui';

import { SignInForm } from '../components/SignInForm';
import { useBackToStart } from '../hooks/useBackToStart';

export function ConnectHostScreen(): ReactElement {
  return (
    <Page>
      <Notice
        title="Sign in as an admin"
        message="The customers, items and sales on this device go up to the host, and the host’s come down. There is no way back to standalone."
      />
      <SignInForm device={null} submitLabel="Connect" onSignedIn={useBackToStart()} />
    </Page>
  );
}
