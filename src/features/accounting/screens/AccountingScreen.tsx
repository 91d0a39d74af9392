import type { ReactElement } from 'react';

import { Page } from '@/components/layout';
import { ActionButton, BlankState, Loaded } from '@/components/ui';

import { LinkOverview } from '../components/LinkOverview';
import { useAccounting } from '../hooks/useAccounting';

export function AccountingScreen(): ReactElement {
  const { status, actions } = useAccounting();
  return (
    <Page footer={<ActionButton label="Refresh" icon="refresh" variant="tinted" onPress={status.reload} />}>
      <Loaded from={status}>
        {({ link }) =>
          link ? (
            <LinkOverview link={link} actions={actions} />
          ) : (
            <BlankState
              icon="link-outline"
              title="No accounting system is linked"
              message="To link QuickBooks Desktop, run “route-sales quickbooks connect” on the server."
            />
          )
        }
      </Loaded>
    </Page>
  );
}
