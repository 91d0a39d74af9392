import { COMPANY_ROW_ID } from '@route-sales/core';
import { pay } from '@tests/paying';
import { addMaster, anItem } from '@tests/phone';
import { aStop } from '@tests/selling';
import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';

import { removeMaster, saveMaster } from '@/features/records/data/masterRecords';

import { countQueue, listQueue } from './queue';

const ALL = { offset: 0, limit: 100 };
const words = (rows) => rows.map(({ title, detail, amount }) => [title, detail, amount].filter(Boolean).join(' · '));

test('every kind of record is named as its user knows it, with what failed first', async () => {
  const { phone, customer, item, read, sellItem } = await aStop({ now: () => new Date(2026, 2, 5, 9) });
  const invoice = await sellItem(3);
  await pay(phone, invoice, 'check', 2000);
  const level = { id: randomUUID(), externalRef: null, name: 'Chains', percentAdjust: '-5', active: true };
  await addMaster(phone, 'priceLevels', level);
  await addMaster(phone, 'levelPrices', { priceLevelId: level.id, itemId: item.id, price: '9.125' });
  await addMaster(phone, 'customerPrices', { customerId: customer.id, itemId: item.id, price: '9' });
  await addMaster(phone, 'logo', { id: COMPANY_ROW_ID, image: 'data:image/png;base64,AAAA' });
  await phone.database.write(async (tx) => {
    await removeMaster(tx, 'routes', [randomUUID()]);
    await tx.updateTable('outbox').set({ state: 'failed', error: 'No' }).where('kind', '=', 'items').execute();
  });

  const queue = await read(listQueue, null, ALL);
  expect(words(queue)).toEqual([
    'Cola · Item',
    'Invoice R07-1 · Corner Market · $32.40',
    'Check 1042 · Payment · Corner Market · $20.00',
    'Day of Mar 5, 2026 · No route',
    'Company details',
    'Invoice logo',
    'Route · Removed',
    'Chains · Price level',
    'Corner Market · Customer',
    'Cola · Price for Chains · $9.125',
    'Cola · Price for Corner Market · $9.00',
  ]);
  expect(queue.slice(0, 2)).toMatchObject([{ state: 'failed', error: 'No' }, { recordId: invoice.id }]);
  expect(new Set(queue.map(({ id }) => id)).size).toBe(queue.length);
  expect(await read(countQueue)).toEqual({ pending: 10, failed: 1 });
});

test('pages cover the queue once each, and leave out what has synced', async () => {
  const { phone, read, sellItem } = await aStop();
  await phone.database.write((tx) => tx.updateTable('outbox').set({ state: 'synced' }).execute());
  for (let count = 0; count < 11; count++) await sellItem();
  const items = Array.from({ length: 30 }, (_, index) => anItem({ name: `Item ${99 - index}` }));
  await phone.database.write((tx) => saveMaster(tx, 'items', items));

  const pages = [];
  for (let offset = 0; offset < 49; offset += 7) pages.push(...(await read(listQueue, null, { offset, limit: 7 })));
  expect(pages.map(({ title }) => title)).toEqual([
    ...Array.from({ length: 11 }, (_, index) => `Invoice R07-${index + 1}`),
    ...items.map(({ name }) => name).reverse(),
  ]);
});
