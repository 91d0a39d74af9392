import { aCompany, rowsOf } from '@tests/company';
import { addCustomer, addItem } from '@tests/phone';
import { sell } from '@tests/selling';
import { startServer } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { aDocument } from '@tests/uploads';
import { expect, onTestFinished, test } from 'vitest';

import { reviseActivity, saveActivity } from '@/features/records/data/activityRecords';
import { unsyncedCount } from '@/features/records/data/outbox';

import { SALES_AT_ONCE, readBacklog } from './backlog';
import { runSync } from './runSync';

const SALES = 90;

/** A phone with more sales than two batches on a slow link hold. */
async function aBacklog() {
  const server = await startServer();
  onTestFinished(() => server.stop());
  const phone = await syncedPhone(server);
  const [customer, item] = [await addCustomer(phone), await addItem(phone)];
  const sale = { customerId: customer.id, lines: [{ itemId: item.id, qty: '1' }] };
  for (let count = 0; count < SALES; count++) await sell(phone, sale);
  return {
    phone,
    syncWith: (calls, now = phone.now) => runSync({ ...phone, now, host: { ...phone.host, ...calls } }),
    held: async () => (await server.store.db.selectFrom('documents').select('id').execute()).length,
    unsynced: () => phone.database.read(unsyncedCount),
  };
}
const cut = () => Promise.reject(new Error('cut'));

test.each([
  [0, 2],
  [5_000, 3],
])('with answers after %i ms, %i batches go in turn, each with the token before it', async (delayMs, batches) => {
  const { phone, syncWith, held, unsynced } = await aBacklog();
  const [presented, issued, ids] = [[], [], []];
  let time = Date.now();
  async function upload(credentials, records, packed) {
    presented.push(credentials.syncToken);
    ids.push(...records.map(({ id }) => id));
    const reply = await phone.host.upload(credentials, records, packed);
    expect(reply.results).toHaveLength(records.length);
    issued.push(reply.syncToken);
    time += delayMs;
    return reply;
  }
  await syncWith({ upload }, () => new Date(time));
  expect(presented.slice(1)).toEqual(issued.slice(0, -1));
  expect([issued.length, new Set(ids).size, await held(), await unsynced()]).toEqual([batches, ids.length, SALES, 0]);
});

test('an answer is stored although the next batch is cut off', async () => {
  const { phone, syncWith, held, unsynced } = await aBacklog();
  let calls = 0;
  const upload = (...request) => (calls++ === 0 ? phone.host.upload(...request) : cut());
  await expect(syncWith({ upload })).rejects.toThrow('cut');
  expect(await held()).toBeGreaterThan(0);
  expect(await unsynced()).toBe(SALES - (await held()));
});

test('the last answer is stored although the download is cut off', async () => {
  const { syncWith, held, unsynced } = await aBacklog();
  await expect(syncWith({ download: cut })).rejects.toThrow('cut');
  expect([await held(), await unsynced()]).toEqual([SALES, 0]);
});

test('a long backlog is read a part at a time, and arrives whole with a void made on the way', async () => {
  const { server, customer, phone } = await aCompany();
  const invoices = Array.from({ length: SALES_AT_ONCE + 20 }, () => aDocument(customer, { isSample: false }));
  await phone.database.write(async (tx) => {
    for (const invoice of invoices) await saveActivity(tx, 'documents', invoice);
  });
  const backlog = await readBacklog(phone.database);
  expect(await backlog.readFrom(0)).toHaveLength(SALES_AT_ONCE);
  const [last] = await backlog.readFrom(backlog.size - 1);

  const voided = invoices.find(({ id }) => id === last.id);
  let voiding;
  await runSync(phone, () => {
    voiding ??= phone.database.write((tx) => reviseActivity(tx, 'documents', voided, { status: 'voided' }));
  });
  expect(await rowsOf(server, 'documents', 'id')).toHaveLength(invoices.length);
  await runSync(phone);
  expect(await phone.database.read(unsyncedCount)).toBe(0);
  for (const side of [server, phone]) {
    expect(await rowsOf(side, 'accounts', 'balanceCents')).toEqual([{ balanceCents: (invoices.length - 1) * 1000 }]);
  }
});
