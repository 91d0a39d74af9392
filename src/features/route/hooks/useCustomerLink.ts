import { useCallback } from 'react';

import { useDataContext } from '@/hooks/useDataContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { readAhead } from '@/services/database/readAhead';

import { getCustomerStanding } from '../data/customerStanding';

export interface CustomerLink {
  onPressIn: () => void;
  onPress: () => void;
}

/** Gives the props of a row that opens a customer, who is read while the finger is still down. */
export function useCustomerLink(): (customerId: string) => CustomerLink {
  const { database } = useDataContext();
  const navigation = useRootNavigation();
  return useCallback(
    (customerId) => ({
      onPressIn: () => void readAhead(database, getCustomerStanding, customerId),
      onPress: () => navigation.navigate('CustomerDetail', { customerId }),
    }),
    [database, navigation],
  );
}
