import { addDays, format, parseISO } from 'date-fns';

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

export function dueDateOf(localDate: string, termsDays: number): string {
  return localDateOf(addDays(parseISO(localDate), termsDays));
}
