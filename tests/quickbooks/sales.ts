import { documentTotals, lineTotalCents, newCustomer, newItem, postingsOf } from '@route-sales/core';
import { upsertRows } from '@route-sales/sql';
import { randomUUID } from 'node:crypto';

import { postArrivals } from '../../server/src/accounting/arrivals';

let count = 0;
const made = () => {
  const createdAt = new Date(Date.now() + ++count).toISOString();
  return {
    id: randomUUID(),
    revision: 1,
    routeDayId: randomUUID(),
    userId: randomUUID(),
    createdAt,
    localDate: createdAt.slice(0, 10),
  };
};

export const aCustomer = (name, fields = {}) =>
  newCustomer({ id: randomUUID(), name, updatedAt: made().createdAt, ...fields });
export const anItem = (code, basePrice) =>
  newItem({ id: randomUUID(), code, name: code, basePrice, updatedAt: made().createdAt });

export function aDocument(type, customer, item, qty, fields = {}) {
  const priced = { qty, unitPrice: item.basePrice, listPrice: item.basePrice, discountPct: '0', taxable: true };
  const named = {
    lineNo: 1,
    sourceLineNo: 1,
    itemId: item.id,
    itemCode: item.code,
    itemName: item.name,
    priceSource: 'base',
  };
  const lines = [{ ...priced, ...named, lineTotalCents: lineTotalCents(priced) }];
  const base = made();
  return {
    ...{ ...base, type, number: `R07-${type === 'return' ? 'R' : ''}${count}`, status: 'finalized', lines },
    ...{
      customerId: customer.id,
      customerName: customer.name,
      customerAddress: '',
      terms: 'cod',
      dueDate: base.localDate,
    },
    ...{ sourceDocumentId: null, closedReason: null, poNumber: null, note: null, signature: null, taxRates: ['0.08'] },
    ...documentTotals(lines, ['0.08']),
    ...fields,
  };
}

/** `shares` pairs each record, or open entry, with how much it goes down by. */
export function aPayment(method, customer, amountCents, shares = [], fields = {}) {
  const allocations = shares.map(([target, cents]) => ({
    ...(target.kind ? target : postingsOf(target).at(-1)),
    cents,
  }));
  const blanks = { documentId: null, tenderedCents: null, checkNo: null, cardRef: null, reversesPaymentId: null };
  return {
    ...made(),
    ...blanks,
    customerId: customer.id,
    method,
    status: 'approved',
    amountCents,
    allocations,
    ...fields,
  };
}

/** Stores records as an upload does. */
export function arrive(store, ...records) {
  return store.write(async (change) => {
    for (const record of records) {
      const kind = 'method' in record ? 'payments' : 'documents';
      const before = await change.db.selectFrom(kind).selectAll().where('id', '=', record.id).executeTakeFirst();
      const received = {
        deviceId: 'phone',
        receivedAt: change.now.toISOString(),
        beforeJoin: false,
        historyRouteId: '',
      };
      await upsertRows(change.db, kind, ['id'], [{ ...received, ...record, stamp: change.nextStamp() }]);
      const counted = before ? postingsOf(before) : [];
      await postArrivals(change, [{ record: { ...received, ...record }, counted }]);
    }
  });
}

/** Queues every kind of write for a new customer, who ends up owing 91.00. Returns a step to run once they have posted. */
export async function everyKindOfSale(server) {
  const customer = aCustomer('Café <Ünï> & Sons 🎉', {
    openingBalanceCents: 1_000,
    address: '1 Main St',
    creditLimitCents: 50_000,
  });
  const item = anItem('LOAF', '10');
  await server.save('customers', [customer]);
  await server.save('items', [item]);
  const order = aDocument('order', customer, item, '12', { poNumber: 'PO 7' });
  const invoice = aDocument('invoice', customer, item, '10', { sourceDocumentId: order.id });
  const [back, mistake] = [aDocument('return', customer, item, '2.5'), aDocument('invoice', customer, item, '1')];
  const [check, cash] = [
    aPayment('check', customer, 5_000, [[invoice, 5_000]], { checkNo: '1001' }),
    aPayment('cash', customer, 300),
  ];
  const records = [
    ...[order, invoice, back, mistake, check, cash],
    aPayment('credit', customer, 0, [
      [invoice, 2_000],
      [back, -2_000],
    ]),
    aPayment('cash', customer, -700, [[back, -700]]),
    aPayment('check', customer, -5_000, [[invoice, -5_000]], { reversesPaymentId: check.id }),
    aPayment('cash', customer, 700, [[invoice, 700]]),
    aPayment('account', customer, 3_800),
  ];
  await arrive(server.store, ...records);
  return {
    customer,
    invoice,
    records,
    voids: [mistake, cash].map((record) => ({ ...record, revision: 2, status: 'voided' })),
  };
}
