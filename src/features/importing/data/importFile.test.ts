import { MAX_CSV_ROWS, newCustomer } from '@route-sales/core';
import { addCustomer, addItem, faultyFile, freshPhone, sellingPhone } from '@tests/phone';
import { sell, takeBack } from '@tests/selling';
import fc from 'fast-check';
import Papa from 'papaparse';
import { expect, test } from 'vitest';

import { dumpTables } from '@/features/backup/data/tableDump';
import { updateDevice } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import { loadSample } from '@/features/sample/data/loadSample';
import { lookUpCode } from '@/features/scanning/data/findItems';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';

import { exportFile } from './exportFile';
import { importFile } from './importFile';

const importText = (phone, kind, text, onProgress?) => importFile(phone, kind, Buffer.from(text), onProgress);
const tablesOf = (phone) => phone.database.read(dumpTables);
const all = (phone, table) => phone.database.read((db) => db.selectFrom(table).selectAll().execute());
const exported = async (phone, kind) =>
  Papa.parse(await exportFile(phone, kind), { header: true, skipEmptyLines: true }).data;
const manyItems = (count) =>
  `code,name,price\n${Array.from({ length: count }, (_, n) => `C${n},Item ${n},1.50`).join('\n')}`;

const FILES = {
  customers:
    'name,address,phone,route,terms,creditLimit\nCorner Market,1 Main St,555-0101,North,Net 30,500\nDeli,,,North,,',
  items: 'code,barcode,name,category,price,taxable\n001,012345678905,Cola,Drinks,1.50,no',
  prices: 'customer,item code,price\ncorner market,001,1.25',
};

async function importedPhone() {
  const phone = await sellingPhone();
  for (const [kind, text] of Object.entries(FILES)) await importText(phone, kind, text);
  return phone;
}

test('imported records are stored, searchable and queued for upload', async () => {
  const phone = await importedPhone();
  const [route] = await all(phone, 'routes');
  expect(await all(phone, 'customers')).toMatchObject([
    { name: 'Corner Market', routeId: route.id, stopOrder: 1, terms: 'net30', termsDays: 30, creditLimitCents: 50000 },
    { name: 'Deli', routeId: route.id, stopOrder: 2, terms: 'cod', search: 'deli' },
  ]);
  expect(await all(phone, 'items')).toMatchObject([{ code: '001', basePrice: '1.5', barcodeKey: '00012345678905' }]);
  expect(await all(phone, 'customerPrices')).toMatchObject([{ price: '1.25' }]);
  expect((await all(phone, 'outbox')).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['routes', 'customers', 'items', 'customerPrices']),
  );
});

test('barcodes whose leading zeros a spreadsheet dropped are still found by a scan', async () => {
  const phone = await sellingPhone();
  await importText(phone, 'items', 'name,price,barcode\nCan,1,4965802\nCase,9,12345678905');
  expect(await lookUpCode(phone, '04965802')).toMatchObject([{ name: 'Can' }]);
  expect(await lookUpCode(phone, '012345678905')).toMatchObject([{ name: 'Case' }]);
});

test('the same file again, or a name-only file, changes nothing at all', async () => {
  const phone = await importedPhone();
  const before = await tablesOf(phone);
  const again = [...Object.entries(FILES), ['customers', 'name\nCORNER MARKET'], ['items', 'name\ncola']];
  for (const [kind, text] of again) {
    expect(await importText(phone, kind, text)).toMatchObject({ created: 0, updated: 0, errors: [] });
  }
  expect(await tablesOf(phone)).toEqual(before);
});

test('an export that a spreadsheet saved without its zeros is reported, not added again', async () => {
  const phone = await importedPhone();
  const saved = (await exportFile(phone, 'items')).replace('001,0', '1,');
  expect(await importText(phone, 'items', saved)).toMatchObject({
    created: 0,
    errors: [{ row: 1, reason: expect.stringContaining('code 1 looks like 001') }],
  });
});

test('10,000 rows import with progress, and one more is refused with nothing changed', async () => {
  const phone = await sellingPhone();
  await expect(importText(phone, 'items', manyItems(MAX_CSV_ROWS + 1))).rejects.toThrow('more than 10,000 rows');
  expect(await all(phone, 'items')).toEqual([]);
  const steps = [];
  const outcome = await importText(phone, 'items', manyItems(MAX_CSV_ROWS), ({ saved }) => steps.push(saved));
  expect(outcome.created).toBe(10_000);
  expect(steps).toEqual([0, 2000, 4000, 6000, 8000]);
  expect(await all(phone, 'items')).toHaveLength(10_000);
});

