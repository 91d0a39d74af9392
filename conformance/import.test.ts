import { XMLParser } from 'fast-xml-parser';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';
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

test('QuickBooks’ sample customers import from a list laid out as its export is', async () => {
  const response = new XMLParser({ parseTagValue: false }).parse(
    readFileSync(outsidePath('quickbooks/responses/customer-query-rs.xml')),
  );
  const block = (title, lines = {}) => [1, 2, 3, 4, 5].map((n) => [`${title} ${n}`, lines[`Addr${n}`]]);
  const list = response.QBXML.QBXMLMsgsRs.CustomerQueryRs.CustomerRet.map((customer) => ({
    '': '',
    'Active Status': customer.IsActive === 'true' ? 'Active' : 'Not-active',
    Customer: customer.FullName,
    Balance: customer.Balance,
    Company: customer.CompanyName,
    'Main Phone': customer.Phone,
    'Main Email': customer.Email,
    ...Object.fromEntries([
      ...block('Bill to', customer.BillAddressBlock),
      ...block('Ship to', customer.ShipAddressBlock),
    ]),
    Terms: customer.TermsRef?.FullName,
    'Sales Tax Code': customer.SalesTaxCodeRef?.FullName,
    'Account No.': customer.AccountNumber,
    'Credit Limit': customer.CreditLimit,
  }));
  const phone = await sellingPhone();
  const importList = () => importFile(phone, 'customers', Buffer.from(Papa.unparse(list)));
  // Two of them share an account number with another.
  const repeats = [11, 136].map((row) => ({ row, reason: expect.stringContaining('repeats the code') }));
  expect(await importList()).toMatchObject({ created: 144, errors: repeats });
  expect(await importList()).toMatchObject({ unchanged: 144 });
  expect((await stored(phone, 'customers')).filter(({ termsDays }) => termsDays === 60)).toHaveLength(8);
});
