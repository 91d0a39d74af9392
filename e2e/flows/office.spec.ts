import { randomUUID } from 'node:crypto';

import { aCustomer, anItem } from '../../tests/phone';
import { ADMIN, DRIVER } from '../../tests/server';
import { button, expect, figure, goBack, openTab, tap, test, text } from '../support/app';
import { openSettlement, settle } from '../support/day';
import { openStop, payCash, startDay } from '../support/paying';
import { writeDocument } from '../support/selling';
import { joinHost } from '../support/sync';

test("an admin in a second browser sees a day's −2.00 variance", async ({ page, server, browser }) => {
  const route = { id: randomUUID(), name: 'North', active: true };
  await server.save('routes', [route]);
  await server.save('customers', [aCustomer({ routeId: route.id })]);
  await server.save('items', [anItem({ taxable: false })]);

  await joinHost(page, server, DRIVER);
  await startDay(page, '50', 'North');
  await openStop(page, 'Corner Market');
  await writeDocument(page, { Cola: 10 });
  await payCash(page);
  await tap(page, 'Done');
  await openTab(page, 'Reports');
  await expect(figure(page, 'Net sales')).toHaveText('$100.00');
  await expect(button(page, /Office view/)).toBeHidden();
  await openSettlement(page);
  await settle(page, '148', '0');
  // Settling syncs by itself.
  await expect
    .poll(() => server.store.db.selectFrom('routeDays').select('status').execute())
    .toEqual([{ status: 'settled' }]);

  const office = await browser.newPage();
  await office.goto(server.url);
  await joinHost(office, server, ADMIN);
  await openTab(office, 'Reports');
  await tap(office, /Office view/);
  await tap(office, /North.*\$2\.00 short/s);
  await expect(figure(office, 'Variance')).toHaveText('−$2.00');
  await tap(office, /^Invoice/);
  await expect(figure(office, 'Total')).toHaveText('$100.00');

  await goBack(office);
  await goBack(office);
  await office.context().setOffline(true);
  await tap(office, 'Refresh');
  await expect(text(office, 'Could not load this')).toBeVisible();
  await office.close();
});
