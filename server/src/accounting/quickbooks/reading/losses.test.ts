import { linkedOffice } from '@tests/quickbooks/office';
import { aCustomer, aDocument, aPayment } from '@tests/quickbooks/sales';
import { expect, test } from 'vitest';

import { retryPostings } from '../../queue';

const office = linkedOffice();
const { run, arrive, invoice, balance, posted, status } = office;
const rows = (table) => office.server.store.db.selectFrom(table).selectAll().execute();

async function retryAll() {
  await retryPostings(office.server.store.db);
  await run();
}

test('a sale whose item and customer the office deleted posts once they are added again', async () => {
  const { file } = office;
  await office.server.save('customers', [{ ...(await rows('customers'))[0], stopOrder: 7 }]);
  for (const name of ['Shop', 'LOAF']) file.remove(file.find(name));
  await arrive(invoice());
  await run();
  expect((await status()).held[0].problem).toContain('no longer has the customer Shop');
  file.add('Customer', 'Shop');
  await retryAll();
  expect((await status()).held[0].problem).toContain('no longer has the item LOAF');
  file.addItem('LOAF', '11');
  await retryAll();
  file.touch(file.find('State tax'), { Name: 'Renamed', TaxRate: '9' });
  await run();
  expect([office.books.balanceOf('Shop'), await balance()]).toEqual([1_080, 1_080]);
  expect(await rows('customers')).toMatchObject([{ id: office.customer.id, active: true, stopOrder: 7 }]);
  expect(await rows('items')).toMatchObject([{ id: office.item.id, active: true, basePrice: '11' }]);
});

test('what a restored company file has lost stays in the balance and is held, whichever step a run is cut at', async () => {
  const { file } = office;
  await arrive(invoice('1'));
  await run();
  const backup = { txns: new Map(file.txns), lists: new Map(file.lists), links: [] };
  const sale = invoice('2');
  file.add('Customer', 'Since the backup');
  await arrive(sale, aPayment('cash', office.customer, 500, [[sale, 500]]));
  await run();
  Object.assign(file, backup);
  for (let cutAfterStep = 2; (await run({ cutAfterStep })).cut; cutAfterStep += 3) {
    expect(await balance()).toBe(2_740);
    expect((await rows('items'))[0].active).toBe(true);
  }
  expect([await balance(), (await status()).counts]).toMatchObject([2_740, { held: 2, posted: 1, flagged: 0 }]);
  expect((await rows('customers')).filter(({ active }) => active)).toMatchObject([{ name: 'Shop' }]);
  await retryAll();
  expect([posted(), await balance()]).toEqual([['Invoice 1080', 'Invoice 2160', 'ReceivePayment 500'], 2_740]);
});

test('a deleted customer is paired again under the spelling that QuickBooks had', async () => {
  const customer = aCustomer('Deli: North');
  await office.server.save('customers', [customer]);
  await run();
  office.file.remove(office.file.find('Deli- North'));
  await run();
  const { ListID } = office.file.add('Customer', 'Deli- North');
  await run();
  expect(await rows('customers')).toContainEqual(expect.objectContaining({ id: customer.id, externalRef: ListID }));
});

test.each(['invoice', 'order'])('an %s that the office deleted is not taken for a restored file', async (type) => {
  const sale = aDocument(type, office.customer, office.item, '1');
  await arrive(sale);
  await run();
  office.file.remove(office.txn(sale.number));
  const { requests } = await run();
  expect(requests.filter((request) => request.includes('<ItemQueryRq'))).toHaveLength(1);
  expect((await status()).counts).toMatchObject({ held: 0, flagged: 1 });
});
