import type { Route } from '@route-sales/core';
import { type ReactElement, memo, useMemo } from 'react';

import { ChipStrip } from '@/components/layout';
import { ChoiceChip, PickChip, type PickOption } from '@/components/ui';

import type { CustomerSearch, CustomerSort } from '../data/searchCustomers';
import type { CustomerList } from '../hooks/useCustomerList';

const SORTS: PickOption<CustomerSort>[] = [
  { value: 'name', label: 'Name' },
  { value: 'stop', label: 'Stop order' },
  { value: 'balance', label: 'Balance' },
];

const ANY_ROUTE = { value: 'any', label: 'All routes' };
const NO_ROUTE = { value: 'none', label: 'No route' };

interface CustomerFiltersProps extends Omit<CustomerSearch, 'text'>, Pick<CustomerList, 'refine'> {
  routes: Route[] | undefined;
}

export const CustomerFilters = memo(function CustomerFilters(props: CustomerFiltersProps): ReactElement {
  const { sort = 'name', routeId, hasBalance = false, inactive = false, routes, refine } = props;
  const routeOptions = useMemo(() => {
    const options = (routes ?? []).map(({ id, name }) => ({ value: id, label: name }));
    if (routeId && !options.some(({ value }) => value === routeId))
      options.push({ value: routeId, label: 'Deleted route' });
    return [ANY_ROUTE, ...options, NO_ROUTE];
  }, [routes, routeId]);
  function chooseRoute(value: string): void {
    if (value === ANY_ROUTE.value) refine({ routeId: undefined });
    else refine({ routeId: value === NO_ROUTE.value ? null : value });
  }
  return (
    <ChipStrip>
      <PickChip
        label="Sort by"
        icon="swap-vertical"
        options={SORTS}
        value={sort}
        onChange={(by) => refine({ sort: by })}
      />
      <PickChip
        label="Filter by route"
        options={routeOptions}
        value={routeId === undefined ? ANY_ROUTE.value : (routeId ?? NO_ROUTE.value)}
        selected={routeId !== undefined}
        onChange={chooseRoute}
      />
      <ChoiceChip
        role="checkbox"
        label="Has balance"
        selected={hasBalance}
        onPress={() => refine({ hasBalance: !hasBalance })}
      />
      <ChoiceChip
        role="checkbox"
        label="Inactive"
        selected={inactive}
        onPress={() => refine({ inactive: !inactive })}
      />
    </ChipStrip>
  );
});
