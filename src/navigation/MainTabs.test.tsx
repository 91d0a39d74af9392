import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '@tests/native/renderApp';
import { addCustomer, addItem, sellingPhone } from '@tests/phone';

test('each tab shows its data, and a stop opens its customer', async () => {
  const phone = await sellingPhone();
  await addCustomer(phone);
  await addItem(phone);
  renderApp(phone);
  for (const [tab, shown] of [
    ['Items', 'Cola'],
    ['Reports', 'Successful syncs'],
    ['Settings', 'Preferences'],
    ['Customers', 'Corner Market'],
    ['Route', 'Corner Market'],
  ]) {
    await userEvent.press(await screen.findByLabelText(tab));
    expect(await screen.findByText(shown)).toBeOnTheScreen();
  }
  await userEvent.press(screen.getByText('Corner Market'));
  expect(await screen.findByText('New invoice')).toBeOnTheScreen();
});
