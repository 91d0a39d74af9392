import fc from 'fast-check';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { IMPORTED_KINDS, customersCsv, masterKey, newCustomer, newItem, planImport } from '..';

const now = new Date('2027-01-06T08:00:00Z');
const stored = () => ({ id: randomUUID(), updatedAt: '2026-01-01T00:00:00.000Z' });
const customer = (fields) => newCustomer({ ...stored(), name: 'Deli', ...fields });
const item = (fields) => newItem({ ...stored(), code: 'A1', name: 'Cola', basePrice: '1.50', ...fields });
const plan = (kind, text, catalog = {}, role = 'admin') =>
  planImport(kind, Buffer.from(text), catalog, { role, now, newId: randomUUID });
const reasons = ({ errors }) => errors.map(({ row, reason }) => `${row}: ${reason}`);

test('items match on code, and on name only when the code is blank', () => {
  const [cola, tea] = [item({}), item({ code: 'T', name: 'Tea' })];
  const { save, ...counts } = plan('items', 'code,name,price\na1,Cola Zero,2\nB2,Tea,3\n,Rye,4', {
    items: [cola, tea],
  });
  expect(counts).toMatchObject({ created: 2, updated: 1 });
  expect(save.items).toMatchObject([
    { id: cola.id, code: 'A1', name: 'Cola Zero', basePrice: '2' },
    { code: 'B2', name: 'Tea' },
    { code: 'Rye', name: 'Rye' },
  ]);
  expect(plan('items', 'code,name,price\n,TEA,9', { items: [tea] }).save.items).toMatchObject([
    { id: tea.id, basePrice: '9' },
  ]);
});

test('a new item needs a name, a price and a code that is free', () => {
  expect(reasons(plan('items', 'code,price\nZ,1'))).toEqual(['1: name required for a new item']);
  expect(reasons(plan('items', 'code,name\nZ,Tea'))).toEqual([
    '1: price required for a new item. No column is headed "Price"',
  ]);
  expect(reasons(plan('items', 'name,price\nA1,1', { items: [item({})] }))[0]).toMatch(
    'another item has "A1" as its code',
  );
});

test('customers match on code, else on name in any case, and a new code goes to the uncoded namesake', () => {
  const customers = [customer({ code: 'C1' }), customer({ name: 'Café' }), customer({ name: 'Bar' })];
  const text = 'code,name,phone\nc1,Deli & Co,1\nC2,CAFÉ,2\nC3,Deli & Co,3\n,  bar ,4';
  expect(plan('customers', text, { customers }).save.customers).toMatchObject([
    { id: customers[0].id, code: 'C1', name: 'Deli & Co' },
    { id: customers[1].id, code: 'C2', name: 'CAFÉ' },
    { code: 'C3', name: 'Deli & Co', phone: '3' },
    { id: customers[2].id, name: 'Bar', phone: '4' },
  ]);
});

test('a row that repeats a key, matches two records or reaches one twice is reported and not merged', () => {
  const customers = [customer({}), customer({}), customer({ code: 'K', name: 'Kiosk' })];
  const result = plan('customers', 'code,name,phone\n,New,1\n,NEW,2\n,Deli,3\n,Kiosk,4\nK,Kiosk,5', { customers });
  expect(reasons(result)).toEqual([
    '2: duplicate: repeats the name of row 1. To keep both, give each a code',
    '3: "Deli" matches more than one customer',
    '4: duplicate: the same customer as row 5',
  ]);
  expect(result.save.customers.map(({ phone }) => phone)).toEqual(['5', '1']);
});

test('only the file’s columns are touched; a blank clears text but keeps terms and limits', () => {
  const before = customer({ phone: '1', email: 'a@example.com', terms: 'net30', termsDays: 30, creditLimitCents: 500 });
  const { save } = plan('customers', 'name,phone,terms,credit limit,taxable\nDeli,,,,', { customers: [before] });
  expect(save.customers).toEqual([{ ...before, phone: null, updatedAt: now.toISOString() }]);
});

