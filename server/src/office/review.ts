import {
  type DocumentLine,
  OFFICE_REVIEW_DAYS,
  type OfficePage,
  type RecordKind,
  type ReviewEntry,
  type ReviewList,
  type SalesDocument,
  documentTitle,
  formatCents,
  formatPrice,
  paymentTitle,
} from '@route-sales/core';
import { isAmong } from '@route-sales/sql';
import { subDays } from 'date-fns';
import { type RawBuilder, type SqlBool, sql } from 'kysely';

import type { Db } from '../database/store';
import { mapPage, readPage } from './paging';

type ReviewQuery = (db: Db, page: number, now: Date) => Promise<OfficePage<ReviewEntry>>;

const RECORD_NOUNS: Record<RecordKind, string> = {
  company: 'Company details',
  logo: 'Logo',
  routes: 'Route',
  priceLevels: 'Price level',
  customers: 'Customer',
  items: 'Item',
  levelPrices: 'Level price',
  customerPrices: 'Customer price',
  routeDays: 'Route day',
  documents: 'Document',
  payments: 'Payment',
};

function saleTitle(document: Pick<SalesDocument, 'type' | 'number' | 'customerName'>): string {
  return `${documentTitle(document)} · ${document.customerName}`;
}

async function titlesOf(db: Db, ids: readonly string[]): Promise<Map<string, string>> {
  const documents = await db
    .selectFrom('documents')
    .select(['id', 'type', 'number', 'customerName'])
    .where(isAmong(db, 'id', ids))
    .execute();
  const payments = await db
    .selectFrom('payments')
    .innerJoin('customers', 'customers.id', 'payments.customerId')
    .select(['payments.id', 'method', 'amountCents', 'checkNo', 'reversesPaymentId', 'name'])
    .where(isAmong(db, 'payments.id', ids))
    .execute();
  return new Map([
    ...documents.map((document) => [document.id, saleTitle(document)] as const),
    ...payments.map(
      (paid) => [paid.id, `${paymentTitle(paid)}, ${formatCents(paid.amountCents)} · ${paid.name}`] as const,
    ),
  ]);
}

const flagged: ReviewQuery = async (db, page) => {
  const flags = await readPage(
    db.selectFrom('flags').selectAll().orderBy('raisedAt', 'desc').orderBy('recordId').orderBy('code'),
    page,
  );
  const titles = await titlesOf(
    db,
    flags.rows.map((flag) => flag.recordId),
  );
  return mapPage(flags, ({ kind, recordId, code, message, raisedAt }) => ({
    key: `${recordId}:${code}`,
    title: titles.get(recordId) ?? RECORD_NOUNS[kind],
    detail: message,
    at: raisedAt,
    documentId: kind === 'documents' ? recordId : null,
  }));
};

const quarantined: ReviewQuery = async (db, page) => {
  const held = db
    .selectFrom('quarantine')
    .innerJoin('devices', 'devices.id', 'quarantine.deviceId')
    .select(['quarantine.id', 'kind', 'reason', 'receivedAt', 'prefix'])
    .where('state', '=', 'held')
    .orderBy('receivedAt', 'desc')
    .orderBy('quarantine.id');
  return mapPage(await readPage(held, page), ({ id, kind, reason, receivedAt, prefix }) => ({
    key: `${id}:${prefix}`,
    title: `${RECORD_NOUNS[kind]} from device ${prefix}`,
    detail: reason,
    at: receivedAt,
    documentId: null,
  }));
};

function recentDocuments(
  matching: RawBuilder<SqlBool>,
  describe: (document: Pick<SalesDocument, 'lines' | 'totalCents'>) => string,
): ReviewQuery {
  return async (db, page, now) => {
    const query = db
      .selectFrom('documents')
      .select(['id', 'type', 'number', 'customerName', 'createdAt', 'totalCents', 'lines'])
      .where('stamp', '>', subDays(now, OFFICE_REVIEW_DAYS).getTime() * 1_000)
      .where(matching)
      .orderBy('stamp', 'desc');
    return mapPage(await readPage(query, page), (document) => ({
      key: document.id,
      title: saleTitle(document),
      detail: describe(document),
      at: document.createdAt,
      documentId: document.id,
    }));
  };
}

function describeOverrides({ lines }: { lines: DocumentLine[] }): string {
  return lines
    .filter((line) => line.priceSource === 'override')
    .map((line) => `${line.itemName} at ${formatPrice(line.unitPrice)}, usually ${formatPrice(line.listPrice)}`)
    .join('; ');
}

/** Each list is newest first. */
export const REVIEW_QUERIES: Record<ReviewList, ReviewQuery> = {
  flagged,
  quarantined,
  overrides: recentDocuments(sql`status = 'finalized' and lines like '%"priceSource":"override"%'`, describeOverrides),
  voids: recentDocuments(sql`status = 'voided'`, ({ totalCents }) => `Voided, was ${formatCents(totalCents)}`),
};
