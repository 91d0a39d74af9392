import { useCallback } from 'react';

import { useDataContext } from '@/hooks/useDataContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { findOpenDay } from '../data/openDay';

let waiting: ((started: boolean) => void) | null = null;

/** Called by the Start day screen as it closes, to let the action that needed a day go on or stop. */
export function answerDayPrompt(started: boolean): void {
  waiting?.(started);
  waiting = null;
}

/** Gives a function that resolves to true once a day is open, prompting "Start day" if none is. */
export function useEnsureDay(): () => Promise<boolean> {
  const { database } = useDataContext();
  const navigation = useRootNavigation();
  return useCallback(async () => {
    if (await database.read(findOpenDay)) return true;
    answerDayPrompt(false);
    return new Promise((resolve) => {
      waiting = resolve;
      navigation.navigate('StartDay');
    });
  }, [database, navigation]);
}
