import { expect, screenshot, setUpStandalone, test, text } from '../support/app';

test('standalone setup survives a reload', async ({ page }) => {
  await expect(text(page, 'How will you work?')).toBeVisible();
  await screenshot(page, 'setup');
  await setUpStandalone(page);
  await page.reload();
  await expect(page.getByRole('tab', { name: 'Customers' })).toBeVisible();
  await screenshot(page, 'route-empty');
});
