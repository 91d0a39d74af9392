import { secrets } from './secrets';

const mockKeychain = new Map();
// The native half only, so that the library's own checks of keys and values run.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  setValueWithKeyAsync: async (value, key, options) => void mockKeychain.set(key, { value, options }),
  getValueWithKeyAsync: async (key) => mockKeychain.get(key)?.value ?? null,
}));

test('a secret is kept where no backup reaches it, and can be read with the screen locked', async () => {
  expect(await secrets.get('session')).toBeNull();
  await secrets.set('session', 'token');
  await secrets.set('installation', 'id');
  expect([await secrets.get('session'), await secrets.get('installation')]).toEqual(['token', 'id']);
  expect(mockKeychain.get('session').options).toEqual({ keychainAccessible: 1 });

  await secrets.set('session', '');
  expect([await secrets.get('session'), await secrets.get('installation')]).toEqual(['', 'id']);
});
