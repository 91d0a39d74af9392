import { aCompany, rowsOf, syncEach } from '@tests/company';
import { balance, pay } from '@tests/paying';
import { addCustomer, addItem, addMaster, sellingPhone } from '@tests/phone';
import { fillDraft, sell } from '@tests/selling';
import { ADMIN, DRIVER, PASSWORD } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { signIn } from '@/features/auth/data/signIn';
import { startDraft } from '@/features/documents/data/drafts';
import { finalizeDraft } from '@/features/documents/data/finalize';
import { unsyncedCount } from '@/features/records/data/outbox';
import { httpHost } from '@/services/api/httpHost';

import { runSync } from './runSync';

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