test('a new route is made once, by a good row only, and an unknown price level is reported', () => {
  const north = { id: randomUUID(), name: 'North', active: true };
  const gold = { id: randomUUID(), name: 'Gold', active: true };
  const catalog = { routes: [north], priceLevels: [gold], customers: [customer({ routeId: north.id, stopOrder: 7 })] };
  const result = plan('customers', 'name,route,price level\nA,north,gold\nB,South,\nC,SOUTH,\nD,West,Tin', catalog);
  const [south, ...others] = result.save.routes;
  expect([south.name, others]).toEqual(['South', []]);
  expect(result.save.customers).toMatchObject([
    { routeId: north.id, stopOrder: 8, priceLevelId: gold.id },
    { routeId: south.id, stopOrder: 1 },
    { routeId: south.id, stopOrder: 2 },
  ]);
  expect(reasons(result)).toEqual(['4: price level "Tin" does not exist. Add it first']);
});

test('half of a position is reported', () => {
  expect(reasons(plan('customers', 'name,lat,lng\nA,43.6,'))).toEqual(['1: lat and lng must be given together']);
});

test('prices find the customer by name or code, and 0 is a price', () => {
  const catalog = { customers: [customer({ code: 'C1' })], items: [item({}), item({ code: 'B2' })] };
  const result = plan(
    'prices',
    'customer,item code,price\ndeli,a1,0\nC1,B2,1.1\nC1,A1,2\nBar,A1,1\nDeli,Z,1\nDeli,Y,',
    catalog,
  );
  expect(result.save.customerPrices.map(({ price }) => price)).toEqual(['0', '1.1']);
  expect(reasons(result)).toEqual([
    '3: duplicate: the same customer price as row 1',
    '4: customer "Bar" does not exist',
    '5: no item has the code "Z"',
    '6: price required',
  ]);
});

test('a driver adds customers and corrects contact details, and nothing more', () => {
  const catalog = { customers: [customer({}), customer({ name: 'Bar' })], items: [item({})] };
  const result = plan(
    'customers',
    'name,phone,creditLimit,route\nDeli,1,,\nBar,,5,\nNew,,,\nFar,,,West',
    catalog,
    'driver',
  );
  expect(result).toMatchObject({ created: 1, updated: 1 });
  expect(reasons(result)).toEqual([
    '2: credit limit cannot be changed here. Only an admin can change this',
    '4: only an admin can add a route',
  ]);
  expect(reasons(plan('prices', 'customer,item,price\nDeli,A1,1', catalog, 'driver'))).toEqual([
    '1: only an admin can add a customer price',
  ]);
});

test('a linked customer keeps the accounting system’s fields, and its own terms import again', () => {
  const customers = [customer({ externalRef: '80000001', terms: '2% 10 Net 45', termsDays: 45 })];
  expect(plan('customers', customersCsv({ customers }), { customers })).toMatchObject({ unchanged: 1, errors: [] });
  expect(plan('customers', 'name,stop\nDeli,4', { customers }).updated).toBe(1);
  expect(reasons(plan('customers', 'name,terms\nDeli,COD', { customers }))).toEqual([
    '1: terms cannot be changed here. Change this in the accounting system',
  ]);
});

test('a name matches whichever apostrophes and dashes the keyboard gave it', () => {
  const catalog = { customers: [customer({ name: 'Joe’s Deli – East' })], items: [item({})] };
  expect(plan('customers', "name\nJOE'S DELI - East", catalog)).toMatchObject({ created: 0, unchanged: 1 });
  expect(plan('prices', "customer,item,price\nJoe's Deli - East,A1,1", catalog).created).toBe(1);
  expect(reasons(plan('customers', "name\nJoe's\nJoe’s"))).toEqual([
    '2: duplicate: repeats the name of row 1. To keep both, give each a code',
  ]);
});

