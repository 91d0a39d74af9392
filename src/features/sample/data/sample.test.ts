import { balanceOf, barcodeKeys, checkDigitOf, priceDocument } from '@route-sales/core';
import { addCustomer, addItem, addMaster, faultyFile, freshPhone } from '@tests/phone';
import { fillDraft, sell } from '@tests/selling';
import { expect, test } from 'vitest';

import { dumpTables } from '@/features/backup/data/tableDump';
import { startDraft } from '@/features/documents/data/drafts';
import { addPayment } from '@/features/payments/data/paymentRecords';
import { accountOf } from '@/features/records/data/accounts';
import { getDevice, updateDevice } from '@/features/records/data/device';
import { unsyncedCount } from '@/features/records/data/outbox';
import { startDay } from '@/features/route/data/openDay';
import { setUpStandalone } from '@/features/setup/data/standalone';

import { previewWipe } from './findSample';
import { loadSample } from './loadSample';
import { wipeSample } from './wipeSample';

const all = (phone, table) => phone.database.read((db) => db.selectFrom(table).selectAll().execute());

async function samplePhone(options = {}) {
  const phone = await freshPhone(options);
  await loadSample(phone);
  return phone;
}

async function sellingSample(options = {}) {
  const phone = await samplePhone(options);
  const [[route], [level], [customer], [item]] = await Promise.all(
    ['routes', 'priceLevels', 'customers', 'items'].map((table) => all(phone, table)),
  );
  const dayId = await startDay(phone, { routeId: route.id, openingCashCents: 0 });
  return { phone, route, level, customer, item, dayId };
}

test('the sample company needs no sign-in, uses no number and has nothing to upload', async () => {
  const phone = await samplePhone();
  expect(await phone.database.read(getDevice)).toMatchObject({
    mode: 'sample',
    premium: true,
    user: { role: 'admin' },
    nextInvoiceNo: 1,
    nextOrderNo: 1,
  });
  expect(new Set((await all(phone, 'outbox')).map(({ state }) => state))).toEqual(new Set(['practice']));
  expect(await all(phone, 'routes')).toHaveLength(2);
  expect((await all(phone, 'routeDays')).map(({ settlement }) => settlement.varianceCents)).toEqual([0, 0, 0, 0, 0, 0]);
});

test('sample barcodes are valid and distinct, and every customer can be mapped and mailed', async () => {
  const phone = await samplePhone();
  const barcodes = (await all(phone, 'items')).map(({ barcode }) => barcode);
  for (const barcode of barcodes) expect(barcode).toMatch(new RegExp(`^\\d{11}${checkDigitOf(barcode.slice(0, 11))}$`));
  expect(new Set(barcodes.flatMap(barcodeKeys)).size).toBe(20);
  for (const customer of await all(phone, 'customers')) {
    expect(customer).toMatchObject({ lat: expect.any(Number), email: expect.stringMatching(/^[a-z.]+@example\.com$/) });
  }
});

test('sample history adds up, and leaves invoices open within each credit limit', async () => {
  const phone = await samplePhone();
  const documents = await all(phone, 'documents');
  for (const { lines, taxRates, totalCents } of documents) {
    const toPrice = lines.map((line) => ({ ...line, basePrice: line.unitPrice }));
    expect(priceDocument({ taxRates, customerTaxable: true, lines: toPrice }).totalCents).toBe(totalCents);
  }
  const sources = documents.flatMap(({ lines }) => lines.map(({ priceSource }) => priceSource));
  expect(new Set(sources)).toEqual(new Set(['base', 'level', 'customer']));
  for (const { id, terms, creditLimitCents } of await all(phone, 'customers')) {
    const account = await phone.database.read((db) => accountOf(db, id));
    expect(account.length > 0).toBe(terms !== 'cod');
    expect(balanceOf(account)).toBeLessThan(creditLimitCents || Infinity);
  }
});

test('a second tap, or a device that is set up, loads nothing', async () => {
  const phone = await samplePhone();
  await loadSample(phone);
  expect(await all(phone, 'routes')).toHaveLength(2);
  const own = await freshPhone();
  await setUpStandalone(own, { name: 'Own', taxRate: '0', prefix: 'R07' });
  await loadSample(own);
  await wipeSample(own);
  expect(await all(own, 'customers')).toEqual([]);
  expect((await own.database.read(getDevice)).mode).toBe('standalone');
});

