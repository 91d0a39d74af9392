import { linkQuickBooks, refTo } from '../../tests/quickbooks';
import { ADMIN } from '../../tests/server';
import { expect, figure, openTab, screenshot, tap, test } from '../support/app';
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
