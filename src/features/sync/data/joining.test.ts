import { aCompany, rowsOf, syncEach } from '@tests/company';
import { balance, pay } from '@tests/paying';
import { addCustomer, addItem, addMaster, anItem, sellingPhone } from '@tests/phone';
import { fillDraft, sell } from '@tests/selling';
import { ADMIN, DRIVER, PASSWORD } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { signIn } from '@/features/auth/data/signIn';
import { startDraft } from '@/features/documents/data/drafts';
import { finalizeDraft } from '@/features/documents/data/finalize';
import { unsyncedCount } from '@/features/records/data/outbox';
import { deleteRecord } from '@/features/records/data/removal';
import { httpHost } from '@/services/api/httpHost';

import { credentialsOf, runSync } from './runSync';

async function join(standalone, server, email = ADMIN) {
  const kept = new Map();
  const secrets = {
    get: async (name) => kept.get(name) ?? null,
    set: async (name, value) => void kept.set(name, value),
  };
  const phone = { secrets, ...standalone, host: httpHost(server.url) };
  await signIn(phone, { hostUrl: server.url, licenseKey: server.licenseKey, email, password: PASSWORD });
  await runSync(phone);
  return phone;
}

test('two phones that create one item code end with one item, in sales, drafts and prices', async () => {
  const { server, customer, phone } = await aCompany();
  const other = await syncedPhone(server);
  const [first, second] = [await addItem(phone, { code: 'NEW' }), await addItem(other, { code: 'new ' })];
  await addMaster(other, 'customerPrices', { customerId: customer.id, itemId: second.id, price: '7' });
  await sell(other, { customerId: customer.id, lines: [{ itemId: second.id, qty: 1 }] });
  const draftId = await fillDraft(other, await startDraft(other, 'invoice', customer.id), [
    { itemId: second.id, qty: 2 },
  ]);
  await syncEach(phone, other);
  await finalizeDraft(other, draftId);
  await syncEach(other, phone);
  for (const side of [server, phone, other]) {
    expect((await rowsOf(side, 'items', 'id')).map(({ id }) => id)).not.toContain(second.id);
    expect((await rowsOf(side, 'documents', 'id', 'lines')).map(({ lines }) => lines[0].itemId)).toEqual([
      first.id,
      first.id,
    ]);
    expect(await rowsOf(side, 'customerPrices', 'itemId', 'price')).toEqual([{ itemId: first.id, price: '7' }]);
  }
});

test('an edit cannot take another item’s code', async () => {
  const { server, item, phone } = await aCompany();
  await server.save('items', [{ ...item, id: randomUUID(), code: 'TAKEN' }]);
  await addMaster(phone, 'items', { ...item, code: 'taken' });
  await runSync(phone);
  expect((await rowsOf(phone, 'items', 'code')).map(({ code }) => code)).toEqual([item.code, 'TAKEN'].sort());
});

test('a standalone phone joins with its prefix and its history, and a matched customer takes the host’s opening balance', async () => {
  const { server, route, customer, item } = await aCompany();
  await server.save('customers', [{ ...customer, openingBalanceCents: 300 }]);
  const standalone = await sellingPhone();
  const ownRoute = await addMaster(standalone, 'routes', { id: randomUUID(), name: 'north', active: true });
  const twin = await addCustomer(standalone, { name: 'corner  market', openingBalanceCents: 9_000 });
  const another = await addCustomer(standalone, { name: 'Harbor Deli', routeId: ownRoute.id, openingBalanceCents: 50 });
  const ownItem = await addItem(standalone, { code: item.code });
  await pay(
    standalone,
    await sell(standalone, { customerId: twin.id, lines: [{ itemId: ownItem.id, qty: 1 }] }),
    'cash',
    80,
  );

  await expect(join(standalone, server, DRIVER)).rejects.toThrow('Sign in as an admin');
  const phone = await join(standalone, server);
  expect(await rowsOf(server, 'documents', 'number', 'customerId', 'beforeJoin')).toEqual([
    { number: 'R07-1', customerId: customer.id, beforeJoin: true },
  ]);
  expect([await balance(phone, customer), await balance(phone, another)]).toEqual([1300, 50]);
  expect(await rowsOf(phone, 'device', 'prefix')).toEqual([{ prefix: 'R07' }]);
  for (const side of [server, phone]) {
    expect(await rowsOf(side, 'customers', 'routeId')).toEqual([{ routeId: route.id }, { routeId: route.id }]);
  }
  expect(await phone.database.read(unsyncedCount)).toBe(0);
});

