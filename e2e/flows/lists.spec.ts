import { button, expect, goBack, openTab, screenshot, search, setUpStandalone, tap, test, text } from '../support/app';
import { importCsv } from '../support/files';
import { fillForm, openSetting, saveForm } from '../support/tables';

const chip = (page, role, name) => page.getByRole(role, { name, exact: true }).last();
const shops = (page) => page.getByRole('button', { name: /^Shop \d/ });

test('an imported list is scrolled, filtered and sorted, and a customer is edited and put on a route', async ({
  page,
}) => {
  await setUpStandalone(page);
  const rows = Array.from({ length: 160 }, (_, n) => `Shop ${100 + n},${n < 158 ? 'North' : ''},${n === 70 ? 25 : 0}`);
  await importCsv(page, 'customers', ['name,route,opening balance', ...rows].join('\n'));
  await openTab(page, 'Customers');
  await shops(page).first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(button(page, /^Shop 259/)).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [0] });

  await fillForm(page, { 'Sort by': 'Balance' });
  await expect(button(page, /^Shop 170/)).toBeInViewport();
  await chip(page, 'checkbox', 'Has balance').click();
  await expect(shops(page)).toHaveCount(1);
  await fillForm(page, { 'Filter by route': 'No route' });
  await expect(text(page, 'No customers match')).toBeVisible();
  await chip(page, 'checkbox', 'Has balance').click();
  await expect(shops(page)).toHaveCount(2);

  await tap(page, /^Shop 259/);
  await tap(page, /^Edit customer/);
  await saveForm(page, 'customer', { Route: 'North', Address: '9 Mill Road' });
  await goBack(page);
  await tap(page, /^Shop 258/);
  await tap(page, /^Edit customer/);
  await fillForm(page, { Phone: '555-0101' });
  await goBack(page);
  await tap(page, 'Discard');

  await openSetting(page, 'Routes');
  await tap(page, /^North.*159 stops/);
  await tap(page, 'Add stops');
  await chip(page, 'radio', 'No route').click();
  await screenshot(page, 'add-stops');
  await tap(page, 'Add Shop 258');
  await tap(page, 'Done');

  await tap(page, 'Edit route');
  await tap(page, 'Delete route');
  await tap(page, 'Deactivate');
  await expect(button(page, 'Save route')).toBeHidden();
  await goBack(page);
  await expect(button(page, /^North.*160 stops.*Inactive/)).toBeVisible();

  await openTab(page, 'Customers');
  await tap(page, 'Show all customers');
  await search(page, 'Search customers', 'road MILL');
  await expect(button(page, /^Shop 259.*North · Stop 159/)).toBeVisible();
});
