import { expect, openTab, screenshot, setUpStandalone, tap, test, text } from '../support/app';
import { chooseFile, importCsv, openImport, savedFile } from '../support/files';

test('a backup moves an imported list to a fresh install, and a cut one is refused', async ({
  page,
  browser,
  server,
}) => {
  await setUpStandalone(page);
  await openImport(page, 'items');
  await chooseFile(page, 'Choose CSV file', 'items.csv', Buffer.from('code,name,price\nA,Café,1', 'latin1'));
  await expect(text(page, 'This file is not UTF-8 text', false)).toBeVisible();
  await screenshot(page, 'import-refused');
  await importCsv(page, 'items', 'code,name,price\n007,Café,1.5');

  await openTab(page, 'Settings');
  await tap(page, /^Export/);
  await screenshot(page, 'export');
  expect((await savedFile(page, /^Items With/)).bytes.toString()).toContain('007,,Café,,1.50,yes,yes');

  await openTab(page, 'Settings');
  await tap(page, /^Back ?up/);
  await screenshot(page, 'backup');
  const { name, bytes } = await savedFile(page, 'Save a backup');

  const fresh = await browser.newPage();
  await fresh.goto(server.url);
  await chooseFile(fresh, 'Restore a backup', name, bytes.subarray(0, -10));
  await expect(text(fresh, 'not a whole Route Sales backup', false)).toBeVisible();
  await tap(fresh, 'OK');
  await chooseFile(fresh, 'Restore a backup', name, bytes);
  await tap(fresh, 'Replace and restore');
  await tap(fresh, 'OK');
  await openTab(fresh, 'Items');
  await expect(text(fresh, 'Café')).toBeVisible();
  await fresh.close();
});
