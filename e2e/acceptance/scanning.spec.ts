import { button, expect, figure, screenshot, tap, text } from '../support/app';
import { arriveAtStop } from '../support/day';
import { testWithCameraOn } from '../support/scanning';
import { startDocument } from '../support/selling';

const BARCODE = '0123456789012';
const test = testWithCameraOn(BARCODE);

async function scanIntoInvoice(page, item) {
  await arriveAtStop(page, item);
  await startDocument(page);
  await tap(page, 'Scan barcode');
}

test('check 5: scanning a barcode adds its item with quantity 1', async ({ page, server }) => {
  const elsewhere = [];
  await page.route(
    (url) => url.origin !== new URL(server.url).origin,
    (route) => (elsewhere.push(route.request().url()), route.abort()),
  );
  await scanIntoInvoice(page, `COLA,${BARCODE},Cola,10.00`);
  await expect(text(page, 'Cola × 1')).toBeVisible();
  await screenshot(page, 'scan-camera');
  // The label stays in view for several more frames, and must not count again.
  await page.waitForTimeout(2_000);
  await tap(page, 'Done');
  await expect(button(page, /^Quantity of Cola: 1\b/)).toBeVisible();
  await expect(figure(page, 'Subtotal')).toHaveText('$10.00');
  expect(elsewhere).toEqual([]);
});

test('check 6: an unknown barcode asks "Create item?"', async ({ page }) => {
  await scanIntoInvoice(page, 'COLA,04965802,Cola,10.00');
  await expect(text(page, 'Create item?')).toBeVisible();
  await screenshot(page, 'scan-unknown');
  await tap(page, 'Cancel');
  await tap(page, 'Done');
  await expect(button(page, /^Quantity of/)).toBeHidden();
});
