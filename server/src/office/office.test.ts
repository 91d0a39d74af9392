import {
  ACTIVITY_KINDS,
  OFFICE_PAGE_ROWS,
  documentSchema,
  officeDaySchema,
  officeDaysSchema,
  officeDevicesSchema,
  officeDocumentsSchema,
  officeReviewSchema,
} from '@route-sales/core';
import { upsertRows } from '@route-sales/sql';
import { addCustomer, addItem, sellingPhone } from '@tests/phone';
import { collect, openDayId } from '@tests/routeDay';
import { sell } from '@tests/selling';
import { ADMIN, DRIVER, PASSWORD, startServer } from '@tests/server';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { voidDocument } from '@/features/documents/data/undoDocument';
import { accountOf } from '@/features/records/data/accounts';
import { settleDay } from '@/features/settlement/data/settleDay';

import { storeAccounts } from '../records/accounts';
import { raiseFlags } from '../records/flags';

const NORTH = { id: randomUUID(), name: 'North', active: true };
const DEVICE_ID = randomUUID();
const AT = '2027-01-05T18:00:00.000Z';

let server, dayId, overridden;
const tokens = {};

async function get(url, email = ADMIN) {
  const login = () => server.app.inject({ method: 'POST', url: '/auth/login', body: { email, password: PASSWORD } });
  tokens[email] ??= (await login()).json().token;
  return server.app.inject({ url, headers: { authorization: `Bearer ${tokens[email]}` } });
}

const read = async (url, schema) => schema.parse((await get(url)).json());

/** Puts a phone's day into the server's tables, after a page of older days on no route. */
async function storeWorkOf(phone, customer) {
  await server.save('routes', [NORTH]);
  await server.save('customers', [customer]);
  await server.store.write(async (change) => {
    const uploaded = () => ({ stamp: change.nextStamp(), deviceId: DEVICE_ID, receivedAt: AT, beforeJoin: false });
    for (const kind of ACTIVITY_KINDS) {
      const stored = await phone.database.read((db) => db.selectFrom(kind).selectAll().execute());
      const placed = kind === 'routeDays' ? { routeId: NORTH.id } : { historyRouteId: NORTH.id };
      const rows = stored.map(({ isSample, ...row }) => ({ ...row, ...placed, userId: server.driver.id }));
      for (let n = 0; kind === 'routeDays' && n < OFFICE_PAGE_ROWS; n++) {
        rows.push({ ...rows[0], id: randomUUID(), routeId: null, localDate: '2020-01-01' });
      }
      await upsertRows(
        change.db,
        kind,
        ['id'],
        rows.map((row) => ({ ...row, ...uploaded() })),
      );
    }
    await storeAccounts(
      change,
      new Map([[customer.id, await phone.database.read((db) => accountOf(db, customer.id))]]),
    );
    await raiseFlags(change, [
      { kind: 'documents', recordId: overridden.id, code: 'limit', message: 'Over the limit' },
    ]);
    const device = { id: DEVICE_ID, installationId: 'secret', prefix: 'R07', registeredAt: AT, lastSyncAt: AT };
    await upsertRows(change.db, 'devices', ['id'], [{ ...device, userId: server.driver.id }]);
    const sent = JSON.stringify({
      record: { method: 'cash', amountCents: 500, checkNo: null, reversesPaymentId: null },
    });
    const rejected = { kind: 'payments', revision: 1, deviceId: DEVICE_ID, sent, receivedAt: AT };
    const quarantine = ['held', 'dismissed'].map((state) => ({ ...rejected, id: randomUUID(), reason: state, state }));
    await upsertRows(change.db, 'quarantine', ['id', 'deviceId'], quarantine);
  });
}

