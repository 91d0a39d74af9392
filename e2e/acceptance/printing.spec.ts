import { expect, figure, fill, screenshot, setUpStandalone, tap, test, text } from '../support/app';
import { chooseFile } from '../support/files';
import { openStop, payCash, startDay } from '../support/paying';
import { writeDocument } from '../support/selling';

test('check 11: with the printer off, Print shows "Printer not reachable" and offers an e-mailed PDF', async ({
  page,
}) => {
  await setUpStandalone(page);
  for (const [kind, csv] of [
    ['Items', 'code,name,price,taxable\nCOLA,Cola,11,yes\n'],
    ['Customers', 'name,route\nCorner Market,North\n'],
  ]) {
    await tap(page, 'Import customers');
    await page.getByRole('radio', { name: kind, exact: true }).click();
    await chooseFile(page, 'Choose CSV file', 'rows.csv', csv);
    await tap(page, 'Done');
  }
  await startDay(page, '50', 'North');
  await openStop(page, 'Corner Market');
  await writeDocument(page, { Cola: 3 });
  await payCash(page, { 'Cash tendered': '40' });
  await expect(figure(page, 'Change due')).toHaveText('$4.36');
  await screenshot(page, 'handover');

  await tap(page, 'Print');
  const alert = page.getByRole('alert').filter({ hasText: 'Printer not reachable' });
  await expect(alert).toBeVisible();
  await screenshot(page, 'not-reachable');

  // Headless Chromium has no print dialog or mail program, so the calls that would open them are recorded.
  await page.evaluate(() => {
    window.open = (url) => void (window.opened = url);
    const recordPrint = ({ target: { contentWindow: frame } }) => {
      if (frame) frame.print = () => (window.printed = frame.document.body.textContent);
    };
    document.addEventListener('load', recordPrint, true);
  });
  await alert.getByRole('button', { name: 'E-mail PDF' }).click();
  await fill(page, { 'E-mail address': 'buyer@' });
  await tap(page, 'Continue');
  await expect(text(page, 'Enter an e-mail address such as name@example.com')).toBeVisible();
  await screenshot(page, 'address');
  await fill(page, { 'E-mail address': 'buyer@example.com' });
  await tap(page, 'Continue');
  await expect(text(page, 'Attach the PDF to an e-mail')).toBeVisible();
  await screenshot(page, 'attach');
  await tap(page, 'Open e-mail');
  await expect(text(page, 'COPY')).toBeVisible();
  expect(await page.evaluate('printed')).toMatch(
    /Invoice R07-1Corner Market.*Total\$35\.64Cash\$35\.64Amount due\$0\.00/,
  );
  expect(await page.evaluate('opened')).toMatch(/^mailto:buyer@example\.com\?subject=Invoice%20R07-1/);

  await tap(page, 'Done');
  await expect(page.getByRole('tab', { name: 'Route' })).toBeVisible();
});
