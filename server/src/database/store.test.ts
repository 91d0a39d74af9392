import { emptyDatabase } from '@tests/server';
import { sql } from 'kysely';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { openStore } from './store';

const onPostgres = test.runIf(process.env.TEST_POSTGRES_URL);

async function open(location, now?) {
  const store = await openStore(location, now);
  onTestFinished(() => store.close());
  return store;
}

test('SQLite syncs each commit to disk and checks foreign keys', async () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'route-sales-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  const { db } = await open({ sqlitePath: path.join(folder, 'test.db') });
  const { rows } = await sql`select * from pragma_synchronous, pragma_foreign_keys, pragma_journal_mode`.execute(db);
  expect(rows).toEqual([{ synchronous: 2, foreign_keys: 1, journal_mode: 'wal' }]);
});

test('stamps increase although the clock goes back', async () => {
  let time = Date.parse('2027-01-06');
  const store = await open(await emptyDatabase(), () => new Date((time -= 1_000)));
  const stamp = () => store.write(async ({ nextStamp }) => nextStamp());
  expect(await stamp()).toBeLessThan(await stamp());
});

onPostgres('servers that share a database never issue one stamp twice', async () => {
  const location = await emptyDatabase();
  const stores = await Promise.all([1, 2, 3].map(() => open(location, () => new Date('2027-01-06'))));
  const writes = Array.from({ length: 60 }, (_, n) => stores[n % 3].write(async ({ nextStamp }) => nextStamp()));
  expect(new Set(await Promise.all(writes)).size).toBe(60);
});

onPostgres('a connection lost in mid-write stores nothing, and the next write works', async () => {
  const store = await open(await emptyDatabase());
  const lost = store.write(async ({ db }) => {
    await db.insertInto('licenses').values({ key: 'KEY', validUntil: '2030-01-01', premium: false }).execute();
    await sql`select pg_terminate_backend(pg_backend_pid())`.execute(db);
  });
  await expect(lost).rejects.toThrow();
  expect(await store.write(({ db }) => db.selectFrom('licenses').selectAll().execute())).toEqual([]);
});
