import { dueDateOf } from '@route-sales/core';
import { rowsOf } from '@tests/company';
import { refTo } from '@tests/quickbooks';
import { linkedOffice } from '@tests/quickbooks/office';
import { requestProcessor } from '@tests/quickbooks/processor';
import { aCustomer, aDocument, aPayment } from '@tests/quickbooks/sales';
import { expect, test } from 'vitest';

const office = linkedOffice();
const { run, arrive, invoice, account, posted, flags } = office;

test('a write whose answer was lost is found although the PC clock had run twelve hours fast', async () => {
  const { file } = office;
  const ahead = new Date(Date.parse(`${file.clock()}Z`) + 12 * 3_600_000).toISOString().slice(0, 19);
  for (const record of [office.shop, file.enter('Invoice', office.shop, 100)]) record.TimeModified = `${ahead}-06:00`;
  await run();
  await office.server.save('customers', [aCustomer('New', { openingBalanceCents: 500 })]);
  await arrive(invoice());
  await office.runLosing('CustomerAdd');
  await office.runLosing('InvoiceAdd');
  await run();
  expect(posted()).toEqual(['Invoice 100', 'Invoice 500', 'Invoice 1080']);
});

test('a check that is reversed and replaced before the run leaves its invoice paid', async () => {
  const sale = invoice();
  const check = aPayment('check', office.customer, 1_080, [[sale, 1_080]]);
  const reversal = aPayment('check', office.customer, -1_080, [[sale, -1_080]], { reversesPaymentId: check.id });
  await arrive(sale, check, reversal, aPayment('cash', office.customer, 1_080, [[sale, 1_080]]));
  await run();
  expect(await account()).toEqual([]);
});

test('a payment waits while its invoice is locked, and then is applied to it', async () => {
  const sale = invoice();
  await arrive(sale, aPayment('cash', office.customer, 1_080, [[sale, 1_080]]));
  office.refuse('InvoiceQuery', 3175, 'In use.', ({ TxnID }) => TxnID);
  await run();
  expect(await office.status()).toMatchObject({ counts: { waiting: 1, held: 0 } });
  office.file.intercept = null;
  await run();
  expect(await account()).toEqual([]);
});

test('a credit whose answer was lost is applied once, in QuickBooks and on the phones', async () => {
  const [sale, back] = [invoice('3'), aDocument('return', office.customer, office.item, '1')];
  const shares = [
    [sale, 500],
    [back, -500],
  ];
  await arrive(sale, back, aPayment('credit', office.customer, 0, shares));
  await office.runLosing('ReceivePaymentAdd');
  await run();
  expect((await account()).map(({ cents }) => cents)).toEqual([2_740, -580]);
});

test('a query that fails in passing holds nothing and forgets no credit', async () => {
  const credit = office.file.enter('ReceivePayment', office.shop, 250);
  await run();
  office.refuse('ReceivePaymentQuery', 3175, 'In use.', ({ TxnID }) => TxnID);
  credit.TimeModified = '2001-01-01T00:00:00-06:00';
  await arrive(aPayment('cash', office.customer, 100));
  await run();
  office.refuse('CheckQuery', 3175);
  await arrive(aPayment('cash', office.customer, -50));
  await run();
  office.file.intercept = null;
  await run();
  expect(posted()).toEqual(['ReceivePayment 250', 'ReceivePayment 100', 'Check 50']);
  expect(await account()).toContainEqual(expect.objectContaining({ kind: 'payment', cents: -250 }));
});

test("another customer's check of the same number, live or long deleted, holds nothing", async () => {
  const { file } = office;
  file.enter('ReceivePayment', file.add('Customer', 'Other'), 500, { RefNumber: '1001' });
  file.remove(
    file.enter('ReceivePayment', office.shop, 500, { RefNumber: '1001', TimeCreated: '2020-01-01T09:00:00' }),
  );
  await arrive(aPayment('check', office.customer, 500, [], { checkNo: '1001' }));
  await run();
  expect(office.books.balanceOf('Shop')).toBe(-500);
});

test('a copy that the office makes of an invoice is not mistaken for it', async () => {
  const sale = invoice();
  await arrive(sale);
  await run();
  office.file.enter('Invoice', office.shop, 5_000, {
    RefNumber: '9',
    ExternalGUID: office.txn(sale.number).ExternalGUID,
  });
  await run();
  await arrive({ ...sale, status: 'voided' });
  await run();
  expect([posted(), await flags()]).toEqual([['Invoice 0', 'Invoice 5000'], []]);
});

