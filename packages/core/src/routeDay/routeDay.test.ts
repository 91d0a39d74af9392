import { expect, test } from 'vitest';

import { countsEntry, dayTotals, describeVariance, settlementOf, variancesOf } from '.';

const sale = (type, totalCents, status = 'finalized') => ({ type, totalCents, status });
const paid = (method, amountCents, status = 'approved') => ({ method, amountCents, status });

test('a whole day: voids are left out, and a charge on account is not money', () => {
  const totals = dayTotals(
    { openingCashCents: 5000 },
    [
      sale('invoice', 11970),
      sale('return', 996),
      sale('invoice', 2000),
      sale('invoice', 1500, 'voided'),
      sale('order', 7000),
    ],
    [
      paid('credit', 0),
      paid('cash', 10974),
      paid('cash', 1000),
      paid('account', 1000),
      paid('check', 4000),
      paid('cash', 1500, 'voided'),
    ],
  );
  expect(totals).toEqual({
    sales: { invoice: { count: 2, cents: 13970 }, return: { count: 1, cents: 996 }, order: { count: 1, cents: 7000 } },
    netSalesCents: 12974,
    voidedCount: 1,
    collections: { cash: { count: 2, cents: 11974 }, check: { count: 1, cents: 4000 }, card: { count: 0, cents: 0 } },
    collectedCents: 15974,
    onAccount: { count: 1, cents: 1000 },
    expectedCashCents: 16974,
    expectedChecksCents: 4000,
  });
  const counts = { countedCashCents: 16774, countedChecksCents: 4000 };
  expect(settlementOf(totals, counts, new Date(0)).varianceCents).toBe(-200);
});

test('expected cash is the cash kept, less refunds; only approved cards count, and never as cash', () => {
  const cards = [paid('card', 300), paid('card', 500, 'pending'), paid('card', 700, 'declined')];
  const totals = dayTotals({ openingCashCents: 50000 }, [], [paid('cash', 74900), ...cards]);
  expect(totals).toMatchObject({ expectedCashCents: 124900, collectedCents: 75200 });
  expect(dayTotals({ openingCashCents: 5000 }, [], [paid('cash', -996)]).expectedCashCents).toBe(4004);
});

test('a check counted as cash balances in sum, and shows in both parts', () => {
  const expected = { expectedCashCents: 15000, expectedChecksCents: 4000 };
  expect(variancesOf({ ...expected, countedCashCents: 19000, countedChecksCents: 0 })).toEqual({
    cashCents: 4000,
    checksCents: -4000,
    totalCents: 0,
  });
});

test.each([
  [15000, 4000, 'Balanced'],
  [14800, 4000, '$2.00 short'],
  [15000, 4005, '$0.05 over'],
  [19000, 0, 'Checks $40.00 short'],
  [14000, 5000, 'Cash $10.00 short'],
])('%i in cash and %i in checks, against 15000 and 4000, reads "%s"', (countedCashCents, countedChecksCents, words) => {
  const expected = { expectedCashCents: 15000, expectedChecksCents: 4000 };
  expect(describeVariance(variancesOf({ ...expected, countedCashCents, countedChecksCents }))).toBe(words);
});

test.each([
  ['', 'Counted cash is required'],
  ['-1', 'Counted cash must be 0 or more and less than 100,000,000'],
  ['1.005', 'Counted cash can have at most 2 decimals'],
])('a count of "%s" is refused', (countedCashCents, message) => {
  const { error } = countsEntry.safeParse({ countedCashCents, countedChecksCents: '0' });
  expect(error.issues.map((issue) => issue.message)).toEqual([message]);
});
