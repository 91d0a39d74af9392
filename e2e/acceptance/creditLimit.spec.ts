import { expect, figure, screenshot, setUpStandalone, tap, test, text } from '../support/app';
import { chargeOnAccount, openStop, startDay } from '../support/paying';
import { writeDocument } from '../support/selling';
import { addCustomer, addItem, addRoute } from '../support/tables';

test('check 7: a charge past the credit limit is blocked', async ({ page }) => {
  await setUpStandalone(page, { taxPercent: '0' });
  await addRoute(page, 'North');
  await addItem(page, { Name: 'Cola', Code: 'COLA', Price: '20.00' });
  await addCustomer(page, {
    Name: 'Corner Market',
    Route: 'North',
    Terms: 'Net 30',
    'Credit limit': '100',
    'Opening balance': '90',
  });
  await startDay(page, '50', 'North');
  await screenshot(page, 'route');
  await openStop(page, 'Corner Market');
  await expect(figure(page, 'Balance')).toHaveText('$90.00');
  await screenshot(page, 'customer');
  await writeDocument(page, { Cola: 1 });
  await screenshot(page, 'payment');

  await chargeOnAccount(page);

  await expect(text(page, 'Credit limit exceeded', false)).toBeVisible();
  await screenshot(page, 'payment-blocked');
  await tap(page, 'OK');
  await expect(figure(page, 'Amount due')).toHaveText('$20.00');
  await openStop(page, 'Corner Market');
  await expect(text(page, 'Invoice R07-1 is unpaid')).toBeVisible();
});
