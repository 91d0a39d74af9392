import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@tests/native/renderApp';
import { aStop } from '@tests/selling';

import { salesHistory } from '../data/documents';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('an invoice is written by search, stepper and keypad, and finalized', async () => {
  const { phone, customer, read } = await aStop();
  renderApp(phone);
  await press(/Corner Market/);
  await press('New invoice');
  fireEvent.changeText(await screen.findByLabelText('Search items'), 'col');
  await press(/^Add Cola/);
  await press('One more Cola');
  await press('Quantity of Cola: 2');
  expect(screen.getByLabelText('Quantity')).toHaveProp('inputMode', 'decimal');

  fireEvent.changeText(screen.getByLabelText('Quantity'), '0');
  await press('Save line');
  expect(await screen.findByText('Quantity must be more than 0 and less than 100,000')).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('Quantity'), '3,3');
  await press('Save line');
  expect(await screen.findByText('$35.64')).toBeOnTheScreen();

  await press('Finalize');
  expect(await screen.findByRole('button', { name: 'Take $35.64 cash' })).toBeOnTheScreen();
  expect(await read(salesHistory, customer.id)).toMatchObject([{ number: 'R07-1', totalCents: 3564 }]);
});

test('a synced invoice offers a correction in place of a void', async () => {
  const { phone, sellItem } = await aStop();
  await sellItem(3);
  await phone.database.write((tx) => tx.updateTable('outbox').set({ state: 'synced', reachedHost: true }).execute());
  renderApp(phone);
  await press(/Corner Market/);
  await press('Sales history');
  await press(/^Invoice R07-1/);
  await press('Correct invoice');
  expect(screen.queryByText('Void invoice')).toBeNull();
  await press('Return and rewrite');
  expect(await screen.findByText('Return R07-R1 cancels Invoice R07-1')).toBeOnTheScreen();
  expect(await screen.findByRole('button', { name: 'Quantity of Cola: 3' })).toBeOnTheScreen();
});

test('a sale is labelled as practice from the moment that it has a sample item', async () => {
  const { phone } = await aStop();
  await phone.database.write((tx) => tx.updateTable('items').set({ isSample: true }).execute());
  renderApp(phone);
  await press(/Corner Market/);
  await press('New invoice');
  fireEvent.changeText(await screen.findByLabelText('Search items'), 'col');
  expect(screen.queryByText(/^Practice/)).toBeNull();
  await press(/^Add Cola/);
  expect(await screen.findByText(/^Practice invoice/)).toBeOnTheScreen();
});
