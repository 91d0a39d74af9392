import { localDateOf } from '@route-sales/core';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useDataContext } from './useDataContext';

/** The local date, read again whenever the app comes back into view, since it may have slept overnight. */
export function useToday(): string {
  const context = useDataContext();
  const [, setWakings] = useState(0);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => setWakings((count) => count + 1));
    return () => subscription.remove();
  }, []);
  return localDateOf(context.now());
}
