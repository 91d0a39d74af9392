import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@tests/native/renderApp';
import { addCustomer, sellingPhone } from '@tests/phone';
import { collect } from '@tests/routeDay';

import { findOpenDay } from '@/features/route/data/openDay';

const press = async (name) => userEvent.press(await screen.findByRole('button', { name }));

test('a bad count is refused, and a good one shows its variance and closes the day', async () => {
  const phone = await sellingPhone();
  const { id } = await addCustomer(phone);
  await collect(phone, id, 'cash', 10000);
  await collect(phone, id, 'check', 4000, { checkNo: '1042' });
  renderApp(phone);

  await userEvent.press(await screen.findByLabelText('Reports'));
  expect(await screen.findByTestId('figure-Collected')).toHaveTextContent('$140.00');
  expect(await screen.findByText('Check 1042')).toBeOnTheScreen();
  await press(/Settle this day/);

  await userEvent.paste(await screen.findByLabelText('Counted cash'), '-148');
  await press('Settle day');
  expect(await screen.findByText(/^Counted cash must be 0 or more/)).toBeOnTheScreen();
  expect(screen.getByText('Counted checks is required')).toBeOnTheScreen();

  await userEvent.paste(screen.getByLabelText('Counted cash'), '148');
  await userEvent.paste(screen.getByLabelText('Counted checks'), '40');
  expect(await screen.findByTestId('figure-Variance')).toHaveTextContent('−$2.00');
  await press('Settle day');
  await press('Count again');
  expect(await phone.database.read(findOpenDay)).not.toBeNull();

  await press('Settle day');
  await press('Close the day');
  expect(await screen.findByRole('button', { name: 'Print slip' })).toBeOnTheScreen();
  expect(screen.getByTestId('figure-Cash variance')).toHaveTextContent('−$2.00');
  expect(await phone.database.read(findOpenDay)).toBeNull();
});
