import { upsertRows } from '@route-sales/sql';
import { randomUUID } from 'node:crypto';

/** Stores `count` invoices of 10.00, each paid in cash, as if a device had uploaded them. */
export function storeSales(store, customer, count, localDate = '2027-01-06') {
  return store.write(async ({ db, nextStamp }) => {
    const shared = (n) => {
      const createdAt = new Date(Date.parse(localDate) + n).toISOString();
      return {
        ...{ id: randomUUID(), revision: 1, stamp: nextStamp(), customerId: customer.id, localDate, createdAt },
        ...{ receivedAt: createdAt, routeDayId: 'day', userId: 'user', deviceId: 'device', historyRouteId: '' },
        beforeJoin: false,
      };
    };
    const line = { lineNo: 1, itemCode: 'A', itemName: 'Crème "brûlée"', qty: '1', unitPrice: '10', discountPct: '0' };
    const documents = Array.from({ length: count }, (_, n) => ({
      ...shared(n),
      ...{ type: 'invoice', number: `R07-${n + 1}`, status: 'finalized', terms: 'cod', dueDate: localDate },
      ...{ customerName: customer.name, customerAddress: '', subtotalCents: 1000, taxCents: 0, totalCents: 1000 },
      ...{ taxRates: [], lines: [{ ...line, taxable: false, lineTotalCents: 1000 }] },
    }));
    const payments = documents.map((_, n) => ({
      ...shared(n),
      ...{ method: 'cash', status: 'approved', amountCents: 1000, allocations: [] },
    }));
    await upsertRows(db, 'documents', ['id'], documents);
    await upsertRows(db, 'payments', ['id'], payments);
  });
}
