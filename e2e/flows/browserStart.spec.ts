import { cpSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { startServer } from '../../tests/server';
import { expect, screenshot, setUpStandalone, tap, test, text } from '../support/app';

const routeTab = (page) => page.getByRole('tab', { name: 'Route' });
const keptOffline = (page) => page.waitForFunction(() => navigator.serviceWorker.controller !== null);

test('the app reloads with its server gone, and keeps no answer of the API', async ({ page, server }) => {
  await setUpStandalone(page);
  await keptOffline(page);
  const health = () =>
    page.evaluate(() =>
      fetch('/health').then(
        ({ ok }) => ok,
        () => false,
      ),
    );
  expect(await health()).toBe(true);

  server.app.server.close().closeAllConnections();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await expect(routeTab(page)).toBeVisible();
  expect(await health()).toBe(false);
});

test('a new version takes over only once all of it has arrived', async ({ page }, testInfo) => {
  const webRoot = testInfo.outputPath('web');
  cpSync('dist/web', webRoot, { recursive: true, filter: (file) => !file.endsWith('.gz') });
  const edit = (name, from, to) =>
    writeFileSync(path.join(webRoot, name), readFileSync(path.join(webRoot, name), 'utf8').replace(from, to));
  const host = await startServer({ webRoot });
  await page.goto(host.url);
  await setUpStandalone(page);
  await keptOffline(page);

  edit('index.html', '<html ', '<html data-release="next" ');
  edit('service-worker.js', /version: "\w+"/, 'version: "next"');
  rmSync(path.join(webRoot, 'favicon.ico'));
  const failedInstall = await page.evaluate(async () => {
    const { installing } = await (await navigator.serviceWorker.ready).update();
    return new Promise((resolve) => (installing.onstatechange = () => resolve(installing.state)));
  });
  expect(failedInstall).toBe('redundant');

  cpSync('dist/web/favicon.ico', path.join(webRoot, 'favicon.ico'));
  await page.reload();
  await expect(text(page, 'A new version is ready')).toBeVisible();
  await expect(page.locator('html')).not.toHaveAttribute('data-release');
  await tap(page, 'Reload');
  await expect(page.locator('html')).toHaveAttribute('data-release', 'next');
  await expect(routeTab(page)).toBeVisible();
  await host.stop();
});

test('a second tab says so, and takes over once the first has closed', async ({ page, server }) => {
  await setUpStandalone(page);
  const second = await page.context().newPage();
  await second.goto(server.url);
  await expect(text(second, 'Route Sales is already open in another tab')).toBeVisible();
  await screenshot(second, 'second-tab');

  await page.close();
  await tap(second, 'Try again');
  await expect(routeTab(second)).toBeVisible();
});

test('without HTTPS or localhost the app says how to open it', async ({ page, server }) => {
  const insecure = 'http://office.test';
  await page.route(`${insecure}/**`, async (route) =>
    route.fulfill({ response: await route.fetch({ url: route.request().url().replace(insecure, server.url) }) }),
  );
  await page.goto(insecure);
  await expect(text(page, 'This address is not secure')).toBeVisible();
  await expect(text(page, 'only over HTTPS or on localhost', false)).toBeVisible();
  await screenshot(page, 'not-secure');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});
