import { NewerDatabaseError } from '@route-sales/sql';
import { openSqliteFile } from '@route-sales/sql/node';
import { addCustomer, freshPhone, sellingPhone } from '@tests/phone';
import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, test } from 'vitest';

import { getDevice, updateDevice } from '@/features/records/data/device';

const fileOnDisk = () => openSqliteFile(`${mkdtempSync(`${tmpdir()}/route-sales-`)}/phone.db`);

test('commits are durable and references are enforced', async () => {
  const file = fileOnDisk();
  await freshPhone({ file });
  expect((await file.run('pragma synchronous', [])).rows).toEqual([{ synchronous: 2 }]);
  expect((await file.run('pragma foreign_keys', [])).rows).toEqual([{ foreign_keys: 1 }]);
});

test('a database from a newer release is refused', async () => {
  const file = fileOnDisk();
  await freshPhone({ file });
  await file.run(`insert into kysely_migration values ('999-later', '2999-01-01')`, []);
  await expect(freshPhone({ file })).rejects.toThrow(NewerDatabaseError);
});

test('overlapping commands take turns, and a failed one leaves nothing', async () => {
  const { database } = await freshPhone();
  const count = (fails) =>
    database.write(async (tx) => {
      await updateDevice(tx, { nextInvoiceNo: (await getDevice(tx)).nextInvoiceNo + 1 });
      if (fails) throw new Error('no');
    });
  await Promise.allSettled([count(false), count(true), count(false)]);
  expect((await database.read(getDevice)).nextInvoiceNo).toBe(3);
});

test('a commit announces the tables that it changed, and values come back as they went in', async () => {
  const phone = await sellingPhone();
  const announced = [];
  phone.database.subscribe((tables) => announced.push(...tables));
  const customer = await addCustomer(phone, { code: '007', taxable: false, taxRates: ['0.04'], lat: 39.78172 });
  expect(announced).toEqual(expect.arrayContaining(['customers', 'outbox']));
  expect(announced).not.toContain('items');
  expect(await phone.database.read((db) => db.selectFrom('customers').selectAll().execute())).toMatchObject([customer]);
});

test('a repeated look-up is answered without SQLite, and never with a changed or rolled-back value', async () => {
  const real = openSqliteFile(':memory:');
  const statements = [];
  const file = { ...real, run: (sql, values) => (statements.push(sql), real.run(sql, values)) };
  const { database } = await freshPhone({ file });
  const prefix = async (db) => (await getDevice(db)).prefix;
  await database.write((tx) => updateDevice(tx, { prefix: 'A' }));
  expect(await database.read(prefix)).toBe('A');
  statements.length = 0;
  expect(await database.read(prefix)).toBe('A');
  expect(statements).toEqual([]);

  const abandoned = database.write(async (tx) => {
    await updateDevice(tx, { prefix: 'B' });
    throw new Error(await prefix(tx));
  });
  await expect(abandoned).rejects.toThrow('B');
  expect(await database.read(prefix)).toBe('A');
});

test('no table changes without a statement that names it', async () => {
  const file = openSqliteFile(':memory:');
  await freshPhone({ file });
  const { rows } = await file.run(`select sql from sqlite_master where sql is not null`, []);
  expect(rows.filter(({ sql }) => /\b(trigger|view|on (delete|update))\b/i.test(sql))).toEqual([]);
});

test('idle waits out a read that follows a write', async () => {
  const { database } = await freshPhone();
  const order = [];
  const command = database
    .write((tx) => updateDevice(tx, { prefix: 'A' }))
    .then(() => database.read(() => new Promise((resume) => setTimeout(resume, 20))))
    .then(() => order.push('command'));
  await Promise.all([command, database.idle().then(() => order.push('idle'))]);
  expect(order).toEqual(['command', 'idle']);
});
