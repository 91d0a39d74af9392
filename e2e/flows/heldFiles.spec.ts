import { expect, setUpStandalone, test } from '../support/app';

test.use({ serviceWorkers: 'block' });

/** Runs in a worker, which takes the database's files as that of a page just reloaded may still have them. */
async function holdFiles() {
  const pool: any = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
  for await (const file of pool.values()) {
    let held;
    while (!held) held = await file.createSyncAccessHandle().catch(() => null);
    ((self as any).kept ??= []).push(held);
  }
  postMessage('held');
}

test('a start waits for an earlier page to let go of the database', async ({ page, context, server }) => {
  await setUpStandalone(page);
  await context.route('**/blank', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('about:blank');
  const earlier = await context.newPage();
  await earlier.goto(`${server.url}/blank`);
  await earlier.evaluate(
    (source) =>
      new Promise((held) => {
        (window as any).worker = new Worker(URL.createObjectURL(new Blob([`(${source})()`])));
        (window as any).worker.onmessage = () => held(null);
      }),
    String(holdFiles),
  );

  await page.goto(server.url);
  await page.waitForTimeout(1_500);
  await expect(page.getByRole('tab', { name: 'Route' })).toBeHidden();
  await earlier.close();
  await expect(page.getByRole('tab', { name: 'Route' })).toBeVisible();
});
