import { randomUUID } from 'node:crypto';
import { gunzipSync, gzipSync } from 'node:zlib';

import { startRelay } from '../../tests/relay';
import { DRIVER } from '../../tests/server';
import { button, expect, figure, fill, openTab, screenshot, tap, test, text } from '../support/app';
import { leaveUnpaid, openStop, payByCheck } from '../support/paying';
import { finalize, openCustomer, writeDocument } from '../support/selling';
import { heldDocuments, invoiceOnce, joinHost, startSyncedDay, stockHost, syncNow } from '../support/sync';

test('the queue names a rejected invoice and says why, and a retry sends it', async ({ page, server }) => {
  await stockHost(server);
  await joinHost(page, server);
  await startSyncedDay(page);
  await invoiceOnce(page, 'Corner Market', 'Cola');
  await openTab(page, 'Route');
  await tap(page, /1 unsynced/);
  await expect(page.getByRole('button', { name: /^Invoice \w{3}-1 Corner Market \$10\.80.*Pending/ })).toBeVisible();
  await screenshot(page, 'queue-pending');

  await page.route('**/sync/upload', (route) => {
    const sent = gunzipSync(route.request().postDataBuffer()).toString();
    return route.continue({ postData: gzipSync(sent.replace('"totalCents":1080', '"totalCents":1')) });
  });
  await tap(page, 'Sync now');
  await expect(figure(page, 'Failed')).toHaveText('1');
  const [{ reason }] = await server.store.db.selectFrom('quarantine').select('reason').execute();
  await expect(text(page, reason)).toBeVisible();
  await screenshot(page, 'queue-failed');

  await page.unrouteAll();
  await tap(page, 'Retry now');
  await expect(text(page, 'Nothing is waiting')).toBeVisible();
  expect(await heldDocuments(server)).toMatchObject([{ totalCents: 1080 }]);
  await screenshot(page, 'queue-empty');
});

test('a sale goes over the cable when the usual address is dead', async ({ page, server }) => {
  const usual = await startRelay(server);
  await stockHost(server);
  await joinHost(page, { ...server, url: usual.url });
  await startSyncedDay(page);
  usual.stop();
  await invoiceOnce(page, 'Corner Market', 'Cola');
  await openTab(page, 'Settings');
  await tap(page, 'Sync now');
  await expect(text(page, 'Host out of reach')).toBeVisible();

  await tap(page, /Host http/);
  await fill(page, { 'Cable address (optional)': 'http://sales.example.com' });
  await tap(page, 'Save');
  await expect(text(page, 'A host on the internet needs https://')).toBeVisible();
  await fill(page, { 'Cable address (optional)': server.url });
  await screenshot(page, 'host');
  await tap(page, 'Save');
  await expect.poll(() => heldDocuments(server)).toHaveLength(1);
});

test('a check taken while a download is on its way stays off the balance', async ({ page, server }) => {
  await stockHost(server, { openingBalanceCents: 19_000 });
  await joinHost(page, server);
  await startSyncedDay(page);
  const [customer] = await server.store.db.selectFrom('customers').selectAll().execute();
  await server.save('customers', [{ ...customer, openingBalanceCents: 20_000 }]);

  let release;
  const released = new Promise((resolve) => (release = resolve));
  await page.route('**/sync/download*', async (route) => {
    const response = await route.fetch();
    await released;
    await route.fulfill({ response });
  });
  await Promise.all([page.waitForRequest(/\/sync\/download/), tap(page, 'Sync now')]);
  await openCustomer(page, 'Corner Market');
  await tap(page, 'Collect payment');
  await payByCheck(page, '1042', { Amount: '40' });
  await tap(page, 'Done');
  release();
  await openCustomer(page, 'Corner Market');
  await expect(figure(page, 'Balance')).toHaveText('$160.00');

  await syncNow(page);
  await openCustomer(page, 'Corner Market');
  await expect(figure(page, 'Balance')).toHaveText('$160.00');
});

test('an order taken on one phone is delivered from another, at the ordered price', async ({
  page,
  server,
  browser,
}) => {
  const route = { id: randomUUID(), name: 'North', active: true };
  await server.save('routes', [route]);
  await stockHost(server, { routeId: route.id });
  await joinHost(page, server);
  await startSyncedDay(page);
  await openStop(page, 'Corner Market');
  await writeDocument(page, { Cola: 3 }, 'order');
  await syncNow(page);
  const [cola] = await server.store.db.selectFrom('items').selectAll().execute();
  await server.save('items', [{ ...cola, basePrice: '12' }]);

  const truck = await (await browser.newContext()).newPage();
  await truck.goto(server.url);
  await joinHost(truck, server, DRIVER);
  await startSyncedDay(truck);
  await openStop(truck, 'Corner Market');
  await tap(truck, /^Order \w{3}-1/);
  await tap(truck, 'Convert to invoice');
  await finalize(truck);
  await leaveUnpaid(truck);
  await tap(truck, 'Done');
  await syncNow(truck);
  await truck.context().close();
  const [order, invoice] = await heldDocuments(server);
  expect(invoice).toMatchObject({ type: 'invoice', sourceDocumentId: order.id, totalCents: 3240 });

  await syncNow(page);
  await openStop(page, 'Corner Market');
  await expect(figure(page, 'Balance')).toHaveText('$32.40');
  await tap(page, 'Sales history');
  await expect(button(page, /^Order \w{3}-1/)).toContainText('Delivered');
});
