import { linkQuickBooks } from '@tests/quickbooks';
import { parser, requestProcessor } from '@tests/quickbooks/processor';
import { aPayment, arrive, everyKindOfSale } from '@tests/quickbooks/sales';
import { startServer } from '@tests/server';
import { XmlDocument, XsdValidator } from 'libxml2-wasm';
import { xmlRegisterFsInputProviders } from 'libxml2-wasm/lib/nodejs.mjs';
import { readFileSync } from 'node:fs';
import { createClientAsync } from 'soap';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { readTransaction } from '../server/src/accounting/quickbooks/transactions';
import { readReplies, returned } from '../server/src/accounting/quickbooks/wire/qbxml';
import { readCall } from '../server/src/accounting/quickbooks/wire/soap';
import { accountingStatus } from '../server/src/accounting/status';
import { outsidePath } from './outsideData';

const recorded = (file) => readFileSync(outsidePath(`quickbooks/${file}`), 'utf8');
const responseIn = (file) => readCall(recorded(`soap/${file}`)).argument('response');

let server, books;
beforeEach(async () => {
  server = await startServer();
  books = await linkQuickBooks(server.store);
});
afterEach(() => server.stop());

/** The path of each element under the message set, with the text that follows its opening tag on the line. */
function elementsOf(xml) {
  const [path, found] = [[], []];
  for (const [, closing, name, empty, rest] of xml.matchAll(/<(\/?)(\w+)[^>]*?(\/?)>(?=([^\n]{0,200}))/g)) {
    if (!closing) found.push([[...path, name].slice(2).join('/'), rest]);
    if (closing) path.pop();
    else if (!empty) path.push(name);
  }
  return found;
}

test('every kind of request is valid qbXML and uses only what QuickBooks Desktop has', async () => {
  const { customer, invoice, records, voids } = await everyKindOfSale(server);
  const overpayment = aPayment('card', customer, 500);
  await arrive(
    server.store,
    overpayment,
    aPayment('credit', customer, 0, [
      [invoice, 100],
      [overpayment, -100],
    ]),
  );
  books.file.add('Customer', 'Second');
  books.file.add('Customer', 'Third');
  books.file.pageSize = 1;
  const { requests } = await books.runSession(server.app);
  await arrive(server.store, ...voids, { ...records[7], status: 'voided' });
  requests.push(...(await books.runSession(server.app)).requests);

  xmlRegisterFsInputProviders();
  const url = outsidePath('quickbooks/xsd/qbxmlops130.xsd');
  const validator = XsdValidator.fromDoc(XmlDocument.fromBuffer(readFileSync(url), { url }));
  for (const request of requests)
    expect(() => validator.validate(XmlDocument.fromString(request)), request).not.toThrow();

  const reference = elementsOf(recorded('reference/qbxmlops130.xml'));
  const absent = new Set(reference.filter(([, rest]) => rest.includes('not in QBD')).map(([path]) => path));
  expect(absent).toContain('InvoiceAddRq/InvoiceAdd/InvoiceLineAdd/TaxAmount');
  const used = [...new Set(requests.flatMap(elementsOf).map(([path]) => path))];
  expect(used.filter((path) => absent.has(path))).toEqual([]);
  expect(
    used
      .filter((path) => /^\w+Rq$/.test(path) && !path.includes('Query'))
      .sort()
      .join(' '),
  ).toBe(
    'CheckAddRq CreditMemoAddRq CustomerAddRq InvoiceAddRq ItemNonInventoryAddRq ReceivePaymentAddRq ReceivePaymentModRq SalesOrderAddRq SalesOrderModRq TxnDelRq TxnVoidRq',
  );
});

test('a SOAP client built from the WSDL completes a session', async () => {
  const client = await createClientAsync(outsidePath('quickbooks/wsdl/QBWebConnectorSvc.wsdl'), {
    endpoint: `${server.url}/qbwc`,
  });
  const call = async (method, values) =>
    (await client[`${method}Async`](values, { proxy: false }))[0]?.[`${method}Result`];
  await everyKindOfSale(server);
  expect(await call('serverVersion', {})).toBe('Route Sales');
  expect(await call('clientVersion', { strVersion: '2.3' })).toBeFalsy();
  expect((await books.runSession(server.app, { call })).error).toBeNull();
  expect(books.balanceOf('Café <Ünï> & Sons (tada)')).toBe(9_880);
  const [ticket] = (await call('authenticate', { strUserName: books.userName, strPassword: books.password })).string;
  expect(await call('connectionError', { ticket, hresult: '0x80040408', message: 'Could not start' })).toBe('done');
  expect(await call('getLastError', { ticket })).toContain('Could not start');
});

test('the recorded customers, items and accounts import', async () => {
  const standIn = requestProcessor(books.file);
  const customersXml = recorded('responses/customer-query-rs.xml');
  const accountsXml = /<AccountQueryRs.*<\/AccountQueryRs>/s;
  function process(request) {
    if (request.includes('<CustomerQueryRq')) return customersXml;
    if (request.includes('<ItemQueryRq'))
      return responseIn('item_inventory_query_rs_raw.xml').replaceAll('ItemInventoryQueryRs', 'ItemQueryRs');
    return standIn(request).replace(accountsXml, () => accountsXml.exec(recorded('responses/account-query-rs.xml'))[0]);
  }
  expect((await books.runSession(server.app, { process })).error).toBeNull();
  const { db } = server.store;
  const customers = await db.selectFrom('customers').leftJoin('accounts', 'customerId', 'id').selectAll().execute();
  const theirs = parser.parse(customersXml).QBXML.QBXMLMsgsRs.CustomerQueryRs.CustomerRet;
  expect([customers.length, customers.filter(({ name }) => name.includes(':')).length]).toEqual([146, 82]);
  expect(customers.map((row) => [row.externalRef, row.name, row.balanceCents ?? 0]).sort()).toEqual(
    theirs.map((row) => [row.ListID, row.FullName, Number(row.Balance.replace('.', ''))]).sort(),
  );
  expect(customers.find(({ name }) => name === 'Abercrombie, Kristy')).toMatchObject({
    terms: 'net30',
    termsDays: 30,
    code: '91-431',
  });
  expect(customers.find(({ name }) => name === 'Balak, Mike:Utility Shed').terms).toBe('net30');
  const items = await db.selectFrom('items').selectAll().execute();
  expect(items).toHaveLength(16);
  expect(items.find(({ code }) => code === 'Haskell T-Shirt')).toMatchObject({ basePrice: '55', active: true });
  const { settings } = (await accountingStatus(server.store)).link;
  expect(
    settings.slice(0, 3).map(({ value, options }) => options.find((option) => option.value === value).label),
  ).toEqual(['Accounts Receivable', 'Undeposited Funds', 'Petty Cash']);
});

test('recorded answers to writes are read', () => {
  const [payment] = returned(readReplies(responseIn('receive_payment_add_rs.xml')), 'ReceivePayment');
  expect(readTransaction('ReceivePayment', payment)).toMatchObject({ txnId: 'B7-1417040299', cents: 21_000 });
  const refusals = readReplies(recorded('responses/customer-add-rs-mixed-errors.xml')).filter(({ failed }) => failed);
  expect(refusals.map(({ code }) => code)).toContain(3100);
});
