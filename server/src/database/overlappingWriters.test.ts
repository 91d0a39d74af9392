import { aCustomer, anItem } from '@tests/phone';
import { emptyDatabase, startServer } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { setTimeout } from 'node:timers/promises';
import { expect, onTestFinished, test } from 'vitest';

import { runSync } from '@/features/sync/data/runSync';

import { saveMaster } from '../records/master';
import { openStore } from './store';

const WRITES_EACH = 40;

// SQLite has one writer at a time by itself.
test.runIf(process.env.TEST_POSTGRES_URL)('a polling device misses no change from overlapping writers', async () => {
  const location = await emptyDatabase();
  const server = await startServer({ location });
  onTestFinished(() => server.stop());
  // Each store stands for a server process, on a computer whose clock is off.
  const skews = [0, -3_600_000, 5_000, -20];
  const stores = await Promise.all(skews.map((skew) => openStore(location, () => new Date(Date.now() + skew))));
  onTestFinished(async () => void (await Promise.all(stores.map((store) => store.close()))));
  const phone = await syncedPhone(server);

  let writing = true;
  const writers = Promise.all(
    stores.map(async (store, writer) => {
      for (let write = 0; write < WRITES_EACH; write++) {
        await store.write(async (change) => {
          await saveMaster(change, 'items', [anItem()]);
          // A slow commit gives a later write the chance to be seen first.
          await setTimeout(((write + writer) % 4) * 8);
          await saveMaster(change, 'customers', [aCustomer()]);
        });
      }
    }),
  ).finally(() => (writing = false));

  const idsIn = async (db, table) => (await db.selectFrom(table).select('id').execute()).map(({ id }) => id).sort();
  const onPhone = (table) => phone.database.read((db) => idsIn(db, table));
  const countsSeen = new Set();
  while (writing) {
    await runSync(phone);
    const [items, customers] = [await onPhone('items'), await onPhone('customers')];
    expect(customers).toHaveLength(items.length);
    countsSeen.add(items.length);
  }
  await writers;
  await runSync(phone);

  expect(countsSeen.size).toBeGreaterThan(2);
  expect(await onPhone('items')).toHaveLength(stores.length * WRITES_EACH);
  for (const table of ['items', 'customers']) expect(await onPhone(table)).toEqual(await idsIn(server.store.db, table));
});
