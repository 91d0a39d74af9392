import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSyncStatus } from '@/features/sync/hooks/syncStatus';
import type { RootParams } from '@/navigation/types';

/** A sale, a count or a form in hand, which sign-in does not interrupt. */
const WORK_IN_HAND: ReadonlySet<string> = new Set<keyof RootParams>([
  'DocumentEditor',
  'Payment',
  'Handover',
  'StartDay',
  'Settlement',
  'CustomerEdit',
  'ItemEdit',
  'RouteEdit',
  'PriceLevelEdit',
  'Company',
  'Import',
]);

/** Opens the sign-in screen once the host has ended the session and nothing is in hand. */
export function useSignInPrompt(navigation: NavigationContainerRefWithCurrent<RootParams>): void {
  const due = useSyncStatus((status) => status.signInDue);
  useEffect(() => {
    if (!due) return;
    function openIfFree(): void {
      const routes = navigation.isReady() ? navigation.getRootState()?.routes : undefined;
      if (!useSyncStatus.getState().signInDue || !routes || routes.some(({ name }) => WORK_IN_HAND.has(name))) return;
      useSyncStatus.setState({ signInDue: false });
      navigation.navigate('SignIn');
    }
    openIfFree();
    return navigation.addListener('state', openIfFree);
  }, [due, navigation]);
}
