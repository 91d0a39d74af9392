import { addItem, sellingPhone } from '@tests/phone';
import { expect, test } from 'vitest';

import { lookUpCode } from './findItems';

async function shelfOf(...items) {
  const phone = await sellingPhone();
  for (const item of items) await addItem(phone, item);
  return async (code) => (await lookUpCode(phone, code)).map((item) => item.name);
}

test('a barcode finds its item in either form, whichever is on file', async () => {
  const find = await shelfOf({ name: 'Can', barcode: '04965802' }, { name: 'Tin', barcode: '042100005264' });
  expect(await find('049000006582')).toEqual(['Can']);
  expect(await find('04252614')).toEqual(['Tin']);
  expect(await find('0123456789012')).toEqual([]);
  expect(await find('')).toEqual([]);
});

test('two items with one barcode both come back', async () => {
  const find = await shelfOf({ name: 'Single', barcode: '123456789012' }, { name: 'Pack', barcode: '0123456789012' });
  expect(await find('123456789012')).toEqual(['Pack', 'Single']);
});

test('an item code is tried after barcodes, and before a shortened UPC-E', async () => {
  const find = await shelfOf(
    { name: 'Can', barcode: '04965802' },
    { name: 'Crate', code: '496580' },
    { name: 'Bin', code: 'BIN-7' },
    { name: 'Labelled', barcode: 'BIN-7' },
  );
  expect(await find('BIN-7')).toEqual(['Labelled']);
  expect(await find(']C0bin-7')).toEqual(['Bin']);
  expect(await find('496580')).toEqual(['Crate']);
  expect(await find('0496580')).toEqual(['Can']);
});

test('an inactive item is found only when no active one matches', async () => {
  const find = await shelfOf(
    { name: 'Old recipe', barcode: '123456789012', active: false },
    { name: 'New recipe', barcode: '123456789012' },
    { name: 'Withdrawn', barcode: '96385074', active: false },
  );
  expect(await find('123456789012')).toEqual(['New recipe']);
  expect(await find('96385074')).toEqual(['Withdrawn']);
});
