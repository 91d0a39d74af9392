/**
 * Stands in for the native half of react-native-ble-plx, so that the library's JavaScript and the app's transport
 * both run for real. Import it before anything that imports the library.
 */
import { DeviceEventEmitter, NativeModules, PermissionsAndroid } from 'react-native';

export const standardUuid = (id) => `0000${id}-0000-1000-8000-00805f9b34fb`;
export const ZEBRA_WRITE = '38eb4a82-c570-11e3-9507-0002a5d5c51b';
const DEVICE_NAME = { serviceUUID: standardUuid('1800'), uuid: standardUuid('2a00'), isWritableWithResponse: true };
const ZEBRA_CHANNELS = [
  { serviceUUID: standardUuid('fff0'), uuid: standardUuid('fff1'), isWritableWithResponse: true },
  { serviceUUID: '38eb4a80-c570-11e3-9507-0002a5d5c51b', uuid: ZEBRA_WRITE, isWritableWithResponse: true },
];
const ERRORS = { connectionFailed: 200, disconnected: 201, notConnected: 205, writeFailed: 401 };

export const radio: any = {};

/** A Zebra that is on and in range, on a phone that allows Bluetooth. */
export function resetRadio(changes = {}) {
  Object.assign(radio, {
    state: 'PoweredOn',
    permission: 'granted',
    printerOn: true,
    mtu: 185,
    channels: ZEBRA_CHANNELS,
    /** After this many writes, the link drops or, with `hangs`, goes silent. */
    failsAfter: Infinity,
    hangs: false,
    connected: false,
    scanning: false,
    writes: [],
    ...changes,
  });
  jest
    .spyOn(PermissionsAndroid, 'requestMultiple')
    .mockClear()
    .mockImplementation(async (names) => Object.fromEntries(names.map((name) => [name, radio.permission])));
}

export const receivedBytes = () => Buffer.concat(radio.writes.map((write) => write.bytes));

const failure = (errorCode) => Promise.reject(new Error(JSON.stringify({ errorCode })));
const channels = () => [DEVICE_NAME, ...radio.channels].map((channel, id) => ({ ...channel, id }));
const serviceUuids = () => [...new Set(channels().map((channel) => channel.serviceUUID))];
let writing = false;

NativeModules.BlePlx = {
  ScanEvent: 'ScanEvent',
  StateChangeEvent: 'StateChangeEvent',
  addListener() {},
  removeListeners() {},
  createClient() {},
  state: async () => radio.state,
  async startDeviceScan() {
    radio.scanning = true;
    const heard = [{ id: 'nameless', name: null }, ...Array(2).fill({ id: 'zebra', name: 'XXZQ320' })];
    if (radio.printerOn) for (const device of heard) DeviceEventEmitter.emit('ScanEvent', [null, device]);
  },
  stopDeviceScan: async () => void (radio.scanning = false),
  isDeviceConnected: async () => radio.connected,
  async connectToDevice(id) {
    if (!radio.printerOn) return radio.hangs ? new Promise(() => {}) : failure(ERRORS.connectionFailed);
    radio.connected = true;
    return { id, mtu: 23 };
  },
  async cancelDeviceConnection(id) {
    if (!radio.connected) return failure(ERRORS.notConnected);
    radio.connected = false;
    return { id };
  },
  discoverAllServicesAndCharacteristicsForDevice: async (id) => ({ id, mtu: radio.mtu }),
  servicesForDevice: async () => serviceUuids().map((uuid, id) => ({ id, uuid })),
  characteristicsForService: async (id) => channels().filter(({ serviceUUID }) => serviceUUID === serviceUuids()[id]),
  async writeCharacteristic(id, base64, withResponse) {
    const [channel, bytes] = [channels()[id], Buffer.from(base64, 'base64')];
    if (radio.writes.length >= radio.failsAfter) {
      if (radio.hangs) return new Promise(() => {});
      radio.connected = false;
    }
    if (!radio.connected) return failure(ERRORS.disconnected);
    const allowed = withResponse ? channel.isWritableWithResponse : channel.isWritableWithoutResponse;
    if (writing || !allowed || bytes.length > Math.min(radio.mtu - 3, 512)) return failure(ERRORS.writeFailed);
    writing = true;
    await Promise.resolve();
    writing = false;
    radio.writes.push({ uuid: channel.uuid, bytes });
    return channel;
  },
};
