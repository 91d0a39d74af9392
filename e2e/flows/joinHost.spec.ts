import { UNNAMED_COMPANY, newCompany } from '@route-sales/core';

import { ADMIN, DRIVER } from '../../tests/server';
import { expect, figure, fill, openTab, screenshot, tap, test, text } from '../support/app';
import { arriveAtStop } from '../support/day';
import { openCustomer } from '../support/selling';
import { heldDocuments, hostDetails, invoiceOnce, syncIdle, syncNow } from '../support/sync';

test('a wrong host URL, password or license key each says which, and a new server asks for the company', async ({
  page,
  server,
}) => {
  await server.save('company', [newCompany({ name: UNNAMED_COMPANY })]);
  await tap(page, /^Synced/);
  const right = hostDetails(server);
  for (const [wrong, message] of [
    [{ 'Host URL': `${server.url}/elsewhere` }, /Check the host URL/],
    [{ Password: 'not the password' }, /password is wrong/],
    [{ 'License key': 'AAAA-BBBB' }, /this key is unknown/],
  ]) {
    await fill(page, { ...right, ...wrong });
    await tap(page, 'Sign in');
    await expect(text(page, message)).toBeVisible();
  }
  await screenshot(page, 'sign-in');
  await fill(page, right);
  await tap(page, 'Sign in');
  await fill(page, { 'Company name': 'Hilltop Snacks', 'Sales tax rate (%)': '8' });
  await screenshot(page, 'new-host');
  await tap(page, 'Start selling');
  await expect(text(page, '0 unsynced')).toBeVisible();
  await expect
    .poll(() => server.store.db.selectFrom('company').select(['name', 'taxRate']).execute())
    .toEqual([{ name: 'Hilltop Snacks', taxRate: '0.08' }]);
  await syncIdle(page);
});

test('a standalone phone joins a host with its sales, and keeps its numbers', async ({ page, server }) => {
  await arriveAtStop(page, 'C1,,Cola,10');
  await invoiceOnce(page, 'Corner Market', 'Cola');
  await openTab(page, 'Settings');
  await tap(page, /Connect to a host/);
  await fill(page, hostDetails(server, DRIVER));
  await tap(page, 'Connect');
  await expect(text(page, /^This device holds routes/)).toBeVisible();
  await screenshot(page, 'connect');
  await fill(page, { 'E-mail': ADMIN });
  await tap(page, 'Connect');
  await expect.poll(() => heldDocuments(server)).toMatchObject([{ number: 'R07-1', totalCents: 1000 }]);

  await syncIdle(page);
  await invoiceOnce(page, 'Corner Market', 'Cola');
  await syncNow(page);
  expect(await heldDocuments(server)).toMatchObject([{ number: 'R07-1' }, { number: 'R07-2', totalCents: 1080 }]);
  await openCustomer(page, 'Corner Market');
  await expect(figure(page, 'Balance')).toHaveText('$20.80');
});
