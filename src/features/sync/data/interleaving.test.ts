import { openingPostings } from '@route-sales/core';
import { openSqliteFile } from '@route-sales/sql/node';
import { aCompany, rowsOf, syncEach } from '@tests/company';
import { balance, pay } from '@tests/paying';
import { addCustomer, addMaster, anItem, freshPhone } from '@tests/phone';
import { fillDraft } from '@tests/selling';
import { ADMIN, DRIVER, PASSWORD } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { subDays } from 'date-fns';
import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';

import { signIn } from '@/features/auth/data/signIn';
import { startDraft } from '@/features/documents/data/drafts';
import { finalizeDraft } from '@/features/documents/data/finalize';
import { startDelivery } from '@/features/documents/data/fromDocument';
import { waitingOrderCounts } from '@/features/documents/data/openWork';
import { closeOrder, voidDocument } from '@/features/documents/data/undoDocument';
import { deleteRecord } from '@/features/records/data/removal';
import { markStop } from '@/features/route/data/stops';
import { settleDay } from '@/features/settlement/data/settleDay';

import { changeUser } from '../../../../server/src/auth/users';
import { restoreBackup, writeBackup } from '../../../../server/src/backup/backup';
import { replaceAccounts } from '../../../../server/src/records/accounts';
import { runSync } from './runSync';

const lastYear = (phone) => ({ ...phone, now: () => subDays(new Date(), 365) });
const waitingOrders = async (phone) => (await phone.database.read(waitingOrderCounts)).size;

/** Does `meanwhile` once, after the server has read the first page that `when` accepts. */
function interrupted(phone, when, meanwhile) {
  let done = false;
  async function download(...request) {
    const page = await phone.host.download(...request);
    if (!done && (done = Boolean(when(page)))) await meanwhile();
    return page;
  }
  return { ...phone, host: { ...phone.host, download } };
}

/** A driver whose next sync is the first to follow the route. */
async function newToRoute(server, routeId) {
  const other = { id: randomUUID(), name: 'South', active: true };
  await server.save('routes', [other]);
  await changeUser(server.store, DRIVER, { routeId: other.id });
  const driver = await syncedPhone(server, DRIVER);
  await changeUser(server.store, DRIVER, { routeId });
  return driver;
}

