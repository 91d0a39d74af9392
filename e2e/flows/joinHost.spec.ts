import { UNNAMED_COMPANY, newCompany } from '@route-sales/core';

import { expect, fill, screenshot, tap, test, text } from '../support/app';
import { hostDetails } from '../support/sync';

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
});