test('a wipe removes practice work too, and leaves a fresh install whose counters go on', async () => {
  const { phone, customer, item } = await sellingSample();
  const practice = await sell(phone, { customerId: customer.id, lines: [{ itemId: item.id, qty: 1 }] });
  await startDraft(phone, 'order', customer.id);
  await phone.database.write(async (tx) => {
    await tx.insertInto('printed').values({ id: practice.id }).execute();
    await updateDevice(tx, { cardReader: 'canned' });
  });
  expect(await phone.database.read(unsyncedCount)).toBe(0);

  await wipeSample(phone);
  const { device, ...tables } = await phone.database.read(dumpTables);
  expect(Object.keys(tables).filter((name) => tables[name].rows.length > 0)).toEqual([]);
  expect(await phone.database.read(getDevice)).toMatchObject({
    ...{ mode: null, user: null, premium: false, cardReader: null },
    nextInvoiceNo: 2,
  });
});

test('a wipe keeps the user’s own records, less their links to sample ones', async () => {
  const { phone, route, level, customer, item, dayId } = await sellingSample();
  const ownCustomer = await addCustomer(phone, { routeId: route.id, priceLevelId: level.id, phone: '555-0142' });
  const ownItem = await addItem(phone);
  const ownPrice = await addMaster(phone, 'customerPrices', {
    customerId: ownCustomer.id,
    itemId: ownItem.id,
    price: '9',
  });
  await addMaster(phone, 'customerPrices', { customerId: ownCustomer.id, itemId: item.id, price: '1' });
  const sale = await sell(phone, { customerId: ownCustomer.id, lines: [{ itemId: ownItem.id, qty: 2 }] });
  await sell(phone, { customerId: customer.id, lines: [{ itemId: ownItem.id, qty: 1 }] });
  await sell(phone, { customerId: ownCustomer.id, lines: [{ itemId: item.id, qty: 1 }] });
  const ownDraft = await fillDraft(phone, await startDraft(phone, 'order', ownCustomer.id), [
    { itemId: ownItem.id, qty: 1 },
  ]);
  await fillDraft(phone, await startDraft(phone, 'invoice', ownCustomer.id), [{ itemId: item.id, qty: 1 }]);

  const { removed, kept } = await phone.database.read(previewWipe);
  expect(Object.fromEntries(removed)).toMatchObject({ Customers: 11, Items: 20, Drafts: 1, 'Route days': 6 });
  expect(Object.fromEntries(kept)).toEqual({
    ...{ Customers: 1, Items: 1, 'Special prices': 1, Documents: 1, Drafts: 1, 'Route days': 1 },
  });

  await wipeSample(phone);
  expect(await all(phone, 'customers')).toMatchObject([
    { ...ownCustomer, routeId: null, priceLevelId: null, updatedAt: expect.any(String) },
  ]);
  expect(await all(phone, 'items')).toMatchObject([ownItem]);
  expect(await all(phone, 'customerPrices')).toMatchObject([ownPrice]);
  expect(await all(phone, 'documents')).toEqual([sale]);
  expect(await all(phone, 'drafts')).toMatchObject([{ id: ownDraft }]);
  expect(await all(phone, 'routeDays')).toMatchObject([{ id: dayId, routeId: null, isSample: false, status: 'open' }]);
  expect((await all(phone, 'outbox')).map(({ kind, state }) => `${kind} ${state}`).sort()).toEqual(
    ['customerPrices', 'customers', 'documents', 'items', 'routeDays'].map((kind) => `${kind} pending`),
  );
  expect(balanceOf(await phone.database.read((db) => accountOf(db, ownCustomer.id)))).toBe(sale.totalCents);
});

test('real money that was put towards a practice invoice becomes credit', async () => {
  const { phone, item } = await sellingSample();
  const { id: customerId } = await addCustomer(phone);
  const { totalCents } = await sell(phone, { customerId, lines: [{ itemId: item.id, qty: 1 }] });
  await phone.database.write(async (tx) => {
    const fields = { customerId, documentId: null, amountCents: totalCents, isSample: false };
    await addPayment(tx, phone, { ...fields, method: 'cash', allocations: await accountOf(tx, customerId) });
  });
  await wipeSample(phone);
  expect(await phone.database.read((db) => accountOf(db, customerId))).toMatchObject([
    { kind: 'payment', cents: -totalCents },
  ]);
});

test('a wipe that fails part way removes nothing, and the sample can be loaded again after one that works', async () => {
  const { file, failAt } = faultyFile();
  const phone = await samplePhone({ file });
  const before = await phone.database.read(dumpTables);
  failAt(25);
  await expect(wipeSample(phone)).rejects.toThrow('disk I/O error');
  expect(await phone.database.read(dumpTables)).toEqual(before);
  await wipeSample(phone);
  await loadSample(phone);
  expect(await all(phone, 'customers')).toHaveLength(11);
});
