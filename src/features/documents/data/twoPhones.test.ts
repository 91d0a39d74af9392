import { aCompany, rowsOf, syncEach } from '@tests/company';
import { balance, pay } from '@tests/paying';
import { sell, takeBack } from '@tests/selling';
import { DRIVER } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { expect, test } from 'vitest';

import { getCustomerPayments, getDocumentStanding } from '@/features/payments/data/paymentHistory';
import { getPosition } from '@/features/payments/data/position';
import { undoPayment } from '@/features/payments/data/undoPayment';
import { getCustomerStanding } from '@/features/route/data/customerStanding';
import { getRoutePlan } from '@/features/route/data/stops';

import { decideQuarantined } from '../../../../server/src/sync/quarantine';
import { salesHistory } from './documents';
import { documentView } from './documentView';
import { changeLine } from './editLines';
import { editorSetting } from './editorView';
import { finalizeDraft } from './finalize';
import { startDelivery } from './fromDocument';
import { closeOrder, correctInvoice, voidDocument } from './undoDocument';

const read = (phone, query, ...args): Promise<any> => phone.database.read((db) => query(db, ...args));

/** The item is 10.00, taxed at 8%. */
async function twoPhones() {
  const company = await aCompany();
  const { server, customer, item, phone } = company;
  const other = await syncedPhone(server, DRIVER);
  return {
    ...company,
    other,
    sellOn: (on, qty, type = 'invoice') =>
      sell(on, { type, customerId: customer.id, lines: [{ itemId: item.id, qty }] }),
    exchange: () => syncEach(phone, other, phone),
    balances: async () => [await balance(phone, customer), await balance(other, customer)],
    waitingOn: async (on) => (await read(on, getCustomerStanding, customer.id)).openWork.orders.map(({ id }) => id),
  };
}

test('an order waits on the other phone, which delivers it short at the ordered price', async () => {
  const { server, item, phone, other, sellOn, exchange, balances, waitingOn } = await twoPhones();
  const order = await sellOn(phone, 5, 'order');
  await server.save('items', [{ ...item, basePrice: '99' }]);
  await exchange();
  expect(await waitingOn(other)).toEqual([order.id]);
  expect(await read(other, documentView, order.id)).toMatchObject({ orderState: 'waiting', canVoid: false });

  const draftId = await startDelivery(other, order.id);
  await changeLine(other, draftId, 1, { qty: '3' });
  const invoice = await finalizeDraft(other, draftId);
  await exchange();
  expect([invoice.totalCents, await balances()]).toEqual([3240, [3240, 3240]]);
  expect([await waitingOn(phone), await waitingOn(other)]).toEqual([[], []]);
  await expect(startDelivery(phone, order.id)).rejects.toThrow(`was delivered on Invoice ${invoice.number}`);
});

test('an order closed on the other phone stops waiting on both, and still cannot be voided there', async () => {
  const { phone, other, sellOn, exchange, waitingOn } = await twoPhones();
  const order = await sellOn(phone, 5, 'order');
  await exchange();
  const begun = await startDelivery(phone, order.id);
  await closeOrder(other, order.id, 'Shop has closed');
  await expect(voidDocument(other, order.id)).rejects.toThrow('can no longer be voided');
  await exchange();
  expect([await waitingOn(phone), await waitingOn(other)]).toEqual([[], []]);
  await expect(finalizeDraft(phone, begun)).rejects.toThrow('has been closed');
});

