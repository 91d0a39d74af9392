import { addCustomer, addMaster, anItem, faultyFile } from '@tests/phone';
import { aStop, sell } from '@tests/selling';
import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';

import { addPayment } from '@/features/payments/data/paymentRecords';
import { accountOf } from '@/features/records/data/accounts';
import { saveMaster } from '@/features/records/data/masterRecords';
import { syncStatusOf, unsyncedCount } from '@/features/records/data/outbox';
import { setPreferences } from '@/features/settings/data/preferences';

import { getDocument } from './documents';
import { startDraft } from './drafts';
import { changeLine, stepLine } from './editLines';
import { finalizeDraft, signDraft } from './finalize';
import { correctInvoice, voidDocument } from './undoDocument';

const SIGNATURE = 'data:image/png;base64,iVBORw0KGgo=';

test('each type counts from 1, and only invoices and returns touch the balance', async () => {
  const { sellItem, balance } = await aStop();
  const numbers = [];
  for (const type of ['order', 'invoice', 'return', 'invoice']) numbers.push((await sellItem(1, type)).number);
  expect(numbers).toEqual(['R07-1', 'R07-1', 'R07-R1', 'R07-2']);
  expect(await balance()).toBe(1080);
});

test('24 untaxed loaves at 2.49 and 3 taxed cases at 18.50 are 119.70, and 4 stale loaves 9.96', async () => {
  const { phone, customer, item, sellItem } = await aStop({ item: { basePrice: '2.49', taxable: false } });
  const cases = await addMaster(phone, 'items', anItem({ basePrice: '18.50' }));
  const lines = [
    { itemId: item.id, qty: 24 },
    { itemId: cases.id, qty: 3 },
  ];
  expect(await sell(phone, { customerId: customer.id, lines })).toMatchObject({ number: 'R07-1', totalCents: 11970 });
  expect(await sellItem(4, 'return')).toMatchObject({ totalCents: 996, lines: [{ returnReason: 'stale' }] });
});

test('a second tap gives the same number, and the document can no longer be edited', async () => {
  const { phone, read, draftOf, sellItem } = await aStop();
  const id = await draftOf();
  const [first, second] = await Promise.all([finalizeDraft(phone, id), finalizeDraft(phone, id)]);
  expect(second).toEqual(first);
  expect(await read(syncStatusOf, 'documents', id)).toMatchObject({ state: 'pending' });
  await expect(stepLine(phone, id, 1, 1)).rejects.toThrow('finalized or discarded');
  expect((await sellItem()).number).toBe('R07-2');
});

test('finalizing needs a line and an open day, and a refusal uses no number', async () => {
  const { phone, customer, draftOf } = await aStop();
  const setDay = (status) => phone.database.write((tx) => tx.updateTable('routeDays').set({ status }).execute());
  await expect(finalizeDraft(phone, await startDraft(phone, 'invoice', customer.id))).rejects.toThrow('at least one');
  const id = await draftOf();
  await setDay('settled');
  await expect(finalizeDraft(phone, id)).rejects.toThrow('Start the day');
  await setDay('open');
  expect((await finalizeDraft(phone, id)).number).toBe('R07-1');
});

test('names, flags and rates are those at finalizing, and never change afterwards', async () => {
  const now = () => new Date(2026, 2, 5, 19);
  const { phone, customer, item, read, draftOf } = await aStop({ now, item: { basePrice: '69.62', taxable: false } });
  const id = await draftOf();
  const terms = { terms: 'net30', termsDays: 30 };
  await addMaster(phone, 'customers', { ...customer, ...terms, address: '1 Mill Road', taxRates: ['0.04', '0.02'] });
  await addMaster(phone, 'items', { ...item, name: 'Cola 12-pack', taxable: true });
  const invoice = await finalizeDraft(phone, id);
  expect(invoice).toMatchObject({
    ...{ customerAddress: '1 Mill Road', taxCents: 417, localDate: '2026-03-05', dueDate: '2026-04-04' },
    lines: [{ itemName: 'Cola 12-pack', taxable: true }],
  });
  await addMaster(phone, 'customers', { ...customer, name: 'Renamed', taxable: false });
  await addMaster(phone, 'items', { ...item, code: 'NEW', basePrice: '1' });
  expect(await read(getDocument, id)).toEqual(invoice);
});

