import { readFileSync, readdirSync } from 'node:fs';

import { linkQuickBooks } from '../../tests/quickbooks';
import { audit } from '../support/access';
import { expect, field, fill, goBack, openTab, setUpStandalone, tap, test } from '../support/app';
import { settle } from '../support/day';
import { importCsv, trySample } from '../support/files';
import { answerStartDay, openStop, pay, payCash } from '../support/paying';
import { addLine, finalize, openCustomer, writeDocument } from '../support/selling';
import { hostDetails, invoiceOnce, startSyncedDay, stockHost, syncIdle, syncNow } from '../support/sync';
import { openSetting } from '../support/tables';

test.describe.configure({ timeout: 240_000 });
// On a handheld's screen more has to scroll, which a keyboard must be able to do.
test.use({ viewport: { width: 320, height: 533 } });

test.beforeEach(({ page, server }) => {
  page.context().on('request', (request) => {
    if (request.url().startsWith('http'))
      expect.soft(new URL(request.url()).origin, 'No other host is called').toBe(server.url);
  });
});

const LOAF = 'Country White Loaf';

async function open(page, opener, name, landmark) {
  await tap(page, opener);
  await audit(page, name, landmark);
}

/** Opens a screen, and comes back. */
async function visit(page, opener, name, landmark) {
  await open(page, opener, name, landmark);
  await goBack(page);
}

/** Opens a sheet or dialog, and dismisses it. */
async function peek(page, opener, name, landmark) {
  await open(page, opener, name, landmark);
  await page
    .getByRole('dialog')
    .last()
    .getByRole('button', { name: /^(Close|Cancel|OK)$/ })
    .click();
}

test('this file examines every route', () => {
  const read = (path) => readFileSync(path, 'utf8');
  const groups = readdirSync('src/navigation/groups').map((file) => read(`src/navigation/groups/${file}`));
  const routes = [...groups.join().matchAll(/<Stack\.Screen\s+name="(\w+)"/g)].map(([, name]) => name);
  const source = read(test.info().file);
  expect(routes.length).toBeGreaterThan(30);
  expect(routes.filter((route) => !new RegExp(`, '${route}[' ]`).test(source))).toEqual([]);
});

test("axe-core finds no serious fault in a driver's day", async ({ page }) => {
  await trySample(page);
  await audit(page, 'Route before the day', 'Lamplight Corner Market');
  await open(page, 'Start day', 'StartDay', 'Opening cash');
  await answerStartDay(page);
  await visit(page, 'Map', 'RouteMap', 'only in the phone app');
  await open(page, /Copper Kettle/, 'CustomerDetail', 'Credit limit');
  await peek(page, 'Skip stop', 'CustomerDetail skip', 'Skip this stop');
  await visit(page, 'Sales history', 'SalesHistory', /^Reorder/);
  await open(page, 'Collect payment', 'Payment collect', 'Open invoices');
  await peek(page, /open.*Pay \$/s, 'Payment share', 'Pay towards this');
  await goBack(page);

  await open(page, 'New invoice', 'DocumentEditor empty', 'Finalize');
  await peek(page, 'Finalize', 'DocumentEditor refusal', 'at least one item');
  await addLine(page, LOAF);
  await audit(page, 'DocumentEditor', /^Quantity of/);
  await peek(page, /^Quantity of/, 'DocumentEditor line', 'Save line');
  await peek(page, 'Scan barcode', 'DocumentEditor scanner', 'Type a code');
  await open(page, /^PO number/, 'DocumentEditor details', 'Save details');
  await peek(page, 'Take a signature', 'DocumentEditor signature', 'Signature pad');
  await finalize(page);
  await audit(page, 'Payment charge', 'Leave unpaid');
  await page.getByRole('radio', { name: 'Cash' }).click();
  await audit(page, 'Payment cash', 'Cash tendered');
  await pay(page, 'Card', { Amount: '0.52' });
  await audit(page, 'Payment pending', 'Card payment pending');
  await tap(page, 'Check card payment');
  await payCash(page);
  await open(page, 'Print', 'Handover', 'Printer not reachable');
  await tap(page, 'Done');

  await openStop(page, 'Copper Kettle');
  await open(page, 'Payments and refunds', 'CustomerPayments', 'PRACTICE');
  await openStop(page, 'Lamplight');
  await writeDocument(page, { [LOAF]: 1 }, 'return');
  await peek(page, 'Refund in cash', 'DocumentDetail refund', 'of credit');
  await openStop(page, 'Lamplight');
  await writeDocument(page, { [LOAF]: 1 }, 'order');
  await audit(page, 'DocumentDetail', 'Convert to invoice');
  await peek(page, 'Close order', 'DocumentDetail close', 'Close this order');

  await openSetting(page, 'Card reader');
  await field(page, 'Reader').selectOption({ label: 'Separate terminal' });
  await audit(page, 'CardReader', 'No card number is stored');
  await openStop(page, 'Blue Door');
  await writeDocument(page, { [LOAF]: 1 });
  await pay(page, 'Card');
  await audit(page, 'Payment terminal', 'Approval code');
  await tap(page, 'No answer yet');

  await openTab(page, 'Reports');
  await audit(page, 'Reports', 'Net sales');
  await open(page, /Settle this day/, 'Settlement', 'Before you settle');
  await open(page, 'Settle day', 'Settlement refused', /Counted cash \w/);
  await settle(page, '50', '0');
  await audit(page, 'Settlement closed', 'Check variance');
});

