import { amountEntry, cashKeptCents, textField } from '@route-sales/core';
import { z } from 'zod';

import type { Tender } from '../data/takePayment';

const amount = amountEntry('Amount', 'positive');
const tendered = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(amountEntry('Cash tendered', 'positive').nullable());

export interface TenderValues {
  method: 'cash' | 'check' | 'card' | 'account';
  amount: string;
  tendered: string;
  checkNo: string;
}

// Each method reads only its own fields, so text left in another's cannot block it.
const unread = z.string();

export const tenderSchema: z.ZodType<Tender, TenderValues> = z
  .discriminatedUnion('method', [
    z.object({ method: z.literal('cash'), amount, tendered, checkNo: unread }),
    z.object({
      method: z.literal('check'),
      amount,
      tendered: unread,
      checkNo: textField('code').trim().min(1, 'Check number is required'),
    }),
    z.object({ method: z.enum(['card', 'account']), amount, tendered: unread, checkNo: unread }),
  ])
  .transform((values): Tender => {
    const { method, checkNo } = values;
    if (values.method !== 'cash') return { method, amountCents: values.amount, checkNo };
    return { method, amountCents: cashKeptCents(values.amount, values.tendered), tenderedCents: values.tendered };
  });

/** What the form would take as it stands, for the figures that follow the typing. Null while an amount is unreadable. */
export function previewTender(values: TenderValues): Tender | null {
  return tenderSchema.safeParse(values.method === 'check' ? { ...values, checkNo: '0' } : values).data ?? null;
}
