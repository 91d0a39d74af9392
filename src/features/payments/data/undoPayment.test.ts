import { balance, markSynced, pay, requestFor, sellFor, storedPayments } from '@tests/paying';
import { addCustomer, faultyFile, sellingPhone } from '@tests/phone';
import { beforeEach, describe, expect, test } from 'vitest';

import { documentView } from '@/features/documents/data/documentView';
import { voidDocument } from '@/features/documents/data/undoDocument';
import { accountOf } from '@/features/records/data/accounts';
import { startDay } from '@/features/route/data/openDay';

import { refundCredit, takePayment } from './takePayment';
import { undoPayment } from './undoPayment';

let phone, customer, invoice, failAt;
beforeEach(async () => {
  const faulty = faultyFile();
  failAt = faulty.failAt;
  phone = await sellingPhone({ file: faulty.file });
  customer = await addCustomer(phone);
  invoice = await sellFor(phone, customer, '15');
});

const open = async () =>
  (await phone.database.read((db) => accountOf(db, customer.id))).map(({ number, cents }) => [number, cents]);
const summary = async () => (await storedPayments(phone)).map((p) => `${p.method} ${p.amountCents} ${p.status}`);

test('an unsynced payment of the open day is voided, once', async () => {
  const { id } = await pay(phone, invoice, 'cash', 1500);
  await Promise.all([undoPayment(phone, id), undoPayment(phone, id)]);
  expect(await storedPayments(phone)).toMatchObject([{ status: 'voided', revision: 2 }]);
  expect(await open()).toEqual([['R07-1', 1500]]);
});

test('a synced payment is undone by one linked reversal in the same method', async () => {
  const { id } = await pay(phone, invoice, 'check', 2000);
  await markSynced(phone, id);
  await Promise.all([undoPayment(phone, id), undoPayment(phone, id)]);
  expect(await storedPayments(phone)).toMatchObject([
    { status: 'approved', revision: 1 },
    { method: 'check', checkNo: '1042', amountCents: -2000, reversesPaymentId: id },
  ]);
  expect(await open()).toEqual([['R07-1', 1500]]);
});

test("a settled day's payment is reversed on the open day", async () => {
  const payment = await pay(phone, invoice, 'cash', 1500);
  await phone.database.write((tx) => tx.updateTable('routeDays').set({ status: 'settled' }).execute());
  const routeDayId = await startDay(phone, { routeId: null, openingCashCents: 0 });
  await undoPayment(phone, payment.id);
  expect((await storedPayments(phone))[1]).toMatchObject({ routeDayId, amountCents: -1500 });
});

test("another device's payment is left alone", async () => {
  const { id } = await pay(phone, invoice, 'cash', 1500);
  await phone.database.write((tx) => tx.deleteFrom('outbox').where('id', '=', id).execute());
  await expect(undoPayment(phone, id)).rejects.toThrow('cannot be undone on this device');
});

describe('voiding a paid invoice', () => {
  test('voids the payment when the money went back', async () => {
    await pay(phone, invoice, 'cash', 1500);
    await voidDocument(phone, invoice.id, true);
    expect(await summary()).toEqual(['cash 1500 voided']);
    expect(await open()).toEqual([]);
  });

  test('leaves credit for the next invoice when it did not', async () => {
    await pay(phone, invoice, 'cash', 1500);
    await voidDocument(phone, invoice.id, false);
    expect(await balance(phone, customer)).toBe(-1500);
    await pay(phone, await sellFor(phone, customer, '15'), 'credit', 0);
    expect(await open()).toEqual([]);
  });

  test('refunds only its share of a check that paid two', async () => {
    await sellFor(phone, customer, '20');
    await pay(phone, customer, 'check', 3500);
    const view = await phone.database.read((db) => documentView(db, invoice.id));
    expect(view).toMatchObject({ moneyCents: 1500, toCashCents: 1500, toCardCents: 0 });
    await voidDocument(phone, invoice.id, true);
    expect(await summary()).toEqual(['check 3500 approved', 'cash -1500 approved']);
    expect(await open()).toEqual([]);
  });

  test('hands back its own 15.00 of 20.00 that was kept, and leaves the rest as credit', async () => {
    await pay(phone, invoice, 'cash', 2000);
    await voidDocument(phone, invoice.id, true);
    expect(await summary()).toEqual(['cash 2000 approved', 'cash -1500 approved']);
    expect(await balance(phone, customer)).toBe(-500);
  });

  test('drops its charge and reopens a return netted against it', async () => {
    await sellFor(phone, customer, '5', 'return');
    await pay(phone, invoice, 'account', 1000, { withCredit: true });
    await voidDocument(phone, invoice.id);
    expect(await summary()).toEqual(['credit 0 voided', 'account 1000 voided']);
    expect(await open()).toEqual([['R07-R1', -500]]);
  });
});

test('voiding a netted return makes that part of the invoice due again', async () => {
  const returned = await sellFor(phone, customer, '5', 'return');
  await pay(phone, invoice, 'cash', 1000, { withCredit: true });
  await voidDocument(phone, returned.id);
  expect(await open()).toEqual([['R07-1', 500]]);
});

describe('failing each database call in turn leaves all or nothing', () => {
  const snapshot = () =>
    phone.database.read(async (db) => [
      await db.selectFrom('payments').selectAll().execute(),
      await db.selectFrom('ledger').selectAll().execute(),
      await db.selectFrom('outbox').selectAll().execute(),
    ]);

  async function failEachCall(command) {
    const before = await snapshot();
    for (let call = 1; ; call++) {
      failAt(call);
      const error = await command().then(
        () => null,
        (failure) => failure,
      );
      failAt(Infinity);
      if (!error) return expect(call).toBeGreaterThan(5);
      expect(error.message).toBe('disk I/O error');
      expect(await snapshot()).toEqual(before);
    }
  }

  test('paying, with a return netted', async () => {
    await sellFor(phone, customer, '5', 'return');
    const request = requestFor(phone, invoice, 'cash', 1000, { withCredit: true });
    await failEachCall(() => takePayment(phone, request));
    expect(await summary()).toEqual(['credit 0 approved', 'cash 1000 approved']);
  });

  test('refunding', async () => {
    const request = requestFor(phone, await sellFor(phone, customer, '5', 'return'), 'cash', 500);
    await failEachCall(() => refundCredit(phone, request));
    expect(await summary()).toEqual(['cash -500 approved']);
  });

  test.each([
    ['voiding', false, ['cash 1500 voided']],
    ['reversing', true, ['cash 1500 approved', 'cash -1500 approved']],
  ])('%s a payment', async (_, synced, expected) => {
    const { id } = await pay(phone, invoice, 'cash', 1500);
    if (synced) await markSynced(phone, id);
    await failEachCall(() => undoPayment(phone, id));
    expect(await summary()).toEqual(expected);
  });
});
