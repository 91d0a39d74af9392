import {
  type DocumentLine,
  type OfficePage,
  RECORD_KIND_LABELS,
  type ReviewEntry,
  type ReviewList,
  type SalesDocument,
  documentTitle,
  formatCents,
  formatPrice,
  paymentTitle,
} from '@route-sales/core';
import { isAmong } from '@route-sales/sql';
import { type SqlBool, sql } from 'kysely';

import type { Db } from '../database/store';
import { describeSent } from '../sync/describeSent';
import { mapPage, readPage } from './paging';

type ReviewQuery = (db: Db, page: number) => Promise<OfficePage<ReviewEntry>>;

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
    title: titles.get(recordId) ?? RECORD_KIND_LABELS[kind],
    detail: message,
    at: raisedAt,
    documentId: kind === 'documents' ? recordId : null,
  }));
};

const quarantined: ReviewQuery = async (db, page) => {
  const held = db
    .selectFrom('quarantine')
    .innerJoin('devices', 'devices.id', 'quarantine.deviceId')
    .select(['quarantine.id', 'kind', 'sent', 'reason', 'receivedAt', 'prefix'])
    .where('state', '=', 'held')
    .orderBy('receivedAt', 'desc')
    .orderBy('quarantine.id');
  return mapPage(await readPage(held, page), ({ id, kind, sent, reason, receivedAt, prefix }) => ({
    key: `${id}:${prefix}`,
    title: `${describeSent({ kind, sent })} from device ${prefix}`,
    detail: `${reason}\nDecide on the server with "route-sales quarantine accept" or "dismiss" and the id ${id}`,
    at: receivedAt,
    documentId: null,
  }));
};

// Spelled exactly as in the partial indexes, which a query with a bound value could not use.
const OVERRIDDEN = sql<SqlBool>`lines like '%priceSource":"override"%'`;
const VOIDED = sql<SqlBool>`status = 'voided'`;

function describeOverrides(lines: readonly DocumentLine[]): string {
  return lines
    .filter((line) => line.priceSource === 'override')
    .map((line) => `${line.itemName} at ${formatPrice(line.unitPrice)}, usually ${formatPrice(line.listPrice)}`)
    .join('; ');
}

const overrides: ReviewQuery = async (db, page) => {
  const query = db
    .selectFrom('documents')
    .select(['id', 'type', 'number', 'customerName', 'createdAt', 'lines'])
    .where('status', '=', 'finalized')
    .where(OVERRIDDEN)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  return mapPage(await readPage(query, page), (document) => ({
    key: document.id,
    title: saleTitle(document),
    detail: describeOverrides(document.lines),
    at: document.createdAt,
    documentId: document.id,
  }));
};

/** Payments too: a voided one lowers the cash that a driver must hand in. An applied credit has no amount. */
const voids: ReviewQuery = async (db, page) => {
  const payments = db.selectFrom('payments').where(VOIDED).where('method', '!=', 'credit');
  const query = db
    .selectFrom('documents')
    .where(VOIDED)
    .select(['id', 'createdAt', 'totalCents as cents', sql<string | null>`id`.as('documentId')])
    .unionAll(payments.select(['id', 'createdAt', 'amountCents as cents', 'documentId']))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  const records = await readPage(query, page);
  const titles = await titlesOf(
    db,
    records.rows.map((record) => record.id),
  );
  return mapPage(records, ({ id, createdAt, cents, documentId }) => ({
    key: id,
    title: titles.get(id) ?? '',
    detail: `Voided, was ${formatCents(cents)}`,
    at: createdAt,
    documentId,
  }));
};

/** Each list is newest first. */
export const REVIEW_QUERIES: Record<ReviewList, ReviewQuery> = { flagged, quarantined, overrides, voids };
