import { Refused, linkQuickBooks, refTo } from '../../tests/quickbooks';
import { aCustomer, aDocument, aPayment, anItem, arrive } from '../../tests/quickbooks/sales';
import { ADMIN } from '../../tests/server';
import { expect, figure, openTab, screenshot, tap, test, text } from '../support/app';
import { payCash, startDay } from '../support/paying';
import { addLine, expectTotals, finalize, openCustomer, startDocument, writeDocument } from '../support/selling';
import { joinHost, syncNow } from '../support/sync';

test("QuickBooks' price level prices an invoice, which posts back with a return and a payment", async ({
  page,
  server,
}) => {
  const books = await linkQuickBooks(server.store);
  const level = books.file.add('PriceLevel', 'Premium', { PriceLevelFixedPercentage: '10' });
  books.file.add('Customer', 'Corner Shop', {
    PriceLevelRef: refTo(level),
    TermsRef: refTo(books.file.find('Net 30')),
  });
  books.file.addItem('Cola', '10.00');
  await books.runSession(server.app);

  await joinHost(page, server, ADMIN);
  await openTab(page, 'Route');
  await startDay(page);
  await openCustomer(page, 'Corner Shop');
  await startDocument(page);
  await addLine(page, 'Cola', 3);
  await expectTotals(page, { Total: '$35.64' });
  await finalize(page);
  await payCash(page);
  await openCustomer(page, 'Corner Shop');
  await writeDocument(page, { Cola: 1 }, 'return');
  await syncNow(page);
  await books.runSession(server.app);
  await syncNow(page);

  expect(books.transactions()).toMatchObject([
    { type: 'Invoice', totalCents: 3_564 },
    { type: 'CreditMemo', totalCents: 1_188 },
    { type: 'ReceivePayment', totalCents: 3_564 },
  ]);
  expect(books.balanceOf('Corner Shop')).toBe(-1_188);
  await openCustomer(page, 'Corner Shop');
  await expect(figure(page, 'Balance')).toHaveText('−$11.88');
  await openTab(page, 'Settings');
  await tap(page, /^Accounting/);
  await expect(figure(page, 'Posted')).toHaveText('3');
  await screenshot(page, 'accounting');
});

test('an admin reads why records are held, retries one and marks another as entered', async ({ page, server }) => {
  const books = await linkQuickBooks(server.store);
  const [customer, item] = [aCustomer('Riverside Family Market and Delicatessen'), anItem('LOAF', '10')];
  await server.save('customers', [customer]);
  await server.save('items', [item]);
  const [retried, entered] = ['1', '2'].map((qty) => aDocument('invoice', customer, item, qty));
  await arrive(server.store, retried, entered, aPayment('cash', customer, 1_080, [[retried, 1_080]]));
  books.file.touch(books.file.find('State tax'), { TaxRate: '7' });
  await arrive(server.store, aDocument('return', customer, item, '1'));
  books.file.intercept = (name) => {
    if (name === 'InvoiceAdd') throw new Refused(3171, 'The transaction date is on or before the closing date.');
  };
  await books.runSession(server.app);
  books.file.intercept = null;

  await joinHost(page, server, ADMIN);
  await openTab(page, 'Settings');
  await tap(page, /^Accounting/);
  await expect(text(page, 'Its date is in a closed accounting period', false)).toBeVisible();
  await screenshot(page, 'accounting-held');
  await tap(page, `Already in QuickBooks: Invoice ${entered.number}`);
  await tap(page, 'Never send it');
  await expect(figure(page, 'Held')).toHaveText('1');
  await tap(page, `Retry Invoice ${retried.number}`);
  await expect(figure(page, 'Held')).toHaveText('0');
  await books.runSession(server.app);
  await tap(page, 'Refresh');
  await expect(text(page, 'Nothing is waiting to be posted.')).toBeVisible();
  expect(books.transactions().map(({ type }) => type)).toEqual(['CreditMemo', 'Invoice', 'ReceivePayment']);
});
