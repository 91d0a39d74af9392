import { NewerDatabaseError } from '@route-sales/sql';
import type { ReactElement } from 'react';

import { BrandPage } from '@/components/layout';
import { Notice } from '@/components/ui';
import { describeError } from '@/services/errors/describeError';

export function StartupFailureScreen({ failure }: { failure: unknown }): ReactElement {
  return (
    <BrandPage tagline="The app could not start.">
      <Notice
        tone="danger"
        message={failure instanceof NewerDatabaseError ? failure.message : describeError(failure)}
      />
    </BrandPage>
  );
}
