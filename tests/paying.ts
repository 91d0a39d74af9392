import { balanceOf } from '@route-sales/core';

import { takePayment } from '@/features/payments/data/takePayment';
import { accountOf } from '@/features/records/data/accounts';

import { addItem } from './phone';
import { sell } from './selling';

/** An untaxed invoice, or return, for an exact sum. */
export async function sellFor(phone, customer, price, type = 'invoice') {
  const item = await addItem(phone, { basePrice: price, taxable: false });
  return sell(phone, { type, customerId: customer.id, lines: [{ itemId: item.id, qty: 1 }] });
}

/** `target` is a document, or a customer to collect on the whole account. */
export function requestFor(phone, target, method, amountCents, fields = {}) {
  const [customerId, documentId] = target.customerId ? [target.customerId, target.id] : [target.id, null];
  return { id: phone.newId(), customerId, documentId, method, amountCents, checkNo: '1042', ...fields };
}

export function pay(phone, target, method, amountCents, fields = {}) {
  return takePayment(phone, requestFor(phone, target, method, amountCents, fields));
}

export async function balance(phone, customer) {
  return balanceOf(await phone.database.read((db) => accountOf(db, customer.id)));
}

export function storedPayments(phone): Promise<any[]> {
  return phone.database.read((db) => db.selectFrom('payments').selectAll().execute());
}

/** As if the server had acknowledged a record. */
export function markSynced(phone, id) {
  return phone.database.write((tx) =>
    tx.updateTable('outbox').set({ state: 'synced', reachedHost: true }).where('id', '=', id).execute(),
  );
}
