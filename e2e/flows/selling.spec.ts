import {
  button,
  expect,
  field,
  figure,
  fill,
  goBack,
  screenshot,
  search,
  setUpStandalone,
  tap,
  test,
  text,
} from '../support/app';
import { importCsv } from '../support/files';
import { leaveUnpaid, openStop, payCash, startDay } from '../support/paying';
import { addLine, changeLine, expectTotals, finalize, startDocument, writeDocument } from '../support/selling';
import { openSetting } from '../support/tables';

const BREAD = 'Sourdough loaf';
const COLA = 'Cola, case of 24 × 12 fl oz cans';
const ITEMS = `code,barcode,name,price,taxable\nB1,,${BREAD},2.49,no\nC1,049000006582,"${COLA}",18.50,yes\nR1,,Rye rolls,0.85,no`;

test.beforeEach(async ({ page }) => {
  await setUpStandalone(page);
  await importCsv(page, 'items', ITEMS);
  await importCsv(page, 'customers', 'name,route,terms,creditLimit\nCorner Market,North,Net 15,150');
  await startDay(page, '50', 'North');
  await openStop(page, 'Corner Market');
});

test('a repeat cash sale takes at most 7 taps from the Route tab to paid', async ({ page }) => {
  await writeDocument(page, { [BREAD]: 24, [COLA]: 3 });
  await payCash(page);
  await tap(page, 'Done');

  await page.evaluate(() => {
    window.taps = 0;
    addEventListener('pointerdown', () => window.taps++, true);
  });
  await tap(page, /Corner Market/);
  await tap(page, 'New invoice');
  await expect(button(page, /^Add Sourdough loaf, Last 24 on /)).toBeVisible();
  await screenshot(page, 'editor-usual');
  await tap(page, 'Repeat last order');
  await expectTotals(page, { Total: '$119.70' });
  await tap(page, 'Finalize');
  await payCash(page);
  await expect(button(page, 'Done')).toBeVisible();
  expect(await page.evaluate(() => window.taps)).toBeLessThanOrEqual(7);

  await openStop(page, 'Corner Market');
  await expect(figure(page, 'Balance')).toHaveText('$0.00');
  await tap(page, 'Sales history');
  await expect(button(page, /^Invoice R07-2/)).toContainText('$119.70');
  await screenshot(page, 'history');
  await tap(page, 'Reorder Invoice R07-1');
  await expectTotals(page, { Total: '$119.70' });
});

test('Next stop, straight after a sale, goes on to the next customer', async ({ page }) => {
  await importCsv(page, 'customers', 'name,route,stop order\nCorner Market,North,1\nDepot Diner,North,2');
  await openStop(page, 'Corner Market');
  await writeDocument(page, { [BREAD]: 1 });
  await payCash(page);
  // The tap comes in the frame that uncovers the Route tab, before its stops have been read again.
  await button(page, 'Done').evaluate(async (done: HTMLElement) => {
    done.click();
    await new Promise(requestAnimationFrame);
    document.querySelector<HTMLElement>('[aria-label="Next stop"]').click();
  });
  await expect(page.getByRole('heading', { name: 'Depot Diner' })).toBeVisible();
});

