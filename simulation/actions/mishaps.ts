import { createCustomer } from '@/features/customers/data/saveCustomer';
import { createItem } from '@/features/items/data/saveItem';
import { setUpStandalone } from '@/features/setup/data/standalone';

import { changeLicense } from '../../server/src/licenses/licenses';
import type { World } from '../world/World';
import { COMPANY, USERS } from '../world/templates';
import type { Action } from './Action';
import { uniquePrice } from './editing';
import { deliverStray } from './syncing';
import { actAsUser } from './user';

const HOUR = 3_600_000;
const DAY = 24 * HOUR;
const MOST_PHONES = 5;
const ADMINS = USERS.filter(({ role }) => role === 'admin');

export async function setLicense({ server, templates }: World, validUntil: string): Promise<void> {
  await changeLicense(server.store.db, templates.licenseKey, (license) => ({ ...license, validUntil }));
}

/** A company that has sold on its own, with one customer and one item that the host has too. It joins at its first sync. */
export async function addStandalonePhone(world: World): Promise<void> {
  const phone = await world.addPhone(world.random.pick(ADMINS).email);
  const { context } = phone;
  const taken = world.random.pick(world.server.inspector.rows('select prefix from devices order by prefix'))?.prefix;
  const prefix = taken && world.random.chance(0.3) ? taken : `${100 + world.unique()}`;
  if (prefix === taken) world.oracle.sharedPrefixes.add(prefix);
  world.note(`${phone.name} is set up standalone as ${prefix}`);
  await world.oracle.watchUser(phone, async () => {
    await setUpStandalone(context, { ...COMPANY, prefix });
    await createCustomer(context, { name: 'Corner Market', openingBalanceCents: 333 });
    await createCustomer(context, { name: `Shop ${world.unique()}`, openingBalanceCents: 444 });
    await createItem(context, { code: 'LOAF', name: 'LOAF', basePrice: uniquePrice(world) });
  });
  for (let left = world.random.between(2, 6); left > 0; left--) await actAsUser(world, phone);
}

export async function takeBackup(world: World): Promise<void> {
  const way = world.random.pick(['command', 'disk', 'disk'] as const);
  world.note(`the server is backed up by ${way}`);
  await world.server.takeBackup(way);
}

export const MISHAPS: Action[] = [
  { weight: 10, run: deliverStray },
  {
    weight: 3,
    run(world) {
      const phone = world.random.pick(world.phones);
      world.fault('phone restart', phone.name);
      return phone.restart();
    },
  },
  { weight: 1, run: (world) => (world.fault('server restart'), world.server.restart()) },
  {
    weight: 3,
    async run(world) {
      const phone = world.random.pick(world.phones);
      phone.skewMs = world.random.between(-3, 3) * world.random.pick([HOUR, DAY, 400 * DAY]);
      world.fault('skewed phone clock', `${phone.name} by ${phone.skewMs / HOUR} h`);
    },
  },
  {
    weight: 2,
    async run(world) {
      world.serverSkewMs = world.random.between(-30, 30) * HOUR;
      world.fault('skewed server clock', `by ${world.serverSkewMs / HOUR} h`);
    },
  },
  { weight: 1, run: (world) => (world.fault('expired license'), setLicense(world, '2001-01-01')) },
  {
    weight: 2,
    async run(world) {
      const days = world.random.pick([35, 35, 100]);
      world.fault('expired sessions', `after ${days} days`);
      world.time += days * DAY;
    },
  },
  {
    weight: 1,
    async run(world) {
      const phone = world.random.pick(world.phones);
      if (phone.conversation || phone.needsSignIn) return;
      Object.assign(phone, { email: world.random.pick(USERS).email, needsSignIn: true });
      world.note(`${phone.name} is handed to ${phone.email}`);
    },
  },
  {
    weight: 2,
    async run(world) {
      const old = world.random.pick(world.phones);
      await world.wipe(old);
      world.fault('reinstall', `${old.name} becomes ${(await world.addPhone(old.email)).name}`);
    },
  },
  {
    weight: 2,
    async run(world) {
      const original = world.random.pick(world.phones);
      const [{ mode }] = original.inspector.rows('select mode from device');
      if (mode !== 'synced' || world.phones.length >= MOST_PHONES) return;
      world.fault('copied database', `${original.name} to ${(await world.addPhone(original.email, original)).name}`);
      if (world.random.chance(0.3)) await world.wipe(original);
    },
  },
  { weight: 1, run: async (world) => !world.books && world.phones.length < MOST_PHONES && addStandalonePhone(world) },
  { weight: 2, run: takeBackup },
  {
    weight: 3,
    async run(world) {
      if (!world.server.backup) return takeBackup(world);
      world.fault('restored server');
      // Putting a disk back stops the server, which ends the Web Connector's session.
      if (world.books && world.server.backup === 'disk') world.books.session = null;
      await world.server.restore();
      world.oracle.serverRestored();
    },
  },
];
