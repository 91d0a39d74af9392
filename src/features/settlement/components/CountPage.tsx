import { describeVariance, formatCents, isBalanced } from '@route-sales/core';
import type { ReactElement, ReactNode } from 'react';

import { Page, Section } from '@/components/layout';
import { ActionButton, FigureRow, FormEntry, FormFailure, Loaded, Panel, Typography } from '@/components/ui';
import { CheckList } from '@/features/reports/components/CheckList';
import type { DayReport } from '@/features/reports/data/dayReport';

import { useCountForm, useLooseEnds } from '../hooks/useSettlement';
import { LooseEndList } from './LooseEndList';
import { VarianceRows } from './VarianceRows';

interface CountPageProps {
  report: DayReport;
  heading: ReactNode;
}

/** The settlement of a day that is still open. */
export function CountPage({ report: { day, totals }, heading }: CountPageProps): ReactElement {
  const { control, submit, submitting, variances, setFocus } = useCountForm(day.id, totals);
  return (
    <Page
      footer={
        <>
          <FormFailure control={control} />
          {variances && (
            <Typography variant="label" color={isBalanced(variances) ? 'action' : 'danger'} centered>
              {describeVariance(variances)}
            </Typography>
          )}
          <ActionButton label="Settle day" onPress={submit} busy={submitting} />
        </>
      }
    >
      {heading}
      <Loaded from={useLooseEnds(day.id)}>
        {(looseEnds) => (
          <>
            <LooseEndList {...looseEnds} />
            <Section title="Your count">
              <Panel>
                <FigureRow label="Opening cash" value={formatCents(day.openingCashCents)} />
                <FigureRow label="Cash collected" value={formatCents(totals.collections.cash.cents)} />
                <FigureRow label="Expected cash" value={formatCents(totals.expectedCashCents)} emphasized />
                <FormEntry
                  control={control}
                  name="countedCashCents"
                  label="Counted cash"
                  keypad="decimal"
                  enterKeyHint="next"
                  onSubmitEditing={() => setFocus('countedChecksCents')}
                />
              </Panel>
              <Panel>
                <FigureRow label="Expected checks" value={formatCents(totals.expectedChecksCents)} emphasized />
                <FormEntry
                  control={control}
                  name="countedChecksCents"
                  label="Counted checks"
                  hint="Their total, or 0 if there are none."
                  keypad="decimal"
                />
              </Panel>
              {variances && (
                <Panel>
                  <VarianceRows {...variances} />
                </Panel>
              )}
            </Section>
            <CheckList routeDayId={day.id} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
