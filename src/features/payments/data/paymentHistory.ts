import { type SalesDocument, creditsOf } from '@route-sales/core';
import { sql } from 'kysely';

import { accountOf } from '@/features/records/data/accounts';
import type { Db } from '@/services/database/database';

import { amountDueCents, chargedCents, paymentsOfDocument } from './documentPayments';
import type { StoredPayment } from './paymentRecords';

export const PAYMENTS_SHOWN = 100;

export interface DocumentStanding extends Pick<SalesDocument, 'type' | 'status' | 'customerId'> {
  payments: StoredPayment[];
  dueCents: number;
  chargedCents: number;
  /** What is left of a return, or of the money paid on a voided invoice. */
  creditCents: number;
}

export async function getDocumentStanding(db: Db, id: string): Promise<DocumentStanding> {
  const document = await db
    .selectFrom('documents')
    .select(['id', 'type', 'status', 'customerId'])
    .where('id', '=', id)
    .executeTakeFirstOrThrow();
  return {
    ...document,
    payments: await paymentsOfDocument(db, id),
    dueCents: await amountDueCents(db, document),
    chargedCents: await chargedCents(db, document),
    creditCents: creditsOf(await accountOf(db, document.customerId)).find((credit) => credit.id === id)?.cents ?? 0,
  };
}

/** A customer's latest payments, newest first. */
export function listCustomerPayments(db: Db, customerId: string): Promise<StoredPayment[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(PAYMENTS_SHOWN)
    .execute();
}
