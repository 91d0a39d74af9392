import { button, expect, figure, fill, screenshot, setUpStandalone, tap, test, text } from '../support/app';
import { openSettlement, settle } from '../support/day';
import { importCsv } from '../support/files';
import { chargeOnAccount, openStop, payByCheck, payCash, startDay } from '../support/paying';
import { expectTotals, writeDocument } from '../support/selling';

const ITEMS = 'name,price,taxable\nBread,2.49,no\nCola,18.50,yes\nMilk,5.00,no';
const CUSTOMERS = `name,route,terms,creditLimit,openingBalance
Corner Market,North,COD,0,0
Harbor Deli,North,Net 30,100,90
Hill Cafe,North,Net 30,0,200
Park Kiosk,North,COD,0,0`;

async function expectBalance(page, customer, balance) {
  await tap(page, 'Done');
  await openStop(page, customer);
  await expectTotals(page, { Balance: balance });
}

test('an offline day with a return, a split payment, a collection and a void settles to the cent', async ({ page }) => {
  await setUpStandalone(page);
  await importCsv(page, 'items', ITEMS);
  await importCsv(page, 'customers', CUSTOMERS);
  await page.context().setOffline(true);
  await startDay(page, '50', 'North');

  await test.step('stale bread is netted against a cash sale', async () => {
    await openStop(page, 'Corner Market');
    await writeDocument(page, { Bread: 4 }, 'return');
    await openStop(page, 'Corner Market');
    await writeDocument(page, { Bread: 24, Cola: 3 });
    await expect(text(page, 'Invoice R07-1 · total $119.70')).toBeVisible();
    await expect(text(page, 'R07-R1', false)).toBeVisible();
    await fill(page, { 'Cash tendered': '120' });
    await expectTotals(page, { 'Amount due': '$109.74', Change: '$10.26' });
    await screenshot(page, 'payment-netted');
    await payCash(page);
    await expectBalance(page, 'Corner Market', '$0.00');
  });

  await test.step('cash brings a charge within the credit limit', async () => {
    await openStop(page, 'Harbor Deli');
    await writeDocument(page, { Milk: 4 });
    await chargeOnAccount(page);
    await expect(text(page, 'Credit limit exceeded')).toBeVisible();
    await tap(page, 'OK');
    await payCash(page, { Amount: '10' });
    await expectTotals(page, { 'Amount due': '$10.00' });
    await screenshot(page, 'payment-split');
    await chargeOnAccount(page);
    await expectBalance(page, 'Harbor Deli', '$100.00');
  });

  await test.step('a check pays down an old balance', async () => {
    await openStop(page, 'Hill Cafe');
    await tap(page, 'Collect payment');
    await expectTotals(page, { 'Amount due': '$200.00' });
    await screenshot(page, 'payment-collect');
    await payByCheck(page, '1042', { Amount: '40' });
    await expectBalance(page, 'Hill Cafe', '$160.00');
  });

  await test.step('a voided cash sale keeps its number and hands the money back', async () => {
    await openStop(page, 'Park Kiosk');
    await writeDocument(page, { Milk: 3 });
    await payCash(page);
    await expectBalance(page, 'Park Kiosk', '$0.00');
    await tap(page, 'Sales history');
    await tap(page, /^Invoice R07-3/);
    await tap(page, 'Void invoice');
    await tap(page, /^Yes/);
    await expect(button(page, 'Void invoice')).toBeHidden();
    await openStop(page, 'Park Kiosk');
    await expectTotals(page, { Balance: '$0.00' });
    await tap(page, 'Sales history');
    await expect(button(page, /^Invoice R07-3/)).toContainText(/void/i);
    await openStop(page, 'Park Kiosk');
    await writeDocument(page, { Milk: 1 });
    await expect(text(page, 'Invoice R07-4')).toBeVisible();
    await chargeOnAccount(page, { cod: true });
    await tap(page, 'Done');
  });

  await openSettlement(page);
  await expectTotals(page, { 'Expected cash': '$169.74', 'Expected checks': '$40.00' });
  await settle(page, '167.74', '40');
  await expect(figure(page, 'Variance')).toHaveText('−$2.00');
});
