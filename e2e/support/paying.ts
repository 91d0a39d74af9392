import { button, expect, field, fill, figure, openTab, tap } from './app';

/** Fills in the Start day screen, wherever it was prompted. */
export async function answerStartDay(page, openingCash = '50', route = undefined) {
  await fill(page, { 'Opening cash': openingCash });
  if (route) await field(page, 'Route').selectOption({ label: route });
  await tap(page, 'Start day');
  await expect(field(page, 'Opening cash')).toBeHidden();
}

export async function startDay(page, openingCash = '50', route = undefined) {
  await openTab(page, 'Route');
  await tap(page, 'Start day');
  await answerStartDay(page, openingCash, route);
}

/** Opens a customer from the Route tab. */
export async function openStop(page, name) {
  await openTab(page, 'Route');
  await tap(page, new RegExp(name));
  await expect(figure(page, 'Balance')).toBeVisible();
}

/** On the Payment screen. `values` are by field label: Amount, Cash tendered, Check number. */
export async function pay(page, method, values = {}) {
  await page.getByRole('radio', { name: method, exact: true }).last().click();
  await fill(page, values);
  await button(page, /^(Take|Charge) \$/).click();
}

export const payCash = (page, values = {}) => pay(page, 'Cash', values);
export const payByCheck = (page, checkNo, values = {}) => pay(page, 'Check', { 'Check number': checkNo, ...values });

/** A COD customer is asked about first, unless the limit blocks the charge. */
export async function chargeOnAccount(page, { cod = false } = {}) {
  await pay(page, 'On account');
  if (cod) await tap(page, 'Charge anyway');
}

export const leaveUnpaid = (page) => tap(page, 'Leave unpaid');
