import { test as base, expect } from '@playwright/test';
import path from 'node:path';

import { startServer } from '../../tests/server';
import { slowDatabase } from './database';

export { expect };

/** Each test gets its own real server, and `page` opens on a fresh install. An uncaught error fails the test. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern
  server: async ({}, provide) => {
    const server = await startServer({ webRoot: path.resolve('dist/web') });
    await provide(server);
    await server.stop();
  },
  page: async ({ page, server }, provide) => {
    const uncaught = [];
    page.on('pageerror', (error) => uncaught.push(error.stack ?? error.message));
    if (process.env.SLOW_DATABASE) await page.addInitScript(slowDatabase, Number(process.env.SLOW_DATABASE));
    await page.goto(server.url);
    await provide(page);
    expect(uncaught).toEqual([]);
  },
});

// Screens under the current one stay in the page, hidden.
export const text = (page, wanted, exact = true) => page.getByText(wanted, { exact }).filter({ visible: true }).last();
export const field = (page, label) => page.getByLabel(label, { exact: true }).filter({ visible: true }).last();
export const figure = (page, label) => page.getByTestId(`figure-${label}`).filter({ visible: true }).last();
/** By exact name, or by a regular expression for a row, whose name is all of its text. */
export const button = (page, name) => page.getByRole('button', { name, exact: true }).last();
export const tap = (page, name) => button(page, name).click();
export const goBack = (page) => page.getByLabel(/back$/i).filter({ visible: true }).last().click();

export async function fill(page, values) {
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
}

/** Waits for the answer, since rows are rewritten in place: one found before it may then be hidden or another record. */
export async function search(page, label, words) {
  const answered = button(page, 'Clear search');
  await field(page, label).clear();
  await expect(answered).toBeHidden();
  await field(page, label).fill(words);
  await expect(answered).toBeVisible();
}

/** Goes back to the tabs first, if a screen is over them. */
export async function openTab(page, name) {
  const tab = page.getByRole('tab', { name });
  await expect(async () => {
    if (!(await tab.isVisible()))
      await page.getByLabel(/back$/i).filter({ visible: true }).last().click({ timeout: 1000 });
    await tab.click({ timeout: 1000 });
  }).toPass({ timeout: 30_000 });
}

export async function setUpStandalone(page, { taxPercent = '8', prefix = 'R07' } = {}) {
  await tap(page, /^Standalone/);
  await fill(page, { 'Company name': 'Test Distributing', 'Sales tax rate (%)': taxPercent, 'Number prefix': prefix });
  await tap(page, 'Start selling');
  await expect(page.getByRole('tab', { name: 'Route' })).toBeVisible();
}

/** With SCREENSHOTS set to a folder, saves the screen there at a rugged handheld's size and a phone's. */
export async function screenshot(page, name) {
  if (!process.env.SCREENSHOTS) return;
  for (const [width, height] of [
    [320, 533],
    [390, 844],
  ]) {
    await page.setViewportSize({ width, height });
    await page.waitForTimeout(300);
    await page.screenshot({ path: path.join(process.env.SCREENSHOTS, `${name}-${width}.png`) });
  }
}