test('bad input, a slip, a double tap and a restart cost no line and no number', async ({ page }) => {
  await startDocument(page);
  await screenshot(page, 'editor-empty');
  await tap(page, 'Finalize');
  await expect(text(page, 'Add at least one item first')).toBeVisible();
  await tap(page, 'OK');
  await search(page, 'Search items', 'r');
  await expect(button(page, /^Add Rye rolls/)).toBeVisible();
  await screenshot(page, 'editor-search');
  await addLine(page, BREAD);

  await tap(page, /^Quantity of Sourdough/);
  await expect(field(page, 'Unit price')).toBeHidden();
  await fill(page, { Quantity: '049000006582', 'Discount (%)': '101' });
  await tap(page, 'Save line');
  await expect(text(page, 'That looks like a barcode, not a quantity')).toBeVisible();
  await expect(text(page, 'Discount must be between 0 and 100')).toBeVisible();
  await screenshot(page, 'editor-line-errors');
  await fill(page, { Quantity: '2.5', 'Discount (%)': '10' });
  await button(page, 'Save line').dblclick({ delay: 60 });
  await expectTotals(page, { Total: '$5.60' });

  // A hardware scanner types into the search field when that has the focus.
  await field(page, 'Search items').pressSequentially('049000006582\n049000006582\n');
  await button(page, `One more ${COLA}`).click({ clickCount: 6 });
  await expect(figure(page, COLA)).toHaveText('$148.00');
  await expect(text(page, 'Credit limit exceeded if charged. Collect at least $15.44.')).toBeVisible();
  await screenshot(page, 'editor-lines');
  await tap(page, /^Quantity of Sourdough/);
  await tap(page, 'Remove line');
  await tap(page, 'Undo');
  await expectTotals(page, { Total: '$165.44' });

  await tap(page, 'PO number, note and more');
  await fill(page, { 'PO number': '4471', Note: 'Leave at the back door' });
  await screenshot(page, 'editor-details');
  await tap(page, 'Save details');
  await expect(text(page, 'PO 4471', false)).toBeVisible();
  await page.reload();
  await openStop(page, 'Corner Market');
  await tap(page, /Draft invoice/);
  await expectTotals(page, { Subtotal: '$153.60', Tax: '$11.84', Total: '$165.44' });
  await button(page, 'Finalize').dblclick({ delay: 100 });
  await expect(button(page, 'Leave unpaid')).toBeVisible();

  await openStop(page, 'Corner Market');
  await expect(figure(page, 'Balance')).toHaveText('$165.44');
  await startDocument(page);
  await addLine(page, BREAD);
  await tap(page, 'PO number, note and more');
  await tap(page, 'Discard draft');
  await tap(page, 'Discard');
  await expect(button(page, 'New invoice')).toBeVisible();
  await expect(button(page, /Draft invoice/)).toBeHidden();
});

test('double taps and Back in mid-payment add no line and take no second payment', async ({ page }) => {
  async function doubleTap(name) {
    await button(page, name).click({ trial: true });
    const { x, y, width, height } = await button(page, name).boundingBox();
    await page.mouse.dblclick(x + width - 20, y + height / 2, { delay: 50 });
  }
  await writeDocument(page, { [BREAD]: 10, 'Rye rolls': 1 });
  await fill(page, { Amount: '5' });
  await page.getByRole('radio', { name: 'Cash', exact: true }).click();
  await doubleTap('Take $5.00 cash');
  await expect(figure(page, 'Amount due')).toHaveText('$20.75');
  await screenshot(page, 'payment-split');

  await fill(page, { Amount: '7' });
  await goBack(page);
  await tap(page, 'Keep editing');
  await expect(field(page, 'Amount')).toHaveValue('7');
  await goBack(page);
  await tap(page, 'Discard');
  await expect(figure(page, 'Balance')).toHaveText('$20.75');
  await screenshot(page, 'customer-unpaid');
  await tap(page, 'Take payment of $20.75');
  await page.getByRole('radio', { name: 'Cash', exact: true }).click();
  await fill(page, { 'Cash tendered': '25' });
  await screenshot(page, 'payment-cash');
  await doubleTap('Take $20.75 cash');
  await expect(figure(page, 'Change due')).toHaveText('$4.25');

  await openStop(page, 'Corner Market');
  await expect(figure(page, 'Balance')).toHaveText('$0.00');
  await startDocument(page);
  await doubleTap(/^Add Rye rolls/);
  await tap(page, /^Add Sourdough/);
  await expectTotals(page, { Total: '$25.75' });
  await changeLine(page, BREAD, { Quantity: '1' });
  await doubleTap(`Remove ${BREAD}`);
  await button(page, 'One more Rye rolls').click();
  await expectTotals(page, { Total: '$1.70' });
  // Finalize lies under the scanner's Done.
  await tap(page, 'Scan barcode');
  await doubleTap('Done');
  await button(page, 'One more Rye rolls').click();
  await expectTotals(page, { Total: '$2.55' });
});

