import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { getRoutePlan } from '../data/stops';

/** Reads the plan afresh: for a moment after a sale, the Route tab still shows that stop as pending. */
export function useNextStop(): Action<[]> {
  const { database } = useDataContext();
  const navigation = useRootNavigation();
  return useAction('Could not open the next stop', async () => {
    const { next } = await database.read(getRoutePlan);
    if (next) navigation.navigate('CustomerDetail', { customerId: next.id });
  });
}
