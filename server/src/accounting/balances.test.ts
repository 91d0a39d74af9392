import { linkedOffice, voided } from '@tests/quickbooks/office';
import { aCustomer, aDocument, aPayment } from '@tests/quickbooks/sales';
import { expect, test } from 'vitest';

import { retryPostings } from './queue';
import { markEntered } from './status';

const office = linkedOffice();
const { run, arrive, invoice, balance, posted, flags } = office;
const LONG_AGO = { localDate: '1999-12-31' };
const startFrom = (date) => office.books.connectAgain(date);

async function expectBalanceAcrossRun(cents, customer = office.customer) {
  expect(await balance(customer), 'before the run').toBe(cents);
  expect((await run()).error).toBeNull();
  expect(await balance(customer), 'after the run').toBe(cents);
}

test.each([LONG_AGO, { beforeJoin: true }])('history that arrives late (%o) is not counted again', async (fields) => {
  office.file.enter('Invoice', office.shop, 1_080);
  await run();
  const sale = invoice('1', fields);
  await arrive(sale);
  await expectBalanceAcrossRun(1_080);
  await arrive(voided(sale));
  await expectBalanceAcrossRun(1_080);
  expect(await flags()).toEqual([expect.stringContaining('void it in the books by hand')]);
});

test('a customer that QuickBooks lacks takes its earlier history along as its opening balance, once', async () => {
  const customer = aCustomer('New', { openingBalanceCents: 500 });
  await office.server.save('customers', [customer]);
  const sale = aDocument('invoice', customer, office.item, '2', LONG_AGO);
  await arrive(sale, aPayment('cash', customer, 160, [[sale, 160]], LONG_AGO));
  await office.runLosing('CustomerAdd');
  await expectBalanceAcrossRun(2_500, customer);
  await startFrom('1990-01-01');
  await expectBalanceAcrossRun(2_500, customer);
  expect([posted(), await flags()]).toEqual([['Invoice 2500'], []]);

  await arrive(aPayment('cash', customer, 2_000, [[sale, 2_000]]));
  await run();
  expect(await office.account(customer)).toMatchObject([{ kind: 'invoice', cents: 500 }]);

  await arrive(aDocument('invoice', customer, office.item, '1', { beforeJoin: true }));
  expect(await flags()).toEqual([expect.stringContaining('Enter it there by hand')]);
});

test.each(['invoice', 'payment'])('the void of a posted %s, sent again after a restore, counts once', async (kind) => {
  const record = kind === 'invoice' ? invoice() : aPayment('cash', office.customer, 700);
  await arrive(record);
  await run();
  const restore = await office.backUp();
  await arrive(voided(record));
  await run();
  await restore();
  await run();
  await arrive(voided(record));
  await expectBalanceAcrossRun(0);
  expect(await office.status()).toMatchObject({ held: [], waiting: [], flags: [] });
});

test('a lost sale that comes back after the server gave up waiting counts once', async () => {
  const restore = await office.backUp();
  const sale = invoice();
  await arrive(sale);
  await run();
  await restore();
  await run();
  await office.server.store.db.updateTable('quickbooksTransactions').set({ foundAt: '2020-01-01' }).execute();
  await run();
  await arrive(sale);
  await expectBalanceAcrossRun(1_080);
  expect(posted()).toEqual(['Invoice 1080']);
});

test('a sale posted before a later start date was set still counts, and can still be voided', async () => {
  const restore = await office.backUp();
  const [lost, kept] = [invoice('1'), invoice('2')];
  await arrive(lost);
  await run();
  await restore();
  await arrive(kept);
  await run();
  await arrive(voided(kept));
  await office.status();
  await startFrom(new Date(Date.now() + 60_000).toISOString());
  await arrive(lost);
  await expectBalanceAcrossRun(1_080);
  await arrive(voided(lost));
  await expectBalanceAcrossRun(0);
  expect(posted()).toEqual(['Invoice 0', 'Invoice 0']);
});

