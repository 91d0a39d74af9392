import { expect, test } from '@playwright/test';

import { letterPage } from '../../packages/core/src';
import { aLine, aLogo, aSignature, anInvoice, printoutOf } from '../../tests/printing/samples';

async function expectOneTableAPage(page) {
  const pdf = (await page.pdf({ preferCSSPageSize: true })).toString('latin1');
  const letterPages = pdf.match(/\/MediaBox \[0 0 612 792\]/g);
  expect(letterPages).toHaveLength(await page.locator('thead').count());
  expect(letterPages.length).toBeGreaterThan(2);
}

test('a 120-line invoice fills Letter pages that each have a table header, and names stay text', async ({ page }) => {
  const customerName = '<script>document.title="ran"</script><img src=x>';
  const invoice = anInvoice(120, { customerName, signature: aSignature() });
  await page.setContent(letterPage(printoutOf(invoice, { logo: aLogo() })));
  await expect(page.getByRole('heading', { name: customerName })).toBeVisible();
  await expect(page).toHaveTitle('Invoice R07-1');
  await expect(page.locator('img')).toHaveCount(2);
  await expect(page.locator('.lines tbody tr')).toHaveCount(120);
  await expectOneTableAPage(page);
});

test('names and codes in capitals, which run wider, still break where the pages do', async ({ page }) => {
  for (const fields of [
    { itemName: 'WHOLE WHEAT HAMBURGER BUNS WITH SESAME 12' },
    { itemName: 'Buns', itemCode: 'BAKERY:BUNS:WHOLE-WHEAT' },
  ]) {
    const lines = Array.from({ length: 120 }, (_, index) => aLine(index, fields));
    await page.setContent(letterPage(printoutOf(anInvoice(0, { lines }))));
    await expectOneTableAPage(page);
  }
});
