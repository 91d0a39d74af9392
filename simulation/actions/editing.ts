import { createCustomer, updateCustomer } from '@/features/customers/data/saveCustomer';
import { createItem, updateItem } from '@/features/items/data/saveItem';
import { setSpecialPrice } from '@/features/pricing/data/specialPrices';
import { deleteRecord } from '@/features/records/data/removal';

import type { World } from '../world/World';
import { ROUTES } from '../world/templates';
import type { Command } from './Action';
import { anyCustomer, anyItem, anyRow } from './selling';

/** Few, so that two phones often create the same one. */
const NEW_ITEM_CODES = ['NEW1', 'NEW2'];

/** No two prices in a schedule are the same. */
export const uniquePrice = (world: World): string => String((1_001 + world.unique() * 10) / 100);
export const anyRouteId = ({ random }: World): string | null => random.pick([...ROUTES, ROUTES[0], null])?.id ?? null;

export const EDITING: Command[] = [
  {
    weight: 3,
    async run(world, phone) {
      const name = `Shop ${world.unique()}`;
      const openingBalanceCents = world.random.pick([0, 700]);
      await createCustomer(phone.context, { name, openingBalanceCents, routeId: anyRouteId(world) });
      return `adds customer ${name}`;
    },
  },
  {
    weight: 4,
    async run(world, phone) {
      const [code, basePrice] = [world.random.pick(NEW_ITEM_CODES), uniquePrice(world)];
      const id = await createItem(phone.context, { code, name: code, basePrice });
      return `adds item ${code} (${id}) at ${basePrice}`;
    },
  },
  {
    weight: 3,
    async run(world, phone) {
      const [customer, number] = [anyCustomer(world, phone), `555-${world.unique()}`];
      if (customer) await updateCustomer(phone.context, customer.id, { phone: number });
      return customer && `gives ${customer.name} the telephone number ${number}`;
    },
  },
  {
    weight: 3,
    async run(world, phone) {
      const [item, basePrice] = [anyItem(world, phone), uniquePrice(world)];
      if (item) await updateItem(phone.context, item.id, { basePrice });
      return item && `prices ${item.code} at ${basePrice}`;
    },
  },
  {
    weight: 3,
    async run(world, phone) {
      const [customer, item, price] = [anyCustomer(world, phone), anyItem(world, phone), uniquePrice(world)];
      if (!customer || !item) return;
      await setSpecialPrice(phone.context, { kind: 'customers', id: customer.id }, item.id, price);
      return `prices ${item.code} at ${price} for ${customer.name}`;
    },
  },
  {
    weight: 3,
    async run(world, phone) {
      const special = anyRow(world, phone, 'select * from "customerPrices" order by price');
      if (!special) return;
      const price = world.random.chance(0.5) ? uniquePrice(world) : null;
      await setSpecialPrice(phone.context, { kind: 'customers', id: special.customerId }, special.itemId, price);
      return `changes the special price ${special.price} to ${price}`;
    },
  },
  {
    weight: 1,
    async run(world, phone) {
      const kind = world.random.pick(['customers', 'items'] as const);
      const record = (kind === 'items' ? anyItem : anyCustomer)(world, phone);
      if (record) await deleteRecord(phone.context, kind, record.id);
      return record && `deletes ${record.name ?? record.code}`;
    },
  },
];
