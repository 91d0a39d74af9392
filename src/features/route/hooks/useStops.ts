import { textField } from '@route-sales/core';
import { z } from 'zod';

import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { type Loadable, useStored } from '@/hooks/useStored';

import { type CustomerStanding, getCustomerStanding } from '../data/customerStanding';
import { type RoutePlan, getRoutePlan, markStop } from '../data/stops';

export function useRoutePlan(): Loadable<RoutePlan> {
  return useStored(getRoutePlan);
}

export function useCustomerStanding(customerId: string): Loadable<CustomerStanding | null> {
  return useStored(getCustomerStanding, customerId);
}

export function useMarkStop(customerId: string): Action<['visited' | 'pending']> {
  const context = useDataContext();
  return useAction('Could not change the stop', (status) => markStop(context, customerId, status));
}

const skipSchema = z.object({ reason: textField('note') });
type Skip = z.infer<typeof skipSchema>;

export function useSkipForm(customerId: string, onSkipped: () => void): EntryForm<Skip, Skip> {
  const context = useDataContext();
  return useEntryForm(skipSchema, { reason: '' }, ({ reason }) =>
    markStop(context, customerId, 'skipped', reason).then(onSkipped),
  );
}
