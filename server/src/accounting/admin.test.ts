import { accountingStatusSchema } from '@route-sales/core';
import { Refused, linkQuickBooks } from '@tests/quickbooks';
import { requestProcessor } from '@tests/quickbooks/processor';
import { aCustomer, aDocument, aPayment, anItem, arrive } from '@tests/quickbooks/sales';
import { ADMIN, DRIVER, PASSWORD, startServer } from '@tests/server';
import { afterEach, beforeEach, expect, test } from 'vitest';

let server, books, customer, invoice, ask;

async function apiAs(email) {
  const { token } = (
    await server.app.inject({ method: 'POST', url: '/auth/login', payload: { email, password: PASSWORD } })
  ).json();
  const headers = { authorization: `Bearer ${token}` };
  return async (path = '', payload = undefined) =>
    (await server.app.inject({ method: payload ? 'POST' : 'GET', url: `/accounting${path}`, headers, payload })).json();
}

beforeEach(async () => {
  server = await startServer();
  books = await linkQuickBooks(server.store);
  const item = anItem('LOAF', '10');
  customer = aCustomer('Shop');
  await server.save('customers', [customer]);
  await server.save('items', [item]);
  invoice = aDocument('invoice', customer, item, '1');
  await arrive(server.store, invoice);
  ask = await apiAs(ADMIN);
});
afterEach(() => server.stop());

const run = (options) => books.runSession(server.app, options);
function onInvoiceAdd(answer) {
  const process = requestProcessor(books.file);
  return {
    process: (request) => (request.includes('<InvoiceAddRq') ? answer(() => process(request)) : process(request)),
  };
}

test('a Web Connector that has never called, or has gone quiet, is pointed out', async () => {
  expect((await ask()).link.warnings).toEqual([expect.stringContaining('Update Selected')]);
  await run();
  expect((await ask()).link.warnings).toEqual([]);
  await server.store.db.updateTable('accountingLink').set({ lastRunAt: '2001-01-01T00:00:00.000Z' }).execute();
  expect((await ask()).link.warnings).toEqual([expect.stringContaining('Auto-Run')]);
});

test('only an admin sees the link, and payments go to the account that the office chose', async () => {
  expect(await (await apiAs(DRIVER))()).toMatchObject({ code: 'forbidden' });
  await run();
  expect(await ask('/settings', { key: 'deposits', value: 'Sales' })).toMatchObject({ code: 'invalid' });
  accountingStatusSchema.parse(await ask('/settings', { key: 'deposits', value: 'Checking' }));
  await arrive(server.store, aPayment('cash', customer, 100));
  await run();
  expect([...books.file.txns.values()].at(-1).DepositToAccountRef.ListID).toBe(books.file.find('Checking').ListID);
});

test('a locked record is tried again by itself', async () => {
  books.file.intercept = (name) => {
    if (name === 'InvoiceAdd') throw new Refused(3175, 'It is in use.');
  };
  await run();
  expect((await ask()).link.counts).toMatchObject({ waiting: 1, held: 0 });
  books.file.intercept = null;
  await run();
  expect(books.balanceOf('Shop')).toBe(1_080);
});

test('a request that QuickBooks cannot parse is held and blocks nothing', async () => {
  await arrive(server.store, aPayment('cash', customer, 100));
  await run(onInvoiceAdd(() => ({ hresult: '0x80040400', message: 'Parse error' })));
  expect((await ask()).link.held).toMatchObject([{ id: invoice.id }]);
  await ask('/already-posted', { id: invoice.id });
  await run();
  expect(books.transactions()).toMatchObject([{ type: 'ReceivePayment' }]);
});

test('an invoice that the office deleted before its answer arrived is sent again only on request', async () => {
  await run(
    onInvoiceAdd((carryOut) => {
      carryOut();
      return { hresult: '0x80040408', message: 'Connection lost' };
    }),
  );
  books.file.remove([...books.file.txns.values()][0]);
  await run();
  expect([books.transactions(), (await ask()).link.held[0].problem]).toEqual([[], expect.stringContaining('deleted')]);
  await ask('/retry', { id: invoice.id });
  await run();
  expect(books.transactions()).toHaveLength(1);
});

test('a payment taken in the office reaches the balance, and a deleted invoice is flagged and not reposted', async () => {
  await run();
  books.file.remove([...books.file.txns.values()][0]);
  books.file.enter('ReceivePayment', books.file.find('Shop'), 250);
  await run();
  expect(await server.store.db.selectFrom('accounts').select('balanceCents').execute()).toEqual([
    { balanceCents: -250 },
  ]);
  const [flag] = (await ask()).link.flags;
  expect(flag.message).toContain('was deleted');
  expect((await ask('/dismiss', flag)).link.flags).toEqual([]);
});
