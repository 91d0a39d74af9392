import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@tests/native/renderApp';
import { aStop } from '@tests/selling';

test('a day left open shows its sales and leads to settlement', async () => {
  const { phone, sellItem } = await aStop();
  await sellItem(3);
  await phone.database.write((tx) => tx.updateTable('routeDays').set({ localDate: '2020-03-02' }).execute());
  renderApp(phone);
  expect(await screen.findByText('Monday, Mar 2 is still open')).toBeOnTheScreen();
  expect(await screen.findByTestId('figure-Sales so far')).toHaveTextContent('$32.40');
  await userEvent.press(screen.getByRole('button', { name: 'Settle day' }));
  expect(await screen.findByLabelText('Counted cash')).toBeOnTheScreen();
});