test('a failure after some rows are written leaves none of them', async () => {
  const { file, failAt } = faultyFile();
  const phone = await sellingPhone({ file });
  const before = await tablesOf(phone);
  const failLate = ({ saved }) => saved > 0 && failAt(1);
  await expect(importText(phone, 'items', manyItems(2001), failLate)).rejects.toThrow('disk I/O error');
  expect(await tablesOf(phone)).toEqual(before);
});

test('an import is held to the signed-in user’s role', async () => {
  const phone = await importedPhone();
  await phone.database.write((tx) => updateDevice(tx, { user: { ...LOCAL_ADMIN, role: 'driver' } }));
  expect(await importText(phone, 'items', 'code,name,price\n001,Cola,0.01\n002,Tea,2')).toMatchObject({
    created: 1,
    errors: [{ row: 1, reason: 'price cannot be changed here. Only an admin can change this' }],
  });
});

test('the sample company exports and imports again unchanged, and stays sample when a file edits it', async () => {
  const phone = await freshPhone();
  await loadSample(phone);
  const before = await tablesOf(phone);
  for (const [kind, unchanged] of Object.entries({ customers: 11, items: 20, prices: 6 })) {
    expect(await importText(phone, kind, await exportFile(phone, kind))).toMatchObject({ unchanged, errors: [] });
  }
  expect(await tablesOf(phone)).toEqual(before);

  await importText(phone, 'items', 'code,name,price\nGC-101,Loaf,3\nOWN,Own,1');
  await importText(phone, 'prices', 'customer,item,price\nBlue Door Deli,OWN,0.5');
  expect((await all(phone, 'outbox')).filter(({ state }) => state === 'pending')).toMatchObject([{ kind: 'items' }]);
  expect((await all(phone, 'items')).filter(({ isSample }) => !isSample)).toMatchObject([{ code: 'OWN' }]);
});

test('any text survives an export and an import on another device, and none of it is a formula', async () => {
  const pieces = fc.constantFrom(...`= + - @ ' " , ; \t \n 0 1 é 🥐 a NULL 1E+5 #REF! SUM(A1)`.split(' '), ' ');
  const text = fc.array(pieces, { minLength: 1, maxLength: 5 }).map((parts) => parts.join('').trim() || 'x');
  const texts = fc.sample(text, 600);
  const [from, to] = [await sellingPhone(), await sellingPhone()];
  const customers = texts.map((name, n) =>
    newCustomer({
      ...{ id: from.newId(), updatedAt: from.now().toISOString(), name, address: name, phone: name, code: `C${n}` },
      ...{ openingBalanceCents: -123_456, lat: -1.234, lng: 1e-7 },
    }),
  );
  await from.database.write((tx) => saveMaster(tx, 'customers', customers));
  const csv = await exportFile(from, 'customers');
  expect((await exported(from, 'customers')).filter(({ name }) => /^\s*[=+\-@]/.test(name))).toEqual([]);
  expect(await importText(to, 'customers', csv)).toMatchObject({ created: 600, errors: [] });
  const fieldsOf = async (phone) =>
    (await all(phone, 'customers'))
      .map(({ id, updatedAt, ...rest }) => rest)
      .sort((a, b) => a.code.localeCompare(b.code));
  expect(await fieldsOf(to)).toEqual(await fieldsOf(from));
});

test('documents export with returns negative, and customers with their live balance', async () => {
  const phone = await sellingPhone();
  const [customer, item] = [await addCustomer(phone, { name: '=Shop' }), await addItem(phone, { basePrice: '11' })];
  const invoice = await sell(phone, { customerId: customer.id, lines: [{ itemId: item.id, qty: 3 }] });
  await takeBack(phone, invoice.id, [{ itemId: item.id, qty: 1 }]);
  expect(await exported(phone, 'documents')).toMatchObject([
    { type: 'Invoice', number: 'R07-1', customer: "'=Shop", subtotal: '33.00', tax: '2.64', total: '35.64' },
    { type: 'Return', number: 'R07-R1', total: '-11.88' },
  ]);
  expect(await exported(phone, 'lines')).toMatchObject([
    { itemName: 'Cola', quantity: '3', unitPrice: '11.00', lineTotal: '33.00' },
    { quantity: '-1', lineTotal: '-11.00', returnReason: 'Stale' },
  ]);
  expect(await exported(phone, 'customers')).toMatchObject([{ openingBalance: '0.00', balance: '23.76' }]);
});

test('a payments export counts a charge on account as nothing collected', async () => {
  const phone = await freshPhone();
  await loadSample(phone);
  const payments = await exported(phone, 'payments');
  expect(new Set(payments.map(({ method }) => method))).toEqual(new Set(['Cash', 'Check', 'On account']));
  for (const { method, amount, collected, appliedTo } of payments) {
    expect([collected, appliedTo]).toEqual(
      method === 'On account' ? ['0.00', ''] : [amount, expect.stringMatching(/^SMP-/)],
    );
  }
});
