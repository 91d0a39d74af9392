import { expect, field, openTab, tap } from './app';

/** Fills a form by label: text is typed or picked from a list, and true or false sets a switch. */
export async function fillForm(page, values) {
  for (const [label, value] of Object.entries(values)) {
    const input = field(page, label);
    if (typeof value === 'boolean') await input.setChecked(value);
    else if (await input.evaluate(({ tagName }) => tagName === 'SELECT')) await input.selectOption({ label: value });
    else await input.fill(value);
  }
}

/** Fills the open form, saves it and waits for it to close. */
export async function saveForm(page, noun, values) {
  await fillForm(page, values);
  await tap(page, `Save ${noun}`);
  await expect(page.getByRole('button', { name: `Save ${noun}` })).toBeHidden();
}

export async function openSetting(page, name) {
  await openTab(page, 'Settings');
  await tap(page, new RegExp(`^${name}`));
}

/**
 * By label, such as `{ Name: 'Corner Market', Route: 'North', 'Price level': 'Retail +5%', Terms: 'Net 30',
 * 'Credit limit': '100', 'Opening balance': '90', 'E-mail': 'a@example.com', Taxable: false }`. Ends on the list.
 */
export async function addCustomer(page, values) {
  await openTab(page, 'Customers');
  await tap(page, 'Add customer');
  await saveForm(page, 'customer', values);
}

/** By label, such as `{ Name: 'Cola', Code: 'COLA', Price: '10.00', Barcode: '0123456789012', Taxable: false }`. */
export async function addItem(page, values) {
  await openTab(page, 'Items');
  await tap(page, 'Add item');
  await saveForm(page, 'item', values);
}

/** `percent` is signed: '10' adds a tenth and '-5' takes a twentieth off. */
export async function addPriceLevel(page, name, percent) {
  await openSetting(page, 'Price levels');
  await tap(page, 'Add price level');
  await saveForm(page, 'price level', { Name: name, 'Adjustment (%)': percent });
}

export async function addRoute(page, name) {
  await openSetting(page, 'Routes');
  await tap(page, 'Add route');
  await saveForm(page, 'route', { Name: name });
}
