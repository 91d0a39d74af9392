import { ADMIN, PASSWORD } from '../../tests/server';
import { button, expect, fill, openTab, tap, text } from './app';
import { leaveUnpaid } from './paying';
import { openCustomer, writeDocument } from './selling';

const idle = (page) => expect(button(page, 'Sync now')).toBeEnabled();

export async function syncNow(page) {
  await openTab(page, 'Route');
  await tap(page, 'Sync now');
  await page.waitForTimeout(200);
  await idle(page);
  await expect(text(page, '0 unsynced')).toBeVisible();
}

export async function joinHost(page, server, email = ADMIN) {
  await tap(page, /^Synced/);
  await fill(page, { 'Host URL': server.url, 'License key': server.licenseKey, 'E-mail': email, Password: PASSWORD });
  await tap(page, 'Sign in');
  await syncNow(page);
}

export async function invoiceOnce(page, customerName, itemName) {
  await openCustomer(page, customerName);
  await writeDocument(page, { [itemName]: '1' });
  await leaveUnpaid(page);
  await tap(page, 'Done');
}
