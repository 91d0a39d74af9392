import { format, parseISO } from 'date-fns';

/** "2026-03-05" → "Mar 5, 2026" */
export function formatDate(localDate: string): string {
  return format(parseISO(localDate), 'MMM d, yyyy');
}

/** "2026-03-05" → "Mar 5" */
export function formatShortDate(localDate: string): string {
  return format(parseISO(localDate), 'MMM d');
}

/** An instant as the time of day where this code runs: "2:05 PM". */
export function formatTime(instant: string): string {
  return format(parseISO(instant), 'h:mm a');
}

/** An instant where this code runs: "Mar 5, 2026, 2:05 PM". */
export function formatInstant(instant: string): string {
  return format(parseISO(instant), 'MMM d, yyyy, h:mm a');
}
