import { aCustomer, addCustomer, addItem, sellingPhone } from '@tests/phone';
import { sell } from '@tests/selling';
import { describe, expect, test } from 'vitest';

import { updateDevice } from '@/features/records/data/device';
import { findRecord } from '@/features/records/data/masterEdits';
import { saveMaster } from '@/features/records/data/masterRecords';
import { createRoute } from '@/features/routeSetup/data/routes';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';

import { getCustomerFormData } from './customerForm';
import { createCustomer, updateCustomer } from './saveCustomer';
import { searchCustomers } from './searchCustomers';

const namesOn = async (phone, search, slice?) =>
  (await phone.database.read((db) => searchCustomers(db, { text: '', ...search }, slice))).map(({ name }) => name);
const stored = (phone, id) => phone.database.read((db) => findRecord(db, 'customers', id));

describe('the customer list', () => {
  async function town() {
    const phone = await sellingPhone();
    const [ten, two] = [await createRoute(phone, { name: 'Route 10' }), await createRoute(phone, { name: 'Route 2' })];
    const customers = [
      { name: 'Étoile Café', address: '4 Mill Road\nBoise', phone: '(208) 555-0101', routeId: ten, stopOrder: 1 },
      { name: 'joe’s 100% Deli', code: 'J_1', routeId: two, stopOrder: 10, openingBalanceCents: -500 },
      { name: "O'Brien Bros", phone: '2085550199', routeId: two, stopOrder: 9, openingBalanceCents: 1000 },
      { name: 'Closed Café', routeId: two, active: false },
    ];
    for (const fields of customers) await addCustomer(phone, fields);
    const [buyer, item] = [await addCustomer(phone, { name: 'Sams Kiosk' }), await addItem(phone)];
    await sell(phone, { customerId: buyer.id, lines: [{ itemId: item.id, qty: 1 }] });
    return { phone, two };
  }
  const [etoile, joe, obrien, sam] = ['Étoile Café', 'joe’s 100% Deli', "O'Brien Bros", 'Sams Kiosk'];

  test.each([
    ['CAFE etoile', [etoile]],
    ['4 Mill Road, Boise', [etoile]],
    ['208.555.0101', [etoile]],
    ['(208) 555-0199', [obrien]],
    ['j_1', [joe]],
    ['%', [joe]],
    ['_', [joe]],
    ['j%i', []],
    ['caf_', []],
    ['joes', [joe]],
    ["joe's", [joe]],
    ['obrien', [obrien]],
    ['sam’s', [sam]],
  ])('finds %j', async (text, names) => expect(await namesOn((await town()).phone, { text })).toEqual(names));

  test.each([
    [{ sort: 'name' }, [etoile, joe, obrien, sam]],
    [{ sort: 'stop' }, [obrien, joe, etoile, sam]],
    [{ sort: 'balance' }, [sam, obrien, etoile, joe]],
    [{ hasBalance: true }, [joe, obrien, sam]],
    [{ inactive: true }, ['Closed Café']],
    [{ routeId: null }, [sam]],
  ])('shows %j', async (search, names) => expect(await namesOn((await town()).phone, search)).toEqual(names));

  test('combines a route with the other filters', async () => {
    const { phone, two } = await town();
    expect(await namesOn(phone, { routeId: two, sort: 'stop' })).toEqual([obrien, joe]);
    expect(await namesOn(phone, { routeId: two, hasBalance: true, text: 'deli' })).toEqual([joe]);
  });

  test.each(['name', 'stop', 'balance'])('pages by %s without losing or repeating namesakes', async (sort) => {
    const phone = await sellingPhone();
    const namesakes = Array.from({ length: 90 }, () => aCustomer());
    await phone.database.write((tx) => saveMaster(tx, 'customers', namesakes));
    const page = (slice?) => phone.database.read((db) => searchCustomers(db, { text: '', sort }, slice));
    const [first, rest] = [await page(), await page({ offset: 20, limit: 100 })];
    expect(first).toHaveLength(20);
    expect([...first, ...rest].map(({ id }) => id)).toEqual(namesakes.map(({ id }) => id));
  });
});

describe('saving a customer', () => {
  test('an edit changes only its own fields, is searchable, and never moves the balance', async () => {
    const phone = await sellingPhone();
    const id = await createCustomer(phone, { name: 'Deli', phone: '1', openingBalanceCents: 9000 });
    await updateCustomer(phone, id, { name: 'Grand Deli', openingBalanceCents: 1 });
    const { customer } = await phone.database.read((db) => getCustomerFormData(db, id));
    expect(customer).toMatchObject({ name: 'Grand Deli', phone: '1', balanceCents: 9000 });
    expect(await namesOn(phone, { text: 'grand' })).toEqual(['Grand Deli']);
  });

  test('a customer joins a route as its last stop, unless given a number', async () => {
    const phone = await sellingPhone();
    const routeId = await createRoute(phone, { name: 'North' });
    await createCustomer(phone, { name: 'Seventh', routeId, stopOrder: 7 });
    const added = await createCustomer(phone, { name: 'Added', routeId });
    const moved = await createCustomer(phone, { name: 'Moved' });
    await updateCustomer(phone, moved, { routeId });
    expect([await stored(phone, added), await stored(phone, moved)]).toMatchObject([
      { stopOrder: 8 },
      { stopOrder: 9 },
    ]);
  });

  test.each([
    [{ code: ' c1' }, 'code', 'Holder has this code'],
    [{ lat: 43.6 }, 'lng', 'both coordinates'],
    [{ routeId: LOCAL_ADMIN.id }, 'routeId', 'has been deleted'],
    [{ priceLevelId: LOCAL_ADMIN.id }, 'priceLevelId', 'has been deleted'],
  ])('%j is refused beside its field', async (changes, field, message) => {
    const phone = await sellingPhone();
    await addCustomer(phone, { name: 'Holder', code: 'C1' });
    const { id } = await addCustomer(phone);
    const refusal = { field, message: expect.stringContaining(message) };
    await expect(updateCustomer(phone, id, changes)).rejects.toMatchObject(refusal);
    await expect(createCustomer(phone, { name: 'New', ...changes })).rejects.toMatchObject(refusal);
  });

  test('a driver adds customers and corrects contact details, and nothing more', async () => {
    const phone = await sellingPhone();
    await phone.database.write((tx) => updateDevice(tx, { user: { ...LOCAL_ADMIN, role: 'driver' } }));
    const id = await createCustomer(phone, { name: 'Deli' });
    await updateCustomer(phone, id, { phone: '555-0101', lat: 1, lng: 2 });
    for (const changes of [{ creditLimitCents: 1 }, { terms: 'net30' }, { taxable: false }, { active: false }]) {
      await expect(updateCustomer(phone, id, { address: 'Lost', ...changes })).rejects.toThrow('Only an admin');
    }
    expect(await stored(phone, id)).toMatchObject({ phone: '555-0101', address: '', terms: 'cod', active: true });
  });

  test('a linked customer’s route is set here, and its name in the accounting system', async () => {
    const phone = await sellingPhone();
    const { id } = await addCustomer(phone, { externalRef: '80000001' });
    const routeId = await createRoute(phone, { name: 'North' });
    await updateCustomer(phone, id, { routeId });
    await expect(updateCustomer(phone, id, { name: 'Other' })).rejects.toThrow('in the accounting system');
    expect(await stored(phone, id)).toMatchObject({ name: 'Corner Market', routeId, stopOrder: 1 });
  });
});
