import { ADMIN, DRIVER, PASSWORD } from '../../tests/server';
import { button, expect, field, fill, openTab, screenshot, tap, test, text } from '../support/app';
import { leaveUnpaid } from '../support/paying';
import { addLine, finalize, openCustomer, startDocument } from '../support/selling';
import { heldDocuments, joinHost, startSyncedDay, stockHost } from '../support/sync';
import { addRoute } from '../support/tables';

test('an ended session waits for the sale in hand, and signing in sends it', async ({ page, server }) => {
  const sessions = () => server.store.db.selectFrom('sessions').select('userId').execute();
  await stockHost(server);
  await joinHost(page, server, DRIVER);
  await startSyncedDay(page);
  await openCustomer(page, 'Corner Market');
  await startDocument(page);

  await server.store.db.deleteFrom('sessions').execute();
  await page.context().setOffline(true);
  await addLine(page, 'Cola');
  await Promise.all([page.waitForResponse((reply) => reply.status() === 401), page.context().setOffline(false)]);
  await finalize(page);
  await leaveUnpaid(page);
  await tap(page, 'Done');
  await expect(text(page, /^1 transaction saved on this device/)).toBeVisible();
  await expect(field(page, 'E-mail')).toHaveValue(DRIVER);
  await screenshot(page, 'session-ended');

  await tap(page, 'Keep working offline');
  await openTab(page, 'Route');
  await expect(text(page, '1 unsynced')).toBeVisible();
  await screenshot(page, 'session-put-off');
  await tap(page, 'Sign in');
  await fill(page, { Password: PASSWORD });
  await tap(page, 'Sign in');
  await expect(text(page, '0 unsynced')).toBeVisible();
  expect(await heldDocuments(server)).toMatchObject([{ totalCents: 1080, userId: server.driver.id }]);

  await openTab(page, 'Settings');
  await screenshot(page, 'settings-synced');
  await tap(page, 'Sign out');
  await expect(text(page, 'Sign out?')).toBeVisible();
  await screenshot(page, 'sign-out');
  await tap(page, 'Sign out');
  await expect.poll(sessions).toEqual([]);
  await page.reload();
  await expect(text(page, 'Sign in to start your route.')).toBeVisible();
  await expect(button(page, 'Keep working offline')).toBeHidden();
  await screenshot(page, 'signed-out');
  await fill(page, { 'E-mail': DRIVER, Password: PASSWORD });
  await tap(page, 'Sign in');
  await expect(button(page, 'Settle day')).toBeVisible();
});

test('a driver who signs in after an admin’s session has ended is asked about the edits that wait', async ({
  page,
  server,
}) => {
  await joinHost(page, server);
  await addRoute(page, 'North');
  await openTab(page, 'Route');
  await server.store.db.deleteFrom('sessions').execute();
  await tap(page, 'Sync now');
  await fill(page, { 'E-mail': DRIVER, Password: PASSWORD });
  await tap(page, 'Sign in');
  await expect(text(page, /^An admin left 1 edit unsent/)).toBeVisible();
  await screenshot(page, 'sign-in-edits');
  await tap(page, 'Cancel');

  await fill(page, { 'E-mail': ADMIN });
  await tap(page, 'Sign in');
  await expect.poll(() => server.store.db.selectFrom('routes').select('name').execute()).toEqual([{ name: 'North' }]);
});

test('an admin’s edits go up at sign-out, since a driver could not send them', async ({ page, server }) => {
  await joinHost(page, server);
  await addRoute(page, 'North');
  await openTab(page, 'Settings');
  await expect(text(page, '1 edit to send')).toBeVisible();
  await screenshot(page, 'edit-waiting');

  await page.route('**/sync/upload', (route) => route.abort());
  await tap(page, 'Sign out');
  await expect(text(page, /^1 edit could not be sent/)).toBeVisible();
  await screenshot(page, 'sign-out-edits');
  await tap(page, 'Cancel');

  await page.unrouteAll();
  await tap(page, 'Sign out');
  await expect(text(page, /^Nothing is deleted from this device/)).toBeVisible();
  expect(await server.store.db.selectFrom('routes').select('name').execute()).toEqual([{ name: 'North' }]);
});
