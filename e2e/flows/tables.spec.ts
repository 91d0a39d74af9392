import {
  button,
  expect,
  field,
  goBack,
  openTab,
  screenshot,
  search,
  setUpStandalone,
  tap,
  test,
  text,
} from '../support/app';
import { chooseFile } from '../support/files';
import { addCustomer, addItem, addPriceLevel, addRoute, fillForm, openSetting, saveForm } from '../support/tables';

test('a route, a level, customers, an item and a special price are entered, found and changed', async ({ page }) => {
  await setUpStandalone(page);
  await addRoute(page, 'North');
  await addPriceLevel(page, 'Retail', '10');
  await addCustomer(page, { Name: 'Café Olé', Route: 'North', 'Price level': 'Retail +10%', 'Opening balance': '90' });
  await addCustomer(page, { Name: 'Corner Market', Address: '4 Mill Road', Route: 'North', Terms: 'Net 30' });
  await screenshot(page, 'customers');
  await search(page, 'Search customers', 'OLE cafe');
  await expect(button(page, /^Corner Market/)).toBeHidden();
  await expect(button(page, /^Café Olé.*\$90\.00/)).toBeVisible();

  await addItem(page, { Name: 'Cola', Code: 'C1', Price: '9' });
  await tap(page, /^Cola/);
  await saveForm(page, 'item', { Price: '10' });
  await addItem(page, { Name: 'Spare', Code: 'C2', Price: '1' });
  await screenshot(page, 'items');
  await tap(page, /^Spare/);
  await fillForm(page, { Code: 'c1' });
  await tap(page, 'Save item');
  await expect(text(page, 'Cola has this code. Use another.')).toBeVisible();
  await screenshot(page, 'item-form');
  await tap(page, 'Delete item');
  await tap(page, 'Delete');
  await expect(button(page, /^Cola/)).toBeVisible();
  await expect(button(page, /^Spare/)).toBeHidden();

  await openSetting(page, 'Customer prices');
  await tap(page, /^Café Olé/);
  await tap(page, 'Add a price');
  await tap(page, /^Cola.*\$11\.00/);
  await saveForm(page, 'price', { 'Special price': '8.5' });
  await expect(button(page, /^Cola.*\$8\.50/)).toBeVisible();

  await openSetting(page, 'Routes');
  await tap(page, /^North/);
  await tap(page, /^2.*Corner Market/);
  await fillForm(page, { 'Stop number': '1' });
  await tap(page, 'Move stop');
  await expect(button(page, /^2.*Café Olé/)).toBeVisible();
  await screenshot(page, 'stops');
});

test('a counter is raised but not lowered, and only a readable picture becomes the logo', async ({ page }) => {
  await setUpStandalone(page);
  await openSetting(page, 'Invoice logo');
  await chooseFile(page, 'Choose picture', 'broken.png', 'not a picture');
  await expect(text(page, 'That picture could not be read', false)).toBeVisible();
  await tap(page, 'OK');
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose picture')]);
  await chooser.setFiles('assets/icon.png');
  await expect(page.locator('img[alt="Current logo"]')).toHaveJSProperty('naturalWidth', 192);
  await goBack(page);
  await screenshot(page, 'settings');

  await tap(page, /^Company/);
  await fillForm(page, { 'Next invoice': '500' });
  await tap(page, 'Save company');
  await tap(page, 'Raise numbers');
  await tap(page, /^Company/);
  await fillForm(page, { 'Next invoice': '499' });
  await tap(page, 'Save company');
  await expect(text(page, 'Numbers can be raised, never lowered. Enter 500 or more.')).toBeVisible();
});

test('on a small screen, the error of a field just above the footer comes into view', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 533 });
  await setUpStandalone(page);
  await openTab(page, 'Customers');
  await tap(page, 'Add customer');
  await fillForm(page, { 'E-mail': 'corner', Name: 'Corner Market' });
  await tap(page, 'Save customer');
  await expect(text(page, /^Enter an e-mail address/)).toBeInViewport({ ratio: 1 });

  // On a phone the field keeps the focus when Save is tapped again.
  await field(page, 'Opening balance').scrollIntoViewIfNeeded();
  await expect(text(page, /^Enter an e-mail address/)).not.toBeInViewport();
  await button(page, 'Save customer').dispatchEvent('click');
  await expect(text(page, /^Enter an e-mail address/)).toBeInViewport({ ratio: 1 });
});
