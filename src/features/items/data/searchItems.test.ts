import { addItem, anItem, sellingPhone } from '@tests/phone';
import { expect, test } from 'vitest';

import { saveMaster } from '@/features/records/data/masterRecords';

import { listCategories, searchItems } from './searchItems';

async function phoneWith(items) {
  const phone = await sellingPhone();
  await phone.database.write((tx) => saveMaster(tx, 'items', items.map(anItem)));
  const find = async (search, slice?) =>
    (await phone.database.read((db) => searchItems(db, { text: '', ...search }, slice))).map(({ name }) => name);
  return { phone, find };
}

const SHELF = [
  { name: 'Jalapeño Chips', code: 'B-2', basePrice: '10', category: 'Snacks', barcode: '049000006582' },
  { name: 'apple juice 100%', code: 'c_3', basePrice: '9.5', category: 'drinks' },
  { name: 'Éclair', code: 'a-1', basePrice: '100', category: 'Bakery', barcode: '0123456789012' },
  { name: 'Old Chips', code: 'D-4', basePrice: '1', category: 'Snacks', active: false },
];

test.each([
  ['CHIPS jalapeno', ['Jalapeño Chips']],
  ['  éCLAIR ', ['Éclair']],
  ['jalapeño éclair', []],
  ['b-2', ['Jalapeño Chips']],
  ['snack', ['Jalapeño Chips']],
  ['456789', ['Éclair']],
  ['00123456789012', ['Éclair']],
  ['04965802', ['Jalapeño Chips']],
  ['%', ['apple juice 100%']],
  ['_', ['apple juice 100%']],
  ['a%e', []],
  ['b_2', []],
  ['" or 1=1 -- \\', []],
])('searching items for %j finds %j', async (text, names) => {
  expect(await (await phoneWith(SHELF)).find({ text })).toEqual(names);
});

test.each([
  [{ sort: 'name' }, ['apple juice 100%', 'Éclair', 'Jalapeño Chips']],
  [{ sort: 'code' }, ['Éclair', 'Jalapeño Chips', 'apple juice 100%']],
  [{ sort: 'price' }, ['apple juice 100%', 'Jalapeño Chips', 'Éclair']],
  [{ category: 'Snacks' }, ['Jalapeño Chips']],
  [{ category: 'Snacks', inactive: true }, ['Old Chips']],
  [{ category: 'Snacks', text: 'a-1' }, []],
  [{ text: 'D-4' }, []],
  [{ inactive: true }, ['Old Chips']],
])('the item list %j shows %j', async (search, names) => {
  expect(await (await phoneWith(SHELF)).find(search)).toEqual(names);
});

test('an item is listed whole, and categories in name order', async () => {
  const { phone } = await phoneWith(SHELF);
  const item = await addItem(phone, { name: 'Tea', taxable: false });
  expect(await phone.database.read((db) => searchItems(db, { text: 'tea' }))).toEqual([{ ...item, isSample: false }]);
  expect(await phone.database.read(listCategories)).toEqual(['Bakery', 'drinks', 'Snacks']);
});

test.each(['name', 'code', 'price'])('pages by %s hold each item once, the exact code first', async (sort) => {
  const items = Array.from({ length: 150 }, (_, n) => ({ name: `Roll 7 no. ${n}`, code: String(n) }));
  const { find } = await phoneWith(items);
  const search = { text: '7', sort };
  const pages = [await find(search), await find(search, { offset: 20, limit: 100 })];
  pages.push(await find(search, { offset: 120, limit: 100 }));
  expect(pages.map((page) => page.length)).toEqual([20, 100, 30]);
  expect(pages[0][0]).toBe('Roll 7 no. 7');
  expect(pages.flat()).toEqual(await find(search, { offset: 0, limit: 200 }));
  expect(new Set(pages.flat()).size).toBe(150);
});

test('a category is one, whatever its capitals', async () => {
  const { phone, find } = await phoneWith([...SHELF, { name: 'Pretzels', category: 'SNACKS' }, { name: 'Ice' }]);
  expect(await phone.database.read(listCategories)).toEqual(['Bakery', 'drinks', 'Snacks']);
  expect(await find({ category: 'Snacks' })).toEqual(['Jalapeño Chips', 'Pretzels']);
});
