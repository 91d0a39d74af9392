import type { ReactElement } from 'react';

import { Page, Row } from '@/components/layout';
import { ActionButton, Loaded } from '@/components/ui';
import { CheckList } from '@/features/reports/components/CheckList';
import { DayHeading } from '@/features/reports/components/DayHeading';
import { useDayReport } from '@/features/reports/hooks/useDayReport';
import type { ScreenProps } from '@/navigation/types';

import { CountPage } from '../components/CountPage';
import { SettlementPanel } from '../components/SettlementPanel';

export function SettlementScreen({ route, navigation }: ScreenProps<'Settlement'>): ReactElement {
  const { routeDayId } = route.params;
  const openSlip = (): void => navigation.navigate('Handover', { kind: 'settlement', id: routeDayId });
  return (
    <Loaded from={useDayReport(routeDayId)}>
      {(report) => {
        const { localDate, status, openingCashCents, settlement } = report.day;
        const heading = <DayHeading localDate={localDate} status={status} routeName={report.routeName} />;
        if (!settlement) return <CountPage report={report} heading={heading} />;
        return (
          <Page
            footer={
              <Row>
                <ActionButton label="Print slip" variant="secondary" grow onPress={openSlip} />
                <ActionButton label="Done" grow onPress={() => navigation.goBack()} />
              </Row>
            }
          >
            {heading}
            <SettlementPanel openingCashCents={openingCashCents} settlement={settlement} />
            <CheckList routeDayId={routeDayId} />
          </Page>
        );
      }}
    </Loaded>
  );
}
