import { expect, field, figure, fill, screenshot, tap, test, text } from '../support/app';
import { trySample } from '../support/files';
import { openStop, pay, startDay } from '../support/paying';
import { writeDocument } from '../support/selling';
import { openSetting } from '../support/tables';

test.beforeEach(async ({ page }) => {
  await trySample(page);
  await startDay(page);
  await openSetting(page, 'Card reader');
  await field(page, 'Reader').selectOption({ label: 'Separate terminal' });
  await openStop(page, 'Lamplight');
  await writeDocument(page, { 'Country White Loaf': 10 });
});

test('a card on the terminal is declined, left pending over a restart, approved, and refunded by a void', async ({
  page,
}) => {
  await pay(page, 'Card');
  await tap(page, 'Declined');
  await tap(page, 'OK');
  await expect(figure(page, 'Amount due')).toHaveText('$24.90');

  await pay(page, 'Card');
  await expect(text(page, 'Charge $24.90 on the terminal')).toBeVisible();
  await page.reload();
  await tap(page, 'Check card payment');
  await fill(page, { 'Approval code': '4111111111111111' });
  await tap(page, 'Approved');
  await expect(text(page, 'Never type the card number.', false)).toBeVisible();
  await fill(page, { 'Approval code': 'ab123' });
  await tap(page, 'Approved');
  await openStop(page, 'Lamplight');
  await expect(figure(page, 'Balance')).toHaveText('$0.00');

  await tap(page, 'Sales history');
  await tap(page, /^Invoice R01-1/);
  await tap(page, 'Void invoice');
  await expect(text(page, 'Refund $24.90 on the card terminal.', false)).toBeVisible();
  await screenshot(page, 'void-card');
});

test('"Hide card option" takes Card away', async ({ page }) => {
  await expect(page.getByRole('radio', { name: 'Card' })).toBeVisible();
  await openSetting(page, 'Preferences');
  await field(page, 'Hide card option').click();
  await openStop(page, 'Lamplight');
  await tap(page, 'Collect payment');
  await expect(page.getByRole('radio', { name: 'Check' })).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Card' })).toBeHidden();
});
