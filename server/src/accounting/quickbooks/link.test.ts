import { balanceOf } from '@route-sales/core';
import { Refused, callerOf, envelope, linkQuickBooks, postXml, refTo } from '@tests/quickbooks';
import { companyFile } from '@tests/quickbooks/companyFile';
import { aCustomer, aDocument, aPayment, anItem, arrive } from '@tests/quickbooks/sales';
import { startServer } from '@tests/server';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { loadAccounts } from '../../records/accounts';
import { retryPostings } from '../queue';
import { accountingStatus, markEntered } from '../status';
import { connect } from './connect';

let server, books, file;
beforeEach(async () => {
  server = await startServer();
  books = await linkQuickBooks(server.store);
  file = books.file;
});
afterEach(() => server.stop());

const run = (options) => books.runSession(server.app, options);
const rows = (table) => server.store.db.selectFrom(table).selectAll().execute();
const account = async ({ id }) => (await loadAccounts(server.store.db, [id])).get(id);
const status = async () => (await accountingStatus(server.store)).link;
const posted = () =>
  books
    .transactions()
    .map(({ type, totalCents }) => `${type} ${totalCents}`)
    .sort();

async function linkedPair() {
  const [customer, item] = [aCustomer('Shop'), anItem('LOAF', '10')];
  await server.save('customers', [customer]);
  await server.save('items', [item]);
  await run();
  return [customer, item];
}

test('lists come in pages, pair with existing records and leave what the app owns', async () => {
  const mine = aCustomer('corner shop', { stopOrder: 4, lat: 1.5 });
  await server.save('customers', [mine]);
  const members = ['4', '2'].map((TaxRate) => refTo(file.add('ItemSalesTax', `Tax ${TaxRate}`, { TaxRate })));
  const item = file.addItem('LOAF', '1.99', { BarCodeValue: '012345678905' });
  const level = file.add('PriceLevel', 'Trade', {
    PriceLevelPerItemRet: { ItemRef: refTo(item), CustomPricePercent: '10' },
  });
  const shop = file.add('Customer', 'Corner Shop', {
    TermsRef: refTo(file.find('Net 60')),
    ItemSalesTaxRef: refTo(file.add('ItemSalesTaxGroup', 'City', { ItemSalesTaxRef: members })),
    PriceLevelRef: refTo(level),
  });
  const job = file.add('Customer', 'Deli', { ParentRef: refTo(shop) });
  file.enter('Invoice', shop, 4_000, { RefNumber: '77' });
  file.pageSize = 1;
  expect((await run()).error).toBeNull();
  expect((await rows('customers')).map(({ name }) => name).sort()).toEqual(['Corner Shop', 'Corner Shop:Deli']);
  expect((await rows('customers')).find(({ id }) => id === mine.id)).toMatchObject({
    stopOrder: 4,
    lat: 1.5,
    terms: 'Net 60',
    termsDays: 60,
    taxRates: ['0.04', '0.02'],
  });
  expect(await rows('items')).toMatchObject([{ barcode: '012345678905', basePrice: '1.99', taxable: true }]);
  expect(await account(mine)).toMatchObject([{ kind: 'invoice', number: '77', cents: 4_000 }]);
  const [price] = await rows('levelPrices');
  expect(price.price).toBe('2.189');

  await server.save('levelPrices', [{ ...price, price: '2' }]);
  file.touch(item, { SalesPrice: '3.00' });
  file.remove(job);
  await run();
  expect(await rows('levelPrices')).toMatchObject([{ price: '2' }]);
  expect(await rows('items')).toMatchObject([{ basePrice: '3' }]);
  expect((await rows('customers')).filter(({ active }) => active)).toHaveLength(1);
});

