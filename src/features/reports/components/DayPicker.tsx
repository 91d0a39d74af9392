import { formatDate, routeLabel } from '@route-sales/core';
import type { ReactElement } from 'react';

import { PickField } from '@/components/ui';

import type { ListedDay } from '../data/dayReport';

const DAYS_OFFERED = 60;

interface DayPickerProps {
  /** Newest first. */
  days: readonly ListedDay[];
  chosenId: string;
  onChoose: (routeDayId: string) => void;
}

/** Offers the days around the chosen one, so that years of history do not make the menu slow. */
export function DayPicker({ days, chosenId, onChoose }: DayPickerProps): ReactElement {
  const position = days.findIndex((day) => day.id === chosenId);
  const options = days
    .slice(Math.max(0, position - DAYS_OFFERED), position + DAYS_OFFERED)
    .map((day) => ({ value: day.id, label: `${formatDate(day.localDate)} · ${routeLabel(day.routeName)}` }));
  return <PickField label="Route day" options={options} value={chosenId} onChange={onChoose} />;
}
