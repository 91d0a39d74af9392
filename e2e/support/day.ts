import { button, expect, fill, openTab, tap } from './app';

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
