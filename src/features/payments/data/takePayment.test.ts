import { changeCents } from '@route-sales/core';
import { balance, pay, requestFor, sellFor, storedPayments } from '@tests/paying';
import { aCustomer, addCustomer, anItem, sellingPhone } from '@tests/phone';
import { sell } from '@tests/selling';
import { beforeEach, describe, expect, test } from 'vitest';

import { accountOf } from '@/features/records/data/accounts';
import { saveMaster } from '@/features/records/data/masterRecords';
import { syncStatusOf } from '@/features/records/data/outbox';
import { dayReport } from '@/features/reports/data/dayReport';
import { requireOpenDay } from '@/features/route/data/openDay';

import { amountDueCents, paymentsOfDocument } from './documentPayments';
import { refundCredit, takePayment } from './takePayment';
import { listUnpaidInvoices } from './unpaidInvoices';

let phone, customer, day;
beforeEach(async () => {
  phone = await sellingPhone();
  customer = await addCustomer(phone);
  day = await phone.database.read(requireOpenDay);
});

const read = (query, ...args) => phone.database.read((db) => query(db, ...args));
const totals = async () => (await read(dayReport, day.id)).totals;
const open = async (who = customer) => (await read(accountOf, who.id)).map(({ kind, cents }) => [kind, cents]);

test('opening 500, sale 749 and 1,000 tendered gives change 251 and expected cash 1,249', async () => {
  await phone.database.write((tx) => tx.updateTable('routeDays').set({ openingCashCents: 50000 }).execute());
  const payment = await pay(phone, await sellFor(phone, customer, '749'), 'cash', 74900, { tenderedCents: 100000 });
  expect(changeCents(payment)).toBe(25100);
  expect((await totals()).expectedCashCents).toBe(124900);
  expect(await balance(phone, customer)).toBe(0);
});

test('the same request sent twice at once makes one payment', async () => {
  const request = requestFor(phone, await sellFor(phone, customer, '20'), 'cash', 500);
  await Promise.all([takePayment(phone, request), takePayment(phone, request)]);
  expect(await storedPayments(phone)).toHaveLength(1);
  expect(await balance(phone, customer)).toBe(1500);
});

test('a paid invoice refuses another payment', async () => {
  const invoice = await sellFor(phone, customer, '20');
  await pay(phone, invoice, 'cash', 2000);
  await expect(pay(phone, invoice, 'cash', 2000)).rejects.toThrow('Nothing is due');
});

test.each([
  ['cash', 0, {}, 'Amount must be more than 0'],
  ['cash', -500, {}, 'Amount must be more than 0'],
  ['cash', 2000, { tenderedCents: 1999 }, 'less than the amount'],
  ['check', 2000, { checkNo: '' }, 'Check number is required'],
  ['account', 2001, {}, 'Only $20.00 is due'],
  ['card', 2000, {}, 'Cards cannot be taken'],
  ['credit', 0, {}, 'no credit to apply'],
])('%s of %i with %o is refused', async (method, cents, fields, message) => {
  await expect(pay(phone, await sellFor(phone, customer, '20'), method, cents, fields)).rejects.toThrow(message);
  expect(await storedPayments(phone)).toEqual([]);
});

describe('with a limit of 100 and an invoice of 20', () => {
  async function invoiceOn(openingBalanceCents) {
    customer = await addCustomer(phone, { creditLimitCents: 10000, openingBalanceCents });
    return sellFor(phone, customer, '20');
  }

  test.each([
    { owes: 9000, cash: 0, passes: false },
    { owes: 8000, cash: 0, passes: true },
    { owes: 9000, cash: 1000, passes: true },
    { owes: 9000, cash: 500, passes: false },
  ])('balance $owes with $cash paid in cash: passes is $passes', async ({ owes, cash, passes }) => {
    const invoice = await invoiceOn(owes);
    if (cash > 0) await pay(phone, invoice, 'cash', cash);
    const charge = pay(phone, invoice, 'account', 2000 - cash);
    if (passes) await expect(charge).resolves.toMatchObject({ status: 'approved' });
    else await expect(charge).rejects.toThrow('Credit limit exceeded');
    expect(await balance(phone, customer)).toBe(owes + 2000 - cash);
  });

  test('charging in parts cannot get round the limit', async () => {
    const invoice = await invoiceOn(9000);
    await pay(phone, invoice, 'account', 1000);
    await expect(pay(phone, invoice, 'account', 1000)).rejects.toThrow('Credit limit exceeded');
    await pay(phone, invoice, 'cash', 1000);
    expect(await read(listUnpaidInvoices, day.id)).toEqual([]);
    expect(await balance(phone, customer)).toBe(10000);
  });
});