function aFolder() {
  const folder = mkdtempSync(`${tmpdir()}/sync-`);
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

/** Another phone with this one's database, and none of its secrets. */
async function copyOf(phone, { url, licenseKey }) {
  const [path, kept] = [`${aFolder()}/phone.db`, new Map()];
  await phone.database.read((db) => sql`vacuum into ${path}`.execute(db));
  const secrets = { get: async (name) => kept.get(name) ?? null, set: async (name, value) => kept.set(name, value) };
  const copy = { ...phone, ...(await freshPhone({ file: openSqliteFile(path) })), secrets };
  await signIn(copy, { hostUrl: url, licenseKey, email: ADMIN, password: PASSWORD });
  return copy;
}

async function backedUp({ store }) {
  const folder = aFolder();
  await writeBackup(store, `${folder}/copy`);
  return () => restoreBackup(store, `${folder}/copy`, { replace: true });
}

test('an old order that is closed between two pages of its route’s first download does not wait', async () => {
  const { server, route, phone, sellOn } = await aCompany({ pageBytes: 300 });
  const driver = await newToRoute(server, route.id);
  const order = await sellOn(lastYear(phone), 'order');
  await runSync(phone);
  for (let sales = 0; sales < 3; sales++) await sellOn(phone);
  await runSync(phone);
  const close = () => closeOrder(phone, order.id, 'Shut').then(() => runSync(phone));
  await runSync(interrupted(driver, ({ changes, more }) => more && changes.documents?.id.includes(order.id), close));
  expect(await rowsOf(driver, 'documents', 'closedReason')).toContainEqual({ closedReason: 'Shut' });
});

test('an order that a phone with the wrong date has delivered does not wait on a new phone', async () => {
  const { server, route, phone, sellOn } = await aCompany();
  const driver = await newToRoute(server, route.id);
  const order = await sellOn(phone, 'order');
  const invoice = await finalizeDraft(lastYear(phone), await startDelivery(phone, order.id));
  await pay(phone, invoice, 'cash', invoice.totalCents);
  await syncEach(phone, driver);
  expect([(await rowsOf(driver, 'documents', 'id')).length, await waitingOrders(driver)]).toEqual([2, 0]);
});

test('the orders of a customer leave with it for another route, and come back with it', async () => {
  const { server, route, customer, phone, sellOn } = await aCompany();
  const driver = await newToRoute(server, route.id);
  await sellOn(phone, 'order');
  const own = await sellOn(driver);
  await syncEach(phone, driver);
  const far = { id: randomUUID(), name: 'East', active: true };
  await server.save('routes', [far]);
  await server.save('customers', [{ ...customer, routeId: far.id }]);
  await runSync(driver);
  expect([await rowsOf(driver, 'documents', 'id'), await balance(driver, customer)]).toEqual([[{ id: own.id }], 1080]);
  await server.save('customers', [customer]);
  await runSync(driver);
  expect(await waitingOrders(driver)).toBe(1);
});

test('a customer who is deleted while a sale to them downloads comes back inactive, with the sale', async () => {
  const { server, customer, phone, sellOn } = await aCompany();
  const seller = await syncedPhone(server);
  await sellOn(seller);
  await runSync(seller);
  await runSync(interrupted(phone, Boolean, () => deleteRecord(phone, 'customers', customer.id)));
  expect([await rowsOf(phone, 'customers', 'active'), await balance(phone, customer)]).toEqual([
    [{ active: false }],
    1080,
  ]);
});

test('a price brings back the item that a restored server has lost, and reaches every phone', async () => {
  const { server, customer, phone } = await aCompany();
  const restore = await backedUp(server);
  const item = anItem();
  await server.save('items', [item]);
  await runSync(phone);
  await addMaster(phone, 'customerPrices', { customerId: customer.id, itemId: item.id, price: '7' });
  await restore();
  await runSync(phone);
  for (const side of [phone, await syncedPhone(server)]) {
    expect(await rowsOf(side, 'customerPrices', 'price')).toEqual([{ price: '7' }]);
  }
});

test.each(['original', 'copy'])(
  'a void and a settlement on a copied phone stand when the %s syncs first',
  async (first) => {
    const { server, customer, phone, sellOn } = await aCompany();
    const order = await sellOn(phone, 'order');
    const unserved = await addMaster(phone, 'customers', { ...customer, id: randomUUID() });
    const copy = await copyOf(phone, server);
    await closeOrder(phone, order.id, 'Shut');
    for (const status of ['visited', 'pending'] as const) await markStop(phone, unserved.id, status);
    await voidDocument(copy, order.id);
    await settleDay(copy, order.routeDayId, { countedCashCents: 5000, countedChecksCents: 0 });
    await (first === 'copy' ? syncEach(copy, phone, copy) : syncEach(phone, copy, phone));
    for (const side of [server, phone, copy])
      expect(await rowsOf(side, 'documents', 'status')).toEqual([{ status: 'voided' }]);
    expect(await rowsOf(server, 'routeDays', 'status')).toEqual([{ status: 'settled' }]);
    expect(await rowsOf(server, 'quarantine', 'id')).toEqual([]);
  },
);

test('a draft that two copies of a phone both finish becomes two sales', async () => {
  const { server, customer, item, phone } = await aCompany();
  await fillDraft(phone, await startDraft(phone, 'invoice', customer.id), [{ itemId: item.id, qty: 1 }]);
  const copy = await copyOf(phone, server);
  for (const side of [phone, copy]) await finalizeDraft(side, await startDraft(side, 'invoice', customer.id));
  await syncEach(phone, copy);
  expect([(await rowsOf(server, 'documents', 'id')).length, await balance(copy, customer)]).toEqual([2, 2160]);
});

test('a phone hears of changes to an order that it delivered, wherever the customer has moved', async () => {
  const { server, route, customer, phone, sellOn } = await aCompany();
  const driver = await newToRoute(server, route.id);
  const order = await sellOn(phone, 'order');
  await syncEach(phone, driver);
  await finalizeDraft(driver, await startDelivery(driver, order.id));
  const far = { id: randomUUID(), name: 'East', active: true };
  await server.save('routes', [far]);
  await server.save('customers', [{ ...customer, routeId: far.id }]);
  await closeOrder(phone, order.id, 'Shut');
  await syncEach(driver, phone, driver);
  expect(await rowsOf(driver, 'documents', 'closedReason')).toContainEqual({ closedReason: 'Shut' });
});

test('a sale that a copy of the phone uploads first counts once on the original', async () => {
  const { server, customer, phone, sellOn } = await aCompany();
  async function download(...request) {
    await sellOn(phone);
    await runSync(await copyOf(phone, server));
    return phone.host.download(...request);
  }
  await runSync({ ...phone, host: { ...phone.host, download } });
  expect(await balance(phone, customer)).toBe(1080);
});

test('an old order that reaches a restored server after its delivery does not wait again', async () => {
  const { server, phone, sellOn } = await aCompany();
  const truck = await syncedPhone(server);
  const restore = await backedUp(server);
  const order = await sellOn(lastYear(phone), 'order');
  await syncEach(phone, truck);
  const invoice = await finalizeDraft(lastYear(truck), await startDelivery(truck, order.id));
  await pay(lastYear(truck), invoice, 'cash', invoice.totalCents);
  await restore();
  await runSync(truck);
  const onlooker = await syncedPhone(server);
  await syncEach(phone, onlooker);
  expect(await waitingOrders(onlooker)).toBe(0);
});

test('a customer whom the books gave back to a restored server keeps its balance until the download', async () => {
  const { server, phone } = await aCompany();
  const restore = await backedUp(server);
  const customer = await addCustomer(phone, { name: 'Deli', openingBalanceCents: 700 });
  await runSync(phone);
  await restore();
  await server.save('customers', [{ ...customer, externalRef: '80000001', openingBalanceCents: 0 }]);
  const entries = openingPostings(customer);
  await server.store.write((change) => replaceAccounts(change, new Map([[customer.id, entries]])));

  const download = (...request) => phone.host.download(...request).then(() => Promise.reject(new Error('cut')));
  await expect(runSync({ ...phone, host: { ...phone.host, download } })).rejects.toThrow('cut');
  expect(await balance(phone, customer)).toBe(700);
  await runSync(phone);
  expect(await balance(phone, customer)).toBe(700);
  expect(await rowsOf(phone, 'customers', 'openingBalanceCents')).toEqual(Array(2).fill({ openingBalanceCents: 0 }));
});
