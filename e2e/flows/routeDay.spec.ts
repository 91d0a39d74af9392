import { randomUUID } from 'node:crypto';

import { loadAccounts, storeAccounts } from '../../server/src/records/accounts';
import { aCustomer, anItem } from '../../tests/phone';
import { ADMIN, DRIVER } from '../../tests/server';
import { button, expect, figure, fill, goBack, openTab, screenshot, tap, test, text } from '../support/app';
import { openSettlement, settle } from '../support/day';
import { chargeOnAccount, openStop, payByCheck, payCash, startDay } from '../support/paying';
import { expectTotals, writeDocument } from '../support/selling';
import { joinHost } from '../support/sync';

// Playwright cannot hold back a request that passes through a service worker.
test.use({ serviceWorkers: 'block' });

/** Returns the third stop's customer, who owes 200. */
async function setUpRoute(server) {
  const route = { id: randomUUID(), name: 'North', active: true };
  const net30 = { terms: 'net30', termsDays: 30 };
  const stops = [
    { name: 'Corner Market' },
    { name: 'Harbor Deli', ...net30, creditLimitCents: 10000, openingBalanceCents: 9000 },
    { name: 'Hill Cafe', ...net30, openingBalanceCents: 20000 },
    { name: 'Park Kiosk' },
  ].map((stop, index) => aCustomer({ ...stop, routeId: route.id, stopOrder: index + 1 }));
  await server.save('routes', [route]);
  await server.save('customers', stops);
  await server.save('items', [
    anItem({ code: 'B', name: 'Bread', basePrice: '2.49', taxable: false }),
    anItem({ code: 'C', name: 'Cola', basePrice: '18.5', taxable: true }),
    anItem({ code: 'M', name: 'Milk', basePrice: '5', taxable: false }),
  ]);
  return stops[2];
}

const stored = (server, table, column) =>
  server.store.db
    .selectFrom(table)
    .select(column)
    .execute()
    .then((rows) => rows.map((row) => row[column]));

async function expectBalance(page, customer, balance) {
  await tap(page, 'Done');
  await openStop(page, customer);
  await expectTotals(page, { Balance: balance });
}

test('a day with a return, a split payment, a download and a void settles to the cent, and the office sees it', async ({
  page,
  server,
  browser,
}) => {
  test.slow();
  const hillCafe = await setUpRoute(server);
  await joinHost(page, server, DRIVER);
  const [prefix] = await stored(server, 'devices', 'prefix');
  await page.context().setOffline(true);
  await startDay(page, '50', 'North');

  await test.step('stale bread is netted against a cash sale', async () => {
    await openStop(page, 'Corner Market');
    await writeDocument(page, { Bread: 4 }, 'return');
    await openStop(page, 'Corner Market');
    await writeDocument(page, { Bread: 24, Cola: 3 });
    await expect(text(page, `Invoice ${prefix}-1 · total $119.70`)).toBeVisible();
    await expect(text(page, `${prefix}-R1`, false)).toBeVisible();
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

  await test.step('a check counts once, though a download does not yet include it', async () => {
    await openStop(page, 'Hill Cafe');
    await tap(page, 'Collect payment');
    await expectTotals(page, { 'Amount due': '$200.00' });
    await screenshot(page, 'payment-collect');

    // The signal returns. The sync uploads the first two stops, and its download waits until the check is taken.
    const held = [];
    await page.route('**/sync/download*', (download) => held.push(download), { times: 1 });
    await page.context().setOffline(false);
    await expect.poll(() => held.length).toBe(1);
    await page.route('**/sync/upload*', (upload) => upload.abort());
    await payByCheck(page, '1042', { Amount: '40' });
    await expectBalance(page, 'Hill Cafe', '$160.00');

    await server.save('customers', [{ ...hillCafe, address: '9 Summit Road' }]);
    await server.store.write(async (change) => storeAccounts(change, await loadAccounts(change.db, [hillCafe.id])));
    await held[0].continue();
    await expect(text(page, '9 Summit Road', false)).toBeVisible();
    await expectTotals(page, { Balance: '$160.00' });
    expect(await stored(server, 'payments', 'method')).not.toContain('check');
    await page.context().setOffline(true);
    await page.unrouteAll();
  });

  await test.step('a voided cash sale keeps its number and hands the money back', async () => {
    await openStop(page, 'Park Kiosk');
    await writeDocument(page, { Milk: 3 });
    await payCash(page);
    await expectBalance(page, 'Park Kiosk', '$0.00');
    await tap(page, 'Sales history');
    await tap(page, new RegExp(`^Invoice ${prefix}-3`));
    await tap(page, 'Void invoice');
    await tap(page, /^Yes/);
    await expect(button(page, 'Void invoice')).toBeHidden();
    await openStop(page, 'Park Kiosk');
    await expectTotals(page, { Balance: '$0.00' });
    await tap(page, 'Sales history');
    await expect(button(page, new RegExp(`^Invoice ${prefix}-3`))).toContainText(/void/i);
    await openStop(page, 'Park Kiosk');
    await writeDocument(page, { Milk: 1 });
    await expect(text(page, `Invoice ${prefix}-4`)).toBeVisible();
    await chargeOnAccount(page, { cod: true });
    await tap(page, 'Done');
  });

  await openTab(page, 'Reports');
  await expectTotals(page, { 'Net sales': '$134.74', Collected: '$159.74' });
  await expect(button(page, /Office view/)).toBeHidden();
  await openSettlement(page);
  await expectTotals(page, { 'Expected cash': '$169.74', 'Expected checks': '$40.00' });
  await settle(page, '167.74', '40');
  await expect(figure(page, 'Variance')).toHaveText('−$2.00');

  await test.step('the day syncs by itself, and an admin in a second browser sees it', async () => {
    await page.context().setOffline(false);
    await expect.poll(() => stored(server, 'routeDays', 'status')).toEqual(['settled']);
    await openStop(page, 'Hill Cafe');
    await expectTotals(page, { Balance: '$160.00' });

    const office = await browser.newPage();
    await office.goto(server.url);
    await joinHost(office, server, ADMIN);
    await openTab(office, 'Reports');
    await expect(text(office, 'No route days yet')).toBeVisible();
    await tap(office, /Office view/);
    await expect(button(office, /North.*\$2\.00 short/s)).toBeVisible();
    await screenshot(office, 'office-days');
    await tap(office, /North.*\$2\.00 short/s);
    await expectTotals(office, { Variance: '−$2.00', 'Net sales': '$134.74', Collected: '$159.74' });
    await screenshot(office, 'office-day');
    await tap(office, new RegExp(`^Invoice ${prefix}-1`));
    await expectTotals(office, { Total: '$119.70' });
    await screenshot(office, 'office-document');

    await goBack(office);
    await goBack(office);
    await office.getByRole('radio', { name: 'Voids' }).click();
    await expect(text(office, 'Cash, $15.00 · Park Kiosk')).toBeVisible();
    await screenshot(office, 'office-voids');
    await office.context().setOffline(true);
    await tap(office, 'Refresh');
    await expect(text(office, 'Could not load this')).toBeVisible();
    await screenshot(office, 'office-offline');
    await office.close();
  });
});
