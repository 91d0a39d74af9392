import { expect, openTab, test, text } from '../e2e/support/app';
import { importCsv } from '../e2e/support/files';
import { startDay } from '../e2e/support/paying';
import { invoiceOnce, joinHost, syncNow } from '../e2e/support/sync';
import { northwindCustomersCsv, northwindItemsCsv } from './northwind';

test('Northwind is imported, invoiced offline, synced once and received by a second browser', async ({
  page,
  server,
  browser,
}) => {
  await joinHost(page, server);
  await importCsv(page, 'customers', northwindCustomersCsv());
  await importCsv(page, 'items', northwindItemsCsv());
  await openTab(page, 'Route');
  await startDay(page);
  await page.context().setOffline(true);
  await invoiceOnce(page, 'Alfreds Futterkiste', 'Chai');
  await invoiceOnce(page, 'Around the Horn', 'Ikura');
  await page.context().setOffline(false);
  await page.reload();
  await syncNow(page);
  await syncNow(page);
  const held = await server.store.db.selectFrom('documents').select('customerName').orderBy('customerName').execute();
  expect(held).toEqual([{ customerName: 'Alfreds Futterkiste' }, { customerName: 'Around the Horn' }]);

  const second = await (await browser.newContext()).newPage();
  await second.goto(server.url);
  await joinHost(second, server);
  await openTab(second, 'Customers');
  await expect(text(second, 'Alfreds Futterkiste')).toBeVisible();
  await openTab(second, 'Items');
  await expect(text(second, 'Alice Mutton')).toBeVisible();
});
