import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';

export function CustomerListScreen(): ReactElement {
  return (
    <Page>
      <Section title="Customers" />
    </Page>
  );
}
