import { settlementOf } from '@route-sales/core';
import { aCompany, syncEach } from '@tests/company';
import { markSynced, pay as payInvoice } from '@tests/paying';
import { addCustomer, addItem, addMaster, sellingPhone } from '@tests/phone';
import { anInvoice } from '@tests/printing/samples';
import { sell, takeBack } from '@tests/selling';
import { DRIVER } from '@tests/server';
import { syncedPhone } from '@tests/syncedPhone';
import { expect, test } from 'vitest';

import { closeOrder, voidDocument } from '@/features/documents/data/undoDocument';
import { refundCredit, takePayment } from '@/features/payments/data/takePayment';
import { undoPayment } from '@/features/payments/data/undoPayment';
import { reviseActivity, saveActivity } from '@/features/records/data/activityRecords';
import { requireOpenDay } from '@/features/route/data/openDay';
import { runSync } from '@/features/sync/data/runSync';

import { rememberEmail } from './customerEmail';
import { getHandover, markHandedOver } from './handover';

const worded = (figures) => figures.map(({ label, value }) => `${label} ${value}`);

/** An invoice of 3 × 11.00 with 8% tax: 35.64. */
async function aSale(customerFields = {}) {
  const phone = await sellingPhone({ now: () => new Date(2027, 0, 6, 19) });
  const customer = await addCustomer(phone, { terms: 'net15', termsDays: 15, ...customerFields });
  const item = await addItem(phone, { code: 'COLA', basePrice: '11' });
  const sale = { customerId: customer.id, lines: [{ itemId: item.id, qty: 3 }] };
  const invoice = await sell(phone, sale);
  const handover = (id = invoice.id, kind = 'document') => phone.database.read((db) => getHandover(db, { kind, id }));
  return {
    ...{ phone, customer, item, sale, invoice, handover },
    figures: async (...args) => (await handover(...args)).printout.figureGroups.map(worded),
    pay: (tender) =>
      takePayment(phone, { id: phone.newId(), customerId: customer.id, documentId: invoice.id, ...tender }),
  };
}

test('an unpaid invoice prints as due, with its terms', async () => {
  const { handover, figures } = await aSale();
  const { printout } = await handover();
  expect(printout).toMatchObject({ title: 'Invoice R07-1', companyName: 'Test Distributing', marks: [] });
  expect(worded(printout.facts)).toEqual(['Date Jan 6, 2027', 'Terms Net 15', 'Due date Jan 21, 2027']);
  expect(await figures()).toEqual([['Subtotal $33.00', 'Tax (8%) $2.64', 'Total $35.64'], ['Amount due $35.64']]);
});

test('a return, cash with change and a charge add up on the paper', async () => {
  const { phone, invoice, handover, figures, pay } = await aSale();
  const { itemId } = invoice.lines[0];
  const credit = await sell(phone, {
    type: 'return',
    customerId: invoice.customerId,
    lines: [{ itemId, qty: 1, returnReason: 'stale' }],
  });
  await pay({ method: 'cash', amountCents: 1500, tenderedCents: 2000, withCredit: true });
  await pay({ method: 'account', amountCents: 876 });
  expect((await figures()).slice(1)).toEqual([
    ['Credit from Return R07-R1 $11.88', 'Cash $15.00', 'Amount due $8.76', 'Charged on account $8.76'],
    ['Cash tendered $20.00', 'Change $5.00'],
  ]);
  expect((await handover()).changeDueCents).toBe(500);
  expect((await handover(credit.id)).printout.lines).toMatchObject([
    { qty: '1', name: `${invoice.lines[0].itemName} (Stale)` },
  ]);
  expect(await figures(credit.id)).toEqual([
    ['Subtotal $11.00', 'Tax (8%) $0.88', 'Total credit $11.88'],
    ['Applied to Invoice R07-1 $11.88'],
  ]);
});

test('a check for more than the invoice prints whole, with the credit that it leaves', async () => {
  const { figures, pay } = await aSale();
  await pay({ method: 'check', checkNo: '1042', amountCents: 5000 });
  expect((await figures())[1]).toEqual(['Check 1042 $50.00', 'Amount due $0.00', 'Account credit $14.36']);
});

test('the part of a payment that went to older debts is not called credit', async () => {
  const { figures, pay } = await aSale({ openingBalanceCents: 1000 });
  await pay({ method: 'check', checkNo: '1042', amountCents: 5000 });
  expect((await figures())[1].slice(2)).toEqual(['Paid on earlier balance $10.00', 'Account credit $4.36']);
});

