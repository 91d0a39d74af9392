import { addItem, addMaster } from '@tests/phone';
import { aStop } from '@tests/selling';
import { expect, test } from 'vitest';

import { updateCustomer } from '@/features/customers/data/saveCustomer';
import { updateDevice } from '@/features/records/data/device';
import { FIRST_SLICE } from '@/features/records/data/search';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';

import { searchPricedCustomers } from './pricedCustomers';
import { createPriceLevel, listPriceLevels, updatePriceLevel } from './priceLevels';
import { searchSpecialPrices, setSpecialPrice } from './specialPrices';

async function onALevel() {
  const stop = await aStop();
  const priceLevelId = await createPriceLevel(stop.phone, { name: 'Retail', percentAdjust: '10' });
  await updateCustomer(stop.phone, stop.customer.id, { priceLevelId });
  return {
    ...stop,
    level: { kind: 'priceLevels', id: priceLevelId },
    own: { kind: 'customers', id: stop.customer.id },
    soldAt: async () => (await stop.sellItem()).lines[0].unitPrice,
    listed: (owner, everyItem, text = '') => stop.read(searchSpecialPrices, { owner, text, everyItem }, FIRST_SLICE),
  };
}

test('each price that is set or removed is the one that the next sale uses', async () => {
  const { phone, item, level, own, soldAt } = await onALevel();
  expect(await soldAt()).toBe('11');
  await setSpecialPrice(phone, level, item.id, '9.5');
  expect(await soldAt()).toBe('9.5');
  await setSpecialPrice(phone, own, item.id, '0');
  expect(await soldAt()).toBe('0');
  await setSpecialPrice(phone, own, item.id, null);
  expect(await soldAt()).toBe('9.5');
  await updatePriceLevel(phone, level.id, { active: false });
  expect(await soldAt()).toBe('10');
});

test('the lists show each special price beside what it replaces', async () => {
  const { phone, item, level, own, listed, read } = await onALevel();
  await addItem(phone, { name: 'Tea', basePrice: '1.99' });
  await setSpecialPrice(phone, level, item.id, '9.5');
  expect(await listed(level, false)).toMatchObject([{ name: 'Cola', specialPrice: '9.5', usualPrice: '11' }]);
  expect(await listed(level, false, 'tea')).toEqual([]);
  expect(await listed(own, false)).toEqual([]);
  expect(await listed(own, true)).toMatchObject([
    { name: 'Cola', specialPrice: null, usualPrice: '9.5' },
    { name: 'Tea', specialPrice: null, usualPrice: '2.189' },
  ]);
  expect(await read(listPriceLevels)).toMatchObject([{ name: 'Retail', itemPrices: 1 }]);
  await setSpecialPrice(phone, own, item.id, '9');
  expect(await read(searchPricedCustomers, { text: '' }, FIRST_SLICE)).toMatchObject([{ specialPrices: 1 }]);
});

test('a linked level’s prices belong to the accounting system, and a driver sets none', async () => {
  const { phone, item, level, own } = await onALevel();
  const linked = { id: phone.newId(), externalRef: '80000001', name: 'Books', percentAdjust: '0', active: true };
  await addMaster(phone, 'priceLevels', linked);
  await expect(setSpecialPrice(phone, { ...level, id: linked.id }, item.id, '1')).rejects.toThrow('accounting system');
  await phone.database.write((tx) => updateDevice(tx, { user: { ...LOCAL_ADMIN, role: 'driver' } }));
  for (const owner of [level, own]) {
    await expect(setSpecialPrice(phone, owner, item.id, '1')).rejects.toThrow('Only an admin');
  }
});
