import { button, expect, field, fill, goBack, search, tap, test, text } from '../support/app';
import { beforeDatabaseAnswers } from '../support/database';
import { arriveAtStop, openSettlement } from '../support/day';
import { payCash } from '../support/paying';
import { addLine, startDocument, writeDocument } from '../support/selling';
import { invoiceOnce } from '../support/sync';

test.beforeEach(({ page }) => arriveAtStop(page, 'C1,,Cola,10', 'C2,,Cocoa,4'));

/** Counts the opening 50.00, then takes 10.00 for an unpaid invoice. Ends with Settlement and the invoice covered. */
async function payWhileSettling(page) {
  await invoiceOnce(page, 'Corner Market', 'Cola');
  await openSettlement(page);
  await fill(page, { 'Counted cash': '50', 'Counted checks': '0' });
  await tap(page, /Invoice R07-1/);
  await tap(page, 'Take payment');
  await payCash(page);
  await expect(button(page, 'Done')).toBeVisible();
}

test('Void, straight after a payment, asks whether that money went back', async ({ page }) => {
  await payWhileSettling(page);
  await beforeDatabaseAnswers(page, async () => {
    await goBack(page);
    await tap(page, 'Void invoice');
  });
  await expect(text(page, /^Did the \$10\.00 go back/)).toBeVisible();
});

test('Settle day, straight after a payment, asks about the variance that it will store', async ({ page }) => {
  await payWhileSettling(page);
  await goBack(page);
  await expect(button(page, 'Void invoice')).toBeVisible();
  await beforeDatabaseAnswers(page, async () => {
    await goBack(page);
    await tap(page, 'Settle day');
  });
  await expect(text(page, /\$10\.00.*A settled day takes no more/)).toBeVisible();
});

test('a row that a search rewrites under the finger adds nothing', async ({ page }) => {
  await startDocument(page);
  await search(page, 'Search items', 'co');
  await beforeDatabaseAnswers(page, async () => {
    await field(page, 'Search items').fill('col');
    const row = button(page, /^Add Cocoa/);
    await row.hover();
    const atRest = await row.getAttribute('class');
    await page.mouse.down();
    await expect(row).not.toHaveAttribute('class', atRest);
  });
  await expect(button(page, /^Add Cocoa/)).toBeHidden();
  await page.mouse.up();
  await addLine(page, 'Cocoa');
  await expect(page.getByRole('button', { name: /^Quantity of/ })).toHaveCount(1);
});

test('New invoice in the sales history offers the order that is waiting', async ({ page }) => {
  await writeDocument(page, { Cola: 1 }, 'order');
  await goBack(page);
  await tap(page, 'Sales history');
  await page.getByRole('radio', { name: 'Invoices' }).click();
  await tap(page, 'New invoice');
  await expect(text(page, 'An order is waiting')).toBeVisible();
});