test('cash that was reversed and taken again gives its change once, and its first receipt says so', async () => {
  const { phone, handover, figures, pay } = await aSale();
  const first = await pay({ method: 'cash', amountCents: 3564, tenderedCents: 4000 });
  await markSynced(phone, first.id);
  await undoPayment(phone, first.id);
  await pay({ method: 'cash', amountCents: 3564, tenderedCents: 5000 });
  expect((await figures()).slice(1)).toEqual([
    ['Cash $35.64', 'Cash reversal −$35.64', 'Cash $35.64', 'Amount due $0.00'],
    ['Cash tendered $50.00', 'Change $14.36'],
  ]);
  expect((await handover()).changeDueCents).toBe(1436);
  expect(await handover(first.id, 'payment')).toMatchObject({ changeDueCents: 0, printout: { marks: ['REVERSED'] } });
});

test('an invoice that two phones collected still adds up', async () => {
  const { server, phone, sellOn } = await aCompany();
  const other = await syncedPhone(server, DRIVER);
  const invoice = await sellOn(phone);
  await syncEach(phone, other);
  for (const collector of [phone, other]) await payInvoice(collector, invoice, 'cash', 1080);
  await syncEach(other, phone);
  const { printout } = await phone.database.read((db) => getHandover(db, { kind: 'document', id: invoice.id }));
  expect(worded(printout.figureGroups[1])).toEqual([
    'Cash $10.80',
    'Cash $10.80',
    'Adjustments −$10.80',
    'Amount due $0.00',
  ]);
});

test('a return names its invoice and the cash paid back', async () => {
  const { phone, customer, invoice, handover, figures, pay } = await aSale();
  await pay({ method: 'cash', amountCents: 3564 });
  const credit = await takeBack(phone, invoice.id, [
    { itemId: invoice.lines[0].itemId, qty: 1, returnReason: 'damaged' },
  ]);
  await refundCredit(phone, { id: phone.newId(), customerId: customer.id, documentId: credit.id, amountCents: 1188 });
  expect(worded((await handover(credit.id)).printout.facts)).toEqual(['Date Jan 6, 2027', 'Invoice R07-1']);
  expect((await figures(credit.id))[1]).toEqual(['Cash refund $11.88']);
});

test('a reprint says COPY and is otherwise the same, whatever has been renamed or repriced since', async () => {
  const { phone, customer, item, invoice, handover } = await aSale();
  const original = (await handover()).printout;
  await markHandedOver(phone, invoice.id);
  await markHandedOver(phone, invoice.id);
  await addMaster(phone, 'items', { ...item, name: 'New Cola', basePrice: '99' });
  await addMaster(phone, 'customers', { ...customer, name: 'New Owner', terms: 'cod' });
  expect((await handover()).printout).toEqual({ ...original, marks: ['COPY'] });
});

test('a void and an order ask for no money, and a closed order says so', async () => {
  const { phone, sale, invoice, handover, figures, pay } = await aSale();
  await pay({ method: 'cash', amountCents: 3564, tenderedCents: 4000 });
  await voidDocument(phone, invoice.id, false);
  expect(await handover()).toMatchObject({ changeDueCents: 0, printout: { marks: ['VOID'] } });
  const order = await sell(phone, { ...sale, type: 'order' });
  await closeOrder(phone, order.id, 'Store closed');
  expect((await handover(order.id)).printout).toMatchObject({ title: 'Order R07-1', marks: ['CLOSED'] });
  expect([(await figures()).length, (await figures(order.id)).length]).toEqual([1, 1]);
});

test('an invoice that the office dismissed prints as void, and not as paid', async () => {
  const { phone, invoice, handover, figures } = await aSale();
  await phone.database.write((tx) =>
    tx.updateTable('outbox').set({ state: 'synced', error: 'Dismissed' }).where('id', '=', invoice.id).execute(),
  );
  expect([(await handover()).printout.marks, (await figures()).length]).toEqual([['VOID'], 1]);
});

test('a payment stands when the office dismisses its reversal, and can be reversed again', async () => {
  const { phone, invoice } = await aSale();
  const check = await payInvoice(phone, invoice, 'check', 500);
  const marks = async () =>
    (await phone.database.read((db) => getHandover(db, { kind: 'payment', id: check.id }))).printout.marks;
  await markSynced(phone, check.id);
  await undoPayment(phone, check.id);
  expect(await marks()).toEqual(['REVERSED']);
  await phone.database.write((tx) =>
    tx.updateTable('outbox').set({ state: 'synced', error: 'Dismissed' }).where('state', '=', 'pending').execute(),
  );
  expect(await marks()).toEqual([]);
  await undoPayment(phone, check.id);
  expect(await marks()).toEqual(['REVERSED']);
});

