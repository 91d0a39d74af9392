import { button, expect, openTab, screenshot, setUpStandalone, tap, test, text } from '../support/app';

test('check 1: a fresh standalone install says "No customers yet" and offers add and import', async ({ page }) => {
  await setUpStandalone(page);
  await openTab(page, 'Customers');
  await expect(text(page, 'No customers yet')).toBeVisible();
  await expect(button(page, 'Add customer')).toBeVisible();
  await screenshot(page, 'customers-empty');
  await tap(page, 'Import customers');
  await expect(button(page, 'Choose CSV file')).toBeVisible();
});
