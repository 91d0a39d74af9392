import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

import { exportFile } from '@/features/importing/data/exportFile';
import { importFile } from '@/features/importing/data/importFile';
import { sellingPhone } from '@tests/phone';

import { groceryItemsCsv, northwindCustomersCsv, northwindItemsCsv } from './northwind';
import { outsidePath, outsideRows } from './outsideData';

const stored = (phone, table) => phone.database.read((db) => db.selectFrom(table).selectAll().execute());

test.each([
  ['Northwind’s customers', 'customers', northwindCustomersCsv, 91],
  ['Northwind’s products', 'items', northwindItemsCsv, 77],
  ['the grocery barcodes', 'items', groceryItemsCsv, 1520],
])('%s import, and neither the file nor its export changes them again', async (_, kind, csvOf, count) => {
  const phone = await sellingPhone();
  const importText = (text) => importFile(phone, kind, Buffer.from(text));
  expect(await importText(csvOf())).toMatchObject({ created: count, errors: [] });
  expect(await importText(csvOf())).toMatchObject({ unchanged: count });
  expect(await importText(await exportFile(phone, kind))).toMatchObject({ unchanged: count });
});

test('every grocery barcode and name is stored as written', async () => {
  const phone = await sellingPhone();
  await importFile(phone, 'items', Buffer.from(groceryItemsCsv()));
  expect((await stored(phone, 'items')).map(({ barcode, name }) => ({ barcode, name }))).toEqual(
    outsideRows('barcodes/us-grocery.csv').map(({ barcode, name }) => ({ barcode, name: name.trim() })),
  );
});

test('Northwind’s own files import without being rewritten', async () => {
  const phone = await sellingPhone();
  const importOwn = (kind, file) => importFile(phone, kind, readFileSync(outsidePath(`northwind/${file}`)));
  expect(await importOwn('items', 'products.csv')).toMatchObject({ created: 77, errors: [] });
  expect((await stored(phone, 'items'))[0]).toMatchObject({ code: '1', name: 'Chai', basePrice: '18' });
  expect(await importOwn('customers', 'customers.csv')).toMatchObject({ created: 91, errors: [] });
  expect((await stored(phone, 'customers'))[1]).toMatchObject({
    code: 'ANATR',
    address: 'Avda. de la Constitución 2222, México D.F., 05021',
  });
});
