import { type Loadable, useStored } from '@/hooks/useStored';

import { type DayReport, type ListedCheck, type ListedDay, checksOfDay, dayReport, listDays } from '../data/dayReport';

export function useDayReport(routeDayId: string): Loadable<DayReport> {
  return useStored(dayReport, routeDayId);
}

export function useChecks(routeDayId: string): Loadable<ListedCheck[]> {
  return useStored(checksOfDay, routeDayId);
}

export function useDays(): Loadable<ListedDay[]> {
  return useStored(listDays);
}
