import { button, expect, figure, fill, openTab, search, tap } from './app';

const startingWith = (words) => new RegExp(`^${words.replace(/[^\w\s]/g, '\\$&')}`);

/** Opens a customer from the Customers tab. */
export async function openCustomer(page, name) {
  await openTab(page, 'Customers');
  await search(page, 'Search customers', name);
  await tap(page, new RegExp(startingWith(name).source.slice(1)));
}

/** From the customer's screen, with a day open. `type` is 'invoice', 'order' or 'return'. */
export async function startDocument(page, type = 'invoice') {
  await tap(page, type === 'return' ? 'Return' : `New ${type}`);
  await expect(button(page, 'Finalize')).toBeVisible();
}

/** `values` are by label: Quantity, 'Discount (%)', 'Unit price'. */
export async function changeLine(page, itemName, values) {
  await tap(page, startingWith(`Quantity of ${itemName}:`));
  await fill(page, values);
  await tap(page, 'Save line');
  await expect(button(page, 'Save line')).toBeHidden();
}

/** In the editor: finds an item by its full name and adds it. */
export async function addLine(page, itemName, qty = '1') {
  await search(page, 'Search items', itemName);
  await tap(page, startingWith(`Add ${itemName},`));
  await expect(button(page, startingWith(`Quantity of ${itemName}:`))).toBeVisible();
  if (String(qty) !== '1') await changeLine(page, itemName, { Quantity: String(qty) });
}

/** An invoice goes on to Payment; an order or a return to its own screen. */
export async function finalize(page) {
  await tap(page, 'Finalize');
  await expect(button(page, 'Finalize')).toBeHidden();
}

/** From the customer's screen. `lines` maps item names to quantities: `{ Cola: 3 }`. */
export async function writeDocument(page, lines, type = 'invoice') {
  await startDocument(page, type);
  for (const [itemName, qty] of Object.entries(lines)) await addLine(page, itemName, qty);
  await finalize(page);
}

export async function expectTotals(page, figures) {
  for (const [label, amount] of Object.entries(figures)) await expect(figure(page, label)).toHaveText(amount);
}
