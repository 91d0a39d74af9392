import { newCustomer, newItem } from '@route-sales/core';

import { changeUser } from '../../server/src/auth/users';
import { loadMaster, removeMaster, saveMaster } from '../../server/src/records/master';
import type { World } from '../world/World';
import { USERS } from '../world/templates';
import type { Action } from './Action';
import { anyRouteId, uniquePrice } from './editing';

const anyRow = ({ random, server }: World, query: string): any => random.pick(server.inspector.rows(query));
const anyCustomer = (world: World): any => anyRow(world, 'select id, name from customers order by name, id');
const anyItem = (world: World): any => anyRow(world, 'select id, code from items order by code, id');

async function revise(world: World, kind: 'customers' | 'items', record: any, fields: object): Promise<void> {
  if (!record) return;
  world.note(`the office gives ${record.name ?? record.code} ${JSON.stringify(fields)}`);
  await world.server.store.write(async (change) => {
    const stored = (await loadMaster(change.db, kind, [record.id])).get(record.id);
    await saveMaster(change, kind, [{ ...stored, ...fields }]);
  });
}

export function addOfficeCustomer(world: World, name = `Shop ${world.unique()}`): Promise<unknown> {
  const { random, server } = world;
  const customer = newCustomer({
    ...{ id: world.newId(), name, routeId: anyRouteId(world), updatedAt: server.store.now().toISOString() },
    openingBalanceCents: random.pick([0, 9_000, 20_000, -500]),
    creditLimitCents: random.pick([0, 0, 10_000]),
  });
  world.note(`the office adds customer ${name}`);
  return server.store.write((change) => saveMaster(change, 'customers', [customer]));
}

export function addOfficeItem(world: World, code = `ITEM${world.unique()}`): Promise<unknown> {
  const { store } = world.server;
  const fields = { id: world.newId(), code, name: code, basePrice: uniquePrice(world) };
  const item = newItem({ ...fields, taxable: world.random.chance(0.5), updatedAt: store.now().toISOString() });
  world.note(`the office adds item ${code}`);
  return store.write((change) => saveMaster(change, 'items', [item]));
}

export const OFFICE: Action[] = [
  { weight: 1, run: (world) => addOfficeCustomer(world) },
  { weight: 1, run: (world) => addOfficeItem(world) },
  { weight: 3, run: (world) => revise(world, 'items', anyItem(world), { basePrice: uniquePrice(world) }) },
  { weight: 2, run: (world) => revise(world, 'customers', anyCustomer(world), { phone: `555-${world.unique()}` }) },
  { weight: 2, run: (world) => revise(world, 'customers', anyCustomer(world), { routeId: anyRouteId(world) }) },
  {
    weight: 1,
    run: (world) => revise(world, 'customers', anyCustomer(world), { active: world.random.chance(0.5) }),
  },
  {
    weight: 4,
    async run(world) {
      const [customer, item, price] = [anyCustomer(world), anyItem(world), uniquePrice(world)];
      if (!customer || !item) return;
      world.note(`the office prices ${item.code} at ${price} for ${customer.name}`);
      const special = { customerId: customer.id, itemId: item.id, price };
      await world.server.store.write((change) => saveMaster(change, 'customerPrices', [special]));
    },
  },
  {
    weight: 2,
    async run(world) {
      const special = anyRow(world, 'select * from "customerPrices" order by price');
      if (!special) return;
      world.note(`the office removes the special price ${special.price}`);
      const key = `${special.customerId}:${special.itemId}`;
      await world.server.store.write((change) => removeMaster(change, 'customerPrices', [key]));
    },
  },
  {
    weight: 1,
    async run(world) {
      const [{ email }, routeId] = [world.random.pick(USERS), anyRouteId(world)];
      world.note(`the office puts ${email} on route ${routeId}`);
      await changeUser(world.server.store, email, { routeId });
    },
  },
];
