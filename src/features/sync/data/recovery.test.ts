import { aCompany, rowsOf } from '@tests/company';
import { balance } from '@tests/paying';
import { aCustomer, anItem } from '@tests/phone';
import { sell } from '@tests/selling';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { expect, onTestFinished, test } from 'vitest';

import { unsyncedCount } from '@/features/records/data/outbox';

import { restoreBackup, writeBackup } from '../../../../server/src/backup/backup';
import { decideQuarantined } from '../../../../server/src/sync/quarantine';
import { runSync } from './runSync';

test('a restored server gets back the customer and item that a sale needs, and the phone drops the rest', async () => {
  const { server, customer, item, phone } = await aCompany();
  const folder = mkdtempSync(`${tmpdir()}/backup-`);
  onTestFinished(() => rmSync(folder, { recursive: true }));
  await writeBackup(server.store, `${folder}/copy`);
  const [sold, soldItem] = [aCustomer({ name: 'Sold to' }), anItem()];
  await server.save('customers', [sold, aCustomer({ name: 'Unused' })]);
  await server.save('items', [soldItem, anItem()]);
  await server.save('customerPrices', [{ customerId: customer.id, itemId: item.id, price: '1' }]);
  await runSync(phone);
  const invoice = await sell(phone, { customerId: sold.id, lines: [{ itemId: soldItem.id, qty: 1 }] });
  await runSync(phone);

  await restoreBackup(server.store, `${folder}/copy`, { replace: true });
  await runSync(phone);
  for (const side of [server, phone]) {
    expect(await rowsOf(side, 'documents', 'id')).toEqual([{ id: invoice.id }]);
    expect(await rowsOf(side, 'customers', 'name')).toEqual([{ name: 'Corner Market' }, { name: 'Sold to' }]);
    expect([(await rowsOf(side, 'items', 'id')).length, await rowsOf(side, 'customerPrices', 'price')]).toEqual([
      2,
      [],
    ]);
  }
  expect([await balance(phone, sold), await rowsOf(server, 'quarantine', 'id')]).toEqual([1080, []]);
});

test.each([
  ['accepted', 1, 1080],
  ['dismissed', 0, 0],
] as const)('a quarantined sale that is %s stops being retried', async (state, held, owed) => {
  const { server, customer, phone, sellOn } = await aCompany();
  const { id } = await sellOn(phone);
  await phone.database.write((tx) => tx.updateTable('documents').set({ subtotalCents: 1 }).execute());
  await runSync(phone);
  expect(await phone.database.read(unsyncedCount)).toBe(1);
  await server.store.write((change) => decideQuarantined(change, id, state));
  await runSync(phone);
  expect(await phone.database.read(unsyncedCount)).toBe(0);
  expect([(await rowsOf(server, 'documents', 'id')).length, await balance(phone, customer)]).toEqual([held, owed]);
  expect(await rowsOf(server, 'quarantine', 'state')).toEqual([{ state }]);
  await expect(server.store.write((change) => decideQuarantined(change, id, state))).rejects.toThrow(
    'awaits a decision',
  );
});
