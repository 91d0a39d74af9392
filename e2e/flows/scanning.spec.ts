import { button, expect, field, openTab, screenshot, tap, test, text } from '../support/app';
import { arriveAtStop } from '../support/day';
import { pullTrigger } from '../support/scanning';
import { startDocument } from '../support/selling';
import { saveForm } from '../support/tables';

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

test('scans into the search field count, whether they are text or follow what was typed', async ({ page }) => {
  await arriveAtStop(page, 'BIN-7,,Bolts,1', `COLA,${COLA},Cola,1`);
  await startDocument(page);
  await field(page, 'Search items').pressSequentially(`BIN-7\nBIN-7\nBIN-7\nlemon${COLA}\n`);
  await expect(button(page, 'Quantity of Bolts: 3')).toBeVisible();
  await expect(button(page, 'Quantity of Cola: 1')).toBeVisible();
  await field(page, 'Search items').pressSequentially('BIN-8\n');
  await expect(text(page, 'No item has the code BIN-8.')).toBeVisible();
});

test('an unknown code comes back as a new line, and the item list and form take scans too', async ({ page }) => {
  await arriveAtStop(page, 'CHIPS,049000006582,Chips,2');
  await startDocument(page);
  await pullTrigger(page, COLA);
  await tap(page, 'Create item');
  await expect(field(page, 'Barcode')).toHaveValue(COLA);
  await saveForm(page, 'item', { Name: 'Root Beer', Code: 'ROOT', Price: '4.00' });
  await expect(button(page, /^Quantity of Root Beer: 1\b/)).toBeVisible();

  await openTab(page, 'Items');
  await expect(button(page, 'Add item')).toBeVisible();
  await pullTrigger(page, CHIPS);
  await expect(field(page, 'Name')).toHaveValue('Chips');
  await pullTrigger(page, ']E496385074');
  await expect(field(page, 'Barcode')).toHaveValue('96385074');
});