test('a practice invoice says so', async () => {
  const { phone, invoice, handover } = await aSale();
  const practice = anInvoice(1, { number: 'R07-2', customerId: invoice.customerId, routeDayId: invoice.routeDayId });
  await phone.database.write((tx) => saveActivity(tx, 'documents', { ...practice, isSample: true }));
  expect((await handover(practice.id)).printout.marks).toEqual(['PRACTICE ONLY']);
});

test('what the office was paid is shown, so that the paper adds up', async () => {
  const { phone, customer, invoice, figures } = await aSale();
  const open = { id: invoice.id, kind: 'invoice', number: 'R07-1', date: '2027-01-06', dueDate: null, cents: 564 };
  await phone.database.write(async (tx) => {
    await tx.deleteFrom('ledger').execute();
    const account = { customerId: customer.id, balanceCents: 564, entries: JSON.stringify([open]) };
    await tx.insertInto('accounts').values(account).execute();
  });
  expect((await figures())[1]).toEqual(['Other payments $30.00', 'Amount due $5.64']);
});

test("another phone's sale, receipt and order reprint the same, as copies", async () => {
  const { server, phone, sellOn } = await aCompany();
  const [invoice, order] = [await sellOn(phone), await sellOn(phone, 'order')];
  const payment = await payInvoice(phone, invoice, 'cash', 500, { tenderedCents: 2000 });
  await runSync(phone);
  const other = await syncedPhone(server, DRIVER);
  await closeOrder(other, order.id, 'Store closed');
  const handoverOn = ({ database }, kind, id) => database.read((db) => getHandover(db, { kind, id }));
  for (const [kind, { id }] of [
    ['document', invoice],
    ['payment', payment],
  ]) {
    const original = await handoverOn(phone, kind, id);
    expect(original).toMatchObject({ changeDueCents: 1500, printout: { marks: [] } });
    expect(await handoverOn(other, kind, id)).toEqual({
      ...original,
      changeDueCents: 0,
      printout: { ...original.printout, marks: ['COPY'] },
    });
  }
  expect((await handoverOn(other, 'document', order.id)).printout.marks).toEqual(['CLOSED', 'COPY']);
});

test('a receipt lists what the payment covered and what is left as credit', async () => {
  const { figures, pay } = await aSale({ openingBalanceCents: 1000 });
  const payment = await pay({ documentId: null, method: 'check', checkNo: '1042', amountCents: 5000 });
  expect(await figures(payment.id, 'payment')).toEqual([
    ['Opening balance $10.00', 'Invoice R07-1 $35.64', 'Account credit $4.36', 'Check 1042 $50.00'],
    ['Current balance −$4.36'],
  ]);
});

test('a charge on account is not called a receipt', async () => {
  const { handover, pay } = await aSale();
  const titleOf = async (tender) => (await handover((await pay(tender)).id, 'payment')).printout.title;
  expect(await titleOf({ method: 'cash', amountCents: 1000 })).toBe('Payment receipt');
  expect(await titleOf({ method: 'account', amountCents: 2564 })).toBe('Charge slip');
});

test('the settlement slip has the counts and each variance', async () => {
  const { phone, handover, figures, pay } = await aSale();
  await pay({ method: 'cash', amountCents: 3564 });
  const day = await phone.database.read(requireOpenDay);
  expect((await handover(day.id, 'settlement')).printout.marks).toEqual(['NOT SETTLED']);
  const counts = { countedCashCents: 8364, countedChecksCents: 0 };
  const settlement = settlementOf({ expectedCashCents: 8564, expectedChecksCents: 0 }, counts, phone.now());
  await phone.database.write((tx) => reviseActivity(tx, 'routeDays', day, { status: 'settled', settlement }));
  expect(await figures(day.id, 'settlement')).toEqual([
    ['Invoices (1) $35.64', 'Returns (0) $0.00', 'Net sales $35.64'],
    ['Orders (0) $0.00', 'On account (0) $0.00', 'Voided documents 0'],
    ['Cash (1) $35.64', 'Checks (0) $0.00', 'Cards (0) $0.00', 'Collected $35.64'],
    ['Opening cash $50.00', 'Expected cash $85.64', 'Counted cash $83.64', 'Cash variance −$2.00'],
    ['Expected checks $0.00', 'Counted checks $0.00', 'Check variance $0.00'],
    ['Variance $2.00 short'],
  ]);
});

test.each([
  [null, 'new@example.com'],
  ['80000001-1', 'old@'],
])('with the accounting link %j, a corrected address leaves %s on file', async (externalRef, onFile) => {
  const { phone, customer, handover } = await aSale({ email: 'old@', externalRef });
  await rememberEmail(phone, customer.id, 'new@example.com');
  expect((await handover()).email).toBe(onFile);
});
