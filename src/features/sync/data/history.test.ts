import { aCompany, rowsOf, syncEach } from '@tests/company';
import { balance, pay } from '@tests/paying';
import { aCustomer } from '@tests/phone';
import { takeBack } from '@tests/selling';
import { DRIVER } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { subDays } from 'date-fns';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { finalizeDraft } from '@/features/documents/data/finalize';
import { startDelivery } from '@/features/documents/data/fromDocument';
import { waitingOrderCounts } from '@/features/documents/data/openWork';
import { closeOrder, voidDocument } from '@/features/documents/data/undoDocument';

import { runSync } from './runSync';

const waiting = async (phone) => (await phone.database.read(waitingOrderCounts)).size;

test('an order taken on one phone is delivered from another', async () => {
  const { server, customer, phone, sellOn } = await aCompany();
  const order = await sellOn(phone, 'order');
  await runSync(phone);
  const other = await syncedPhone(server, DRIVER);
  expect(await waiting(other)).toBe(1);
  await finalizeDraft(other, await startDelivery(other, order.id));
  await syncEach(other, phone);
  expect([await waiting(phone), await balance(phone, customer), await balance(other, customer)]).toEqual([
    0, 1080, 1080,
  ]);
});

test('another phone closes an order, and its own phone can still void it after a lost reply', async () => {
  const { server, phone, sellOn } = await aCompany();
  const order = await sellOn(phone, 'order');
  const upload = (...args) => phone.host.upload(...args).then(() => Promise.reject(new Error('lost')));
  await expect(runSync({ ...phone, host: { ...phone.host, upload } })).rejects.toThrow('lost');
  const other = await syncedPhone(server, DRIVER);
  await closeOrder(other, order.id, 'Store closed');
  await runSync(other);
  await voidDocument(phone, order.id);
  await syncEach(phone, other);
  for (const side of [server, phone, other]) {
    expect(await rowsOf(side, 'documents', 'status', 'closedReason')).toEqual([
      { status: 'voided', closedReason: 'Store closed' },
    ]);
  }
});

test('a route new to a phone brings what is recent or still open, in small pages', async () => {
  const { server, phone, sellOn } = await aCompany({ pageBytes: 300 });
  const longAgo = { ...phone, now: () => subDays(new Date(), 120) };
  await pay(longAgo, await sellOn(longAgo), 'cash', 1080);
  const open = [await sellOn(longAgo), await sellOn(longAgo, 'order')];
  const recent = await sellOn(phone);
  const returned = await takeBack(phone, recent.id);
  await runSync(phone);
  const ids = (await rowsOf(await syncedPhone(server, DRIVER), 'documents', 'id')).map(({ id }) => id);
  expect(ids).toEqual([...open, recent, returned].map(({ id }) => id).sort());
});

test('a driver gets the history of their own route, and of a customer who moves onto it', async () => {
  const { server, customer, phone, sellOn } = await aCompany();
  const south = { id: randomUUID(), name: 'South', active: true };
  await server.save('routes', [south]);
  await server.store.db.updateTable('users').set({ routeId: south.id }).where('email', '=', DRIVER).execute();
  const invoice = await sellOn(phone);
  await runSync(phone);
  const driver = await syncedPhone(server, DRIVER);
  expect([await rowsOf(driver, 'documents', 'id'), await balance(driver, customer)]).toEqual([[], 1080]);
  await server.save('customers', [{ ...customer, routeId: south.id }]);
  await runSync(driver);
  expect([await rowsOf(driver, 'documents', 'id'), await balance(driver, customer)]).toEqual([
    [{ id: invoice.id }],
    1080,
  ]);
});

test('a download that is cut changes nothing, and goes on from its last page', async () => {
  const { server, customer, item, phone } = await aCompany({ pageBytes: 1 });
  await server.save('customerPrices', [{ customerId: customer.id, itemId: item.id, price: '7' }]);
  await server.save('customers', [{ ...customer, name: 'Renamed' }]);
  await server.save('customerPrices', [{ customerId: customer.id, itemId: item.id, price: '8' }]);
  await server.save('items', [
    { ...item, basePrice: '12' },
    { ...item, id: randomUUID(), code: 'B', basePrice: '13' },
  ]);
  const asked = [];
  const download = (credentials, query) =>
    asked.push(query.after) === 2 ? Promise.reject(new Error('cut')) : phone.host.download(credentials, query);
  const flaky = { ...phone, host: { ...phone.host, download } };
  await expect(runSync(flaky)).rejects.toThrow('cut');
  expect(await rowsOf(phone, 'customerPrices', 'price')).toEqual([]);
  await runSync(flaky);
  expect(asked[2]).toBe(asked[1]);
  expect(await rowsOf(phone, 'customerPrices', 'price')).toEqual([{ price: '8' }]);
  expect(await rowsOf(phone, 'items', 'basePrice')).toEqual([{ basePrice: '12' }, { basePrice: '13' }]);
});

test('a link too slow for a whole page gets smaller ones at the next sync, and only then', async () => {
  const { server, phone } = await aCompany();
  await server.save(
    'customers',
    Array.from({ length: 600 }, () => aCustomer()),
  );
  const asked = [];
  async function download(credentials, query) {
    asked.push(query.pageBytes);
    const page = await phone.host.download(credentials, query);
    return page.changes.customers?.id.length > 500 ? Promise.reject(new Error('timed out')) : page;
  }
  const slow = { ...phone, host: { ...phone.host, download } };
  await expect(runSync(slow)).rejects.toThrow('timed out');
  await syncEach(slow, slow);
  expect(await rowsOf(phone, 'customers', 'id')).toHaveLength(601);
  expect(asked).toEqual([undefined, 45_000, 45_000, undefined]);
});
