import { ADMIN_ONLY } from '@route-sales/core';
import { type ReactElement, useState } from 'react';

import { Page, PagedList, Row } from '@/components/layout';
import { ActionButton, BlankState, Emblem, EntryRow, Notice, Typography } from '@/components/ui';
import { oneLineAddress } from '@/features/customers/components/CustomerRow';
import type { ListedCustomer } from '@/features/customers/data/searchCustomers';
import { useCustomerList } from '@/features/customers/hooks/useCustomerList';
import { useMayCreate, useRecord } from '@/features/records/hooks/useRecord';
import type { ScreenProps } from '@/navigation/types';

import { StopSheet } from '../components/StopSheet';

export function RouteStopsScreen({ navigation, route: { params } }: ScreenProps<'RouteStops'>): ReactElement {
  const route = useRecord('routes', params.routeId).data;
  const { rows } = useCustomerList({ routeId: params.routeId, sort: 'stop' });
  const editable = useMayCreate('routes');
  const [moving, setMoving] = useState<{ customer: ListedCustomer; position: number } | null>(null);
  const footer = editable ? (
    <Row>
      <ActionButton
        grow
        label="Edit route"
        variant="secondary"
        onPress={() => navigation.navigate('RouteEdit', params)}
      />
      <ActionButton grow label="Add stops" onPress={() => navigation.navigate('RouteAddStops', params)} />
    </Row>
  ) : (
    <Notice message={`${ADMIN_ONLY}.`} />
  );
  return (
    <Page list footer={footer}>
      <PagedList
        from={rows}
        ListHeaderComponent={
          <>
            <Typography variant="title">{route?.name}</Typography>
            {editable && Boolean(rows.data?.length) && (
              <Typography variant="caption">Tap a stop to move it.</Typography>
            )}
          </>
        }
        empty={
          <BlankState icon="flag-outline" title="No stops yet" message="Add customers in the order of the visits." />
        }
        renderItem={({ item, index }) => (
          <EntryRow
            leading={<Emblem text={String(index + 1)} />}
            title={item.name}
            subtitle={oneLineAddress(item.address)}
            onPress={editable ? () => setMoving({ customer: item, position: index + 1 }) : undefined}
          />
        )}
      />
      {moving && <StopSheet {...moving} onClose={() => setMoving(null)} />}
    </Page>
  );
}
