import { aCompany, rowsOf, syncEach } from '@tests/company';
import { pay } from '@tests/paying';
import { addCustomer, addItem, faultyFile, sellingPhone } from '@tests/phone';
import { collect, openDayId } from '@tests/routeDay';
import { fillDraft, sell } from '@tests/selling';
import { DRIVER } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { expect, test } from 'vitest';

import { startDraft } from '@/features/documents/data/drafts';
import { finalizeDraft } from '@/features/documents/data/finalize';
import { voidDocument } from '@/features/documents/data/undoDocument';
import { listUnpaidInvoices } from '@/features/payments/data/unpaidInvoices';
import { checksOfDay, dayReport, listDays } from '@/features/reports/data/dayReport';
import { startDay } from '@/features/route/data/openDay';

import { decideQuarantined } from '../../../../server/src/sync/quarantine';
import { looseEndsOf, settleDay } from './settleDay';

const COUNTS = { countedCashCents: 14800, countedChecksCents: 4000 };

/** Opening cash 50, cash payments 100 and a check for 40. */
async function workedDay(options = {}) {
  const phone = await sellingPhone(options);
  const [customer, item] = [await addCustomer(phone), await addItem(phone, { taxable: false })];
  const sale = { customerId: customer.id, lines: [{ itemId: item.id, qty: 14 }] };
  const invoice = await sell(phone, sale);
  await collect(phone, customer.id, 'cash', 10000);
  await collect(phone, customer.id, 'check', 4000, { checkNo: '1042' });
  const dayId = await openDayId(phone);
  const report = (id = dayId) => phone.database.read((db) => dayReport(db, id));
  const queued = () =>
    phone.database.read((db) =>
      db.selectFrom('outbox').select(['revision', 'state']).where('id', '=', dayId).executeTakeFirst(),
    );
  return { phone, sale, invoice, dayId, report, queued };
}

test('settling freezes the figures and queues the day, and settling again changes nothing', async () => {
  const { phone, dayId, report, queued } = await workedDay();
  await settleDay(phone, dayId, COUNTS);
  const { day } = await report();
  expect(day).toMatchObject({
    status: 'settled',
    settlement: { ...COUNTS, expectedCashCents: 15000, expectedChecksCents: 4000, varianceCents: -200 },
  });
  await settleDay(phone, dayId, { countedCashCents: 0, countedChecksCents: 0 });
  expect((await report()).day).toEqual(day);
  expect(await queued()).toEqual({ revision: 2, state: 'pending' });
});

test('a settled day refuses new documents and payments, and its draft carries over to the next', async () => {
  const { phone, sale, invoice, dayId, report } = await workedDay();
  const draftId = await fillDraft(phone, await startDraft(phone, 'invoice', sale.customerId), sale.lines);
  await settleDay(phone, dayId, COUNTS);
  const settled = await report();

  await expect(finalizeDraft(phone, draftId)).rejects.toThrow('Start the day first');
  await expect(collect(phone, sale.customerId, 'cash', 500)).rejects.toThrow('Start the day first');
  await expect(voidDocument(phone, invoice.id)).rejects.toThrow(/settled/);

  const nextId = await startDay(phone, { routeId: null, openingCashCents: 0 });
  expect(await finalizeDraft(phone, draftId)).toMatchObject({ routeDayId: nextId, number: 'R07-2' });
  await collect(phone, sale.customerId, 'cash', 500);
  expect(await report()).toEqual(settled);
  expect((await report(nextId)).totals).toMatchObject({ netSalesCents: 14000, expectedCashCents: 500 });
});

test('a failure at any step leaves the day open and unqueued', async () => {
  const { file, failAt } = faultyFile();
  const { phone, dayId, report, queued } = await workedDay({ file });
  let failures = 0;
  for (;;) {
    // A rollback empties the remembered look-ups, so that each of them is a step that can fail too.
    await phone.database.write(() => Promise.reject(new Error('rolled back'))).catch(() => undefined);
    failAt(failures + 1);
    const failed = await settleDay(phone, dayId, COUNTS).catch(() => true);
    failAt(Infinity);
    if (!failed) break;
    failures += 1;
    expect([(await report()).day.status, (await queued()).revision]).toEqual(['open', 1]);
  }
  expect(failures).toBeGreaterThan(5);
  expect((await report()).day.status).toBe('settled');
});

