import { aCustomer, anItem } from '@tests/phone';
import { DRIVER, PASSWORD, emptyDatabase, startServer } from '@tests/server';
import { storeSales } from '@tests/serverRows';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { openStore } from '../database/store';
import { restoreBackup, writeBackup } from './backup';

let server, folder, file;
const customer = aCustomer({ name: 'Café 😀', lat: 41.878113, taxRates: ['0.04', '0.02'] });

const addToken = (token) =>
  server.store.db.insertInto('syncTokens').values({ deviceId: 'device', token, issuedAt: 'now' }).execute();

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'route-sales-test-'));
  file = path.join(folder, 'company.backup');
  server = await startServer();
  await server.app.inject({ method: 'POST', url: '/auth/login', payload: { email: DRIVER, password: PASSWORD } });
  await server.save('customers', [customer]);
  await storeSales(server.store, customer, 450);
  await addToken('before');
  await writeBackup(server.store, file);
});
afterEach(async () => {
  await server.stop();
  rmSync(folder, { recursive: true });
});

async function contents({ db }) {
  const tables = (await db.introspection.getTables()).map(({ name }) => name);
  const rowsOf = async (table) => (await db.selectFrom(table).selectAll().execute()).map(JSON.stringify).sort();
  return Object.fromEntries(await Promise.all(tables.map(async (table) => [table, await rowsOf(table)])));
}

test('a backup restores every table into an empty database of either kind', async () => {
  for (const location of [{ sqlitePath: ':memory:' }, await emptyDatabase()]) {
    const restored = await openStore(location);
    await restoreBackup(restored, file);
    expect(await contents(restored)).toEqual(await contents(server.store));
    await restored.close();
  }
});

test('restoring over later work brings back the old sync tokens, but never turns the clock back', async () => {
  const backedUp = await contents(server.store);
  await server.save('items', [anItem()]);
  await addToken('after');
  const later = await contents(server.store);

  await expect(restoreBackup(server.store, file)).rejects.toThrow('--replace');
  expect(await contents(server.store)).toEqual(later);
  await restoreBackup(server.store, file, { replace: true });
  expect(await contents(server.store)).toEqual({ ...backedUp, host: later.host });
});

test('a damaged, foreign or newer file changes nothing', async () => {
  const whole = readFileSync(file);
  const flipped = Buffer.from(whole);
  flipped[whole.length >> 1] ^= 1;
  await sql`insert into kysely_migration values ('999-future', '2999')`.execute(server.store.db);
  await writeBackup(server.store, file);
  const before = await contents(server.store);

  for (const [bytes, message] of [
    [whole.subarray(0, -20), 'not a whole'],
    [flipped, 'not a whole'],
    ['name,address', 'not a whole'],
    [gzipSync(''), 'not a whole'],
    [gzipSync(new Sqlite().exec('create table notes (text)').serialize()), 'not a whole'],
    ...(process.env.TEST_POSTGRES_URL ? [] : [[readFileSync(file), 'newer version']]),
  ]) {
    writeFileSync(file, bytes);
    await expect(restoreBackup(server.store, file, { replace: true })).rejects.toThrow(message);
  }
  expect(await contents(server.store)).toEqual(before);
});

test('every foreign key is deferred, since tables are copied in any order', async () => {
  const store = await openStore({ sqlitePath: ':memory:' });
  const { rows } = await sql`select sql from sqlite_master where type = 'table'`.execute(store.db);
  const schema = rows.map((row) => row.sql).join();
  expect(schema.match(/deferrable initially deferred/g)).toHaveLength(schema.match(/\breferences\b/g).length);
  await expect(writeBackup(store, file)).rejects.toThrow('holds no company');
  await store.close();
});
