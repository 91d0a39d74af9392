import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { readPage } from './readPage';

const pageOf = (changes) => ({
  changes,
  until: 7,
  more: false,
  syncToken: 'token',
  license: { premium: false, validUntil: '2030-01-01' },
  user: { id: randomUUID(), email: 'driver@example.com', role: 'driver', routeId: null },
});
const PRICES = { customer: [1, 2], item: [3, 4], price: ['1.5', '2'] };

test('a page keeps its known tables and columns, and drops those of a later server', async () => {
  const page = await readPage(pageOf({ customerPrices: { ...PRICES, later: [0, 0] }, later: { id: [1] } }));
  expect(page).toMatchObject({ until: 7 });
  expect(page.changes).toEqual({ customerPrices: PRICES });
});

test.each([
  ['a bad value', { price: ['1.5', 'free'] }],
  ['a short column', { item: [3] }],
  ['a missing column', { item: undefined }],
])('a page with %s is refused', async (_, fault) => {
  expect(await readPage(pageOf({ customerPrices: { ...PRICES, ...fault } }))).toBeUndefined();
});
