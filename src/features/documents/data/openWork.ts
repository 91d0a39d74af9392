import { type DocumentType, isBlank } from '@route-sales/core';
import { type RawBuilder, type SqlBool, sql } from 'kysely';

import type { Db } from '@/services/database/database';

import { notDismissed } from './dismissed';
import { type DocumentSummary, documentSummaries } from './documents';
import { draftOf } from './drafts';

export interface DraftSummary {
  id: string;
  type: DocumentType;
  customerId: string;
  customerName: string;
  sourceDocumentId: string | null;
  updatedAt: string;
  lineCount: number;
}

/** Unfinished work, newest first. A draft with nothing in it is not work. */
export async function listDrafts(db: Db, customerId?: string): Promise<DraftSummary[]> {
  const rows = await db
    .selectFrom('drafts')
    .innerJoin('customers', 'customers.id', 'drafts.customerId')
    .selectAll('drafts')
    .select('customers.name as customerName')
    .$if(customerId !== undefined, (query) => query.where('customerId', '=', customerId ?? ''))
    .orderBy('drafts.updatedAt', 'desc')
    .execute();
  return rows.flatMap((row) => {
    const draft = draftOf(row);
    const { body: _, ...summary } = row;
    return isBlank(draft) ? [] : [{ ...summary, lineCount: draft.lines.length }];
  });
}

// Its first three tests are those of the index `open_orders`.
const IS_WAITING_ORDER: RawBuilder<SqlBool> = sql`documents.type = 'order' and documents.status = 'finalized'
  and documents."closedReason" is null and ${notDismissed('documents')}
  and not exists (select 1 from documents as delivery
    where delivery."sourceDocumentId" = documents.id and delivery.status = 'finalized' and ${notDismissed('documents', 'delivery')})`;

/** How many orders wait for delivery, by customer id. */
export async function waitingOrderCounts(db: Db): Promise<Map<string, number>> {
  const rows = await db
    .selectFrom('documents')
    .select((eb) => ['customerId', eb.fn.countAll<number>().as('count')])
    .where(IS_WAITING_ORDER)
    .groupBy('customerId')
    .execute();
  return new Map(rows.map(({ customerId, count }) => [customerId, count]));
}

export interface OpenWorkList {
  drafts: DraftSummary[];
  orders: DocumentSummary[];
}

export async function openWorkOf(db: Db, customerId: string): Promise<OpenWorkList> {
  return {
    drafts: await listDrafts(db, customerId),
    orders: await documentSummaries(db).where('customerId', '=', customerId).where(IS_WAITING_ORDER).execute(),
  };
}
