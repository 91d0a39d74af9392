import { addMaster, addItem as stock } from '@tests/phone';
import { aStop, sell, takeBack } from '@tests/selling';
import { describe, expect, test } from 'vitest';

import { addPayment } from '@/features/payments/data/paymentRecords';
import { accountOf } from '@/features/records/data/accounts';
import { syncStatusOf } from '@/features/records/data/outbox';
import { setPreferences } from '@/features/settings/data/preferences';

import { addItem } from './addLines';
import { documentView } from './documentView';
import { getDocument, salesHistory } from './documents';
import { getDraft } from './drafts';
import { changeLine, repriceDraft, stepLine } from './editLines';
import { finalizeDraft } from './finalize';
import { startDelivery, startReturn } from './fromDocument';
import { openWorkOf, waitingOrderCounts } from './openWork';
import { closeOrder, correctInvoice, voidDocument } from './undoDocument';

const acknowledge = (phone) =>
  phone.database.write((tx) => tx.updateTable('outbox').set({ state: 'synced', reachedHost: true }).execute());

describe('an order', () => {
  test('is delivered once, short, at the ordered prices, and waits again if that invoice is voided', async () => {
    const { phone, customer, item, read, sellItem, balance } = await aStop();
    const order = await sellItem(12, 'order', { overridePrice: '9', discountPct: '10' });
    await setPreferences(phone, { allowPriceOverride: false });
    await addMaster(phone, 'items', { ...item, basePrice: '11' });
    expect(await read(waitingOrderCounts)).toEqual(new Map([[customer.id, 1]]));

    const id = await startDelivery(phone, order.id);
    expect(await startDelivery(phone, order.id)).toBe(id);
    await stepLine(phone, id, 1, 'remove');
    await addItem(phone, id, { itemId: item.id, qty: '10' });
    await repriceDraft(phone, id);
    expect(await finalizeDraft(phone, id)).toMatchObject({ sourceDocumentId: order.id, subtotalCents: 8100 });
    expect(await balance()).toBe(8748);
    expect(await read(openWorkOf, customer.id)).toEqual({ drafts: [], orders: [] });
    expect(await read(salesHistory, customer.id)).toMatchObject([{ id }, { id: order.id, deliveredAs: 'R07-1' }]);
    for (const refused of [
      startDelivery(phone, order.id),
      voidDocument(phone, order.id),
      closeOrder(phone, order.id, 'x'),
    ]) {
      await expect(refused).rejects.toThrow('Order R07-1 was delivered on Invoice R07-1');
    }

    await voidDocument(phone, id);
    expect((await read(documentView, order.id)).orderState).toBe('waiting');
    expect(await read(getDocument, order.id)).toEqual(order);
  });

  test('closes with a reason, even after it has synced, and stays as written', async () => {
    const { phone, customer, read, sellItem } = await aStop();
    const order = await sellItem(2, 'order');
    await acknowledge(phone);
    await startDelivery(phone, order.id);
    await expect(closeOrder(phone, order.id, ' ')).rejects.toMatchObject({ field: 'reason' });
    await closeOrder(phone, order.id, 'Shop closed');
    expect(await read(getDocument, order.id)).toEqual({ ...order, closedReason: 'Shop closed', revision: 2 });
    expect(await read(openWorkOf, customer.id)).toEqual({ drafts: [], orders: [] });
    await expect(startDelivery(phone, order.id)).rejects.toThrow('has been closed');
  });

  test('that another device delivered meanwhile cannot be delivered from an open draft', async () => {
    const { phone, sellItem } = await aStop();
    const [order, other] = [await sellItem(2, 'order'), await sellItem(2)];
    const id = await startDelivery(phone, order.id);
    await phone.database.write((tx) =>
      tx.updateTable('documents').set({ sourceDocumentId: order.id }).where('id', '=', other.id).execute(),
    );
    await expect(finalizeDraft(phone, id)).rejects.toThrow('was delivered');
  });
});

