// Records as a phone would upload them, and a device that speaks the API without a phone's database.
import {
  LICENSE_HEADER,
  SYNC_TOKEN_HEADER,
  documentPostings,
  documentTotals,
  lineTotalCents,
  masterKey,
} from '@route-sales/core';
import { randomUUID } from 'node:crypto';

import { httpHost } from '@/services/api/httpHost';

import { DRIVER, PASSWORD } from './server';

const NOBODY = '00000000-0000-4000-8000-000000000001';
let made = 0;

function activity(fields) {
  const createdAt = new Date(Date.now() + ++made).toISOString();
  return {
    id: randomUUID(),
    revision: 1,
    routeDayId: NOBODY,
    userId: NOBODY,
    createdAt,
    localDate: createdAt.slice(0, 10),
    ...fields,
  };
}

/** An invoice for 10.00 unless `fields` say otherwise. Lines need only what differs, and the totals follow. */
export function aDocument(customer, { lines: wanted = [{}], taxRates = [], ...fields }: any = {}) {
  const lines = wanted.map((own, position) => {
    const line = {
      ...{ lineNo: position + 1, itemId: NOBODY, itemCode: 'COLA', itemName: 'Cola', qty: '1', unitPrice: '10' },
      ...{ listPrice: own.unitPrice ?? '10', priceSource: 'base', discountPct: '0', taxable: true, ...own },
    };
    return { ...line, lineTotalCents: lineTotalCents(line) };
  });
  const shared = activity(fields);
  return {
    ...{ type: 'invoice', number: `R07-${made}`, status: 'finalized', terms: 'cod', dueDate: shared.localDate },
    ...{ customerId: customer.id, customerName: customer.name, customerAddress: customer.address },
    ...{ sourceDocumentId: null, closedReason: null, poNumber: null, note: null, signature: null },
    ...{ taxRates, lines, ...documentTotals(lines, taxRates), ...shared },
  };
}

/** Cash towards an invoice, or a refund of a return. */
export function aPayment(document, cents = document.totalCents, fields = {}) {
  const [entry] = documentPostings({ ...document, status: 'finalized' });
  const amountCents = document.type === 'return' ? -cents : cents;
  return activity({
    ...{ customerId: document.customerId, documentId: document.id, routeDayId: document.routeDayId },
    ...{ method: 'cash', status: 'approved', amountCents, allocations: [{ ...entry, cents: amountCents }] },
    ...{ tenderedCents: null, checkNo: null, cardRef: null, reversesPaymentId: null, ...fields },
  });
}

export function aRouteDay(fields = {}) {
  const { id, revision, userId, createdAt: openedAt, localDate } = activity({});
  const start = { routeId: null, openingCashCents: 0, status: 'open', settlement: null, stops: [] };
  return { id, revision, userId, openedAt, localDate, ...start, ...fields };
}

export const revised = (record, fields) => ({ ...record, ...fields, revision: record.revision + 1 });

/** Master data is sent as an edit of the server's current version. */
export function entryOf(kind, record) {
  const id = record.id ?? masterKey(kind, record);
  return { kind, id, revision: record.revision ?? 1, editedSince: Number.MAX_SAFE_INTEGER, beforeJoin: false, record };
}

export const saleEntry = (record) => entryOf('method' in record ? 'payments' : 'documents', record);

export function headersOf({ token, licenseKey, syncToken }) {
  return { authorization: `Bearer ${token}`, [LICENSE_HEADER]: licenseKey, [SYNC_TOKEN_HEADER]: syncToken };
}

/** Signed in and registered. Set `url` to move it to another server on the same database. */
export async function aDevice({ url, licenseKey }, email = DRIVER) {
  const { token } = await httpHost(url).login({ email, password: PASSWORD });
  const credentials = { token, licenseKey, syncToken: '' };
  const { prefix, syncToken } = await httpHost(url).register(credentials, { installationId: randomUUID() });
  credentials.syncToken = syncToken;
  const device = {
    url,
    prefix,
    credentials,
    async upload(entries) {
      const reply = await httpHost(device.url).upload(credentials, entries);
      credentials.syncToken = reply.syncToken;
      return reply.results;
    },
    /** Uploads documents and payments, and throws unless each is stored. */
    async send(...records) {
      const refused = (await device.upload(records.map(saleEntry))).find(({ status }) => status !== 'stored');
      if (refused) throw new Error(refused.message);
    },
  };
  return device;
}
