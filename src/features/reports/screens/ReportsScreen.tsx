import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';

export function ReportsScreen(): ReactElement {
  return (
    <Page>
      <Section title="Reports" />
    </Page>
  );
}
