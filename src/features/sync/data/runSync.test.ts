import { balanceOf } from '@route-sales/core';
import { memoryHost } from '@tests/memoryHost';
import { aCustomer, addCustomer, addItem, addMaster, anItem } from '@tests/phone';
import { sell } from '@tests/selling';
import { DRIVER, startServer } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { expect, onTestFinished, test } from 'vitest';

import { accountOf } from '@/features/records/data/accounts';
import { reviseActivity } from '@/features/records/data/activityRecords';
import { unsyncedCount } from '@/features/records/data/outbox';

import { runSync } from './runSync';

async function aSale() {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const phone = await syncedPhone(server);
  const [customer, item] = [await addCustomer(phone, { openingBalanceCents: 100 }), await addItem(phone)];
  const invoice = await sell(phone, { customerId: customer.id, lines: [{ itemId: item.id, qty: '1' }] });
  const balance = async (on = phone) => balanceOf(await on.database.read((db) => accountOf(db, customer.id)));
  const held = () => server.store.db.selectFrom('documents').select(['id', 'status']).execute();
  return { server, phone, item, invoice, balance, held };
}
const losingReplies = (phone) => ({
  ...phone,
  host: {
    ...phone.host,
    upload: (...args) => phone.host.upload(...args).then(() => Promise.reject(new Error('lost'))),
  },
});

test('a sale whose reply was lost arrives once and counts once on every phone', async () => {
  const { server, phone, invoice, balance, held } = await aSale();
  await expect(runSync(losingReplies(phone))).rejects.toThrow('lost');
  expect(await balance()).toBe(1180);
  await runSync(phone);
  expect(await held()).toEqual([{ id: invoice.id, status: 'finalized' }]);
  expect([await balance(), await balance(await syncedPhone(server, DRIVER))]).toEqual([1180, 1180]);
  expect(await phone.database.read(unsyncedCount)).toBe(0);
});

test('a void made after a lost reply reaches the server', async () => {
  const { phone, invoice, balance, held } = await aSale();
  await expect(runSync(losingReplies(phone))).rejects.toThrow('lost');
  await phone.database.write((tx) =>
    reviseActivity(tx, 'documents', { ...invoice, isSample: false }, { status: 'voided' }),
  );
  await runSync(phone);
  expect([await held(), await balance()]).toEqual([[{ id: invoice.id, status: 'voided' }], 100]);
});

test('a restored server gets its lost sales again', async () => {
  const { server, phone, balance, held } = await aSale();
  await runSync(phone);
  for (const table of ['documents', 'accounts', 'receipts', 'syncTokens'])
    await server.store.db.deleteFrom(table).execute();
  await runSync(phone);
  expect([(await held()).length, await balance()]).toEqual([1, 1180]);
});

test('a driver’s price change is replaced, and a download of several pages arrives whole', async () => {
  const { server, phone, item } = await aSale();
  await runSync(phone);
  await server.save(
    'items',
    Array.from({ length: 4500 }, () => anItem()),
  );
  const driver = await syncedPhone(server, DRIVER);
  await addMaster(driver, 'items', { ...item, basePrice: '1' });
  await runSync(driver);
  const prices = await driver.database.read((db) => db.selectFrom('items').select('basePrice').execute());
  expect(prices).toEqual(Array(4501).fill({ basePrice: '10' }));
});

test.each(['unreachable', 'signed_out', 'license_required'])('%s leaves the sale pending', async (failWith) => {
  const { server, phone } = await aSale();
  const host = Object.assign(memoryHost(server.admin), { failWith });
  await expect(runSync({ ...phone, host })).rejects.toMatchObject({ code: failWith });
  expect(await phone.database.read(unsyncedCount)).toBe(1);
  host.failWith = null;
  await runSync({ ...phone, host });
  expect(await phone.database.read(unsyncedCount)).toBe(0);
});

test('a sale to a customer who has gone inactive and over the limit is accepted and flagged', async () => {
  const { server, phone, invoice } = await aSale();
  await server.save('customers', [aCustomer({ id: invoice.customerId, active: false, creditLimitCents: 500 })]);
  await runSync(phone);
  const flags = await server.store.db.selectFrom('flags').select('code').orderBy('code').execute();
  expect(flags).toEqual([{ code: 'inactive_customer' }, { code: 'over_limit' }]);
});

test('wrong arithmetic is quarantined and blocks no other sale', async () => {
  const { server, phone, item, invoice, held } = await aSale();
  await phone.database.write((tx) => tx.updateTable('documents').set({ totalCents: 1 }).execute());
  const good = await sell(phone, { customerId: invoice.customerId, lines: [{ itemId: item.id, qty: '2' }] });
  await runSync(phone);
  expect(await held()).toEqual([{ id: good.id, status: 'finalized' }]);
  expect(await server.store.db.selectFrom('quarantine').select('id').execute()).toEqual([{ id: invoice.id }]);
});
