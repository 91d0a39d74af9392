import type { SalesDocument } from '@route-sales/core';
import { type SqlBool, sql } from 'kysely';

import { notDismissed } from '@/features/documents/data/dismissed';
import { accountOf } from '@/features/records/data/accounts';
import type { Db } from '@/services/database/database';

import type { StoredPayment } from './paymentRecords';

/** Every payment taken for or set against a document, unless the office dismissed it, oldest first. See `shareOf`. */
export function paymentsOfDocument(db: Db, documentId: string): Promise<StoredPayment[]> {
  return db
    .selectFrom('payments')
    .selectAll()
    .where('customerId', '=', (eb) => eb.selectFrom('documents').select('customerId').where('id', '=', documentId))
    .where((eb) => eb.or([eb('documentId', '=', documentId), sql<SqlBool>`instr(allocations, ${documentId}) > 0`]))
    .where(notDismissed('payments'))
    .orderBy('createdAt')
    .orderBy(sql`rowid`)
    .execute();
}

/** What is still owed on an invoice, whether or not it was charged on account. 0 for anything else. */
export async function amountDueCents(db: Db, document: Pick<SalesDocument, 'id' | 'customerId'>): Promise<number> {
  const open = (await accountOf(db, document.customerId)).find((entry) => entry.id === document.id);
  return open?.kind === 'invoice' ? Math.max(0, open.cents) : 0;
}