test('an order is delivered short, partly returned, and its invoice voided', async ({ page }) => {
  await writeDocument(page, { [BREAD]: 24, [COLA]: 3 }, 'order');
  await expect(text(page, 'To deliver')).toBeVisible();
  await screenshot(page, 'detail-order');
  await goBack(page);
  await screenshot(page, 'open-work');
  await tap(page, 'New invoice');
  await tap(page, 'Deliver Order R07-1');
  await changeLine(page, BREAD, { Quantity: '20' });
  await expect(page.getByTestId(`line-${BREAD}`)).toContainText('Ordered 24');
  await screenshot(page, 'editor-delivery');
  await finalize(page);
  await payCash(page);

  await openStop(page, 'Corner Market');
  await expect(text(page, 'Open work')).toBeHidden();
  await tap(page, 'Sales history');
  await expect(button(page, /^Order R07-1/)).toContainText('Delivered');
  await tap(page, /^Invoice R07-1/);
  await screenshot(page, 'detail-invoice');
  await tap(page, 'Return items');
  await tap(page, /^Add Sourdough loaf, 20 can come back/);
  await tap(page, /^Quantity of Sourdough/);
  await fill(page, { Quantity: '21' });
  await page.getByRole('radio', { name: 'Damaged' }).click();
  await tap(page, 'Save line');
  await expect(text(page, `Only 20 of ${BREAD} can come back on this invoice`)).toBeVisible();
  await screenshot(page, 'editor-return-line');
  await fill(page, { Quantity: '4' });
  await tap(page, 'Save line');
  await expectTotals(page, { Total: '$9.96' });
  await screenshot(page, 'editor-return');
  await finalize(page);
  await expect(text(page, 'Damaged', false)).toBeVisible();

  await goBack(page);
  await button(page, 'Void invoice').scrollIntoViewIfNeeded();
  await screenshot(page, 'detail-actions');
  await tap(page, 'Void invoice');
  await expect(text(page, 'Did the $109.74 go back to the customer?', false)).toBeVisible();
  await screenshot(page, 'void');
  await tap(page, 'No, keep as credit');
  await expect(button(page, 'Void invoice')).toBeHidden();
  await tap(page, /^Order R07-1/);
  await tap(page, 'Close order');
  await fill(page, { Reason: 'Shop has closed' });
  await tap(page, 'Close without delivering');
  await expect(text(page, 'Closed without delivery')).toBeVisible();
});

test('overrides, signatures, repricing and hidden prices each take effect', async ({ page }) => {
  await startDocument(page);
  await addLine(page, BREAD, '2');
  await importCsv(page, 'items', 'code,price\nB1,3.00');
  await openSetting(page, 'Preferences');
  await field(page, 'Allow price override').click();
  await field(page, 'Require signature').click();
  await openStop(page, 'Corner Market');
  await startDocument(page);
  await expect(text(page, 'Prices have changed')).toBeVisible();
  await expectTotals(page, { Total: '$4.98' });
  await screenshot(page, 'editor-reprice');
  await tap(page, 'Reprice');
  await expectTotals(page, { Total: '$6.00' });
  await changeLine(page, BREAD, { 'Unit price': '2.125' });
  await expect(page.getByTestId(`line-${BREAD}`)).toContainText('Override');

  await openSetting(page, 'Preferences');
  await field(page, 'Show prices').click();
  await openStop(page, 'Corner Market');
  await startDocument(page);
  await expect(page.getByText('$').filter({ visible: true })).toHaveCount(0);
  await screenshot(page, 'editor-no-prices');
  await tap(page, 'Finalize');
  await tap(page, 'Sign and finalize');
  await expect(text(page, 'Ask the customer to sign in the box.')).toBeVisible();
  await tap(page, 'OK');
  const pad = await field(page, 'Signature pad').boundingBox();
  await page.mouse.move(pad.x + 30, pad.y + 90);
  await page.mouse.down();
  for (let step = 1; step < 12; step += 1) await page.mouse.move(pad.x + 30 + step * 18, pad.y + 60 + (step % 3) * 30);
  await page.mouse.up();
  await screenshot(page, 'signature');
  await tap(page, 'Sign and finalize');
  await expect(button(page, 'Charge $4.25 on account')).toBeVisible();
  await leaveUnpaid(page);

  await openStop(page, 'Corner Market');
  await tap(page, 'Sales history');
  await tap(page, /^Invoice R07-1/);
  const signature = await page.locator('img[src^="data:image/png"]').last().getAttribute('src');
  expect(signature.length).toBeLessThan(20_000);
  await screenshot(page, 'detail-signed');
});
