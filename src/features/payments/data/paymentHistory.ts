import { type SalesDocument, balanceOf, creditsOf } from '@route-sales/core';
import { sql } from 'kysely';

import { accountOf } from '@/features/records/data/accounts';
import type { Db } from '@/services/database/database';

import { amountDueCents, paymentsOfDocument } from './documentPayments';
import type { StoredPayment } from './paymentRecords';
import { getPosition } from './position';

const PAYMENTS_SHOWN = 200;

export interface DocumentStanding extends Pick<SalesDocument, 'type' | 'status' | 'customerId'> {
  payments: StoredPayment[];
  dueCents: number;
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
    creditCents: creditsOf(await accountOf(db, document.customerId)).find((credit) => credit.id === id)?.cents ?? 0,
  };
}

export interface CustomerPayments {
  /** The latest, newest first. */
  payments: StoredPayment[];
  hasOlder: boolean;
  /** What could be refunded. */
  creditCents: number;
}

export async function getCustomerPayments(db: Db, customerId: string): Promise<CustomerPayments> {
  const latest = await db
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', customerId)
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc')
    .limit(PAYMENTS_SHOWN + 1)
    .execute();
  const { credits } = await getPosition(db, { customerId, documentId: null });
  return {
    payments: latest.slice(0, PAYMENTS_SHOWN),
    hasOlder: latest.length > PAYMENTS_SHOWN,
    creditCents: balanceOf(credits),
  };
}