test('the other phone’s sale is history: usual items, but no void, no visit and no clash of numbers', async () => {
  const { customer, phone, other, sellOn, exchange, balances } = await twoPhones();
  const first = await sellOn(phone, 4);
  const cash = await pay(phone, first, 'cash', 1000);
  await exchange();
  const { usual, lastSale } = await read(other, editorSetting, { ...first, sourceDocumentId: null });
  expect([usual, lastSale]).toMatchObject([[{ lastQty: '4' }], { id: first.id }]);
  expect(await read(other, documentView, first.id)).toMatchObject({ canVoid: false, takesReturns: true });
  await expect(voidDocument(other, first.id)).rejects.toThrow('has synced');
  await expect(undoPayment(other, cash.id)).rejects.toThrow('cannot be undone on this device');
  expect((await read(other, getCustomerPayments, customer.id)).payments).toMatchObject([{ id: cash.id }]);
  expect((await read(other, getRoutePlan)).stops).toEqual([]);

  const second = await sellOn(other, 1);
  expect(second.number).toMatch(/-1$/);
  expect(second.number).not.toBe(first.number);
  await pay(other, first, 'check', 3320);
  expect(await balances()).toEqual([3320, 1080]);
  await exchange();
  expect(await balances()).toEqual([1080, 1080]);
  expect((await read(phone, getDocumentStanding, first.id)).dueCents).toBe(0);
  expect((await read(phone, salesHistory, customer.id)).map(({ id }) => id).sort()).toEqual(
    [first.id, second.id].sort(),
  );
});

test('returns from both phones share one cap, and a correction takes back the rest', async () => {
  const { server, item, phone, other, sellOn, exchange, balances } = await twoPhones();
  const invoice = await sellOn(phone, 5);
  await takeBack(phone, invoice.id, [{ itemId: item.id, qty: 1 }]);
  await server.save('items', [{ ...item, basePrice: '99' }]);
  await exchange();
  await expect(takeBack(other, invoice.id, [{ itemId: item.id, qty: 5 }])).rejects.toThrow('Only 4 of Cola');
  expect((await takeBack(other, invoice.id, [{ itemId: item.id, qty: 1 }])).totalCents).toBe(1080);
  expect((await sellOn(other, 1, 'return')).totalCents).toBe(1080);

  const { reversal, draftId } = await correctInvoice(other, invoice.id);
  await changeLine(other, draftId, 1, { qty: '2' });
  expect([reversal.totalCents, (await finalizeDraft(other, draftId)).totalCents]).toEqual([3240, 2160]);
  await exchange();
  expect(await balances()).toEqual([1080, 1080]);
  expect((await read(phone, documentView, invoice.id)).takesReturns).toBe(false);
  expect(await rowsOf(server, 'quarantine', 'state')).toEqual([]);
});

test('what the other phone charged on account cannot be charged again', async () => {
  const { phone, other, sellOn, exchange } = await twoPhones();
  const invoice = await sellOn(phone, 1);
  await pay(phone, invoice, 'account', 1080);
  await exchange();
  const position = await read(other, getPosition, { customerId: invoice.customerId, documentId: invoice.id });
  expect(position).toMatchObject({ chargeable: false, balanceCents: 1080 });
});

test('what the office has dismissed can be neither returned, delivered nor reversed', async () => {
  const { server, customer, phone, sellOn, waitingOn } = await twoPhones();
  const [invoice, order] = [await sellOn(phone, 1), await sellOn(phone, 1, 'order')];
  const cash = await pay(phone, customer, 'cash', 500);
  await phone.database.write(async (tx) => {
    await tx.updateTable('documents').set({ subtotalCents: 1 }).execute();
    await tx.updateTable('payments').set({ localDate: 'never' }).execute();
  });
  await syncEach(phone);
  for (const { id } of [invoice, order, cash])
    await server.store.write((change) => decideQuarantined(change, id, 'dismissed'));
  await syncEach(phone);

  expect(await read(phone, documentView, invoice.id)).toMatchObject({
    dismissed: true,
    takesReturns: false,
    canVoid: false,
  });
  expect(await waitingOn(phone)).toEqual([]);
  await expect(correctInvoice(phone, invoice.id)).rejects.toThrow('The office dismissed');
  await expect(finalizeDraft(phone, await startDelivery(phone, order.id))).rejects.toThrow('The office dismissed');
  await expect(undoPayment(phone, cash.id)).rejects.toThrow('cannot be undone');
  expect(await balance(phone, customer)).toBe(0);
});
