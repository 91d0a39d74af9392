import { addCustomer, addItem, sellingPhone } from '@tests/phone';
import { aStop } from '@tests/selling';
import { expect, test } from 'vitest';

import { createCustomer, updateCustomer } from '@/features/customers/data/saveCustomer';
import { startDraft } from '@/features/documents/data/drafts';
import { createItem, updateItem } from '@/features/items/data/saveItem';
import { searchItems } from '@/features/items/data/searchItems';
import { createPriceLevel } from '@/features/pricing/data/priceLevels';
import { setSpecialPrice } from '@/features/pricing/data/specialPrices';
import { createRoute } from '@/features/routeSetup/data/routes';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';

import { updateDevice } from './device';
import { deleteRecord } from './removal';

const all = (phone, table) => phone.database.read((db) => db.selectFrom(table).selectAll().execute());

test('a customer and an item that were sold are deactivated, not deleted, and the sale stands', async () => {
  const { phone, customer, item, read, sellItem, balance } = await aStop();
  await sellItem();
  await expect(deleteRecord(phone, 'customers', customer.id)).rejects.toThrow('in use. Deactivate it');
  await expect(deleteRecord(phone, 'items', item.id)).rejects.toThrow('in use. Deactivate it');

  await updateItem(phone, item.id, { active: false });
  await expect(sellItem()).rejects.toThrow(/inactive/);
  await updateCustomer(phone, customer.id, { active: false });
  await expect(startDraft(phone, 'invoice', customer.id)).rejects.toThrow(/inactive/);
  expect(await read(searchItems, { text: '' })).toEqual([]);
  expect(await balance()).toBe(1080);
});

test('a draft, or a customer on a route or level, also counts as a use', async () => {
  const { phone, customer, item, draftOf } = await aStop();
  await draftOf();
  const routeId = await createRoute(phone, { name: 'North' });
  const priceLevelId = await createPriceLevel(phone, { name: 'Gold', percentAdjust: '-5' });
  await createCustomer(phone, { name: 'Deli', routeId, priceLevelId, active: false });
  const used = { customers: customer.id, items: item.id, routes: routeId, priceLevels: priceLevelId };
  for (const [kind, id] of Object.entries(used)) await expect(deleteRecord(phone, kind, id)).rejects.toThrow('in use');
});

test('an unused record goes with its own prices and no others', async () => {
  const { phone, customer, item } = await aStop();
  const [other, spare] = [await addCustomer(phone), await addItem(phone)];
  const level = await createPriceLevel(phone, { name: 'Gold', percentAdjust: '0' });
  for (const { id: itemId } of [item, spare]) {
    await setSpecialPrice(phone, { kind: 'priceLevels', id: level }, itemId, '1');
    for (const { id } of [customer, other]) await setSpecialPrice(phone, { kind: 'customers', id }, itemId, '1');
  }
  await deleteRecord(phone, 'items', spare.id);
  await deleteRecord(phone, 'customers', other.id);
  expect(await all(phone, 'customerPrices')).toMatchObject([{ customerId: customer.id, itemId: item.id }]);
  expect(await all(phone, 'levelPrices')).toMatchObject([{ itemId: item.id }]);
  await deleteRecord(phone, 'priceLevels', level);
  expect(await all(phone, 'levelPrices')).toEqual([]);
});

test('neither a linked item nor, for a driver, any item is deleted or repriced', async () => {
  const phone = await sellingPhone();
  const [linked, own] = [await addItem(phone, { externalRef: '80000001' }), await addItem(phone)];
  await expect(deleteRecord(phone, 'items', linked.id)).rejects.toThrow('accounting system');
  await expect(updateItem(phone, linked.id, { basePrice: '1' })).rejects.toThrow('accounting system');
  await phone.database.write((tx) => updateDevice(tx, { user: { ...LOCAL_ADMIN, role: 'driver' } }));
  await expect(deleteRecord(phone, 'items', own.id)).rejects.toThrow('Only an admin');
  await expect(updateItem(phone, own.id, { basePrice: '1' })).rejects.toThrow('Only an admin');
  await updateItem(phone, linked.id, { barcode: '012345678905' });
  expect(await all(phone, 'items')).toMatchObject([{ basePrice: '10', barcode: '012345678905' }, { basePrice: '10' }]);
});

test('an inactive item keeps its code, and a deleted one frees it', async () => {
  const phone = await sellingPhone();
  const { id } = await addItem(phone, { code: 'A1', active: false });
  const addAgain = () => createItem(phone, { code: 'a1', name: 'Tea', basePrice: '1' });
  await expect(addAgain()).rejects.toMatchObject({
    field: 'code',
    message: expect.stringMatching(/^Cola \(inactive\)/),
  });
  await deleteRecord(phone, 'items', id);
  await addAgain();
  expect(await all(phone, 'items')).toMatchObject([{ name: 'Tea' }]);
});
