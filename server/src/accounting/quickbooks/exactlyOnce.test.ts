import { companyFile } from '@tests/quickbooks/companyFile';
import { linkedOffice, voided } from '@tests/quickbooks/office';
import { aPayment, everyKindOfSale } from '@tests/quickbooks/sales';
import { expect, test } from 'vitest';

const office = linkedOffice({ empty: true });
const { run, arrive, account, balance, status } = office;
const SETTLED = { held: [], waiting: [], flags: [] };
const EVERY_KIND = [
  ...['Check 5000', 'Check 700', 'CreditMemo 2700', 'Invoice 1000', 'Invoice 10800'],
  ...['ReceivePayment 5000', 'ReceivePayment 700', 'SalesOrder 12960'],
];
// The steps are the same on PostgreSQL, where each takes several times as long, so it tries a sample of them.
const STRIDE = process.env.TEST_POSTGRES_URL ? 7 : 1;
const contents = (file) => [...file.txns.values()].map(({ type, total }) => `${type} ${total}`).sort();

test('a session cut at any step posts nothing twice, loses nothing and keeps the balance', async () => {
  const restore = await office.backUp();
  for (let step = 1, cut = true; cut; step += STRIDE) {
    await restore();
    const file = companyFile();
    const { customer, invoice } = await everyKindOfSale(office.server);
    ({ cut } = await run({ file, cutAfterStep: step }));
    expect(await balance(customer), `step ${step}`).toBe(9_880);
    expect((await run({ file })).error).toBeNull();
    expect(contents(file), `step ${step}`).toEqual([...EVERY_KIND, 'Invoice 1080', 'ReceivePayment 300'].sort());
    expect(await status(), `step ${step}`).toMatchObject(SETTLED);
    expect(await account(customer)).toContainEqual(expect.objectContaining({ id: invoice.id, cents: 8_100 }));
    expect([await balance(customer), file.balanceOf(file.find('Café <Ünï> & Sons (tada)'))]).toEqual([9_880, 9_880]);
    const [order, delivery] = [...file.txns.values()].filter((txn) => txn.lines);
    expect([order.IsManuallyClosed, delivery.lines[0].LinkToTxn.TxnID]).toEqual(['true', order.TxnID]);
  }
}, 600_000);

test('voids go through once, whichever step their session is cut at', async () => {
  await office.server.save('customers', [office.customer]);
  await office.server.save('items', [office.item]);
  const sale = office.invoice();
  const records = [sale, aPayment('cash', office.customer, 300, [[sale, 300]])];
  await arrive(...records);
  await run();
  await arrive(...records.map(voided));
  const { file } = office;
  const [restore, books] = [await office.backUp(), { txns: file.txns, links: file.links, deleted: [] }];
  for (let step = 1, cut = true; cut; step += STRIDE) {
    await restore();
    Object.assign(file, structuredClone(books));
    ({ cut } = await run({ cutAfterStep: step }));
    expect(await balance(), `step ${step}`).toBe(0);
    await run();
    expect([contents(file), await balance(), await status()]).toMatchObject([['Invoice 0'], 0, SETTLED]);
  }
}, 600_000);

test('a restored server counts and posts each sale once, even one that the office renumbered', async () => {
  const restore = await office.backUp();
  const { customer, invoice, records, voids } = await everyKindOfSale(office.server);
  await run();
  office.file.touch(office.txn(invoice.number), { RefNumber: '9' });
  await restore();
  await run();
  expect(await balance(customer)).toBe(1_000);
  await arrive(...records, ...voids);
  expect(await balance(customer)).toBe(9_100);
  await run();
  expect([contents(office.file), await balance(customer)]).toEqual([[...EVERY_KIND, 'Invoice 0'].sort(), 9_100]);
  expect(await office.flags()).toEqual([expect.stringContaining('renumbered')]);
});