test('voiding an invoice that QuickBooks taxed differently leaves no odd cents', async () => {
  office.file.touch(office.file.find('State tax'), { TaxRate: '7' });
  const sale = invoice();
  await arrive(sale);
  await run();
  await arrive(voided(sale));
  await run();
  expect([await balance(), await flags()]).toEqual([0, []]);
});

test('the void of an invoice that the office moved to another customer takes nothing off this one', async () => {
  const sale = invoice();
  await arrive(sale);
  await run();
  office.file.touch(office.txn(sale.number), { CustomerRef: office.file.add('Customer', 'Other') });
  await run();
  await arrive(voided(sale));
  await expectBalanceAcrossRun(0);
  expect((await office.status()).held).toMatchObject([{ problem: expect.stringContaining('moved') }]);
  office.file.touch(office.txn(sale.number), { total: 0, tax: 0 });
  await run();
  expect(await office.status()).toMatchObject({ held: [], flags: [] });
});

test('an invoice and a check that the office keyed in first are held, and count once', async () => {
  const sale = invoice('2');
  const check = aPayment('check', office.customer, 500, [[sale, 500]], { checkNo: '1001' });
  office.file.enter('Invoice', office.shop, 2_160, { RefNumber: sale.number });
  office.file.enter('ReceivePayment', office.shop, 500, { RefNumber: '1001', TxnDate: check.localDate });
  await arrive(sale, check);
  await run();
  expect([await balance(), (await office.status()).counts.held]).toEqual([1_660, 2]);
  for (const { id } of [sale, check]) await office.server.store.write((change) => markEntered(change, id));
  await expectBalanceAcrossRun(1_660);
  expect(posted()).toEqual(['Invoice 2160', 'ReceivePayment 500']);
});

test('a retry overrides a suspected duplicate only once the admin has been told of it', async () => {
  const sale = invoice();
  office.refuse('InvoiceAdd', 3171);
  await arrive(sale);
  await run();
  office.file.intercept = null;
  office.file.enter('Invoice', office.shop, 1_080, { RefNumber: sale.number });
  for (const count of [1, 2]) {
    await retryPostings(office.server.store.db, sale.id);
    await run();
    expect([posted().length, await balance()]).toEqual([count, count * 1_080]);
  }
});

test('a sale that was keyed in from the paper and then voided on the phone is flagged', async () => {
  const sale = invoice();
  office.file.enter('Invoice', office.shop, 1_080, { RefNumber: sale.number });
  await arrive(voided(sale));
  await run();
  expect([await balance(), await flags()]).toEqual([1_080, [expect.stringContaining('Void it there')]]);
});

test('an earlier start date sends what QuickBooks lacks, and holds what the office keyed in back then', async () => {
  const [keyed, missing] = [invoice('1', { localDate: '1995-06-01' }), invoice('2', { localDate: '1995-06-01' })];
  office.file.enter('Invoice', office.shop, 1_080, {
    RefNumber: keyed.number,
    TimeModified: '1995-06-02T09:00:00-06:00',
  });
  await arrive(keyed, missing);
  await run();
  await startFrom('1995-06-01');
  await run();
  expect([posted(), await balance()]).toEqual([['Invoice 1080', 'Invoice 2160'], 3_240]);
  expect(await office.status()).toMatchObject({ held: [{ id: keyed.id }], flags: [] });
});

test('the delivery of an order that the office has invoiced is held, and counts once', async () => {
  const order = aDocument('order', office.customer, office.item, '1');
  await arrive(order);
  await run();
  office.txn(order.number).lines[0].Invoiced = '1';
  office.file.enter('Invoice', office.shop, 1_080, { RefNumber: '501' });
  const sale = invoice('1', { sourceDocumentId: order.id });
  await arrive(sale);
  await run();
  expect([await balance(), (await office.status()).held]).toMatchObject([1_080, [{ id: sale.id }]]);
  await retryPostings(office.server.store.db, sale.id);
  await run();
  expect([await balance(), office.books.balanceOf('Shop')]).toEqual([2_160, 2_160]);
});
