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