test('changing company is refused while work is unsynced, and then leaves nothing of the old one', async () => {
  const [{ phone, sellOn }, next] = [await aCompany(), await aCompany()];
  await sellOn(phone);
  await expect(join(phone, next.server)).rejects.toThrow('another company');
  await runSync(phone);
  await join(phone, next.server);
  expect(await rowsOf(phone, 'customers', 'id')).toEqual([{ id: next.customer.id }]);
  expect([await rowsOf(phone, 'documents', 'id'), await rowsOf(next.server, 'documents', 'id')]).toEqual([[], []]);
});

test('a phone that comes back to a company gets its own history again', async () => {
  const [{ server, phone, sellOn }, next] = [await aCompany(), await aCompany()];
  const { id } = await sellOn(phone);
  await runSync(phone);
  await join(phone, next.server);
  await join(phone, server);
  expect(await rowsOf(phone, 'documents', 'id')).toEqual([{ id }]);
});

test('of two stores with one name, only the one at the host’s address is matched', async () => {
  const { server, customer } = await aCompany();
  await server.save('customers', [{ ...customer, address: '2 High St' }]);
  const standalone = await sellingPhone();
  for (const address of ['1 Low St', '2 high st']) await addCustomer(standalone, { address });
  await join(standalone, server);
  expect(await rowsOf(server, 'customers', 'address')).toEqual([{ address: '1 Low St' }, { address: '2 High St' }]);
});

test.each(['recoded', 'deleted'])('a new item may take the code of one that was %s', async (how) => {
  const { server, item, phone } = await aCompany();
  await (how === 'recoded'
    ? addMaster(phone, 'items', { ...item, code: 'OLD' })
    : deleteRecord(phone, 'items', item.id));
  await addItem(phone, { code: item.code, name: 'Lemonade' });
  await runSync(phone);
  for (const side of [server, phone]) {
    const holders = (await rowsOf(side, 'items', 'code', 'name', 'active')).filter(({ code }) => code === item.code);
    expect(holders).toEqual([{ code: item.code, name: 'Lemonade', active: true }]);
  }
});

test('no upload makes an alias of another record’s id or its own, or gives two items one code', async () => {
  const { server, customer, item, phone } = await aCompany();
  const [twice, second] = [anItem({ code: 'TWICE' }), anItem()];
  await server.save('items', [second]);
  const records = [{ ...item, id: customer.id }, twice, twice, { ...item, code: 'SAME' }, { ...second, code: 'same' }];
  const send = async (sent) => {
    const entries = sent.map((record) => ({
      kind: 'items',
      id: record.id,
      revision: 1,
      editedSince: 2 ** 52,
      beforeJoin: false,
      record,
    }));
    return (await phone.host.upload(await credentialsOf(phone), entries)).results.map(({ status }) => status);
  };
  expect(await send(records.slice(0, 3))).toEqual(['rejected', 'stored', 'stored']);
  expect(await send(records.slice(3))).toEqual(['stored', 'replaced']);
  expect(await rowsOf(server, 'aliases', 'id')).toEqual([]);
  expect((await rowsOf(server, 'items', 'code')).map(({ code }) => code).sort()).toEqual(
    [second.code, 'SAME', 'TWICE'].sort(),
  );
});
