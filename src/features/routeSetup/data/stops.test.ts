import { addCustomer, sellingPhone } from '@tests/phone';
import { expect, test } from 'vitest';

import { createCustomer, updateCustomer } from '@/features/customers/data/saveCustomer';
import { searchCustomers } from '@/features/customers/data/searchCustomers';
import { updateDevice } from '@/features/records/data/device';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';

import { createRoute, listRoutesWithStops, updateRoute } from './routes';
import { assignRoute, moveStop } from './stops';

async function routeOf(...names) {
  const phone = await sellingPhone();
  const routeId = await createRoute(phone, { name: 'Route 10' });
  const ids = {};
  for (const name of names) {
    ids[name] = (await addCustomer(phone, { name })).id;
    await assignRoute(phone, ids[name], routeId);
  }
  const stops = async (on = routeId) =>
    (await phone.database.read((db) => searchCustomers(db, { text: '', routeId: on, sort: 'stop' })))
      .map(({ stopOrder, name }) => `${stopOrder}${name}`)
      .join(' ');
  return { phone, routeId, ids, stops };
}

test('stops are added in the order tapped, once, and move between routes', async () => {
  const { phone, routeId, ids, stops } = await routeOf('C', 'A', 'B');
  await assignRoute(phone, ids.C, routeId);
  expect(await stops()).toBe('1C 2A 3B');
  const other = await createRoute(phone, { name: 'Route 2' });
  await assignRoute(phone, ids.B, other);
  await assignRoute(phone, ids.A, null);
  expect([await stops(), await stops(other), await stops(null)]).toEqual(['1C', '1B', '0A']);
});

test.each([
  ['C', 1, '1C 2A 3B'],
  ['A', 2, '1B 2A 3C'],
  ['A', 99, '1B 2C 3A'],
])('moving %s to %i gives %s', async (name, position, order) => {
  const { phone, ids, stops } = await routeOf('A', 'B', 'C');
  await moveStop(phone, ids[name], position);
  expect(await stops()).toBe(order);
});

test('a customer saved with another stop’s number takes its place', async () => {
  const { phone, routeId, ids, stops } = await routeOf('A', 'B', 'C');
  await createCustomer(phone, { name: 'D', routeId, stopOrder: 2 });
  expect(await stops()).toBe('1A 2D 3B 4C');
  await updateCustomer(phone, ids.A, { stopOrder: 3 });
  expect(await stops()).toBe('1D 2B 3A 4C');
  await updateCustomer(phone, ids.C, { stopOrder: 1 });
  expect(await stops()).toBe('1C 2D 3B 4A');
});

test('routes have names of their own and are listed in natural order, the inactive last', async () => {
  const { phone } = await routeOf('A', 'B');
  await createRoute(phone, { name: 'route 2' });
  await updateRoute(phone, await createRoute(phone, { name: 'East' }), { active: false });
  await expect(createRoute(phone, { name: 'ROUTE  2' })).rejects.toMatchObject({ field: 'name' });
  expect(await phone.database.read(listRoutesWithStops)).toMatchObject([
    { name: 'route 2', stops: 0 },
    { name: 'Route 10', stops: 2 },
    { name: 'East' },
  ]);
});

test('a driver changes no route', async () => {
  const { phone, routeId, ids, stops } = await routeOf('A', 'B');
  await phone.database.write((tx) => updateDevice(tx, { user: { ...LOCAL_ADMIN, role: 'driver' } }));
  await expect(moveStop(phone, ids.B, 1)).rejects.toThrow('Only an admin');
  await expect(assignRoute(phone, ids.A, null)).rejects.toThrow('Only an admin');
  await expect(createRoute(phone, { name: 'Mine' })).rejects.toThrow('Only an admin');
  await expect(updateRoute(phone, routeId, { name: 'Mine' })).rejects.toThrow('Only an admin');
  expect(await stops()).toBe('1A 2B');
});
