import {
  type Counts,
  type Expected,
  type Variances,
  countsEntry,
  describeVariance,
  variancesOf,
} from '@route-sales/core';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { dayReport } from '@/features/reports/data/dayReport';
import { useSync } from '@/features/sync/hooks/useSync';
import { useDataContext } from '@/hooks/useDataContext';
import { type EntryForm, useEntryForm } from '@/hooks/useEntryForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { type Loadable, useStored } from '@/hooks/useStored';
import { askToConfirm } from '@/store/feedback';

import { type LooseEnds, looseEndsOf, settleDay } from '../data/settleDay';

interface CountForm extends EntryForm<z.input<typeof countsEntry>, Counts> {
  /** Null until both counts are valid. */
  variances: Variances | null;
}

export function useLooseEnds(routeDayId: string): Loadable<LooseEnds> {
  return useStored(looseEndsOf, routeDayId);
}

export function useCountForm(routeDayId: string, expected: Expected): CountForm {
  const context = useDataContext();
  const { syncInBackground } = useSync();
  const form = useEntryForm(countsEntry, { countedCashCents: '', countedChecksCents: '' }, async (counts) => {
    // The screen's own figures are out of date for a moment after a payment.
    const { totals } = await context.database.read((db) => dayReport(db, routeDayId));
    const count = describeVariance(variancesOf({ ...totals, ...counts }));
    const confirmed = await askToConfirm({
      title: 'Close this day?',
      message: `${count}. A settled day takes no more sales, payments or voids, and cannot be reopened.`,
      confirmLabel: 'Close the day',
      cancelLabel: 'Count again',
    });
    if (!confirmed) return;
    await settleDay(context, routeDayId, counts);
    syncInBackground();
  });
  useLeaveGuard(form.formState.isDirty && !form.submitting);
  const counts = countsEntry.safeParse(useWatch({ control: form.control })).data;
  return { ...form, variances: counts ? variancesOf({ ...expected, ...counts }) : null };
}
