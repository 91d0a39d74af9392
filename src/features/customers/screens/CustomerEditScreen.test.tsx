import { screen, userEvent } from '@testing-library/react-native';
import { renderScreens } from '@tests/native/renderScreens';
import { addCustomer, addItem, sellingPhone } from '@tests/phone';

import { ItemEditScreen } from '@/features/items/screens/ItemEditScreen';
import { updateDevice } from '@/features/records/data/device';
import { LOCAL_ADMIN } from '@/features/setup/data/standalone';

import { CustomerEditScreen } from './CustomerEditScreen';

const CUSTOMER_FIELDS = ['Name', 'Address', 'Phone', 'Customer code', 'Latitude', 'Credit limit', 'Own tax rate (%)'];
const ITEM_FIELDS = ['Name', 'Code', 'Price', 'Barcode', 'Category'];

const FORMS = {
  customer: { Screen: CustomerEditScreen, add: addCustomer, labels: CUSTOMER_FIELDS },
  item: { Screen: ItemEditScreen, add: addItem, labels: ITEM_FIELDS },
};

async function openForm(noun, role, fields) {
  const { Screen, add } = FORMS[noun];
  const phone = await sellingPhone();
  const { id } = await add(phone, fields);
  await phone.database.write((tx) => updateDevice(tx, { user: { ...LOCAL_ADMIN, role } }));
  renderScreens(phone, { Edit: () => <Screen route={{ params: { [`${noun}Id`]: id } }} /> });
  await screen.findByText(`Save ${noun}`);
}

test.each([
  ['customer', 'admin', null, CUSTOMER_FIELDS, true],
  ['customer', 'driver', null, ['Name', 'Address', 'Phone', 'Latitude'], false],
  ['customer', 'admin', '80000001', ['Customer code', 'Latitude'], false],
  ['item', 'admin', null, ITEM_FIELDS, true],
  ['item', 'driver', null, ['Barcode'], false],
  ['item', 'admin', '80000001', ['Barcode', 'Category'], false],
])('the %s form for the %s, with accounting id %s, opens %j', async (noun, role, externalRef, open, deletable) => {
  await openForm(noun, role, { externalRef });
  const editable = [];
  for (const label of FORMS[noun].labels)
    if (!(await screen.findByLabelText(label)).props.readOnly) editable.push(label);
  expect(editable).toEqual(open);
  expect(screen.queryByText(`Delete ${noun}`) !== null).toBe(deletable);
});

test('bad entries are named beside their fields, and what was typed stays', async () => {
  await openForm('customer', 'admin', {});
  await userEvent.clear(screen.getByLabelText('Name'));
  await userEvent.paste(screen.getByLabelText('Latitude'), '91');
  await userEvent.press(screen.getByText('Save customer'));
  expect(await screen.findByText('Name is required')).toBeOnTheScreen();
  expect(screen.getByText('Latitude must be a number from −90 to 90')).toBeOnTheScreen();
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('91');
});