describe('a return', () => {
  test('of what was sold at 900 credits 900 when the list says 1,100, at the invoice’s rate', async () => {
    const { phone, customer, item, sellItem } = await aStop({ item: { basePrice: '900' } });
    const invoice = await sellItem(2);
    await addMaster(phone, 'items', { ...item, basePrice: '1100', taxable: false });
    await addMaster(phone, 'customers', { ...customer, taxRates: ['0.2'] });
    const credit = await takeBack(phone, invoice.id, [{ itemId: item.id, qty: 1, returnReason: 'damaged' }]);
    expect(credit).toMatchObject({ subtotalCents: 90000, taxCents: 7200, lines: [{ returnReason: 'damaged' }] });
  });

  test('is capped at what has not come back, and takes nothing else', async () => {
    const { phone, item, sellItem, balance } = await aStop({ item: { basePrice: '0.335' } });
    const invoice = await sellItem(3);
    const first = await takeBack(phone, invoice.id, [{ itemId: item.id, qty: 1 }]);
    await takeBack(phone, invoice.id, [{ itemId: item.id, qty: 1 }]);
    const id = await startReturn(phone, invoice.id);
    await addItem(phone, id, { itemId: item.id });
    await expect(addItem(phone, id, { itemId: item.id })).rejects.toThrow('Only 1 of Cola can come back');
    await expect(stepLine(phone, id, 1, 1)).rejects.toThrow('Only 1 of Cola');
    await expect(changeLine(phone, id, 1, { discountPct: '5' })).rejects.toThrow('keeps that invoice’s prices');
    await expect(addItem(phone, id, { itemId: (await stock(phone)).id })).rejects.toThrow('not on this invoice');
    expect((await finalizeDraft(phone, id)).subtotalCents).toBe(33);
    expect(await balance()).toBe(0);
    await expect(startReturn(phone, invoice.id)).rejects.toThrow('already come back');
    await voidDocument(phone, first.id);
    expect((await takeBack(phone, invoice.id)).totalCents).toBe(first.totalCents);
  });

  test('of an item that is on two lines credits the line chosen, else the first with room', async () => {
    const { phone, customer, item } = await aStop();
    const lines = ['0', '100'].map((discountPct) => ({ itemId: item.id, qty: 2, discountPct }));
    const id = await startReturn(phone, (await sell(phone, { customerId: customer.id, lines })).id);
    await addItem(phone, id, { itemId: item.id, soldLineNo: 2 });
    for (let scan = 0; scan < 3; scan += 1) await addItem(phone, id, { itemId: item.id });
    expect((await finalizeDraft(phone, id)).lines).toMatchObject([
      { qty: '2', lineTotalCents: 0 },
      { qty: '2', lineTotalCents: 2000 },
    ]);
  });

  test('without an invoice uses the last price paid, else today’s', async () => {
    const { phone, item, sellItem } = await aStop();
    expect((await sellItem(1, 'return')).lines).toMatchObject([{ unitPrice: '10', priceSource: 'base' }]);
    await sellItem(1, 'invoice', { overridePrice: '9', discountPct: '10' });
    await sellItem(1, 'order', { overridePrice: '7' });
    await voidDocument(phone, (await sellItem(1, 'invoice', { overridePrice: '8' })).id);
    await addMaster(phone, 'items', { ...item, basePrice: '11', active: false });
    expect((await sellItem(1, 'return')).lines).toMatchObject([{ priceSource: 'lastPaid', lineTotalCents: 810 }]);
  });

  test('without an invoice takes its price neither from free goods nor from an invoice entered in error', async () => {
    const { phone, customer, item, sellItem } = await aStop();
    const lines = ['100', '10'].map((discountPct) => ({ itemId: item.id, qty: 2, discountPct }));
    await sell(phone, { customerId: customer.id, lines });
    expect((await sellItem(1, 'return')).subtotalCents).toBe(900);
    await correctInvoice(phone, (await sellItem(1, 'invoice', { overridePrice: '100' })).id);
    expect((await sellItem(1, 'return')).subtotalCents).toBe(900);
  });
});

describe('a void', () => {
  test.each([
    [true, 0],
    [false, -1500],
  ])('of a paid 15.00, money back: %s, leaves a balance of %i', async (moneyWentBack, cents) => {
    const { phone, read, sellItem, balance } = await aStop({ item: { basePrice: '15', taxable: false } });
    const { id, customerId } = await sellItem();
    const allocations = await read(accountOf, customerId);
    const cash = { customerId, documentId: id, method: 'cash', amountCents: 1500, allocations, isSample: false };
    await phone.database.write((tx) => addPayment(tx, phone, cash));
    expect(await read(documentView, id)).toMatchObject({ canVoid: true, moneyCents: 1500 });
    await Promise.all([voidDocument(phone, id, moneyWentBack), voidDocument(phone, id, moneyWentBack)]);
    expect(await balance()).toBe(cents);
    expect(await read(getDocument, id)).toMatchObject({ status: 'voided', number: 'R07-1', revision: 2 });
    expect(await read(syncStatusOf, 'documents', id)).toMatchObject({ state: 'pending' });
  });

  test('leaves the returns against the invoice standing', async () => {
    const { phone, item, read, sellItem, balance } = await aStop();
    const invoice = await sellItem(3);
    const credit = await takeBack(phone, invoice.id, [{ itemId: item.id, qty: 1 }]);
    await voidDocument(phone, invoice.id);
    expect(await balance()).toBe(-1080);
    expect((await read(documentView, credit.id)).source.status).toBe('voided');
    await expect(startReturn(phone, invoice.id)).rejects.toThrow('has been voided');
  });

  test('is refused once the document has synced or its day is settled', async () => {
    const { phone, sellItem } = await aStop();
    const synced = await sellItem();
    await acknowledge(phone);
    await expect(voidDocument(phone, synced.id)).rejects.toThrow('Invoice R07-1 has synced');
    const unsent = await sellItem();
    await phone.database.write((tx) => tx.updateTable('routeDays').set({ status: 'settled' }).execute());
    await expect(voidDocument(phone, unsent.id)).rejects.toThrow('has been settled');
  });
});

test('correcting returns what is still out as entered in error, nets it, and prefills a draft', async () => {
  const { phone, customer, item, read, sellItem } = await aStop();
  const invoice = await sellItem(5, 'invoice', { discountPct: '10' });
  await acknowledge(phone);
  const { reversal, draftId } = await correctInvoice(phone, invoice.id);
  expect(reversal).toMatchObject({ number: 'R07-R1', totalCents: 4860, lines: [{ qty: '5', returnReason: 'error' }] });
  expect(await read(accountOf, customer.id)).toEqual([]);
  expect((await read(getDraft, draftId)).lines).toMatchObject([{ itemId: item.id, qty: '5', discountPct: '10' }]);
  await expect(correctInvoice(phone, invoice.id)).rejects.toThrow('already come back');
  await changeLine(phone, draftId, 1, { qty: '4' });
  await finalizeDraft(phone, draftId);
  expect(await read(accountOf, customer.id)).toMatchObject([{ number: 'R07-2', cents: 3888 }]);
});
