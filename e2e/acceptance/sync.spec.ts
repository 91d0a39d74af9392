import { newCustomer, newItem } from '@route-sales/core';
import { randomUUID } from 'node:crypto';

import { expect, openTab, screenshot, tap, test, text } from '../support/app';
import { startDay } from '../support/paying';
import { invoiceOnce, joinHost, syncNow } from '../support/sync';

async function invoiceOffline(page, server, invoices) {
  const updatedAt = new Date().toISOString();
  await server.save('customers', [newCustomer({ id: randomUUID(), name: 'Corner Market', updatedAt })]);
  await server.save('items', [newItem({ id: randomUUID(), code: 'C1', name: 'Cola', basePrice: '10', updatedAt })]);
  await joinHost(page, server);
  await startDay(page);
  await page.context().setOffline(true);
  for (let count = 0; count < invoices; count++) await invoiceOnce(page, 'Corner Market', 'Cola');
  await openTab(page, 'Route');
  await expect(text(page, `${invoices} unsynced`)).toBeVisible();
}
const held = (server) => server.store.db.selectFrom('documents').select('id').execute();

test('check 8: two invoices made offline sync, and the log lists 2 records', async ({ page, server }) => {
  await invoiceOffline(page, server, 2);
  await page.context().setOffline(false);
  await syncNow(page);
  expect(await held(server)).toHaveLength(2);
  await openTab(page, 'Reports');
  await tap(page, /Successful syncs/);
  await expect(text(page, '2 records')).toBeVisible();
  await screenshot(page, 'sync-log');
});

test('check 9: an expired license refuses sync and leaves the invoice pending', async ({ page, server }) => {
  await invoiceOffline(page, server, 1);
  await server.store.db.updateTable('licenses').set({ validUntil: '2020-01-01' }).execute();
  await page.context().setOffline(false);
  await tap(page, 'Sync now');
  await expect(text(page, 'License required')).toBeVisible();
  await expect(text(page, '1 unsynced')).toBeVisible();
  expect(await held(server)).toHaveLength(0);
  await screenshot(page, 'sync-refused');
});
