import { ZEBRA_WRITE, radio, receivedBytes, resetRadio, standardUuid } from '@tests/printing/fakeRadio';
import { PermissionsAndroid, Platform } from 'react-native';

import { probeDevice, scanDevices, sendBytes } from './bleTransport';
import { PrinterUnreachable } from './port';

const JOB = Uint8Array.from({ length: 3001 }, (_, index) => (index * 7) % 256);
const onAndroid = Platform.OS === 'android' ? test : () => {};

/** Runs the clock until the work ends, and gives its failure, if any. */
async function outcomeOf(work) {
  const outcome = work.catch((error) => error);
  await jest.runAllTimersAsync();
  return outcome;
}
const send = (onProgress = () => {}) => sendBytes('zebra', () => JOB, onProgress);
const scan = (onFound = () => {}) => scanDevices(onFound, new AbortController().signal);

function expectUnreachable(failure, message) {
  expect(failure).toBeInstanceOf(PrinterUnreachable);
  expect(failure.message).toMatch(message);
}

beforeEach(() => {
  jest.restoreAllMocks();
  jest.useFakeTimers();
  resetRadio();
});

test.each([
  [23, 20],
  [517, 512],
])("at MTU %i the exact bytes reach Zebra's channel, %i at a time", async (mtu, chunkBytes) => {
  resetRadio({ mtu });
  const progress = jest.fn();
  expect(await outcomeOf(send(progress))).toBeUndefined();
  expect(receivedBytes()).toEqual(Buffer.from(JOB));
  expect(radio.writes).toHaveLength(Math.ceil(JOB.length / chunkBytes));
  expect(new Set(radio.writes.map((write) => write.uuid))).toEqual(new Set([ZEBRA_WRITE]));
  expect([progress.mock.calls[0], progress.mock.lastCall]).toEqual([
    [chunkBytes, 3001],
    [3001, 3001],
  ]);
  expect(radio.connected).toBe(false);
});

test("another maker's printer is reached through its writable characteristic, not its name", async () => {
  const serviceUUID = standardUuid('fff0');
  const channels = [
    { serviceUUID, uuid: standardUuid('fff1') },
    { serviceUUID, uuid: standardUuid('fff2'), isWritableWithoutResponse: true },
  ];
  resetRadio({ channels });
  await outcomeOf(send());
  expect(receivedBytes()).toEqual(Buffer.from(JOB));
  expect(radio.writes[0].uuid).toBe(standardUuid('fff2'));
});

test.each([
  ['disconnect', false],
  ['silence', true],
])('a %s in mid-print is reported, and the next job starts from its first byte', async (_, hangs) => {
  resetRadio({ failsAfter: 4, hangs });
  expectUnreachable(await outcomeOf(send()), /lost while printing/);
  expect(radio.writes).toHaveLength(4);
  expect(radio.connected).toBe(false);

  resetRadio();
  await outcomeOf(send());
  expect(receivedBytes()).toEqual(Buffer.from(JOB));
});

test('two jobs at once print one after the other', async () => {
  await outcomeOf(Promise.all([send(), send()]));
  expect(receivedBytes()).toEqual(Buffer.concat([JOB, JOB]));
});

test.each([
  [{ printerOn: false }, /did not answer/],
  [{ printerOn: false, hangs: true }, /did not answer/],
  [{ state: 'PoweredOff' }, /Bluetooth is off/],
  [{ state: 'Unauthorized' }, /not allowed/],
  [{ state: 'Unsupported' }, /no Bluetooth LE/],
  [{ channels: [] }, /takes no print data/],
])('%j is unreachable, with the reason', async (changes, reason) => {
  resetRadio(changes);
  expectUnreachable(await outcomeOf(probeDevice('zebra')), reason);
});

test('a scan reports named devices and stops by itself', async () => {
  const onFound = jest.fn();
  expect(await outcomeOf(scan(onFound))).toBeUndefined();
  expect(new Set(onFound.mock.calls.map(([found]) => found.name))).toEqual(new Set(['XXZQ320']));
  expect(radio.scanning).toBe(false);
});

onAndroid('Android 12 is asked for nearby devices, and Android 11 for location', async () => {
  for (const [version, asked, reason] of [
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT'], /Bluetooth is not allowed/],
    [30, ['ACCESS_FINE_LOCATION'], /location allowed/],
  ]) {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
    resetRadio({ permission: 'denied' });
    expectUnreachable(await outcomeOf(scan()), reason);
    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith(asked.map((name) => `android.permission.${name}`));
  }
});
