import { type OfficeDocument, documentTitle, formatCents } from '@route-sales/core';
import type { ReactElement } from 'react';

import { Page, Section } from '@/components/layout';
import { EntryRow, Loaded, StatusTag, Typography } from '@/components/ui';
import { DayHeading } from '@/features/reports/components/DayHeading';
import { DayTotalsPanels } from '@/features/reports/components/DayTotalsPanels';
import { SettlementPanel } from '@/features/settlement/components/SettlementPanel';
import type { ScreenProps } from '@/navigation/types';

import { PagedRows } from '../components/PagedRows';
import { documentList, useOfficeDay } from '../hooks/useOffice';

function DocumentTags({ status, unpaidCents, overridden }: OfficeDocument): ReactElement {
  if (status === 'voided') return <StatusTag label="Void" tone="danger" />;
  return (
    <>
      {unpaidCents > 0 && <StatusTag label={`${formatCents(unpaidCents)} unpaid`} tone="warning" />}
      {overridden && <StatusTag label="Override" tone="info" />}
    </>
  );
}

export function OfficeDayScreen({ route, navigation }: ScreenProps<'OfficeDay'>): ReactElement {
  const { routeDayId } = route.params;
  const day = useOfficeDay(routeDayId);
  return (
    <Page>
      <Loaded from={day}>
        {({ localDate, status, routeName, driver, openingCashCents, settlement, totals }) => (
          <>
            <DayHeading localDate={localDate} status={status} routeName={routeName} />
            {driver && <Typography variant="caption">Driven by {driver}</Typography>}
            {settlement && <SettlementPanel openingCashCents={openingCashCents} settlement={settlement} />}
            <DayTotalsPanels totals={totals} />
            <Section title="Documents">
              <PagedRows
                list={documentList(routeDayId)}
                onRefresh={day.reload}
                emptyTitle="No documents"
                emptyMessage="None has synced for this day."
              >
                {(document) => (
                  <EntryRow
                    key={document.id}
                    variant="grouped"
                    title={documentTitle(document)}
                    subtitle={document.customerName}
                    value={formatCents(document.totalCents)}
                    status={<DocumentTags {...document} />}
                    onPress={() => navigation.navigate('OfficeDocument', { documentId: document.id })}
                  />
                )}
              </PagedRows>
            </Section>
          </>
        )}
      </Loaded>
    </Page>
  );
}