test('a required signature is cleared by any change to the lines or total, and is kept with the document', async () => {
  const { phone, customer, draftOf } = await aStop();
  await setPreferences(phone, { requireSignature: true });
  const id = await draftOf(2);
  const refused = () => expect(finalizeDraft(phone, id)).rejects.toThrow('must sign');
  await refused();
  await signDraft(phone, id, SIGNATURE);
  await stepLine(phone, id, 1, 1);
  await stepLine(phone, id, 1, -1);
  await refused();
  await signDraft(phone, id, SIGNATURE);
  await addMaster(phone, 'customers', { ...customer, taxable: false });
  await refused();
  await signDraft(phone, id, SIGNATURE);
  await changeLine(phone, id, 1, { qty: '2' });
  expect(await finalizeDraft(phone, id)).toMatchObject({ number: 'R07-1', signature: SIGNATURE });
});

test('a sale with a sample customer or a sample item is practice, and never waits to upload', async () => {
  const { phone, customer, item, read } = await aStop();
  const [sampleCustomer, sampleItem] = [{ ...(await addCustomer(phone)), id: randomUUID() }, anItem()];
  await phone.database.write(async (tx) => {
    await saveMaster(tx, 'customers', [sampleCustomer], true);
    await saveMaster(tx, 'items', [sampleItem], true);
  });
  const sale = (who, ...items) =>
    sell(phone, { customerId: who.id, lines: items.map(({ id }) => ({ itemId: id, qty: 1 })) });
  const sales = [await sale(sampleCustomer, item), await sale(customer, item, sampleItem), await sale(customer, item)];
  expect(sales.map((each) => each.isSample)).toEqual([true, true, false]);
  expect(await read(unsyncedCount)).toBe(1);
});

describe('failing each database call in turn leaves all or nothing', () => {
  const TABLES = ['device', 'drafts', 'documents', 'payments', 'ledger', 'outbox'];
  const everything = (db) => Promise.all(TABLES.map((table) => db.selectFrom(table).selectAll().execute()));

  async function failEachCall({ read }, failAt, command) {
    const before = await read(everything);
    for (let call = 1; ; call += 1) {
      failAt(call);
      const failure = await command().then(() => null, String);
      failAt(Infinity);
      if (!failure) return expect(call).toBeGreaterThan(10);
      expect(failure).toMatch('disk I/O error');
      expect(await read(everything)).toEqual(before);
    }
  }

  test('finalize', async () => {
    const { file, failAt } = faultyFile();
    const stop = await aStop({ file });
    const id = await stop.draftOf();
    await failEachCall(stop, failAt, () => finalizeDraft(stop.phone, id));
    expect([(await stop.read(getDocument, id)).number, (await stop.sellItem()).number]).toEqual(['R07-1', 'R07-2']);
    expect(await stop.balance()).toBe(2160);
  });

  test('void, with the money handed back', async () => {
    const { file, failAt } = faultyFile();
    const stop = await aStop({ file });
    const { id, customerId } = await stop.sellItem();
    const allocations = await stop.read(accountOf, customerId);
    const cash = { customerId, documentId: id, method: 'cash', amountCents: 1080, allocations, isSample: false };
    await stop.phone.database.write((tx) => addPayment(tx, stop.phone, cash));
    await failEachCall(stop, failAt, () => voidDocument(stop.phone, id, true));
    expect(await stop.read(getDocument, id)).toMatchObject({ number: 'R07-1', status: 'voided', revision: 2 });
    expect(await stop.read(accountOf, customerId)).toEqual([]);
    expect((await stop.sellItem()).number).toBe('R07-2');
  });

  test('correct', async () => {
    const { file, failAt } = faultyFile();
    const stop = await aStop({ file });
    const { id } = await stop.sellItem();
    await failEachCall(stop, failAt, () => correctInvoice(stop.phone, id));
    expect(await stop.balance()).toBe(0);
    expect((await stop.sellItem(1, 'return')).number).toBe('R07-R2');
  });
});
