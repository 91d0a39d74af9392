import { readFile } from 'node:fs/promises';

import { button, expect, openTab, tap } from './app';

const KIND_LABELS = { customers: 'Customers', items: 'Items', prices: 'Prices' };

/** Taps a button that opens the file picker, and picks a file with these contents. */
export async function chooseFile(page, buttonName, name, contents) {
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, buttonName)]);
  await chooser.setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(contents) });
}

/** Taps a button that saves a file, and returns the file. */
export async function savedFile(page, buttonName) {
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, buttonName)]);
  return { name: download.suggestedFilename(), bytes: await readFile(await download.path()) };
}

export async function openImport(page, kind) {
  await openTab(page, 'Settings');
  await tap(page, /^Import/);
  await page.getByRole('radio', { name: KIND_LABELS[kind], exact: true }).last().click();
}

/** Imports 'customers', 'items' or 'prices' from Settings, and stays on the result. */
export async function importCsv(page, kind, text) {
  await openImport(page, kind);
  await chooseFile(page, 'Choose CSV file', `${kind}.csv`, text);
  await expect(button(page, 'Done')).toBeVisible({ timeout: 60_000 });
}

export async function trySample(page) {
  await tap(page, /^Try sample data/);
  await expect(page.getByRole('tab', { name: 'Route' })).toBeVisible();
}
