import { PermissionsAndroid, Platform } from 'react-native';
import { BleManager, State } from 'react-native-ble-plx';

import { PrinterUnreachable } from './port';

/** Long enough to read and answer the permission prompt on iOS, during which the state is unknown. */
const STATE_TIMEOUT_MS = 30_000;
const ANDROID_12 = 31;

const NOT_ALLOWED = "Bluetooth is not allowed for this app. Allow it in the phone's settings.";
const LOCATION_NOT_ALLOWED =
  "This Android version finds printers only with location allowed. Allow it in the phone's settings.";
const STATE_PROBLEMS: Partial<Record<State, string>> = {
  [State.PoweredOff]: 'Bluetooth is off. Turn it on and try again.',
  [State.Unauthorized]: NOT_ALLOWED,
  [State.Unsupported]: 'This device has no Bluetooth LE.',
};

let manager: BleManager | undefined;

export function withTimeout<T>(work: Promise<T>, milliseconds: number): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('Bluetooth timed out')), milliseconds);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

async function requestAndroidPermissions(purpose: 'scan' | 'connect'): Promise<void> {
  if (Platform.OS !== 'android') return;
  const { BLUETOOTH_SCAN, BLUETOOTH_CONNECT, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  const needsLocation = Platform.Version < ANDROID_12;
  if (needsLocation && purpose === 'connect') return;
  const answers = await PermissionsAndroid.requestMultiple(
    needsLocation ? [ACCESS_FINE_LOCATION] : [BLUETOOTH_SCAN, BLUETOOTH_CONNECT],
  );
  if (Object.values(answers).some((answer) => answer !== PermissionsAndroid.RESULTS.GRANTED)) {
    throw new PrinterUnreachable(needsLocation ? LOCATION_NOT_ALLOWED : NOT_ALLOWED);
  }
}

async function settledState(radio: BleManager): Promise<State> {
  let stopListening = (): void => {};
  const settled = new Promise<State>((resolve) => {
    const listening = radio.onStateChange((state) => {
      if (state !== State.Unknown && state !== State.Resetting) resolve(state);
    }, true);
    stopListening = () => listening.remove();
  });
  return withTimeout(settled, STATE_TIMEOUT_MS)
    .catch(() => State.PoweredOff)
    .finally(stopListening);
}

/** The radio, allowed and switched on. It is created on first use, because that is when iOS asks for permission. */
export async function readyRadio(purpose: 'scan' | 'connect'): Promise<BleManager> {
  await requestAndroidPermissions(purpose);
  manager ??= new BleManager();
  const problem = STATE_PROBLEMS[await settledState(manager)];
  if (problem) throw new PrinterUnreachable(problem);
  return manager;
}
