import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';

export function ItemListScreen(): ReactElement {
  return (
    <Page>
      <Section title="Items" />
    </Page>
  );
}
