import { type ReactElement, useState } from 'react';

import { Page, Section } from '@/components/layout';
import { BlankState, Emblem, EntryRow, Loaded, Panel } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { CheckList } from '../components/CheckList';
import { DayPicker } from '../components/DayPicker';
import { DayStatusTag } from '../components/DayStatusTag';
import { DayTotalsPanels } from '../components/DayTotalsPanels';
import { useDayReport, useDays } from '../hooks/useDayReport';

function DaySections({ routeDayId }: { routeDayId: string }): ReactElement {
  const navigation = useRootNavigation();
  return (
    <Loaded from={useDayReport(routeDayId)}>
      {({ day, totals }) => (
        <>
          <EntryRow
            title={day.settlement ? 'Settlement' : 'Settle this day'}
            leading={<Emblem icon="calculator-outline" />}
            status={<DayStatusTag settlement={day.settlement} />}
            onPress={() => navigation.navigate('Settlement', { routeDayId })}
          />
          <DayTotalsPanels totals={totals} />
          <CheckList routeDayId={routeDayId} />
        </>
      )}
    </Loaded>
  );
}

export function ReportsScreen(): ReactElement {
  const navigation = useRootNavigation();
  const { mode, user } = useDevice();
  // A choice lasts until another day starts, which is then the one to show.
  const [choice, setChoice] = useState<{ id: string; amongDays: number }>();
  return (
    <Page>
      {mode === 'synced' && user?.role === 'admin' && (
        <EntryRow
          title="Office view"
          subtitle="Every route's days, exceptions and devices"
          leading={<Emblem icon="business-outline" />}
          onPress={() => navigation.navigate('Office')}
        />
      )}
      <Loaded from={useDays()}>
        {(days) => {
          const shownId = choice?.amongDays === days.length ? choice.id : days[0]?.id;
          if (!shownId) {
            const message = 'Start the day on the Route tab. Its sales and collections will show here.';
            return <BlankState icon="bar-chart-outline" title="No route days yet" message={message} />;
          }
          return (
            <>
              <DayPicker days={days} chosenId={shownId} onChoose={(id) => setChoice({ id, amongDays: days.length })} />
              <DaySections routeDayId={shownId} />
            </>
          );
        }}
      </Loaded>
      <Section title="Sync">
        <Panel variant="rows">
          <EntryRow
            variant="grouped"
            title="Successful syncs"
            leading={<Emblem icon="cloud-done-outline" />}
            onPress={() => navigation.navigate('SyncLog')}
          />
        </Panel>
      </Section>
    </Page>
  );
}
