import { format, parseISO } from 'date-fns';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CardList, Page, Row } from '@/components/layout';
import { ActionButton, BlankState, Loaded, Notice } from '@/components/ui';
import { PendingCards } from '@/features/payments/components/PendingCards';
import { DayFigures } from '@/features/reports/components/DayFigures';
import { SyncStatusBar } from '@/features/sync/components/SyncStatusBar';
import { useToday } from '@/hooks/useToday';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { DayCard } from '../components/DayCard';
import { StopEntry } from '../components/StopEntry';
import type { RoutePlan } from '../data/stops';
import { useCustomerLink } from '../hooks/useCustomerLink';
import { useNextStop } from '../hooks/useNextStop';
import { useRoutePlan } from '../hooks/useStops';

function NoStops({ route }: Pick<RoutePlan, 'route'>): ReactElement {
  const navigation = useRootNavigation();
  return (
    <BlankState
      icon="navigate-outline"
      title="No stops today"
      message="Customers on this route show here, in stop order."
    >
      <ActionButton
        label="Add customer"
        variant="tinted"
        onPress={() => navigation.navigate('CustomerEdit', { routeId: route?.id })}
      />
      <ActionButton
        label="Import customers"
        variant="plain"
        onPress={() => navigation.navigate('Import', { kind: 'customers' })}
      />
    </BlankState>
  );
}

function DayActions({ plan, leftOpen }: { plan: RoutePlan; leftOpen: boolean }): ReactElement {
  const navigation = useRootNavigation();
  const nextStop = useNextStop();
  const { day } = plan;
  if (!day) return <ActionButton label="Start day" icon="play" onPress={() => navigation.navigate('StartDay')} />;
  const next = leftOpen ? undefined : plan.next;
  return (
    <Row>
      <ActionButton
        label="Settle day"
        variant={next ? 'secondary' : 'primary'}
        grow
        onPress={() => navigation.navigate('Settlement', { routeDayId: day.id })}
      />
      {next && <ActionButton label="Next stop" grow onPress={nextStop.run} />}
    </Row>
  );
}

function RoutePage({ plan }: { plan: RoutePlan }): ReactElement {
  const linkTo = useCustomerLink();
  const today = useToday();
  const { day, route, stops } = plan;
  const leftOpen = day !== null && day.localDate < today;
  return (
    <Page list footer={<DayActions {...{ plan, leftOpen }} />}>
      <CardList
        data={stops}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <StopEntry stop={item} {...linkTo(item.id)} />}
        ListHeaderComponent={
          <>
            {leftOpen && (
              <Notice
                tone="warning"
                title={`${format(parseISO(day.localDate), 'EEEE, MMM d')} is still open`}
                message="Settle it to start today. Until then, new sales count towards it."
              />
            )}
            <SyncStatusBar />
            <PendingCards />
            <DayCard {...{ plan, today }} />
            {day && (
              <View style={styles.figures}>
                <DayFigures routeDayId={day.id} />
              </View>
            )}
          </>
        }
        ListEmptyComponent={<NoStops route={route} />}
      />
    </Page>
  );
}

export function RouteScreen(): ReactElement {
  return <Loaded from={useRoutePlan()}>{(plan) => <RoutePage plan={plan} />}</Loaded>;
}

// The figures load after the stops. Their room is kept, so that they do not move a stop from under the thumb.
const styles = StyleSheet.create({ figures: { minHeight: 72 } });
