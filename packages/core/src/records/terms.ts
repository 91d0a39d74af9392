import { addDays, addMonths, format, getDaysInMonth, parseISO, setDate } from 'date-fns';

export const STANDARD_TERMS = {
  cod: { label: 'COD', days: 0 },
  net15: { label: 'Net 15', days: 15 },
  net30: { label: 'Net 30', days: 30 },
} as const;

export type StandardTerms = keyof typeof STANDARD_TERMS;

export function termsLabel(terms: string): string {
  return Object.hasOwn(STANDARD_TERMS, terms) ? STANDARD_TERMS[terms as StandardTerms].label : terms;
}

/** The calendar date where this code runs, as yyyy-MM-dd. */
export function localDateOf(instant: Date): string {
  return format(instant, 'yyyy-MM-dd');
}

const DUE_DAY = / \(due on the ([1-9]|[12]\d|3[01])(?:st|nd|rd|th)\)$/;

/** Terms that fall due on a day of the month say so in their name, which is what the customer's paper shows. */
export function monthlyTerms(name: string, dueDay: number): string {
  return `${name} (due on the ${format(new Date(2000, 0, dueDay), 'do')})`;
}

/**
 * `termsDays` after the sale. Monthly terms take the first due day that is more than `termsDays` away, and a month
 * too short for that day takes its last.
 */
export function dueDateOf(localDate: string, termsDays: number, terms = ''): string {
  const afterDays = addDays(parseISO(localDate), termsDays);
  const dueDay = Number(DUE_DAY.exec(terms)?.[1]);
  if (!dueDay) return localDateOf(afterDays);
  const dueIn = (month: Date): Date => setDate(month, Math.min(dueDay, getDaysInMonth(month)));
  return localDateOf(dueIn(afterDays) > afterDays ? dueIn(afterDays) : dueIn(addMonths(afterDays, 1)));
}