test('a charge is not money: the invoice stays owed and can still be paid', async () => {
  const invoice = await sellFor(phone, customer, '20');
  expect(await read(listUnpaidInvoices, day.id)).toMatchObject([{ id: invoice.id, unpaidCents: 2000 }]);
  await pay(phone, invoice, 'account', 2000);
  expect(await read(listUnpaidInvoices, day.id)).toEqual([]);
  expect(await read(amountDueCents, invoice)).toBe(2000);
  expect(await totals()).toMatchObject({ collectedCents: 0, onAccount: { cents: 2000 } });
  await expect(pay(phone, invoice, 'account', 2000)).rejects.toThrow('nothing to charge');
  await pay(phone, invoice, 'check', 2000);
  expect(await balance(phone, customer)).toBe(0);
});

test('a return of 9.96 nets against an invoice of 119.70', async () => {
  const returned = await sellFor(phone, customer, '9.96', 'return');
  const invoice = await sellFor(phone, customer, '119.70');
  const cash = await pay(phone, invoice, 'cash', 10974, { tenderedCents: 12000, withCredit: true });
  expect(changeCents(cash)).toBe(1026);
  expect(await open()).toEqual([]);
  expect(await read(paymentsOfDocument, returned.id)).toMatchObject([{ method: 'credit', amountCents: 0 }]);
  expect((await totals()).collectedCents).toBe(10974);
});

test('a collection covers the oldest first, takes chosen shares, and keeps any excess as credit', async () => {
  customer = await addCustomer(phone, { openingBalanceCents: 1000 });
  await sellFor(phone, customer, '20');
  const newest = await sellFor(phone, customer, '30');
  await pay(phone, customer, 'check', 1500);
  expect(await open()).toEqual([
    ['invoice', 1500],
    ['invoice', 3000],
  ]);
  await pay(phone, customer, 'cash', 3000, { shares: { [newest.id]: 3000 } });
  expect(await open()).toEqual([['invoice', 1500]]);
  await pay(phone, customer, 'check', 2000);
  expect(await open()).toEqual([['payment', -500]]);
});

test('a check for more than the invoice in hand goes on to the oldest, and only the rest is credit', async () => {
  customer = await addCustomer(phone, { openingBalanceCents: 1000 });
  await sellFor(phone, customer, '20');
  await pay(phone, await sellFor(phone, customer, '30'), 'check', 4500);
  expect(await open()).toEqual([['invoice', 1500]]);
  await pay(phone, await sellFor(phone, customer, '5'), 'check', 2100);
  expect(await open()).toEqual([['payment', -100]]);
});

test('a refund is negative cash, made once and capped at the credit', async () => {
  await sellFor(phone, customer, '9.96', 'return');
  await expect(refundCredit(phone, requestFor(phone, customer, 'cash', 997))).rejects.toThrow('up to $9.96');
  const request = requestFor(phone, customer, 'cash', 996);
  await Promise.all([refundCredit(phone, request), refundCredit(phone, request)]);
  expect(await open()).toEqual([]);
  expect((await totals()).expectedCashCents).toBe(5000 - 996);
});

test('with no open day a payment is refused', async () => {
  await phone.database.write((tx) => tx.updateTable('routeDays').set({ status: 'settled' }).execute());
  await expect(pay(phone, customer, 'cash', 100)).rejects.toThrow('Start the day first');
});

describe('practice', () => {
  async function addSample(kind, record) {
    await phone.database.write((tx) => saveMaster(tx, kind, [record], true));
    return record;
  }

  test("a sample customer's payment never queues for upload", async () => {
    const payment = await pay(phone, await addSample('customers', aCustomer()), 'cash', 100);
    expect(payment.isSample).toBe(true);
    expect((await read(syncStatusOf, 'payments', payment.id)).state).toBe('practice');
  });

  test('real money and practice sales of one customer never meet', async () => {
    const item = await addSample('items', anItem({ taxable: false }));
    const practice = await sell(phone, { customerId: customer.id, lines: [{ itemId: item.id, qty: 1 }] });
    const real = await pay(phone, customer, 'cash', 400);
    expect(real).toMatchObject({ isSample: false, allocations: [] });
    await pay(phone, practice, 'cash', 1000, { withCredit: true });
    expect(await read(paymentsOfDocument, practice.id)).toMatchObject([{ method: 'cash', isSample: true }]);
    expect(await open()).toEqual([['payment', -400]]);
  });
});
