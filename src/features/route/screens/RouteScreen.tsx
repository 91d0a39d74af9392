import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';

export function RouteScreen(): ReactElement {
  return (
    <Page>
      <Section title="Route" />
    </Page>
  );
}
