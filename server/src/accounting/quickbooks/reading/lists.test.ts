import { Refused, refTo } from '@tests/quickbooks';
import { linkedOffice } from '@tests/quickbooks/office';
import { aCustomer, aDocument, anItem } from '@tests/quickbooks/sales';
import { expect, test } from 'vitest';

const office = linkedOffice({ empty: true });
const { run, posted } = office;
const rows = (table) => office.server.store.db.selectFrom(table).selectAll().orderBy('name').execute();

test('a job takes what it leaves blank from its customer, and follows that customer’s edits', async () => {
  const { file } = office;
  const [TermsRef, SalesTaxCodeRef] = ['Net 30', 'Non'].map((name) => refTo(file.find(name)));
  const chain = file.add('Customer', 'Chain', { TermsRef, SalesTaxCodeRef, CreditLimit: '500.00' });
  file.add('Customer', 'Store 4', { ParentRef: refTo(chain), TimeModified: '2020-01-01T09:00:00-06:00' });
  await run();
  expect((await rows('customers'))[1]).toMatchObject({ taxable: false, terms: 'net30', creditLimitCents: 50_000 });
  file.touch(chain, { FullName: 'Group', SalesTaxCodeRef: refTo(file.find('Tax')) });
  await run();
  expect((await rows('customers'))[1]).toMatchObject({ name: 'Group:Store 4', taxable: true });
});

test('a curly apostrophe, a job’s account number and an item’s description each pair two records', async () => {
  const { file, server } = office;
  const deli = file.add('Customer', "Tony's Deli");
  file.enter('Invoice', deli, 5_000);
  file.add('Customer', 'Kiosk', { ParentRef: refTo(deli), AccountNumber: 'K4' });
  file.addItem('WB', '2.49', { SalesDesc: 'White bread' });
  await server.save('customers', [
    aCustomer('Tony’s Deli', { openingBalanceCents: 5_000 }),
    aCustomer('Kiosk', { code: 'K4' }),
  ]);
  await server.save('items', [{ ...anItem('1001', '2'), name: 'White Bread' }]);
  await run();
  expect([(await rows('customers')).length, (await rows('items')).length, posted()]).toEqual([2, 1, ['Invoice 5000']]);
});

test('pairing keeps the details that QuickBooks never had, and drops one that the office clears', async () => {
  const shop = office.file.add('Customer', 'Shop', {
    Phone: '555-0100',
    BillAddress: { Addr1: 'Shop', Addr2: '1 Main St' },
  });
  await office.server.save('customers', [aCustomer('Shop', { email: 'shop@example.com', phone: '555-0199' })]);
  await run();
  expect(await rows('customers')).toMatchObject([
    { email: 'shop@example.com', phone: '555-0100', address: '1 Main St' },
  ]);
  office.file.touch(shop, { Phone: undefined });
  await run();
  expect(await rows('customers')).toMatchObject([{ email: 'shop@example.com', phone: null }]);
});

test('with sales tax and price levels switched off, phones apply neither and sales still post', async () => {
  const { file, server } = office;
  file.add('PriceLevel', 'Trade', { PriceLevelFixedPercentage: '-10' });
  await run();
  file.lacks = ['SalesTax', 'PriceLevel'];
  await server.save('customers', [office.customer]);
  await server.save('items', [office.item]);
  await office.arrive(office.invoice());
  expect((await run()).error).toBeNull();
  expect([posted(), await office.flags()]).toEqual([['Invoice 1000'], [expect.stringContaining('printed as $10.80')]]);
  expect([await rows('customers'), await rows('priceLevels')]).toMatchObject([[{ taxRates: [] }], [{ active: false }]]);
});

test.each([1030, 3250])('an edition that answers %i for its preferences and orders still taxes sales', async (code) => {
  office.file.intercept = (name) => {
    if (/^(Preferences|SalesOrder)/.test(name)) throw new Refused(code, 'Not supported.');
  };
  await office.server.save('customers', [office.customer]);
  await office.server.save('items', [office.item]);
  const order = aDocument('order', office.customer, office.item, '1');
  await office.arrive(order, office.invoice('1', { sourceDocumentId: order.id }));
  await run();
  expect([posted(), await rows('customers')]).toMatchObject([['Invoice 1080'], [{ taxRates: ['0.08'] }]]);
});
