import { formatCents, paymentTitle } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Section } from '@/components/layout';
import { EntryRow, Loaded, Panel } from '@/components/ui';

import { useChecks } from '../hooks/useDayReport';

export function CheckList({ routeDayId }: { routeDayId: string }): ReactElement {
  return (
    <Loaded from={useChecks(routeDayId)}>
      {(checks) =>
        checks.length > 0 && (
          <Section title="Checks">
            <Panel variant="rows">
              {checks.map((check) => (
                <EntryRow
                  key={check.id}
                  variant="grouped"
                  title={paymentTitle(check)}
                  subtitle={check.customerName}
                  value={formatCents(check.amountCents)}
                />
              ))}
            </Panel>
          </Section>
        )
      }
    </Loaded>
  );
}