test('terms that fall due on a day of the month give that day, and go back to QuickBooks by name', async () => {
  const terms = office.file.add('DateDrivenTerms', 'Monthly', { DayOfMonthDue: '15', DueNextMonthDays: '5' });
  office.file.touch(office.shop, { TermsRef: refTo(terms) });
  await run();
  const customer = await office.server.store.db.selectFrom('customers').selectAll().executeTakeFirstOrThrow();
  expect(['2027-03-02', '2027-03-12'].map((date) => dueDateOf(date, customer.termsDays, customer.terms))).toEqual([
    '2027-03-15',
    '2027-04-15',
  ]);
  const sale = invoice('1', { terms: customer.terms });
  await arrive(sale);
  await run();
  expect(office.txn(sale.number).TermsRef.ListID).toBe(terms.ListID);
});

test('a write that ends run after run unanswered is held, and the rest post', async () => {
  const [fatal, next] = [invoice('1'), invoice('2')];
  await arrive(fatal, next);
  const carryOut = requestProcessor(office.file);
  function process(request) {
    if (request.includes(`>${fatal.number}<`)) throw new Error('QuickBooks closed');
    return carryOut(request);
  }
  for (let tries = 0; tries < 5; tries++) await expect(run({ process })).rejects.toThrow('closed');
  await run({ process });
  expect([posted(), (await office.status()).held]).toMatchObject([['Invoice 2160'], [{ id: fatal.id }]]);
});

test('a credit from before the link, which names no transaction, is flagged for the office to apply', async () => {
  office.file.enter('ReceivePayment', office.shop, 500, { TimeModified: '1995-01-01T09:00:00-06:00' });
  await run();
  const [[credit], sale] = [await account(), invoice()];
  await arrive(
    sale,
    aPayment('credit', office.customer, 0, [
      [sale, 500],
      [credit, -500],
    ]),
  );
  await run();
  expect([await office.balance(), await flags()]).toEqual([580, [expect.stringContaining('Apply it in QuickBooks')]]);
});

const netting = (debt, credit, cents) =>
  aPayment('credit', office.customer, 0, [
    [debt, cents],
    [credit, -cents],
  ]);

test.each(['return', 'overpayment'])('a %s is set against one invoice twice', async (kind) => {
  const sale = invoice();
  const credit =
    kind === 'return'
      ? aDocument('return', office.customer, office.item, '1')
      : aPayment('cash', office.customer, 1_080);
  await arrive(sale, credit, netting(sale, credit, 80), netting(sale, credit, 1_000));
  await run();
  expect([await account(), await flags()]).toEqual([[], []]);
});

test('a payment to which the office added a discount is flagged, and not reapplied', async () => {
  const [paid, due] = [invoice(), invoice()];
  const check = aPayment('check', office.customer, 1_500, [[paid, 1_080]]);
  await arrive(paid, due, check);
  await run();
  office.file.links[0].DiscountAmount = '0.20';
  const reversal = aPayment('check', office.customer, -1_500, [[paid, -1_080]], { reversesPaymentId: check.id });
  await arrive(netting(due, check, 420), reversal);
  expect((await run()).requests.join()).not.toContain('ReceivePaymentMod');
  expect(await flags()).toHaveLength(2);
});

test('a second delivery of an order links to none of its lines', async () => {
  const order = aDocument('order', office.customer, office.item, '1');
  const deliveries = [1, 2].map(() => invoice('1', { sourceDocumentId: order.id }));
  await arrive(order, ...deliveries);
  await run();
  expect(deliveries.map(({ number }) => 'LinkToTxn' in office.txn(number).lines[0])).toEqual([true, false]);
});

test('a sale that posts with another agency’s tax item, to keep its total, is flagged', async () => {
  office.file.add('ItemSalesTax', 'Next county', { TaxRate: '8' });
  office.file.touch(office.file.find('State tax'), { TaxRate: '8.25' });
  await arrive(invoice());
  await run();
  expect([posted(), await flags()]).toEqual([['Invoice 1080'], [expect.stringContaining('tax item Next county')]]);
});

test('a job’s sale posts with its customer’s tax item', async () => {
  const { file } = office;
  const county = file.add('ItemSalesTax', 'County', { TaxRate: '8' });
  file.touch(office.shop, { ParentRef: refTo(file.add('Customer', 'Chain', { ItemSalesTaxRef: refTo(county) })) });
  const sale = invoice();
  await arrive(sale);
  await run();
  expect([office.txn(sale.number).ItemSalesTaxRef.ListID, await flags()]).toEqual([county.ListID, []]);
});

test('a new customer’s name heads its address in QuickBooks only', async () => {
  const customer = aCustomer('Deli', { address: '1 Main St\nŁódź' });
  await office.server.save('customers', [customer]);
  await run();
  expect(office.file.find('Deli').BillAddress).toEqual({ Addr1: 'Deli', Addr2: '1 Main St', Addr3: 'Lódz' });
  expect(await rowsOf(office.server, 'customers', 'address')).toContainEqual({ address: customer.address });
});
