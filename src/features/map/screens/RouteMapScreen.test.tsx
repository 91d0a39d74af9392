import { screen, userEvent } from '@testing-library/react-native';
import { renderScreens } from '@tests/native/renderScreens';
import { addCustomer, addMaster, freshPhone } from '@tests/phone';
import Constants from 'expo-constants';
import { randomUUID } from 'node:crypto';
import { Linking, Platform } from 'react-native';

import { setUpStandalone } from '@/features/setup/data/standalone';

import { RouteMapScreen } from './RouteMapScreen';

jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

async function openMap(hasGoogleMapsKey) {
  Constants.expoConfig.extra.hasGoogleMapsKey = hasGoogleMapsKey;
  const phone = await freshPhone();
  await setUpStandalone(phone, { name: 'Test Distributing', taxRate: '0', prefix: 'R07' });
  const { id: routeId } = await addMaster(phone, 'routes', { id: randomUUID(), name: 'North', active: true });
  const unknown = { lat: 0, lng: 0 };
  await addCustomer(phone, { routeId, stopOrder: 1, name: 'Deli', address: '5th & Main #2\nSpringfield', ...unknown });
  await addCustomer(phone, { routeId, stopOrder: 2, name: 'Market', address: '1 Elm St', lat: 39.8, lng: -89.65 });
  await addCustomer(phone, { routeId, stopOrder: 3, name: 'Kiosk' });
  renderScreens(phone, { RouteMap: RouteMapScreen });
  await screen.findByText('Market');
}

test('with a key, stops that have coordinates get a pin, and the rest are counted', async () => {
  await openMap(true);
  expect(screen.getAllByTestId('map-pin').map((pin) => pin.props)).toMatchObject([
    { title: '2. Market', coordinate: { latitude: 39.8, longitude: -89.65 } },
  ]);
  expect(screen.getByTestId('map').props.initialRegion).toMatchObject({ latitude: 39.8, latitudeDelta: 0.01 });
  expect(screen.getByText(/leaves out 2 stops/)).toBeOnTheScreen();
});

test('without a key, Android lists the stops and says why, and iOS draws its own map', async () => {
  await openMap(false);
  expect(screen.queryAllByTestId('map')).toHaveLength(Platform.OS === 'ios' ? 1 : 0);
  expect(screen.queryAllByText(/without a Google Maps key/)).toHaveLength(Platform.OS === 'ios' ? 0 : 1);
});

test('directions go by coordinates, else by address, else say what is missing', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openMap(false);
  for (const name of ['Market', 'Deli', 'Kiosk']) await userEvent.press(screen.getByLabelText(`Directions to ${name}`));
  const urlTo = (place) =>
    Platform.OS === 'ios'
      ? `https://maps.apple.com/?daddr=${place}&dirflg=d`
      : `https://www.google.com/maps/dir/?api=1&destination=${place}&travelmode=driving`;
  expect(openURL.mock.calls).toEqual([[urlTo('39.8%2C-89.65')], [urlTo('5th%20%26%20Main%20%232%2C%20Springfield')]]);
  expect(await screen.findByText(/This customer has no address/)).toBeOnTheScreen();
  await userEvent.press(screen.getByRole('button', { name: 'OK' }));
});
