import { button, expect, field, screenshot, tap, test, text } from '../support/app';
import { arriveAtStop } from '../support/day';
import { pullTrigger } from '../support/scanning';
import { startDocument } from '../support/selling';

const [COLA, CHIPS] = ['123456789012', '04965802'];

test('a hardware scanner loses no scan and presses no button, and a code can be typed', async ({ page }) => {
  await arriveAtStop(page, `COLA,0${COLA},Cola,1`, 'CHIPS,049000006582,Chips,2');
  await startDocument(page);

  await button(page, 'Finalize').focus();
  await pullTrigger(page, ...Array(10).fill([COLA, COLA, CHIPS]).flat());
  await expect(button(page, /^Quantity of Cola: 20\b/)).toBeVisible();
  await expect(button(page, /^Quantity of Chips: 10\b/)).toBeVisible();

  await tap(page, 'Scan barcode');
  await expect(text(page, 'No access to the camera')).toBeVisible();
  await field(page, 'Type a code').pressSequentially(`${CHIPS}\n`);
  await expect(text(page, 'Chips × 1')).toBeVisible();
  await screenshot(page, 'scan-denied');
  await tap(page, 'Done');
  await expect(button(page, /^Quantity of Chips: 11\b/)).toBeVisible();
});
