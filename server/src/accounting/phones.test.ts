import { rowsOf, syncEach } from '@tests/company';
import { balance, pay } from '@tests/paying';
import { addCustomer, addItem, sellingPhone } from '@tests/phone';
import { linkedOffice } from '@tests/quickbooks/office';
import { sell } from '@tests/selling';
import { ADMIN, PASSWORD } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { signIn } from '@/features/auth/data/signIn';
import { finalizeDraft } from '@/features/documents/data/finalize';
import { startDelivery } from '@/features/documents/data/fromDocument';
import { closeOrder, voidDocument } from '@/features/documents/data/undoDocument';
import { httpHost } from '@/services/api/httpHost';

import { decideQuarantined } from '../sync/quarantine';

const office = linkedOffice();
const { run, posted, status } = office;
const SETTLED = { held: [], waiting: [], flags: [] };

const sellOn = (phone, { type = 'invoice', customer = office.customer, item = office.item } = {}) =>
  sell(phone, { type, customerId: customer.id, lines: [{ itemId: item.id, qty: 1 }] });
const namesIn = (type) =>
  [...office.file.lists.values()].filter((entry) => entry.type === type).map(({ Name }) => Name);

async function twoPhones() {
  const route = { id: randomUUID(), name: 'North', active: true };
  await office.server.save('routes', [route]);
  const customer = await office.server.store.db.selectFrom('customers').selectAll().executeTakeFirst();
  await office.server.save('customers', [{ ...customer, routeId: route.id }]);
  return [await syncedPhone(office.server), await syncedPhone(office.server)];
}

/** Before a run, after it, and in QuickBooks. */
async function expectBalance(phones, cents, customer = office.customer) {
  for (const when of ['before the run', 'after the run']) {
    await syncEach(...phones, ...phones);
    for (const phone of phones) expect(await balance(phone, customer), when).toBe(cents);
    expect((await run()).error).toBeNull();
  }
  expect(office.books.balanceOf(customer.name)).toBe(cents);
}

test.each(['neither', 'the first', 'the second'])(
  'an item that two phones made is added once, with %s back first after a restore',
  async (first) => {
    const phones = await twoPhones();
    const restore = await office.backUp();
    for (const phone of phones) await sellOn(phone, { item: await addItem(phone, { code: 'NEW' }) });
    await expectBalance(phones, 2_160);
    await restore();
    if (first !== 'neither') await syncEach(phones[Number(first === 'the second')]);
    await run();
    await expectBalance(phones, 2_160);
    expect([namesIn('ItemNonInventory'), posted()]).toEqual([
      ['LOAF', 'NEW'],
      ['Invoice 1080', 'Invoice 1080'],
    ]);
    expect([(await rowsOf(office.server, 'items', 'code')).length, await status()]).toMatchObject([2, SETTLED]);
  },
);

test('orders that another phone delivers or closes are closed in QuickBooks', async () => {
  const [phone, other] = await twoPhones();
  const [delivered, closed] = [await sellOn(phone, { type: 'order' }), await sellOn(phone, { type: 'order' })];
  await syncEach(phone, other);
  await run();
  const invoice = await finalizeDraft(other, await startDelivery(other, delivered.id));
  await closeOrder(other, closed.id, 'Store closed');
  await expectBalance([phone, other], 1_080);
  const [first, second, delivery] = office.file.txns.values();
  expect([first.IsManuallyClosed, second.IsManuallyClosed]).toEqual(['true', 'true']);
  expect(delivery).toMatchObject({ RefNumber: invoice.number, lines: [{ LinkToTxn: { TxnID: first.TxnID } }] });
  expect(await status()).toMatchObject(SETTLED);
});

test('a standalone phone’s history is never sent, and what it sells after joining is', async () => {
  office.file.enter('Invoice', office.shop, 1_080, { RefNumber: 'R07-1' });
  await run();
  const standalone = await sellingPhone();
  const twin = await addCustomer(standalone, { name: 'shop' });
  const stranger = await addCustomer(standalone, { name: 'Deli', openingBalanceCents: 50 });
  const item = await addItem(standalone, { code: 'LOAF' });
  for (const customer of [twin, stranger]) await sellOn(standalone, { customer, item });
  const kept = new Map();
  const secrets = {
    get: async (name) => kept.get(name) ?? null,
    set: async (name, value) => void kept.set(name, value),
  };
  const { url, licenseKey } = office.server;
  const phone = { ...standalone, secrets, host: httpHost(url) };
  await signIn(phone, { hostUrl: url, licenseKey, email: ADMIN, password: PASSWORD });
  const restore = await office.backUp();

  await expectBalance([phone], 1_080);
  await expectBalance([phone], 1_130, stranger);
  await pay(phone, await sellOn(phone), 'cash', 80);
  await expectBalance([phone], 2_080);
  await restore();
  await syncEach(phone);
  await run();
  await expectBalance([phone], 2_080);
  await expectBalance([phone], 1_130, stranger);
  expect(namesIn('Customer')).toEqual(['Shop', 'Deli']);
  expect(posted()).toEqual(['Invoice 1080', 'Invoice 1130', 'Invoice 1080', 'ReceivePayment 80']);
  expect(await status()).toMatchObject(SETTLED);
});

test.each([
  ['accepted', ['Invoice 1080', 'ReceivePayment 1080'], 0],
  ['dismissed', ['ReceivePayment 1080'], -1_080],
] as const)('a payment waits for its quarantined invoice to be %s', async (state, inBooks, owed) => {
  const phone = await syncedPhone(office.server);
  const sale = await sellOn(phone);
  await pay(phone, sale, 'cash', 1_080);
  await phone.database.write((tx) => tx.updateTable('documents').set({ subtotalCents: 1 }).execute());
  await syncEach(phone);
  await run();
  expect([posted(), (await status()).waiting]).toMatchObject([
    [],
    [{ problem: expect.stringContaining('quarantine') }],
  ]);
  await office.server.store.write((change) => decideQuarantined(change, sale.id, state));
  await expectBalance([phone], owed);
  expect([posted(), (await office.account()).length]).toEqual([inBooks, owed ? 1 : 0]);
});

test('a void that a phone sends again after a restore counts once', async () => {
  const phone = await syncedPhone(office.server);
  const sale = await sellOn(phone);
  const upload = (...args) => phone.host.upload(...args).then(() => Promise.reject(new Error('lost')));
  await expect(syncEach({ ...phone, host: { ...phone.host, upload } })).rejects.toThrow('lost');
  await run();
  const restore = await office.backUp();
  await voidDocument(phone, sale.id);
  await expectBalance([phone], 0);
  await restore();
  await run();
  await expectBalance([phone], 0);
  expect([posted(), await status()]).toMatchObject([['Invoice 0'], SETTLED]);
});

test('a customer that a restore lost keeps its place, although QuickBooks gave it back first', async () => {
  const phone = await syncedPhone(office.server);
  const restore = await office.backUp();
  const customer = await addCustomer(phone, { name: 'Deli', stopOrder: 4, lat: 1.5, lng: 2.5 });
  await sellOn(phone, { customer });
  await expectBalance([phone], 1_080, customer);
  await restore();
  await run();
  await expectBalance([phone], 1_080, customer);
  expect((await rowsOf(office.server, 'customers', 'name', 'stopOrder', 'lat'))[0]).toEqual({
    name: 'Deli',
    stopOrder: 4,
    lat: 1.5,
  });
});