test('axe-core finds no serious fault in the tables and settings', async ({ page }) => {
  await trySample(page);
  await openTab(page, 'Customers');
  await audit(page, 'Customers', 'Blue Door Deli');
  await open(page, 'Add customer', 'CustomerEdit', 'Save customer');
  await open(page, 'Save customer', 'CustomerEdit refused', /required/i);
  await openTab(page, 'Items');
  await audit(page, 'Items', 'Apple Hand Pies');
  await visit(page, /^Apple Hand Pies/, 'ItemEdit', 'Save item');

  await openTab(page, 'Settings');
  await audit(page, 'Settings', 'Data tables');
  await visit(page, /^Wipe sample data/, 'SampleWipe', 'Will be removed');
  await visit(page, /^Preferences/, 'Preferences', 'Default document type');
  await visit(page, /^Printers/, 'Printers', 'No Bluetooth here');
  await visit(page, /^Company/, 'Company', 'Document numbers');
  await visit(page, /^Invoice logo/, 'Logo', 'Choose picture');
  await visit(page, /^Export/, 'Export', 'For the books');
  await visit(page, /^Import/, 'Import', 'Choose CSV file');
  await open(page, /^Routes/, 'Routes', 'Add route');
  await open(page, /^Downtown Loop/, 'RouteStops', 'Tap a stop');
  await peek(page, /Blue Door Deli/, 'RouteStops move', 'Stop number');
  await visit(page, 'Edit route', 'RouteEdit', 'Save route');
  await open(page, 'Add stops', 'RouteAddStops', 'All customers');
  await openTab(page, 'Settings');
  await open(page, /^Price levels/, 'PriceLevels', 'Wholesale');
  await open(page, /^Wholesale/, 'PriceLevelEdit', 'Adjustment (%)');
  await open(page, /^Item prices/, 'LevelPrices', 'Add a price');
  await openTab(page, 'Settings');
  await open(page, /^Customer prices/, 'PriceCustomers', 'Copper Kettle');
  await open(page, /^Copper Kettle/, 'CustomerPrices', 'Blueberry Muffins');
  await peek(page, /^Blueberry Muffins/, 'CustomerPrices price', 'Save price');
});

test('axe-core finds no serious fault in setting up', async ({ page }) => {
  await audit(page, 'Setup', 'How will you work?');
  await open(page, /^Standalone/, 'Setup standalone', 'Number prefix');
  await tap(page, 'Back');
  await setUpStandalone(page);
  await audit(page, 'Route empty', 'No stops today');
  await importCsv(page, 'customers', 'name,address\nCorner Market,12 Main St\n,No name');
  await audit(page, 'Import result', 'name required');
  await openTab(page, 'Settings');
  await visit(page, /^Backup/, 'Backup', 'Save a backup');
  await visit(page, /^Connect to a host/, 'ConnectHost', 'License key');
});

test('axe-core finds no serious fault in sync and the office view', async ({ page, server }) => {
  await stockHost(server);
  await open(page, /^Synced/, 'Setup synced', 'License key');
  await fill(page, hostDetails(server));
  await tap(page, 'Sign in');
  await syncIdle(page);
  await startSyncedDay(page);
  await invoiceOnce(page, 'Corner Market', 'Cola');
  await openCustomer(page, 'Corner Market');
  await tap(page, 'Sales history');
  await tap(page, /^Invoice/);
  await tap(page, 'Print or e-mail');
  await peek(page, 'E-mail PDF', 'Handover address', 'Where should it go?');
  await openTab(page, 'Route');
  await visit(page, /unsynced/, 'SyncQueue', 'Waiting to send');
  await syncNow(page);
  await audit(page, 'Route synced', '0 unsynced');

  await openTab(page, 'Reports');
  await visit(page, /^Successful syncs/, 'SyncLog', '1 record');
  await open(page, /^Office view/, 'Office', 'Collected $');
  await page.getByRole('radio', { name: 'Devices' }).click();
  await audit(page, 'Office devices', 'Last sync');
  await page.getByRole('radio', { name: 'Days' }).click();
  await open(page, /Collected \$/, 'OfficeDay', 'unpaid');
  await open(page, /^Invoice/, 'OfficeDocument', 'Subtotal');

  await linkQuickBooks(server.store);
  await openTab(page, 'Settings');
  await audit(page, 'Settings synced', 'Sign out');
  await visit(page, /^Accounting/, 'Accounting', 'Posted');
  await visit(page, /^Host/, 'SyncHost', 'Cable address');
  await server.store.db.deleteFrom('sessions').execute();
  await open(page, 'Sync now', 'SignIn', 'Keep working offline');
});
