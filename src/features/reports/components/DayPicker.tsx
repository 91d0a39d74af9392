import { formatDate, formatTime, routeLabel } from '@route-sales/core';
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
  const offered = days.slice(Math.max(0, position - DAYS_OFFERED), position + DAYS_OFFERED);
  const options = offered.map(({ id, localDate, openedAt, routeName }, index) => {
    const sharesDate = [offered[index - 1], offered[index + 1]].some((other) => other?.localDate === localDate);
    const when = sharesDate ? `${formatDate(localDate)}, ${formatTime(openedAt)}` : formatDate(localDate);
    return { value: id, label: `${when} · ${routeLabel(routeName)}` };
  });
  return <PickField label="Route day" options={options} value={chosenId} onChange={onChoose} />;
}
