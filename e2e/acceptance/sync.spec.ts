import { expect, openTab, screenshot, tap, test, text } from '../support/app';
import { startDay } from '../support/paying';
import { heldDocuments, invoiceOnce, joinHost, stockHost, syncNow } from '../support/sync';

async function invoiceOffline(page, server, invoices) {
  await stockHost(server);
  await joinHost(page, server);
  await startDay(page);
  await page.context().setOffline(true);
  for (let count = 0; count < invoices; count++) await invoiceOnce(page, 'Corner Market', 'Cola');
  await openTab(page, 'Route');
  await expect(text(page, `${invoices} unsynced`)).toBeVisible();
}

test('check 8: two invoices made offline sync, and the log lists 2 records', async ({ page, server }) => {
  await invoiceOffline(page, server, 2);
  await page.context().setOffline(false);
  await syncNow(page);
  expect(await heldDocuments(server)).toHaveLength(2);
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
  expect(await heldDocuments(server)).toHaveLength(0);
  await screenshot(page, 'sync-refused');
});
