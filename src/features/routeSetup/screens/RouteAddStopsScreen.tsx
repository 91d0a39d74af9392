import type { ReactElement } from 'react';

import { ChipStrip } from '@/components/layout';
import { ActionButton, ChoiceChip, StatusTag } from '@/components/ui';
import { CustomerChooser } from '@/features/customers/components/CustomerChooser';
import { CustomerRow } from '@/features/customers/components/CustomerRow';
import type { ListedCustomer } from '@/features/customers/data/searchCustomers';
import { useCustomerList } from '@/features/customers/hooks/useCustomerList';
import { useAction } from '@/hooks/useAction';
import type { ScreenProps } from '@/navigation/types';
import { askToConfirm } from '@/store/feedback';

import { useStopCommands } from '../hooks/useRoutes';

export function RouteAddStopsScreen({ navigation, route: { params } }: ScreenProps<'RouteAddStops'>): ReactElement {
  const { assignRoute } = useStopCommands();
  const list = useCustomerList();
  const unroutedOnly = list.filters.routeId === null;
  const add = useAction('Could not add the stop', async ({ id, name, routeName }: ListedCustomer) => {
    const question = { title: `Move ${name}?`, message: `It will leave ${routeName}.`, confirmLabel: 'Move here' };
    if (routeName === null || (await askToConfirm(question))) await assignRoute(id, params.routeId);
  });
  return (
    <CustomerChooser
      list={list}
      filters={
        <ChipStrip>
          <ChoiceChip
            label="All customers"
            selected={!unroutedOnly}
            onPress={() => list.refine({ routeId: undefined })}
          />
          <ChoiceChip label="No route" selected={unroutedOnly} onPress={() => list.refine({ routeId: null })} />
        </ChipStrip>
      }
      onAdd={() => navigation.navigate('CustomerEdit', params)}
      footer={<ActionButton label="Done" onPress={navigation.goBack} />}
      renderItem={({ item }) => (
        <CustomerRow
          customer={item}
          trailing={
            item.routeId === params.routeId ? (
              <StatusTag label="Added" tone="success" />
            ) : (
              <ActionButton
                label={`Add ${item.name}`}
                icon="add"
                iconOnly
                variant="tinted"
                onPress={() => add.run(item)}
              />
            )
          }
        />
      )}
    />
  );
}
