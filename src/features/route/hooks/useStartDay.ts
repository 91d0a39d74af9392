import { amountEntry } from '@route-sales/core';
import { useEffect } from 'react';
import { z } from 'zod';

import { useSync } from '@/features/sync/hooks/useSync';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { type Loadable, useStored } from '@/hooks/useStored';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { startDay } from '../data/openDay';
import { type RouteChoice, getRouteChoice } from '../data/routeChoice';
import { answerDayPrompt } from './useEnsureDay';

const schema = z.object({ routeId: z.string(), openingCash: amountEntry('Opening cash', 'zeroOrMore') });

export function useRouteChoice(): Loadable<RouteChoice> {
  useEffect(() => () => answerDayPrompt(false), []);
  return useStored(getRouteChoice);
}

export function useStartDayForm(routeId: string | null): EntryForm<z.input<typeof schema>, z.output<typeof schema>> {
  const context = useDataContext();
  const navigation = useRootNavigation();
  const { syncInBackground } = useSync();
  // Opening cash starts blank, so that a double tap on "Start day" cannot open the day on a wrong figure.
  return useEntryForm(schema, { routeId: routeId ?? '', openingCash: '' }, async (values) => {
    await startDay(context, { routeId: values.routeId || null, openingCashCents: values.openingCash });
    syncInBackground();
    navigation.goBack();
    answerDayPrompt(true);
  });
}
