import { aCustomer } from '@tests/phone';
import { startServer } from '@tests/server';
import { aDevice, aDocument, aPayment, revised, saleEntry } from '@tests/uploads';
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

let server, north, south;

beforeAll(async () => {
  server = await startServer();
  [north, south] = [await aDevice(server), await aDevice(server)];
});
beforeEach(() => server.store.db.deleteFrom('flags').execute());
afterAll(() => server.stop());

async function customerWith(fields = {}) {
  const customer = aCustomer(fields);
  await server.save('customers', [customer]);
  return customer;
}

const flags = () => server.store.db.selectFrom('flags').selectAll().orderBy('recordId').orderBy('code').execute();
const flagged = async () => (await flags()).map(({ recordId, code }) => `${code} ${recordId}`).sort();
const on = (code, ...records) => records.map(({ id }) => `${code} ${id}`).sort();
const voided = (record) => revised(record, { status: 'voided' });
const invoiceFor = (customer, unitPrice, fields = {}) => aDocument(customer, { lines: [{ unitPrice }], ...fields });
const returnOf = (customer, invoice, qty) =>
  aDocument(customer, {
    type: 'return',
    sourceDocumentId: invoice.id,
    lines: [{ qty, sourceLineNo: 1, returnReason: 'stale' }],
  });

test('two documents of one type and number are both flagged, and an order of that number is not', async () => {
  const customer = await customerWith();
  const [one, other, order] = ['invoice', 'invoice', 'order'].map((type) =>
    aDocument(customer, { type, number: 'TWO-1' }),
  );
  await north.send(one, order);
  await south.send(other);
  expect(await flagged()).toEqual(on('repeated_number', one, other));
});

test('an order delivered from two phones flags both invoices, until one is voided', async () => {
  const customer = await customerWith();
  const order = aDocument(customer, { type: 'order' });
  const [first, second] = [1, 2].map(() => aDocument(customer, { sourceDocumentId: order.id }));
  await north.send(order, first);
  expect(await flagged()).toEqual([]);
  await south.send(second);
  expect(await flagged()).toEqual(on('delivered_twice', first, second));
  expect((await flags())[0].message).toBe(`Order ${order.number} was delivered more than once`);
  await south.send(voided(second));
  expect(await flagged()).toEqual([]);
});

test('returns are flagged once they bring back more than was sold, whichever arrives last', async () => {
  const customer = await customerWith();
  const invoice = aDocument(customer, { lines: [{ qty: '5' }] });
  const [three, two, one] = ['3', '2', '1'].map((qty) => returnOf(customer, invoice, qty));
  await north.send(invoice, three);
  await south.send(two);
  expect(await flagged()).toEqual([]);
  await south.send(one);
  expect(await flagged()).toEqual(on('over_returned', three, two, one));
  await south.send(voided(one));
  expect(await flagged()).toEqual([]);

  const late = aDocument(customer);
  const early = returnOf(customer, late, '2');
  await south.send(early);
  await north.send(late);
  expect(await flagged()).toEqual(on('over_returned', early));
});

test('a return against a voided invoice stands and is flagged, in either order', async () => {
  const customer = await customerWith();
  const invoice = aDocument(customer, { lines: [{ qty: '5' }] });
  const [before, after] = [returnOf(customer, invoice, '1'), returnOf(customer, invoice, '1')];
  await north.send(invoice, before);
  await north.send(voided(invoice));
  expect(await flagged()).toEqual(on('return_of_void', before));
  await south.send(after);
  expect(await flagged()).toEqual(on('return_of_void', before, after));
});

