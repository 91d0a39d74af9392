import { button, expect, figure, fill, openTab, screenshot, tap, test, text } from '../support/app';
import { arriveAtStop, openSettlement, settle } from '../support/day';
import { openStop, payByCheck, payCash } from '../support/paying';
import { writeDocument } from '../support/selling';

test('check 10: counting 148 in cash and 40 in checks against 150 and 40 settles at −2', async ({ page }) => {
  await arriveAtStop(page, 'COLA,,Cola,10.00');
  await writeDocument(page, { Cola: 14 });
  await payByCheck(page, '1042', { Amount: '40' });
  await expect(text(page, 'Check 1042')).toBeVisible();
  await payCash(page);
  await tap(page, 'Done');

  await openTab(page, 'Reports');
  await expect(figure(page, 'Net sales')).toHaveText('$140.00');
  await expect(figure(page, 'Collected')).toHaveText('$140.00');
  await screenshot(page, 'reports');
  await text(page, 'Check 1042').scrollIntoViewIfNeeded();
  await screenshot(page, 'reports-collections');

  await openSettlement(page);
  await expect(figure(page, 'Expected cash')).toHaveText('$150.00');
  await expect(figure(page, 'Expected checks')).toHaveText('$40.00');
  await fill(page, { 'Counted cash': '148', 'Counted checks': '40' });
  await expect(figure(page, 'Variance')).toHaveText('−$2.00');
  await screenshot(page, 'settlement-count');
  await settle(page, '148', '40');
  await expect(text(page, 'Settled')).toBeVisible();
  await expect(figure(page, 'Variance')).toHaveText('−$2.00');
  await screenshot(page, 'settlement-done');

  await openTab(page, 'Reports');
  await expect(text(page, '$2.00 short')).toBeVisible();
  await openTab(page, 'Route');
  await expect(button(page, 'Start day')).toBeVisible();
  await openStop(page, 'Corner Market');
  await tap(page, 'New invoice');
  await expect(text(page, 'Opening cash')).toBeVisible();
});
