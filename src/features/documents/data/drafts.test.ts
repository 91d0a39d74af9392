import { newerQuote, priceReason } from '@route-sales/core';
import { openSqliteFile } from '@route-sales/sql/node';
import { addMaster, addItem as stock, anItem, faultyFile, freshPhone } from '@tests/phone';
import { aStop, fillDraft, sell } from '@tests/selling';
import { randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, onTestFinished, test } from 'vitest';

import { quoteItems } from '@/features/pricing/data/quotes';
import { saveMaster } from '@/features/records/data/masterRecords';
import { unsyncedCount } from '@/features/records/data/outbox';
import { setPreferences } from '@/features/settings/data/preferences';

import { addItem, repeatSale } from './addLines';
import { quoteLines } from './draftFacts';
import { discardDraft, discardIfBlank, findDraft, getDraft, setDraftDetails, startDraft, storeDraft } from './drafts';
import { changeLine, repriceDraft, restoreLine, stepLine } from './editLines';
import { editorSetting, searchQuotes } from './editorView';
import { finalizeDraft } from './finalize';
import { reorder } from './fromDocument';
import { listDrafts } from './openWork';

const shown = (draft) => draft.lines.map((line) => `${line.qty} ${line.itemName} at ${line.unitPrice}`);

test('each price says where it came from', async () => {
  const { phone, customer, item, read } = await aStop({ item: { basePrice: '1.99' } });
  const quoted = async () => {
    const quote = (await read(quoteItems, customer.id, [item.id])).get(item.id);
    return `${quote.listPrice} ${priceReason({ ...quote, priceSource: quote.listSource })}`;
  };
  expect(await quoted()).toBe('1.99 List price');
  const level = { id: randomUUID(), externalRef: null, name: 'Wholesale', percentAdjust: '10', active: true };
  await addMaster(phone, 'priceLevels', level);
  await addMaster(phone, 'customers', { ...customer, priceLevelId: level.id });
  expect(await quoted()).toBe('2.189 Wholesale +10%');
  await addMaster(phone, 'levelPrices', { priceLevelId: level.id, itemId: item.id, price: '1.75' });
  expect(await quoted()).toBe('1.75 Wholesale price');
  await addMaster(phone, 'priceLevels', { ...level, active: false });
  expect(await quoted()).toBe('1.99 List price');
  await addMaster(phone, 'customerPrices', { customerId: customer.id, itemId: item.id, price: '0' });
  expect(await quoted()).toBe('0 Customer price');
  expect(await read(searchQuotes, { customerId: customer.id, text: 'col' })).toMatchObject([{ listPrice: '0' }]);
});

test('rapid scans and taps each count', async () => {
  const { phone, customer, item, read } = await aStop();
  const id = await startDraft(phone, 'invoice', customer.id);
  await Promise.all([
    ...Array.from({ length: 20 }, () => addItem(phone, id, { itemId: item.id })),
    ...Array.from({ length: 7 }, () => stepLine(phone, id, 1, 1)),
    ...Array.from({ length: 2 }, () => stepLine(phone, id, 1, -1)),
  ]);
  expect(shown(await read(getDraft, id))).toEqual(['25 Cola at 10']);
});

test('a scan adds to the line that is paid for, not to free goods', async () => {
  const { phone, item, draftOf } = await aStop();
  const id = await fillDraft(phone, await draftOf(10), [{ itemId: item.id, qty: 1, discountPct: '100' }]);
  expect((await addItem(phone, id, { itemId: item.id })).lines).toMatchObject([
    { qty: '11', lineTotalCents: 11000 },
    { qty: '1', lineTotalCents: 0 },
  ]);
});

