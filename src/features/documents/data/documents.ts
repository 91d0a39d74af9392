import { type Returnable, RuleError, type SalesDocument, returnableOf } from '@route-sales/core';
import { type SelectQueryBuilder, sql } from 'kysely';

import type { Db } from '@/services/database/database';
import type { SyncState, Tables } from '@/services/database/tables';

import { notDismissed } from './dismissed';

export type StoredDocument = SalesDocument & { isSample: boolean };

const SUMMARY_FIELDS = [
  'type',
  'number',
  'status',
  'customerId',
  'customerName',
  'createdAt',
  'localDate',
  'closedReason',
  'totalCents',
  'isSample',
] as const;

/** What a list shows of a document. */
export interface DocumentSummary extends Pick<StoredDocument, 'id' | (typeof SUMMARY_FIELDS)[number]> {
  /** Null for a document that was downloaded. */
  syncState?: SyncState | null;
  /** For an order: the number of the invoice that delivered it. */
  deliveredAs?: string | null;
  /** 1 if the office threw it out. */
  dismissed?: number;
}

/** Newest first. Add a `where` to choose the documents. */
export function documentSummaries(db: Db): SelectQueryBuilder<Tables, 'documents', DocumentSummary> {
  return db
    .selectFrom('documents')
    .select(['id', ...SUMMARY_FIELDS])
    .select((eb) => [
      eb
        .selectFrom('outbox')
        .select('state')
        .where('kind', '=', 'documents')
        .whereRef('outbox.id', '=', 'documents.id')
        .as('syncState'),
      eb
        .selectFrom('documents as delivery')
        .select('delivery.number')
        .whereRef('delivery.sourceDocumentId', '=', 'documents.id')
        .where('delivery.type', '=', 'invoice')
        .where('delivery.status', '=', 'finalized')
        .where(notDismissed('documents', 'delivery'))
        .limit(1)
        .as('deliveredAs'),
      sql<number>`not ${notDismissed('documents')}`.as('dismissed'),
    ])
    .orderBy('createdAt', 'desc')
    .orderBy((eb) => eb.fn('length', ['number']), 'desc')
    .orderBy('number', 'desc');
}

export async function findDocument(db: Db, id: string): Promise<StoredDocument | null> {
  return (await db.selectFrom('documents').selectAll().where('id', '=', id).executeTakeFirst()) ?? null;
}

export async function getDocument(db: Db, id: string): Promise<StoredDocument> {
  const document = await findDocument(db, id);
  if (!document) throw new RuleError('That document is no longer on this device');
  return document;
}

/** The invoices that deliver an order, or the returns against an invoice. Voids are left out. */
export function documentsFrom(db: Db, sourceId: string): Promise<StoredDocument[]> {
  return db
    .selectFrom('documents')
    .selectAll()
    .where('sourceDocumentId', '=', sourceId)
    .where('status', '=', 'finalized')
    .where(notDismissed('documents'))
    .execute();
}

export async function returnableOn(db: Db, invoice: SalesDocument): Promise<Returnable> {
  return returnableOf(invoice, await documentsFrom(db, invoice.id));
}

export function salesHistory(db: Db, customerId: string): Promise<DocumentSummary[]> {
  return documentSummaries(db).where('customerId', '=', customerId).execute();
}
