import { type DocumentLine, type DocumentType, type SalesDocument } from '@route-sales/core';
import { type SelectQueryBuilder, type SqlBool, sql } from 'kysely';

import type { Db } from '@/services/database/database';
import type { Tables } from '@/services/database/tables';

export type Sale = Pick<SalesDocument, 'id' | 'type' | 'number' | 'localDate' | 'lines'>;

/** About three months of weekly visits. */
const RECENT_SALES = 12;

function salesTo(db: Db, customerId: string, types: DocumentType[]): SelectQueryBuilder<Tables, 'documents', Sale> {
  return db
    .selectFrom('documents')
    .select(['id', 'type', 'number', 'localDate', 'lines'])
    .where('customerId', '=', customerId)
    .where('type', 'in', types)
    .where('status', '=', 'finalized')
    .where('closedReason', 'is', null)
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
  return invoice?.lines.find((line) => line.itemId === itemId) ?? null;
}