describe('collections', () => {
  test('the second payment of one invoice is flagged, and its excess is credit', async () => {
    const customer = await customerWith();
    const invoice = invoiceFor(customer, '100');
    const [first, second] = [aPayment(invoice, 7000), aPayment(invoice)];
    await north.send(invoice, first);
    await south.send(second);
    expect(await flags()).toMatchObject([
      {
        ...{ kind: 'payments', recordId: second.id, code: 'collected_twice' },
        message: `Invoice ${invoice.number} was collected more than once. The extra $70.00 is the customer’s credit`,
      },
    ]);
    const account = server.store.db.selectFrom('accounts').select('balanceCents').where('customerId', '=', customer.id);
    expect(await account.execute()).toEqual([{ balanceCents: -7000 }]);
    await north.send(voided(first));
    expect(await flagged()).toEqual([]);
  });

  test('so is a second refund of one return', async () => {
    const credit = aDocument(await customerWith(), { type: 'return' });
    const again = aPayment(credit);
    await north.send(credit, aPayment(credit));
    await south.send(again);
    expect(await flags()).toMatchObject([
      { recordId: again.id, message: expect.stringContaining('owes the extra $10.00') },
    ]);
  });

  test('a split payment, an overpayment, a reversal and money kept for a void are not', async () => {
    const customer = await customerWith();
    const [split, overpaid, reversed, kept] = [1, 2, 3, 4].map(() => aDocument(customer));
    const paid = aPayment(reversed);
    await north.send(
      split,
      overpaid,
      reversed,
      aPayment(split, 400),
      aPayment(overpaid, 1000, { amountCents: 5000 }),
      paid,
    );
    await south.send(aPayment(split, 600));
    await north.send(aPayment(reversed, -1000, { reversesPaymentId: paid.id }), voided(kept), aPayment(kept));
    expect(await flagged()).toEqual([]);
  });

  test('nor is a payment that reached a restored server ahead of its invoice', async () => {
    const invoice = aDocument(await customerWith());
    await south.send(aPayment(invoice));
    await north.send(invoice);
    expect(await flagged()).toEqual([]);
  });
});

describe('the credit limit', () => {
  const owing = (openingBalanceCents) => customerWith({ creditLimitCents: 10000, openingBalanceCents });

  test.each([
    [9000, 0, true],
    [8000, 0, false],
    [9000, 1000, false],
    [9000, 500, true],
    [15000, 2000, false],
  ])('of 100.00, owing %i cents and paying %i of an invoice of 20.00: flagged is %s', async (owed, paid, expected) => {
    for (const inOneBatch of [true, false]) {
      await server.store.db.deleteFrom('flags').execute();
      const invoice = invoiceFor(await owing(owed), '20', { routeDayId: randomUUID() });
      const records = paid > 0 ? [invoice, aPayment(invoice, paid)] : [invoice];
      for (const batch of inOneBatch ? [records] : records.map((record) => [record])) await north.send(...batch);
      expect(await flagged()).toEqual(expected ? on('over_limit', invoice) : []);
    }
  });

  test('flags only the invoices that pass it', async () => {
    const customer = await owing(0);
    const [within, passing, beyond] = ['60', '60', '5'].map((price) => invoiceFor(customer, price));
    await north.send(beyond, within, passing);
    expect(await flagged()).toEqual(on('over_limit', passing, beyond));
  });

  test('stays flagged when the customer pays on another day', async () => {
    const invoice = invoiceFor(await owing(9000), '20');
    await north.send(invoice);
    await north.send(aPayment(invoice, 2000, { routeDayId: randomUUID() }));
    expect(await flagged()).toEqual(on('over_limit', invoice));
  });
});

test('a record sent again unchanged raises nothing, though the customer has changed since', async () => {
  const customer = await customerWith();
  const sales = [aDocument(customer, { number: 'AGN-1' }), aDocument(customer, { number: 'AGN-1' })];
  await north.send(...sales);
  const before = await flags();
  await server.save('customers', [{ ...customer, active: false, creditLimitCents: 1 }]);
  await north.send(...sales);
  expect(await flags()).toEqual(before);
  const next = aDocument(customer);
  await north.send(next);
  expect(await flagged()).toEqual([
    ...on('inactive_customer', next),
    ...on('over_limit', next),
    ...on('repeated_number', ...sales),
  ]);
});

test('sales from before a device joined are not held against the customer as it is today', async () => {
  const invoice = aDocument(await customerWith({ active: false, creditLimitCents: 1 }));
  expect(await north.upload([{ ...saleEntry(invoice), beforeJoin: true }])).toEqual([{ status: 'stored' }]);
  expect(await flagged()).toEqual([]);
});
