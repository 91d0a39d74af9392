import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';

export function SettingsScreen(): ReactElement {
  return (
    <Page>
      <Section title="Settings" />
    </Page>
  );
}
