import { balance, pay, requestFor, sellFor, storedPayments } from '@tests/paying';
import { aCustomer, addCustomer, sellingPhone } from '@tests/phone';
import { beforeEach, expect, test, vi } from 'vitest';

import { voidDocument } from '@/features/documents/data/undoDocument';
import { updateDevice } from '@/features/records/data/device';
import { saveMaster } from '@/features/records/data/masterRecords';
import { setPreferences } from '@/features/settings/data/preferences';
import { practiceReader } from '@/services/cardReader/practiceReader';
import { terminalReader } from '@/services/cardReader/terminalReader';

import { chargeCard, checkCard, setCardReader } from './cards';
import { listPendingCards } from './pendingCards';
import { getPosition } from './position';

const APPROVED = { status: 'approved', reference: 'A1B2C3' } as const;
const answering = (outcome) => terminalReader(async () => outcome);

let phone, customer, invoice, request;
beforeEach(async () => {
  phone = await sellingPhone();
  await phone.database.write((tx) => updateDevice(tx, { premium: true, cardReader: 'terminal' }));
  customer = await addCustomer(phone);
  invoice = await sellFor(phone, customer, '20');
  request = requestFor(phone, invoice, 'card', 2000);
});

test('an approval pays the invoice, and the payment was pending on disk before the reader was called', async () => {
  const askDriver = vi.fn(async () => {
    expect(await storedPayments(phone)).toMatchObject([{ status: 'pending' }]);
    expect(await balance(phone, customer)).toBe(2000);
    return APPROVED;
  });
  const reader = terminalReader(askDriver);
  await Promise.all([chargeCard(phone, reader, request), chargeCard(phone, reader, request)]);
  expect(askDriver).toHaveBeenCalledOnce();
  expect(await storedPayments(phone)).toMatchObject([{ status: 'approved', cardRef: 'A1B2C3', revision: 2 }]);
  expect(await balance(phone, customer)).toBe(0);
});

test('a decline leaves the invoice unpaid and open to another way of paying', async () => {
  const declined = await chargeCard(phone, answering({ status: 'declined', reference: null }), request);
  expect(declined.status).toBe('declined');
  expect(await balance(phone, customer)).toBe(2000);
  await pay(phone, invoice, 'cash', 2000);
  expect(await balance(phone, customer)).toBe(0);
});

test.each([
  ['times out', { ...terminalReader(() => new Promise(() => {})), timeoutMs: 5 }],
  ['fails', terminalReader(() => Promise.reject(new Error('link lost')))],
])('a reader that %s leaves the payment pending, which blocks a second until it is checked', async (_, reader) => {
  expect((await chargeCard(phone, reader, request)).status).toBe('pending');
  expect(await phone.database.read(listPendingCards)).toMatchObject([
    { id: request.id, customerName: 'Corner Market' },
  ]);
  await expect(chargeCard(phone, answering(APPROVED), { ...request, id: phone.newId() })).rejects.toThrow('pending');
  await expect(pay(phone, customer, 'cash', 2000)).rejects.toThrow('pending');
  await expect(voidDocument(phone, invoice.id)).rejects.toThrow('pending');

  await checkCard(phone, answering(APPROVED), request.id);
  await checkCard(phone, answering({ status: 'declined', reference: null }), request.id);
  expect(await storedPayments(phone)).toMatchObject([{ status: 'approved' }]);
  expect(await balance(phone, customer)).toBe(0);
});

test('the practice reader can neither charge nor resolve a real sale', async () => {
  await expect(chargeCard(phone, practiceReader, request)).rejects.toThrow('cannot take a real payment');
  expect(await storedPayments(phone)).toEqual([]);
  await chargeCard(phone, answering({ status: 'pending', reference: null }), request);
  await expect(checkCard(phone, practiceReader, request.id)).rejects.toThrow('cannot take a real payment');
});

test.each([
  [2000, 'approved'],
  [2051, 'declined'],
  [2052, 'pending'],
])('the practice reader answers %i with %s', async (cents, status) => {
  const sample = aCustomer({ openingBalanceCents: cents });
  await phone.database.write((tx) => saveMaster(tx, 'customers', [sample], true));
  await setCardReader(phone, 'practice');
  const payment = await chargeCard(
    phone,
    { ...practiceReader, timeoutMs: 5 },
    requestFor(phone, sample, 'card', cents),
  );
  expect(payment).toMatchObject({ status, isSample: true });
});

test.each([
  { premium: true, cardReader: 'terminal', hideCard: false, offered: true },
  { premium: false, cardReader: 'terminal', hideCard: false, offered: false },
  { premium: true, cardReader: null, hideCard: false, offered: false },
  { premium: true, cardReader: 'practice', hideCard: false, offered: false },
  { premium: true, cardReader: 'terminal', hideCard: true, offered: false },
])('card on a real sale: %o', async ({ hideCard, offered, ...device }) => {
  await phone.database.write((tx) => updateDevice(tx, device));
  await setPreferences(phone, { hideCard });
  expect((await phone.database.read((db) => getPosition(db, request))).takesCards).toBe(offered);
});
