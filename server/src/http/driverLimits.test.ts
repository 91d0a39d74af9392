import { COMPANY_ROW_ID, MASTER_KINDS, newCompany } from '@route-sales/core';
import { aCustomer, anItem } from '@tests/phone';
import { ADMIN, startServer } from '@tests/server';
import { aDevice, aDocument, aPayment, aRouteDay, entryOf, revised } from '@tests/uploads';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';

const route = { id: randomUUID(), name: 'North', active: true };
const level = { id: randomUUID(), externalRef: null, name: 'Wholesale', percentAdjust: '-5', active: true };
const [customer, item] = [aCustomer({ creditLimitCents: 10000 }), anItem()];
const customerPrice = { customerId: customer.id, itemId: item.id, price: '9' };
const levelPrice = { priceLevelId: level.id, itemId: item.id, price: '8' };
const day = aRouteDay();
const invoice = aDocument(customer, { routeDayId: day.id });
const payment = aPayment(invoice);

let server, driver;

beforeAll(async () => {
  server = await startServer();
  const master = { routes: route, priceLevels: level, customers: customer, items: item };
  for (const [kind, record] of Object.entries({ ...master, customerPrices: customerPrice, levelPrices: levelPrice })) {
    await server.save(kind, [record]);
  }
  const other = await aDevice(server);
  await other.upload([entryOf('routeDays', day)]);
  await other.send(invoice, payment);
  driver = await aDevice(server);
});
afterAll(() => server.stop());

/** Without stamps, since the server may publish a row again to undo a device's edit. */
async function everything() {
  const tables = [...MASTER_KINDS, 'routeDays', 'documents', 'payments', 'accounts'];
  const rows = await Promise.all(tables.map((table) => server.store.db.selectFrom(table).selectAll().execute()));
  return rows.flat().map(({ stamp, ...row }) => row);
}

const removal = (kind, record) => ({ ...entryOf(kind, record), record: null });

test.each([
  ['a list price', entryOf('items', { ...item, basePrice: '1' })],
  ['whether an item is taxed', entryOf('items', { ...item, taxable: false })],
  ['a customer’s price', entryOf('customerPrices', { ...customerPrice, price: '1' })],
  ['a price by removing it', removal('customerPrices', customerPrice)],
  ['a price by adding one', entryOf('customerPrices', { ...customerPrice, itemId: randomUUID() })],
  ['a level’s price', entryOf('levelPrices', { ...levelPrice, price: '1' })],
  ['a level', entryOf('priceLevels', { ...level, percentAdjust: '-90' })],
  ['a customer’s level', entryOf('customers', { ...customer, priceLevelId: level.id })],
  ['a limit', entryOf('customers', { ...customer, creditLimitCents: 0 })],
  ['a limit along with a phone number', entryOf('customers', { ...customer, phone: '555', creditLimitCents: 0 })],
  ['terms', entryOf('customers', { ...customer, terms: 'net30', termsDays: 30 })],
  ['an opening balance', entryOf('customers', { ...customer, openingBalanceCents: -5000 })],
  ['a customer by removing it', removal('customers', customer)],
  ['a route', entryOf('routes', { ...route, active: false })],
  ['the tax rate', entryOf('company', newCompany({ name: 'Test Distributing' }))],
  ['the logo', entryOf('logo', { id: COMPANY_ROW_ID, image: 'data:image/png;base64,AAAA' })],
  ['another device’s invoice', entryOf('documents', revised(invoice, { status: 'voided' }))],
  ['another device’s payment', entryOf('payments', revised(payment, { status: 'voided' }))],
  ['what another device’s payment paid', entryOf('payments', revised(payment, { allocations: [] }))],
  ['another device’s day', entryOf('routeDays', revised(day, { status: 'settled' }))],
])('a driver cannot change %s', async (_, entry) => {
  const before = await everything();
  const [result] = await driver.upload([entry]);
  expect(result).toMatchObject({ status: expect.stringMatching(/^(replaced|rejected)$/), message: expect.any(String) });
  expect(await everything()).toEqual(before);
});

test('a new item under a code in use leaves that code’s price alone', async () => {
  await driver.upload([entryOf('items', anItem({ code: item.code, basePrice: '1' }))]);
  const kept = server.store.db.selectFrom('items').select('basePrice').where('id', '=', item.id);
  expect(await kept.execute()).toEqual([{ basePrice: '10' }]);
});

test('a driver is refused by every office and accounting route', async () => {
  const { paths } = server.app.swagger();
  const guarded = Object.keys(paths).filter((path) => !/^\/(health|auth|sync|openapi)/.test(path));
  expect(guarded).toContain('/office/days');
  for (const path of guarded) {
    for (const method of Object.keys(paths[path])) {
      const headers = { authorization: `Bearer ${driver.credentials.token}` };
      const reply = await server.app.inject({ method, url: path.replace(/{\w+}/g, day.id), headers });
      expect([path, reply.statusCode]).toEqual([path, 403]);
    }
  }
});

test('the same edits are taken from an admin', async () => {
  const admin = await aDevice(server, ADMIN);
  const edits = [
    entryOf('items', { ...item, basePrice: '1' }),
    entryOf('customers', { ...customer, creditLimitCents: 0 }),
  ];
  expect(await admin.upload(edits)).toEqual([{ status: 'stored' }, { status: 'stored' }]);
});
