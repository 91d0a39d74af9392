import { z } from 'zod';

import { centsField, idField, instantField, localDateField, revisionField, textField } from './fields';

const stopOutcomeSchema = z.object({
  customerId: idField,
  status: z.enum(['visited', 'skipped']),
  reason: textField('note').nullable(),
});

/** The figures as they stood when the day was closed. */
const settlementSchema = z.object({
  settledAt: instantField,
  expectedCashCents: z.int(),
  expectedChecksCents: z.int(),
  countedCashCents: centsField.min(0),
  countedChecksCents: centsField.min(0),
  varianceCents: z.int(),
});

export const routeDaySchema = z.object({
  id: idField,
  revision: revisionField,
  routeId: idField.nullable(),
  userId: idField,
  openedAt: instantField,
  localDate: localDateField,
  openingCashCents: centsField.min(0),
  status: z.enum(['open', 'settled']),
  settlement: settlementSchema.nullable(),
  /** Outcomes that the driver recorded. A document or payment makes a stop visited without one. */
  stops: z.array(stopOutcomeSchema).max(5_000),
});

export type StopOutcome = z.infer<typeof stopOutcomeSchema>;
export type Settlement = z.infer<typeof settlementSchema>;
export type RouteDay = z.infer<typeof routeDaySchema>;
