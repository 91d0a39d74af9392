import { expect, test } from 'vitest';

import {
  allocatePayment,
  amountToPay,
  approvalCodeEntry,
  availableCreditCents,
  cashKeptCents,
  changeCents,
  formatCreditLimit,
  likelyTendersCents,
  overLimitCents,
  overdueCents,
} from '.';

const entry = (id, cents, dueDate = null) => ({ id, kind: 'invoice' as const, number: id, date: null, dueDate, cents });
const centsById = (entries) => Object.fromEntries(entries.map(({ id, cents }) => [id, cents]));
const debts = [entry('A', 3000), entry('B', 2000), entry('C', 1000)];

test.each([
  { limit: 10000, balance: 9000, charge: 2000, over: 1000 },
  { limit: 10000, balance: 8000, charge: 2000, over: 0 },
  { limit: 10000, balance: 8001, charge: 2000, over: 1 },
  { limit: 10000, balance: 15000, charge: 2000, over: 2000 },
  { limit: 0, balance: 900000, charge: 2000, over: 0 },
])('limit $limit, balance $balance and a charge of $charge is over by $over', ({ limit, balance, charge, over }) => {
  expect(overLimitCents({ creditLimitCents: limit, balanceCents: balance, chargeCents: charge })).toBe(over);
});

test('a limit of 0 is no limit, and available credit is never negative', () => {
  expect([formatCreditLimit(0), formatCreditLimit(10000)]).toEqual(['No limit', '$100.00']);
  expect([availableCreditCents(0, 500), availableCreditCents(100, 90), availableCreditCents(100, 150)]).toEqual([
    null,
    10,
    0,
  ]);
});

test('cash kept leaves out the change, and a short tender is a partial payment', () => {
  expect(cashKeptCents(74900, 100000)).toBe(74900);
  expect(changeCents({ amountCents: 74900, tenderedCents: 100000 })).toBe(25100);
  expect([cashKeptCents(2000, 500), cashKeptCents(2000, null)]).toEqual([500, 2000]);
});

test('suggests the next round sums', () => {
  expect(likelyTendersCents(10974)).toEqual([11000, 12000, 15000]);
  expect(likelyTendersCents(2000)).toEqual([5000, 10000]);
});

test('a payment covers the oldest first and leaves any excess unallocated', () => {
  expect(centsById(allocatePayment(debts, 4000))).toEqual({ A: 3000, B: 1000 });
  expect(centsById(allocatePayment(debts, 9000))).toEqual({ A: 3000, B: 2000, C: 1000 });
});

test('chosen shares come first, and 0 passes over an invoice', () => {
  expect(centsById(allocatePayment(debts, 2500, { A: 0, C: 1000 }))).toEqual({ B: 1500, C: 1000 });
});

test('shares cannot exceed the invoice or the payment', () => {
  expect(() => allocatePayment(debts, 9000, { C: 1001 })).toThrow('Invoice C has only $10.00 open');
  expect(() => allocatePayment(debts, 999, { C: 1000 })).toThrow('add up to $10.00');
});

test('credit is used only as far as there is something to pay', () => {
  const position = { balanceCents: 0, creditLimitCents: 0, debts: [entry('A', 500)], credits: [entry('R', 996)] };
  expect(amountToPay(position, true)).toMatchObject({ creditCents: 500, dueCents: 0 });
  expect(centsById(amountToPay(position, true).netting)).toEqual({ A: 500, R: -500 });
  expect(amountToPay(position, false)).toMatchObject({ creditCents: 0, dueCents: 500 });
});

test('an invoice is overdue from the day after it is due, less any credit', () => {
  const account = [entry('A', 3000, '2026-03-01'), entry('B', 2000, '2026-03-02')];
  expect(overdueCents(account, '2026-03-02')).toBe(3000);
  expect(overdueCents([...account, entry('R', -4000)], '2026-03-02')).toBe(1000);
});

test.each(['4242424242424242', '4242 4242 4242 4242', '378282246310005', '501800000009', ''])(
  'the approval code "%s" is refused',
  (typed) => expect(approvalCodeEntry.safeParse(typed).success).toBe(false),
);
