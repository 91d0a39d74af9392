import { emptyDatabase } from '@tests/server';
import { aCustomer } from '@tests/phone';
import { storeSales } from '@tests/serverRows';
import { expect, onTestFinished, test } from 'vitest';

import { openStore } from './store';

async function aStore() {
  const store = await openStore(await emptyDatabase());
  onTestFinished(() => store.close());
  const add = (key) =>
    store.write(async ({ db, nextStamp }) => {
      await db
        .insertInto('licenses')
        .values({ key: `${key} first`, validUntil: '', premium: false })
        .onConflict((c) => c.doNothing())
        .execute();
      if (key === 'refused') throw new Error('refused');
      await db
        .insertInto('licenses')
        .values({ key: key === 'clashing' ? 'a' : key, validUntil: '', premium: false })
        .execute();
      return nextStamp();
    });
  const keys = async () => (await store.db.selectFrom('licenses').select('key').execute()).map(({ key }) => key).sort();
  return { store, add, keys };
}

test('of writes that wait together, one that fails stores nothing and the others are kept', async () => {
  const { add, keys } = await aStore();
  const outcomes = await Promise.allSettled(['a', 'refused', 'clashing', 'b'].map(add));
  expect(outcomes.map(({ status }) => status)).toEqual(['fulfilled', 'rejected', 'rejected', 'fulfilled']);
  expect(await keys()).toEqual(['a', 'a first', 'b', 'b first']);
});

test('writes keep their order across commits', async () => {
  const { add } = await aStore();
  const stamps = await Promise.all(Array.from({ length: 50 }, (_, n) => add(String(n))));
  expect(stamps).toEqual([...new Set(stamps)].sort((a, b) => a - b));
});

test('no write is answered as stored when the commit fails', async () => {
  const { store, add, keys } = await aStore();
  // The foreign key to its unknown customer is checked only at the commit.
  const outcomes = await Promise.allSettled([add('a'), storeSales(store, aCustomer(), 1)]);
  expect([outcomes.map(({ status }) => status), await keys()]).toEqual([['rejected', 'rejected'], []]);
  await add('b');
  expect(await keys()).toEqual(['b', 'b first']);
});
