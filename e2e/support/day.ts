import { button, expect, fill, openTab, setUpStandalone, tap } from './app';
import { chooseFile } from './files';
import { openStop, startDay } from './paying';

/** From a fresh install to Corner Market, on a day opened with 50.00. Items are rows of `code,barcode,name,price`. */
export async function arriveAtStop(page, ...items) {
  await setUpStandalone(page, { taxPercent: '0' });
  const files = { Items: ['code,barcode,name,price', ...items], Customers: ['name,route', 'Corner Market,North'] };
  for (const [kind, rows] of Object.entries(files)) {
    await tap(page, 'Import customers');
    await page.getByRole('radio', { name: kind, exact: true }).click();
    await chooseFile(page, 'Choose CSV file', 'rows.csv', rows.join('\n'));
    await tap(page, 'Done');
  }
  await startDay(page, '50', 'North');
  await openStop(page, 'Corner Market');
}

export async function openSettlement(page) {
  await openTab(page, 'Reports');
  await tap(page, /Settle this day/);
}

/** On the Settlement screen. Ends on the settled day's figures. */
export async function settle(page, cash, checks) {
  await fill(page, { 'Counted cash': cash, 'Counted checks': checks });
  await tap(page, 'Settle day');
  await tap(page, 'Close the day');
  await expect(button(page, 'Print slip')).toBeVisible();
}
