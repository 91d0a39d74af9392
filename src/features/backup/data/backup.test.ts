import { COMPANY_ROW_ID } from '@route-sales/core';
import { openSqliteFile } from '@route-sales/sql/node';
import { addCustomer, addItem, addMaster, faultyFile, freshPhone, sellingPhone } from '@tests/phone';
import { fillDraft, sell } from '@tests/selling';
import { sql } from 'kysely';
import { readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';

import { startDraft } from '@/features/documents/data/drafts';
import { getDevice, updateDevice } from '@/features/records/data/device';
import { loadSample } from '@/features/sample/data/loadSample';
import { setPreferences } from '@/features/settings/data/preferences';
import { MIGRATIONS } from '@/services/database/database';

import { BACKUP_VERSION, checkBackupSize, createBackup, parseBackup } from './backupFile';
import { checkBackup, rebuild } from './checkBackup';
import { restoreBackup } from './restoreBackup';
import { dumpTables } from './tableDump';

const check = (bytes) => checkBackup(bytes, async () => openSqliteFile(':memory:'));
const restore = async (phone, bytes) => restoreBackup(phone, await check(bytes));
const tablesOf = (phone) => phone.database.read(dumpTables);

function edited(bytes, edit) {
  const backup = JSON.parse(Buffer.from(bytes).toString());
  edit(backup);
  return Buffer.from(JSON.stringify(backup));
}

function setCell({ tables }, table, column, value) {
  tables[table].rows[0][tables[table].columns.indexOf(column)] = value;
}

async function busyPhone(options = {}) {
  const phone = await sellingPhone(options);
  const customer = await addCustomer(phone, { name: 'Café "Ñ" 🥐', code: '007', lat: 43.6187123, lng: -116.2146 });
  const item = await addItem(phone, { code: '0012', basePrice: '2.189' });
  const lines = [{ itemId: item.id, qty: 3 }];
  await addMaster(phone, 'logo', { id: COMPANY_ROW_ID, image: 'data:image/png;base64,iVBORw0KGgo=' });
  await setPreferences(phone, { showPrices: false });
  await sell(phone, { customerId: customer.id, lines });
  await fillDraft(phone, await startDraft(phone, 'order', customer.id), lines);
  return { phone, sellAgain: (on = phone) => sell(on, { customerId: customer.id, lines }) };
}

test('a backup restored on a fresh install gives identical tables, and selling goes on', async () => {
  const { phone, sellAgain } = await busyPhone();
  const fresh = await freshPhone();
  await restore(fresh, await createBackup(phone));
  expect(await tablesOf(fresh)).toEqual(await tablesOf(phone));
  expect((await sellAgain(fresh)).number).toBe('R07-2');
});

test('a restore replaces later work but never lowers a counter', async () => {
  const { phone, sellAgain } = await busyPhone();
  const backup = await createBackup(phone);
  await sellAgain();
  await restore(phone, backup);
  expect((await tablesOf(phone)).documents.rows).toHaveLength(1);
  expect((await sellAgain()).number).toBe('R07-3');
});

test('the installation id is neither saved nor replaced', async () => {
  const [{ phone }, other] = [await busyPhone(), await freshPhone()];
  await phone.database.write((tx) => updateDevice(tx, { installationId: 'first-install' }));
  await other.database.write((tx) => updateDevice(tx, { installationId: 'second-install' }));
  const backup = await createBackup(phone);
  expect(Buffer.from(backup).toString()).not.toContain('first-install');
  await restore(other, backup);
  expect((await other.database.read(getDevice)).installationId).toBe('second-install');
});

test.each([
  ['truncated', (bytes) => bytes.subarray(0, bytes.length - 1), /not a whole Route Sales backup/],
  ['empty', () => new Uint8Array(), /not a whole Route Sales backup/],
  ['another kind of JSON', () => Buffer.from('[1]'), /not a Route Sales backup/],
  [
    'newer',
    (bytes) => edited(bytes, (file) => Object.assign(file, { version: BACKUP_VERSION + 1, tables: 0 })),
    /newer/,
  ],
  ['missing a table', (bytes) => edited(bytes, (file) => delete file.tables.ledger), /damaged/],
  ['missing its device row', (bytes) => edited(bytes, (file) => (file.tables.device.rows = [])), /damaged/],
  [
    'missing a customer that has sales',
    (bytes) => edited(bytes, (file) => (file.tables.customers.rows = [])),
    /damaged/,
  ],
  ['holding a bad price', (bytes) => edited(bytes, (file) => setCell(file, 'items', 'basePrice', 'free')), /damaged/],
  ['holding a broken draft', (bytes) => edited(bytes, (file) => setCell(file, 'drafts', 'body', '{')), /damaged/],
  ['of a synced device', (bytes) => edited(bytes, (file) => setCell(file, 'device', 'mode', 'synced')), /damaged/],
])('a file that is %s is refused and changes nothing', async (_, spoil, message) => {
  const { phone, sellAgain } = await busyPhone();
  const spoiled = spoil(await createBackup(phone));
  await sellAgain();
  const before = await tablesOf(phone);
  await expect(restore(phone, spoiled)).rejects.toThrow(message);
  expect(await tablesOf(phone)).toEqual(before);
});

test('a restore that fails part way changes nothing', async () => {
  const { file, failAt } = faultyFile();
  const { phone } = await busyPhone({ file });
  const backup = await check(await createBackup(await sellingPhone()));
  const before = await tablesOf(phone);
  failAt(20);
  await expect(restoreBackup(phone, backup)).rejects.toThrow('disk I/O error');
  expect(await tablesOf(phone)).toEqual(before);
});

test('only a standalone device backs up or is restored over, and only within the size limit', async () => {
  const sample = await freshPhone();
  await loadSample(sample);
  await expect(createBackup(sample)).rejects.toThrow('standalone');
  await expect(restore(sample, await createBackup(await sellingPhone()))).rejects.toThrow('standalone');
  expect(() => checkBackupSize(251 * 1024 * 1024)).toThrow('250 MB');
});

// Each release adds a backup of its own to this folder, and none is ever changed.
const RELEASED = path.resolve('tests/backups');

test.each(readdirSync(RELEASED))('the released backup %s still restores', async (name) => {
  const phone = await freshPhone();
  await restore(phone, readFileSync(path.join(RELEASED, name)));
  const invoice = await phone.database.read((db) => db.selectFrom('documents').selectAll().executeTakeFirst());
  expect(invoice).toMatchObject({ number: 'R07-1', totalCents: 710 });
  const lines = [{ itemId: invoice.lines[0].itemId, qty: 3 }];
  expect(await sell(phone, { customerId: invoice.customerId, lines })).toMatchObject({
    number: 'R07-2',
    totalCents: 710,
  });
});

test('a later release runs its new migrations on the rows of an older backup', async () => {
  const { phone } = await busyPhone();
  const scratch = openSqliteFile(':memory:');
  const up = (db) => sql`alter table items rename column "basePrice" to "listPrice"`.execute(db);
  await rebuild(scratch, parseBackup(await createBackup(phone)), { ...MIGRATIONS, '999-later': { up } });
  expect((await scratch.run('select "listPrice" from items', [])).rows).toEqual([{ listPrice: '2.189' }]);
});
