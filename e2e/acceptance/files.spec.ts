import { button, expect, figure, openTab, screenshot, setUpStandalone, tap, test, text } from '../support/app';
import { importCsv, trySample } from '../support/files';

test('check 2: three customers are imported, and row 4 is reported as "name required"', async ({ page }) => {
  await setUpStandalone(page);
  const file = [
    'name,address,email,phone,route,terms,creditLimit',
    'Corner Market,1 Main St,corner@example.com,555-0101,North,cod,0',
    'Blue Deli,2 Oak Ave,deli@example.com,555-0102,North,net15,500',
    'Café Sol,3 Elm Rd,sol@example.com,555-0103,South,net30,1000',
    ',4 Pine Ln,nobody@example.com,555-0104,South,cod,0',
  ];
  await importCsv(page, 'customers', file.join('\n'));
  await expect(figure(page, 'Created')).toHaveText('3');
  await expect(text(page, 'Row 4').locator('..')).toContainText('name required');
  await screenshot(page, 'import-result');
  await openTab(page, 'Customers');
  for (const name of ['Corner Market', 'Blue Deli', 'Café Sol']) await expect(text(page, name)).toBeVisible();
});

test('check 12: the wipe leaves no sample records, and keeps those that the user made', async ({ page }) => {
  await trySample(page);
  await screenshot(page, 'sample-route');
  await importCsv(page, 'customers', 'name,route\nMy Own Shop,Downtown Loop');
  await importCsv(page, 'items', 'code,name,price\nOWN,My Own Item,2.50');
  await openTab(page, 'Settings');
  await tap(page, /^Wipe sample data/);
  await expect(page.getByTestId('Will be removed').getByTestId('figure-Customers')).toHaveText('11');
  await expect(page.getByTestId('Yours, and kept').getByTestId('figure-Customers')).toHaveText('1');
  await screenshot(page, 'sample-wipe');
  await tap(page, 'Wipe sample data');

  await setUpStandalone(page);
  await openTab(page, 'Customers');
  await expect(text(page, 'My Own Shop')).toBeVisible();
  await expect(page.getByText(/Boise|Downtown Loop/)).toHaveCount(0);
  await openTab(page, 'Items');
  await expect(button(page, /My Own Item/)).toContainText('$2.50');
  await expect(page.getByText(/GC-\d/)).toHaveCount(0);
});
