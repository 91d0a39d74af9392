import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@tests/native/renderApp';
import { freshPhone } from '@tests/phone';

test('standalone setup names a bad tax rate, keeps what was typed, and then opens the tabs', async () => {
  renderApp(await freshPhone());
  await userEvent.press(await screen.findByText('Standalone'));
  await userEvent.paste(screen.getByLabelText('Company name'), 'Hilltop Snacks');
  await userEvent.paste(screen.getByLabelText('Sales tax rate (%)'), '108');
  await userEvent.press(screen.getByRole('button', { name: 'Start selling' }));
  expect(await screen.findByText('Tax rate must be between 0 and 100')).toBeOnTheScreen();
  expect(screen.getByLabelText('Company name')).toHaveDisplayValue('Hilltop Snacks');

  await userEvent.paste(screen.getByLabelText('Sales tax rate (%)'), '8');
  await userEvent.press(screen.getByRole('button', { name: 'Start selling' }));
  expect(await screen.findByLabelText('Customers')).toBeOnTheScreen();
});