test('a refusal holds one record and what depends on it, until a retry', async () => {
  const [customer, item] = await linkedPair();
  const [late, fine, byHand] = ['1', '2', '3'].map((qty) => aDocument('invoice', customer, item, qty));
  await arrive(server.store, late, fine, byHand, aPayment('cash', customer, 1_080, [[late, 1_080]]));
  await server.store.write((change) => markEntered(change, byHand.id));
  file.intercept = (_, { RefNumber }) => {
    if (RefNumber === late.number) throw new Refused(3171, 'Closed.');
  };
  await run();
  expect(posted()).toEqual(['Invoice 2160']);
  expect(await status()).toMatchObject({
    held: [{ problem: expect.stringContaining('closed accounting period') }],
    waiting: [{ problem: `Waits for Invoice ${late.number}.` }],
  });
  file.intercept = null;
  await retryPostings(server.store.db, late.id);
  await run();
  expect(posted()).toEqual(['Invoice 1080', 'Invoice 2160', 'ReceivePayment 1080']);
});

test('a different total is flagged, the excess paid stays unapplied, and an edited invoice is not voided', async () => {
  const [customer, item] = await linkedPair();
  const invoice = aDocument('invoice', customer, item, '1');
  await arrive(server.store, invoice, aPayment('cash', customer, 1_080, [[invoice, 1_080]]));
  file.touch(file.find('State tax'), { TaxRate: '7' });
  await run();
  expect((await status()).flags[0].message).toContain('is $10.70 in QuickBooks but was printed as $10.80');
  expect(await account(customer)).toMatchObject([{ kind: 'payment', cents: -10 }]);
  file.touch([...file.txns.values()][0], { total: 2_000 });
  await arrive(server.store, { ...invoice, status: 'voided' });
  await run();
  expect([posted()[0], (await status()).counts.held]).toEqual(['Invoice 2000', 1]);
});

test('invoices post without sales orders, earlier history never does, and nothing does without a license', async () => {
  const [customer, item] = await linkedPair();
  file.lacks = ['SalesOrder', 'ItemInventoryAssembly'];
  const order = aDocument('order', customer, item, '1');
  await arrive(server.store, order, aDocument('invoice', customer, item, '1', { sourceDocumentId: order.id }));
  await arrive(
    server.store,
    ...[{ beforeJoin: true }, { localDate: '1999-12-31' }].map((fields) =>
      aDocument('invoice', customer, item, '5', fields),
    ),
  );
  const licensedUntil = (validUntil) => server.store.db.updateTable('licenses').set({ validUntil }).execute();
  await licensedUntil('2001-01-01');
  await run();
  expect(posted()).toEqual([]);
  await licensedUntil('2999-01-01');
  await run();
  expect([posted(), balanceOf(await account(customer))]).toEqual([['Invoice 1080'], 1_080]);
});

test('names that QuickBooks would cut to the same text stay two customers', async () => {
  const names = ['North', 'South'].map((end) => `北京: ${'Very long name '.repeat(4)}${end}`);
  await server.save(
    'customers',
    names.map((name) => aCustomer(name)),
  );
  await run();
  await run();
  const customers = await rows('customers');
  expect(customers.map(({ name }) => name).sort()).toEqual(names);
  expect(new Set(customers.map(({ externalRef }) => file.resolve({ ListID: externalRef }).Name)).size).toBe(2);
});

test('another company file, plain HTTP, a wrong password and bad messages are refused', async () => {
  await run();
  expect(await run({ file: companyFile({ name: 'Other' }) })).toMatchObject({
    requests: [],
    error: expect.stringContaining('linked to Test Distributing'),
  });
  await expect(connect(server.store, 'http://sales.example.com')).rejects.toThrow('plain HTTP');
  expect(await callerOf(server.app)('authenticate', { strUserName: books.userName, strPassword: 'x' })).toEqual({
    string: ['', 'nvu'],
  });
  const before = await rows('quickbooksLink');
  for (const [payload, fault] of [
    ['<a><b></a>', 'not well-formed'],
    ['<!DOCTYPE a><a/>', 'DOCTYPE'],
    ['x'.repeat(17 * 2 ** 20), 'too large'],
    [envelope('sendRequestXML', { ticket: 'wrong' }), 'ticket is unknown'],
  ]) {
    expect((await postXml(server.app, payload)).body).toMatch(new RegExp(`<faultstring>.*${fault}`));
  }
  expect(await rows('quickbooksLink')).toEqual(before);
  expect((await server.app.inject('/accounting')).statusCode).toBe(401);
});
