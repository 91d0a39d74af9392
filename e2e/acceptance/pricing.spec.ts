import { expect, figure, screenshot, setUpStandalone, tap, test, text } from '../support/app';
import { answerStartDay } from '../support/paying';
import { addLine, expectTotals, finalize, openCustomer } from '../support/selling';
import { addCustomer, addItem, addPriceLevel } from '../support/tables';

async function invoiceThreeAtWholesale(page) {
  await setUpStandalone(page, { taxPercent: '8', prefix: 'R07' });
  await addPriceLevel(page, 'Wholesale', '10');
  await addItem(page, { Name: 'Cola', Code: 'COLA', Price: '10.00' });
  await addCustomer(page, { Name: 'Corner Market', 'Price level': 'Wholesale +10%' });
  await openCustomer(page, 'Corner Market');
  await tap(page, 'New invoice');
  await answerStartDay(page);
  await addLine(page, 'Cola', '3');
}

test('check 3: three of a 10.00 item on a +10% level total 33.00', async ({ page }) => {
  await invoiceThreeAtWholesale(page);
  await expect(figure(page, 'Cola')).toHaveText('$33.00');
  await expect(page.getByTestId('line-Cola')).toContainText('Wholesale +10%');
  await screenshot(page, 'editor-level');
});

test('check 4: 33.00 at 8% is finalized with tax 2.64, total 35.64 and the first number', async ({ page }) => {
  await invoiceThreeAtWholesale(page);
  await finalize(page);
  await openCustomer(page, 'Corner Market');
  await tap(page, 'Sales history');
  await tap(page, /^Invoice R07-1/);
  await expect(text(page, 'Finalized')).toBeVisible();
  await expectTotals(page, { Subtotal: '$33.00', 'Tax (8%)': '$2.64', Total: '$35.64' });
});
