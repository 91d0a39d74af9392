import { pay, sellFor } from '@tests/paying';
import { addCustomer, addMaster, freshPhone } from '@tests/phone';
import { beforeEach, expect, test } from 'vitest';

import { startDraft } from '@/features/documents/data/drafts';
import { reorder } from '@/features/documents/data/fromDocument';
import { updateDevice } from '@/features/records/data/device';
import { LOCAL_ADMIN, setUpStandalone } from '@/features/setup/data/standalone';

import { startDay } from './openDay';
import { getRouteChoice } from './routeChoice';
import { getRoutePlan, markStop } from './stops';

let phone, north, south, first, second, elsewhere;
beforeEach(async () => {
  phone = await freshPhone();
  await setUpStandalone(phone, { name: 'Test Distributing', taxRate: '0', prefix: 'R07' });
  north = await addMaster(phone, 'routes', { id: phone.newId(), name: 'North', active: true });
  south = await addMaster(phone, 'routes', { id: phone.newId(), name: 'South', active: true });
  second = await addCustomer(phone, { name: 'Alder Deli', routeId: north.id, stopOrder: 20 });
  first = await addCustomer(phone, { name: 'Zinnia Cafe', routeId: north.id, stopOrder: 3 });
  elsewhere = await addCustomer(phone, { name: 'Dock Store', routeId: south.id });
  await addCustomer(phone, { name: 'Shut Shop', routeId: north.id, active: false });
  await startDay(phone, { routeId: north.id, openingCashCents: 0 });
});

const stops = async () => (await phone.database.read(getRoutePlan)).stops;
const statuses = async () => (await stops()).map(({ status }) => status);

test("lists the route's active customers in stop order, then sales off the route", async () => {
  await sellFor(phone, elsewhere, '5', 'order');
  expect(await stops()).toMatchObject([
    { name: 'Zinnia Cafe', position: 1, status: 'pending' },
    { name: 'Alder Deli', position: 2, status: 'pending' },
    { name: 'Dock Store', position: null, status: 'visited', waitingOrders: 1 },
  ]);
});

test('a stop shows its draft, and its invoice until that is paid or charged', async () => {
  const invoice = await sellFor(phone, first, '5');
  await reorder(phone, invoice.id);
  await startDraft(phone, 'invoice', second.id);
  expect(await stops()).toMatchObject([
    { hasDraft: true, hasUnpaid: true },
    { hasDraft: false, hasUnpaid: false },
  ]);
  await pay(phone, invoice, 'account', 500);
  expect((await stops())[0].hasUnpaid).toBe(false);
});

test('a skip needs a reason, can be taken back, and gives way to a payment', async () => {
  await expect(markStop(phone, first.id, 'skipped', '  ')).rejects.toThrow('Say why');
  await markStop(phone, first.id, 'skipped', 'Closed');
  await markStop(phone, second.id, 'visited');
  expect(await stops()).toMatchObject([{ status: 'skipped', reason: 'Closed' }, { status: 'visited' }]);
  await markStop(phone, second.id, 'pending');
  await pay(phone, first, 'cash', 100);
  expect(await statuses()).toEqual(['visited', 'pending']);
  await expect(markStop(phone, first.id, 'skipped', 'Closed')).rejects.toThrow('stays visited');
});

test('one day is open at a time, and the next starts with every stop pending', async () => {
  await markStop(phone, first.id, 'skipped', 'Closed');
  await sellFor(phone, second, '5');
  await startDay(phone, { routeId: south.id, openingCashCents: 0 });
  expect(await statuses()).toEqual(['skipped', 'visited']);
  await phone.database.write((tx) => tx.updateTable('routeDays').set({ status: 'settled' }).execute());
  await startDay(phone, { routeId: north.id, openingCashCents: 0 });
  expect(await statuses()).toEqual(['pending', 'pending']);
});

test("Start day offers the user's own route while it is active, else the last one driven", async () => {
  await phone.database.write((tx) => updateDevice(tx, { user: { ...LOCAL_ADMIN, routeId: south.id } }));
  expect((await phone.database.read(getRouteChoice)).usualRouteId).toBe(south.id);
  await addMaster(phone, 'routes', { ...south, active: false });
  expect(await phone.database.read(getRouteChoice)).toEqual({
    routes: [{ id: north.id, name: 'North' }],
    usualRouteId: north.id,
  });
});
