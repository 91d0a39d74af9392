import { countOf, formatDate } from '@route-sales/core';
import { differenceInCalendarDays, parseISO } from 'date-fns';

import type { StatusTagProps } from '@/components/ui';

const WARNING_DAYS = 14;

/** As of the last download. It only informs: the host decides at each sync, so a renewal works at once. */
export function licenseStanding(validUntil: string | null, today: string): { text: string; tag?: StatusTagProps } {
  if (!validUntil) return { text: 'Its last day shows after the next sync' };
  const daysLeft = differenceInCalendarDays(parseISO(validUntil), parseISO(today));
  if (daysLeft < 0) return { text: `Ended ${formatDate(validUntil)}`, tag: { label: 'Expired', tone: 'danger' } };
  const label = daysLeft === 0 ? 'Last day' : `${countOf(daysLeft, 'day')} left`;
  return {
    text: `Valid through ${formatDate(validUntil)}`,
    tag: daysLeft <= WARNING_DAYS ? { label, tone: 'warning' } : undefined,
  };
}
