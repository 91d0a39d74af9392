import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import type { Secrets } from './port';

/** Readable while the screen is locked, so that a sync goes on in the driver's pocket. */
export const secrets: Secrets = {
  get: (name) => getItemAsync(name),
  set: (name, value) => setItemAsync(name, value, { keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }),
};