test('drafts, unpaid invoices and pending cards are listed first', async () => {
  const { phone, sale, dayId } = await workedDay();
  await fillDraft(phone, await startDraft(phone, 'order', sale.customerId), sale.lines);
  await collect(phone, sale.customerId, 'card', 700, { status: 'pending' });
  expect(await phone.database.read((db) => looseEndsOf(db, dayId))).toMatchObject({
    drafts: [{ type: 'order' }],
    unpaidInvoices: [{ number: 'R07-1', unpaidCents: 14000 }],
    pendingCards: [{ amountCents: 700 }],
  });
});

test('an invoice is unpaid by the part that is neither paid nor charged, as the customer screen says', async () => {
  const { phone, sale, invoice, dayId } = await workedDay();
  const paying = ({ id, number }, cents) => ({
    documentId: id,
    allocations: [{ id, kind: 'invoice', number, date: null, dueDate: null, cents }],
  });
  await collect(phone, sale.customerId, 'cash', 3000, paying(invoice, 3000));
  await collect(phone, sale.customerId, 'account', 5000, { documentId: invoice.id });
  await collect(phone, sale.customerId, 'account', 900, { documentId: invoice.id, status: 'voided' });
  await collect(phone, sale.customerId, 'cash', 14000, paying(await sell(phone, sale), 14000));
  const { unpaidInvoices } = await phone.database.read((db) => looseEndsOf(db, dayId));
  expect(unpaidInvoices).toMatchObject([{ number: 'R07-1', unpaidCents: 6000 }]);
  const ofCustomer = (id) => phone.database.read((db) => listUnpaidInvoices(db, dayId, id));
  expect([await ofCustomer(sale.customerId), await ofCustomer(phone.newId())]).toEqual([unpaidInvoices, []]);
});

test('reports follow the route day past midnight, and list only the checks that count', async () => {
  let now = new Date(2026, 2, 5, 19, 0);
  const { phone, sale, dayId, report } = await workedDay({ now: () => now });
  now = new Date(2026, 2, 6, 0, 30);
  await sell(phone, sale);
  await collect(phone, sale.customerId, 'check', 900, { checkNo: '7', status: 'voided' });
  expect(await phone.database.read(listDays)).toMatchObject([{ localDate: '2026-03-05' }]);
  expect((await report()).totals.sales.invoice).toEqual({ count: 2, cents: 28000 });
  expect(await phone.database.read((db) => checksOfDay(db, dayId))).toMatchObject([
    { checkNo: '1042', customerName: 'Corner Market', amountCents: 4000 },
  ]);
});

test("another phone's sales and money are no part of the day, though they pay down its invoices", async () => {
  const { server, customer, phone, sellOn } = await aCompany();
  const other = await syncedPhone(server, DRIVER);
  const invoice = await sellOn(phone);
  await syncEach(phone, other);
  await pay(other, invoice, 'check', 400, { checkNo: '7' });
  await sellOn(other);
  await collect(other, customer.id, 'card', 700, { status: 'pending' });
  await syncEach(other, phone);
  expect(await rowsOf(phone, 'payments', 'id')).toHaveLength(2);

  const dayId = await openDayId(phone);
  const read = (query) => phone.database.read(query);
  expect(await read(listDays)).toMatchObject([{ id: dayId }]);
  expect((await read((db) => dayReport(db, dayId))).totals).toMatchObject({
    netSalesCents: 1080,
    collectedCents: 0,
    expectedCashCents: 5000,
    expectedChecksCents: 0,
  });
  expect(await read((db) => checksOfDay(db, dayId))).toEqual([]);
  expect(await read((db) => looseEndsOf(db, dayId))).toMatchObject({
    unpaidInvoices: [{ id: invoice.id, unpaidCents: 680 }],
    pendingCards: [],
  });
});

test('a sale and a check that the office dismissed count once when they are entered again', async () => {
  const { server, customer, phone, sellOn } = await aCompany();
  const enter = async () => [await sellOn(phone), await collect(phone, customer.id, 'check', 400, { checkNo: '7' })];
  const damaged = await enter();
  for (const table of ['documents', 'payments']) {
    await phone.database.write((tx) => tx.updateTable(table).set({ localDate: 'damaged' }).execute());
  }
  await syncEach(phone);
  for (const { id } of damaged) await server.store.write((change) => decideQuarantined(change, id, 'dismissed'));
  await syncEach(phone);
  const [invoice, check] = await enter();

  const dayId = await openDayId(phone);
  const { totals } = await phone.database.read((db) => dayReport(db, dayId));
  expect(totals).toMatchObject({ netSalesCents: 1080, expectedChecksCents: 400 });
  expect(await phone.database.read((db) => checksOfDay(db, dayId))).toMatchObject([{ id: check.id }]);
  expect(await phone.database.read((db) => listUnpaidInvoices(db, dayId))).toMatchObject([{ id: invoice.id }]);
});
