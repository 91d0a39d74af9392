import { z } from 'zod';

import { idField, localDateField, textField } from './fields';

/** An amount against one thing that can be owed or credited. Positive means that the customer owes. */
export const ledgerEntrySchema = z.object({
  /** The invoice, return or payment; for the opening balance, the customer. */
  id: idField,
  kind: z.enum(['opening', 'invoice', 'return', 'payment']),
  /** Empty for an opening balance or a payment. */
  number: textField('code'),
  /** Null for an opening balance. */
  date: localDateField.nullable(),
  dueDate: localDateField.nullable(),
  cents: z.int(),
});

export type LedgerEntry = z.infer<typeof ledgerEntrySchema>;