beforeAll(async () => {
  server = await startServer();
  let minute = 0;
  const phone = await sellingPhone({ now: () => new Date(Date.now() + 60_000 * minute++) });
  const [customer, { id: itemId }] = [await addCustomer(phone), await addItem(phone, { taxable: false })];
  const customerId = customer.id;
  overridden = await sell(phone, { customerId, lines: [{ itemId, qty: 2, overridePrice: '9' }] });
  await collect(phone, customerId, 'account', 1000, { documentId: overridden.id });
  await voidDocument(phone, (await sell(phone, { customerId, lines: [{ itemId, qty: 1 }] })).id);
  await collect(phone, customerId, 'cash', 10000);
  await collect(phone, customerId, 'cash', 2500, { status: 'voided' });
  await collect(phone, customerId, 'credit', 0, { status: 'voided' });
  dayId = await openDayId(phone);
  await settleDay(phone, dayId, { countedCashCents: 14800, countedChecksCents: 0 });
  await storeWorkOf(phone, customer);
});
afterAll(() => server.stop());

test('days come newest first, a page at a time or by route, with their figures', async () => {
  const first = await read('/office/days', officeDaysSchema);
  expect(first.rows[0]).toMatchObject({
    routeName: 'North',
    driver: DRIVER,
    totals: { netSalesCents: 1800, collectedCents: 10000, voidedCount: 1, onAccount: { cents: 1000 } },
    settlement: { varianceCents: -200 },
  });
  expect(first.rows[1].totals.netSalesCents).toBe(0);
  expect([first.rows.length, first.more]).toEqual([OFFICE_PAGE_ROWS, true]);
  const second = await read('/office/days?page=1', officeDaysSchema);
  expect([second.rows.length, second.more]).toEqual([1, false]);
  expect((await read(`/office/days?routeId=${NORTH.id}`, officeDaysSchema)).rows).toEqual([first.rows[0]]);
  expect(await read(`/office/days/${dayId}`, officeDaySchema)).toEqual(first.rows[0]);
});

test('a day opens to its documents, which show overrides and what is neither paid nor charged', async () => {
  expect((await read(`/office/days/${dayId}/documents`, officeDocumentsSchema)).rows).toMatchObject([
    { number: 'R07-1', overridden: true, unpaidCents: 800 },
    { number: 'R07-2', overridden: false, unpaidCents: 0, status: 'voided' },
  ]);
  expect((await read(`/office/documents/${overridden.id}`, documentSchema.strict())).lines).toEqual(overridden.lines);
});

test.each([
  ['overrides', 'Invoice R07-1 · Corner Market', 'Cola at $9.00, usually $10.00'],
  ['flagged', 'Invoice R07-1 · Corner Market', 'Over the limit'],
  ['quarantined', 'Cash · $5.00 from device R07', expect.stringMatching(/^held\n.*quarantine accept.* [\da-f-]{36}$/)],
])('the %s list names its record', async (list, title, detail) => {
  expect((await read(`/office/review/${list}`, officeReviewSchema)).rows).toMatchObject([{ title, detail }]);
});

test('the voids list has payments as well as documents', async () => {
  expect((await read('/office/review/voids', officeReviewSchema)).rows).toMatchObject([
    { title: 'Cash, $25.00 · Corner Market', detail: 'Voided, was $25.00', documentId: null },
    { title: 'Invoice R07-2 · Corner Market', detail: 'Voided, was $10.00', documentId: expect.any(String) },
  ]);
});

test('devices show their last sync, and never their installation id', async () => {
  const devices = (await get('/office/devices')).json();
  expect(devices).toEqual(officeDevicesSchema.parse(devices));
  expect(devices.rows).toEqual([{ prefix: 'R07', user: DRIVER, lastSyncAt: AT, active: true }]);
});

test('drivers and strangers are refused every list', async () => {
  const paths = ['days', `days/${dayId}`, `days/${dayId}/documents`, `documents/${overridden.id}`];
  for (const path of [...paths, 'review/voids', 'devices']) {
    expect((await get(`/office/${path}`, DRIVER)).statusCode).toBe(403);
    expect((await server.app.inject(`/office/${path}`)).statusCode).toBe(401);
  }
});

test('a bad page or an unknown record is refused', async () => {
  expect((await get('/office/days?page=-1')).statusCode).toBe(400);
  expect((await get(`/office/days/${randomUUID()}`)).statusCode).toBe(404);
  expect((await get(`/office/documents/${randomUUID()}`)).statusCode).toBe(404);
});
