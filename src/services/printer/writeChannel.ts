import type { Characteristic, Device } from 'react-native-ble-plx';

const shortUuid = (id: string): string => `0000${id}-0000-1000-8000-00805f9b34fb`;

/** Service and write characteristic: Zebra's documented pair, then the serial services of common receipt printers. */
const KNOWN_CHANNELS = [
  ['38eb4a80-c570-11e3-9507-0002a5d5c51b', '38eb4a82-c570-11e3-9507-0002a5d5c51b'],
  [shortUuid('18f0'), shortUuid('2af1')],
  [shortUuid('ff00'), shortUuid('ff02')],
  ['49535343-fe7d-4ae5-8fa9-9fafd205e455', '49535343-8841-43f4-a8d4-ecbe34729bb3'],
  ['e7810a71-73ae-499d-8c15-faa9aef0c3f2', 'bef8d6c9-9c21-4c9e-b632-bd58c1009f9f'],
];

/** Bluetooth's own services hold settings such as the device's name, which print data must not overwrite. */
const STANDARD_SERVICE = /^000018[0-5].-0000-1000-8000-00805f9b34fb$/;

/** Where print data goes: a known channel, or else the first writable characteristic of the maker's own services. */
export async function findWriteChannel(device: Device): Promise<Characteristic | undefined> {
  const services = (await device.services()).filter(({ uuid }) => !STANDARD_SERVICE.test(uuid));
  const writable = (await Promise.all(services.map((service) => service.characteristics())))
    .flat()
    .filter((channel) => channel.isWritableWithResponse || channel.isWritableWithoutResponse);
  const known = KNOWN_CHANNELS.flatMap(([serviceUuid, uuid]) =>
    writable.filter((channel) => channel.serviceUUID === serviceUuid && channel.uuid === uuid),
  );
  return known[0] ?? writable[0];
}