test('a code that lost its zeros in a spreadsheet adds no second record, and a barcode keeps them', () => {
  const catalog = { customers: [customer({ code: '007' })], items: [item({ code: '007', barcode: '012345678905' })] };
  const dropped = [expect.stringMatching(/^1: code 7 looks like 007 after a spreadsheet dropped its zeros/)];
  expect(reasons(plan('customers', 'code,name\n7,Deli', catalog))).toEqual(dropped);
  expect(reasons(plan('items', 'code,name,price\n7,Cola,2', catalog))).toEqual(dropped);
  expect(plan('items', 'code,name,price\n7,Tea,2', catalog).created).toBe(1);
  expect(plan('items', 'code,barcode\n007,12345678905', catalog).unchanged).toBe(1);
});

test('a list of only "Item" and "Price" finds each item by code, else by name, else adds it', () => {
  const items = [item({}), item({ code: 'T', name: 'Tea' })];
  expect(plan('items', 'Item,Price\nA1,2\ntea,3\nRye,4', { items }).save.items).toMatchObject([
    { id: items[0].id, name: 'Cola', basePrice: '2' },
    { id: items[1].id, code: 'T', name: 'Tea', basePrice: '3' },
    { code: 'Rye', name: 'Rye', basePrice: '4' },
  ]);
});

test('terms may be any that state their days, and no others', () => {
  const result = plan('customers', 'name,terms\nA,NET60\nB,2% 10 Net 30\nC,Net 15\nD,Due on receipt\nE,Whenever');
  expect(result.save.customers.map(({ terms, termsDays }) => [terms, termsDays])).toEqual([
    ['Net 60', 60],
    ['2% 10 Net 30', 30],
    ['net15', 15],
    ['cod', 0],
  ]);
  expect(reasons(result)).toEqual(['5: terms "Whenever" must be COD, or Net and the days to pay, such as Net 30']);
});

test.each([
  ['N/60', 'Net 60', 60],
  ['45 days', 'Net 45', 45],
  ['2/10, n/30', '2/10, n/30', 30],
  ['COD check', 'cod', 0],
])('the terms %s are read', (written, terms, termsDays) => {
  expect(plan('customers', `name,terms\nA,"${written}"`).save.customers).toMatchObject([{ terms, termsDays }]);
});

test.each([
  ['x', false],
  ['no', true],
  ['', true],
])('beside a row marked "%s", a blank makes a new record taxable: %s', (mark, taxable) => {
  expect(plan('items', `name,price,taxable\nA,1,${mark}\nB,1,`).save.items[1].taxable).toBe(taxable);
  expect(plan('customers', `name,taxable\nA,${mark}\nB,`).save.customers[1].taxable).toBe(taxable);
});

test('a customer moved to another route goes to its end, and one that stays keeps its stop', () => {
  const north = { id: randomUUID(), name: 'North', active: true };
  const customers = [customer({ routeId: north.id, stopOrder: 7 }), customer({ name: 'Bar' })];
  const result = plan('customers', 'name,route\nBar,North\nDeli,North', { routes: [north], customers });
  expect(result).toMatchObject({ unchanged: 1, save: { customers: [{ name: 'Bar', stopOrder: 8 }] } });
});

function applied(catalog, { save }) {
  const merged = (kind) => new Map([...(catalog[kind] ?? []), ...save[kind]].map((one) => [masterKey(kind, one), one]));
  return Object.fromEntries(IMPORTED_KINDS.map((kind) => [kind, [...merged(kind).values()]]));
}

test.each([
  ['customers', 'code,name,stop'],
  ['items', 'code,name,price'],
])('however %s clash, a second import of the same file changes nothing', (kind, header) => {
  const row = fc.tuple(fc.constantFrom('', '', 'A', 'B', 'X'), fc.constantFrom('X', 'x', 'Y', 'Z'), fc.nat(2));
  const file = fc.array(row, { maxLength: 6 }).map((rows) => [header, ...rows].join('\n'));
  fc.assert(
    fc.property(file, file, (earlier, text) => {
      const start = applied({}, plan(kind, earlier));
      const once = applied(start, plan(kind, text, start));
      expect(plan(kind, text, once)).toMatchObject({ created: 0, updated: 0 });
    }),
    { numRuns: 300 },
  );
});
