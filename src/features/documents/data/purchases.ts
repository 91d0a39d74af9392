import { type DocumentLine, type DocumentType, type SalesDocument, dearestLine } from '@route-sales/core';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';

import type { Db } from '@/services/database/database';
import type { Tables } from '@/services/database/tables';

import { notDismissed } from './dismissed';

export type Sale = Pick<SalesDocument, 'id' | 'type' | 'number' | 'localDate' | 'lines'>;

/** About three months of weekly visits. */
const RECENT_SALES = 12;

const NOT_CORRECTED = sql<SqlBool>`not exists (select 1 from documents as credit
  where credit."sourceDocumentId" = documents.id and credit.status = 'finalized'
    and instr(credit.lines, '"returnReason":"error"') > 0)`;

function salesTo(db: Db, customerId: string, types: DocumentType[]): SelectQueryBuilder<Tables, 'documents', Sale> {
  return db
    .selectFrom('documents')
    .select(['id', 'type', 'number', 'localDate', 'lines'])
    .where('customerId', '=', customerId)
    .where('type', 'in', types)
    .where('status', '=', 'finalized')
    .where('closedReason', 'is', null)
    .where(notDismissed('documents'))
    .where(NOT_CORRECTED)
    .orderBy('createdAt', 'desc')
    .orderBy(sql`rowid`, 'desc');
}

/** The customer's latest orders and invoices, newest first. */
export function recentSales(db: Db, customerId: string): Promise<Sale[]> {
  return salesTo(db, customerId, ['order', 'invoice']).limit(RECENT_SALES).execute();
}

export async function lastPaidLine(db: Db, customerId: string, itemId: string): Promise<DocumentLine | null> {
  const invoice = await salesTo(db, customerId, ['invoice'])
    .where(sql<SqlBool>`instr(lines, ${`"itemId":"${itemId}"`}) > 0`)
    .limit(1)
    .executeTakeFirst();
  return dearestLine(invoice?.lines ?? [], itemId) ?? null;
}