test('an edit builds on what something else has written to the draft, and never revives a discarded one', async () => {
  const { phone, read, draftOf } = await aStop();
  const id = await draftOf(1);
  await phone.database.write(async (tx) => storeDraft(tx, phone, { ...(await getDraft(tx, id)), note: 'Back door' }));
  await stepLine(phone, id, 1, 1);
  expect(await read(getDraft, id)).toMatchObject({ note: 'Back door', lines: [{ qty: '2' }] });
  await discardDraft(phone, id);
  await expect(stepLine(phone, id, 1, 1)).rejects.toThrow('finalized or discarded');
});

test('an edit shows before it is saved, and is taken back if saving fails', async () => {
  const { file, failAt } = faultyFile();
  const { phone, read, draftOf } = await aStop({ file });
  const id = await draftOf(3);
  const seen = [];
  function showDraft(draft) {
    if (seen.push(...shown(draft)) === 1) failAt(2);
  }
  await expect(stepLine({ ...phone, showDraft }, id, 1, 1)).rejects.toThrow('disk I/O error');
  expect(seen).toEqual(['4 Cola at 10', '3 Cola at 10']);
  expect(shown(await read(getDraft, id))).toEqual(['3 Cola at 10']);
});

test('a removed line comes back whole and in its place, and paper keeps the order of entry', async () => {
  const { phone, read, draftOf } = await aStop();
  const [chips, buns] = [await stock(phone, { name: 'Chips' }), await stock(phone, { name: 'Buns' })];
  const id = await fillDraft(phone, await draftOf(), [
    { itemId: chips.id, qty: '0.5', discountPct: '10' },
    { itemId: buns.id, qty: 2 },
  ]);
  const before = await read(getDraft, id);
  const removed = await stepLine(phone, id, 2, -1);
  expect(shown(await read(getDraft, id))).toEqual(['2 Buns at 10', '1 Cola at 10']);
  await restoreLine(phone, id, removed);
  expect(await restoreLine(phone, id, removed)).toEqual(before);
  expect((await finalizeDraft(phone, id)).lines.map((line) => line.itemName)).toEqual(['Cola', 'Chips', 'Buns']);
});

test.each([
  [{ qty: '0' }, 'qty', 'more than 0'],
  [{ qty: '-1' }, 'qty', 'more than 0'],
  [{ qty: '0123456789012' }, 'qty', 'looks like a barcode'],
  [{ qty: '5', discountPct: '101' }, 'discountPct', 'between 0 and 100'],
  [{ overridePrice: '-1' }, 'overridePrice', '0 or more'],
  [{ overridePrice: '9' }, 'overridePrice', 'turned off'],
  [{ qty: '99999' }, undefined, 'less than 100,000,000'],
])('%j is refused and the line stays', async (changes, field, message) => {
  const { phone, read, draftOf } = await aStop({ item: { basePrice: '5000' } });
  const id = await draftOf(3);
  await expect(changeLine(phone, id, 1, changes)).rejects.toMatchObject({
    field,
    message: expect.stringContaining(message),
  });
  expect(shown(await read(getDraft, id))).toEqual(['3 Cola at 5000']);
});

test('an override keeps the list price, and cannot be finalized once the preference is off', async () => {
  const { phone, draftOf } = await aStop();
  const id = await draftOf(2);
  await setPreferences(phone, { allowPriceOverride: true });
  const { lines } = await changeLine(phone, id, 1, { overridePrice: '8.5' });
  expect(lines).toMatchObject([{ unitPrice: '8.5', listPrice: '10', priceSource: 'override', lineTotalCents: 1700 }]);
  await setPreferences(phone, { allowPriceOverride: false });
  await expect(finalizeDraft(phone, id)).rejects.toThrow('Put Cola back to its usual price');
  await changeLine(phone, id, 1, { overridePrice: null });
  expect((await finalizeDraft(phone, id)).lines).toMatchObject([{ unitPrice: '10', priceSource: 'base' }]);
});

