import { NewerDatabaseError } from '@route-sales/sql';
import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';

import { BrandPage } from '@/components/layout';
import { ActionButton, Notice } from '@/components/ui';
import { describeError } from '@/services/errors/describeError';
import { StorageUnavailableError } from '@/services/errors/StorageUnavailableError';

export function StartupFailureScreen({ failure }: { failure: unknown }): ReactElement {
  return (
    <BrandPage tagline="The app could not start.">
      {failure instanceof StorageUnavailableError ? (
        <Notice tone="warning" title={failure.title} message={failure.message} />
      ) : (
        <Notice
          tone="danger"
          message={failure instanceof NewerDatabaseError ? failure.message : describeError(failure)}
        />
      )}
      <ActionButton label="Try again" icon="refresh-outline" onPress={reloadAppAsync} />
    </BrandPage>
  );
}
