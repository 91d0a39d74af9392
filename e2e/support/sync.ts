import { newCustomer, newItem } from '@route-sales/core';
import { randomUUID } from 'node:crypto';

import { ADMIN, PASSWORD } from '../../tests/server';
import { button, expect, fill, openTab, tap, text } from './app';
import { leaveUnpaid, startDay } from './paying';
import { openCustomer, writeDocument } from './selling';

export const syncIdle = (page) => expect(button(page, 'Sync now')).toBeEnabled();

/** Taps Sync now on the Route tab, and waits for that sync to end with nothing left to send. */
export async function syncNow(page) {
  await openTab(page, 'Route');
  await syncIdle(page);
  await Promise.all([page.waitForResponse(/\/sync\/download/), tap(page, 'Sync now')]);
  await syncIdle(page);
  await expect(text(page, '0 unsynced')).toBeVisible();
}

/** Starts the day, and waits for the sync that this sets off. */
export async function startSyncedDay(page, ...day) {
  await Promise.all([page.waitForResponse(/\/sync\/download/), startDay(page, ...day)]);
  await syncIdle(page);
}

export const hostDetails = (server, email = ADMIN) => ({
  'Host URL': server.url,
  'License key': server.licenseKey,
  'E-mail': email,
  Password: PASSWORD,
});

/** From a fresh install to the Route tab, with the first download done. */
export async function joinHost(page, server, email = ADMIN) {
  await tap(page, /^Synced/);
  await fill(page, hostDetails(server, email));
  await tap(page, 'Sign in');
  await syncIdle(page);
}

/** Puts Corner Market, and Cola at 10.00, on the server. */
export async function stockHost(server, customerFields = {}) {
  const fresh = () => ({ id: randomUUID(), updatedAt: new Date().toISOString() });
  await server.save('customers', [newCustomer({ ...fresh(), name: 'Corner Market', ...customerFields })]);
  await server.save('items', [newItem({ ...fresh(), code: 'C1', name: 'Cola', basePrice: '10' })]);
}

export const heldDocuments = (server) =>
  server.store.db.selectFrom('documents').selectAll().orderBy('createdAt').execute();

export async function invoiceOnce(page, customerName, itemName) {
  await openCustomer(page, customerName);
  await writeDocument(page, { [itemName]: '1' });
  await leaveUnpaid(page);
  await tap(page, 'Done');
}