test('a draft survives a restart, is resumed, never uploads, and can be discarded', async () => {
  const folder = await mkdtemp(path.join(tmpdir(), 'drafts-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const open = () => ({ file: openSqliteFile(path.join(folder, 'phone.db')) });
  const { phone, customer, draftOf } = await aStop(open());
  const id = await draftOf('2.25');
  await setDraftDetails(phone, id, { poNumber: '77', note: 'Back door' });
  await phone.database.close();

  const restarted = await freshPhone(open());
  const { read } = restarted.database;
  expect(await startDraft(restarted, 'invoice', customer.id)).toBe(id);
  await discardIfBlank(restarted, id);
  expect(await read((db) => getDraft(db, id))).toMatchObject({ poNumber: '77', lines: [{ qty: '2.25' }] });
  expect(await read(unsyncedCount)).toBe(0);
  await startDraft(restarted, 'order', customer.id);
  expect(await read((db) => listDrafts(db))).toMatchObject([{ id, lineCount: 1, customerName: 'Corner Market' }]);
  await discardDraft(restarted, id);
  expect(await read((db) => findDraft(db, id))).toBeNull();
  await restarted.database.close();
});

test('a draft keeps the price that it quoted until it is repriced', async () => {
  const { phone, item, read, draftOf } = await aStop();
  const id = await draftOf(2);
  await addMaster(phone, 'items', { ...item, basePrice: '12' });
  const draft = await addItem(phone, id, { itemId: item.id });
  expect(shown(draft)).toEqual(['3 Cola at 10']);
  expect(newerQuote(draft.lines[0], await read(quoteLines, draft))).toMatchObject({ listPrice: '12' });
  await repriceDraft(phone, id);
  expect((await finalizeDraft(phone, id)).subtotalCents).toBe(3600);
});

test('a document takes 1,000 lines and no more', async () => {
  const { phone, customer, item, sellItem } = await aStop();
  const items = Array.from({ length: 1000 }, () => anItem());
  await phone.database.write((tx) => saveMaster(tx, 'items', items));
  const seed = await sellItem();
  const lines = items.map(({ id }, index) => ({ ...seed.lines[0], itemId: id, lineNo: index + 1 }));
  await phone.database.write((tx) => tx.updateTable('documents').set({ lines }).execute());
  const id = await startDraft(phone, 'invoice', customer.id);
  await repeatSale(phone, id, seed.id);
  await expect(addItem(phone, id, { itemId: item.id })).rejects.toThrow('at most 1,000 lines');
  expect((await finalizeDraft(phone, id)).lines).toHaveLength(1000);
});

test('usual items and reorder copy quantities at today’s prices, and name what is inactive', async () => {
  const { phone, customer, item, read, sellItem } = await aStop();
  const [chips, buns] = [await stock(phone, { name: 'Chips' }), await stock(phone, { name: 'Buns' })];
  await sellItem(1);
  const lines = [chips, item, buns].map(({ id }) => ({ itemId: id, qty: 6, discountPct: '5' }));
  const last = await sell(phone, { customerId: customer.id, lines });
  await sellItem(2, 'return');
  await addMaster(phone, 'items', { ...item, basePrice: '11' });
  await addMaster(phone, 'items', { ...buns, active: false });

  const setting = await read(editorSetting, { type: 'invoice', customerId: customer.id, sourceDocumentId: null });
  expect(setting.lastSale.id).toBe(last.id);
  expect(setting.usual).toMatchObject([
    { itemName: 'Cola', lastQty: '6', lastDate: last.localDate, listPrice: '11' },
    { itemName: 'Chips' },
  ]);

  await setPreferences(phone, { defaultDocType: 'order' });
  const { draftId, leftOut } = await reorder(phone, last.id);
  expect(leftOut).toEqual(['Buns']);
  await repeatSale(phone, draftId, last.id);
  const draft = await read(getDraft, draftId);
  expect([draft.type, ...shown(draft)]).toEqual(['order', '6 Chips at 10', '6 Cola at 11']);
  await expect(addItem(phone, draftId, { itemId: buns.id })).rejects.toThrow('Buns is inactive');
});
