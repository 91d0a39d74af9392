import { Mutex } from 'async-mutex';
import { type BleError, BleErrorCode, type Characteristic } from 'react-native-ble-plx';

import { type NearbyPrinter, type OnProgress, PrinterUnreachable } from './port';
import { readyRadio, withTimeout } from './radio';
import { findWriteChannel } from './writeChannel';

const SCAN_MS = 10_000;
const CONNECT_TIMEOUT_MS = 10_000;
/** The first write can wait on the system's pairing prompt. */
const WRITE_TIMEOUT_MS = 20_000;
/** Writes that the printer does not acknowledge are paced, and given time to leave the phone before it hangs up. */
const UNACKNOWLEDGED = { pauseMs: 20, drainMs: 500 };
const MTU = { least: 23, most: 517, header: 3 };
const MAX_WRITE_BYTES = 512;

const NO_ANSWER = 'The printer did not answer. Check that it is on and close by.';
const NOT_A_PRINTER = 'This device takes no print data over Bluetooth LE. Choose another.';
const CUT_OFF = 'The connection was lost while printing. Turn the printer off and on, then print again.';

interface Link {
  channel: Characteristic;
  chunkBytes: number;
}

/** One scan and one job at a time: two jobs' bytes would interleave, and stopping one scan stops them all. */
const turns = { scan: new Mutex(), connect: new Mutex() };

function pause(milliseconds: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, milliseconds));
}

function unreachable(message: string): () => never {
  return () => {
    throw new PrinterUnreachable(message);
  };
}

function scanFailure({ errorCode }: BleError): PrinterUnreachable {
  return new PrinterUnreachable(
    errorCode === BleErrorCode.LocationServicesDisabled
      ? 'This Android version finds printers only with location on. Turn it on and search again.'
      : 'Bluetooth could not search. Turn it off and on, then search again.',
  );
}

export function scanDevices(onFound: (printer: NearbyPrinter) => void, signal: AbortSignal): Promise<void> {
  return turns.scan.runExclusive(async () => {
    const radio = await readyRadio('scan');
    if (signal.aborted) return;
    let timer: ReturnType<typeof setTimeout> | undefined;
    await new Promise<void>((resolve, reject) => {
      timer = setTimeout(resolve, SCAN_MS);
      signal.addEventListener('abort', () => resolve());
      // Zebra printers do not advertise their print service, so the scan cannot be filtered.
      radio
        .startDeviceScan(null, { allowDuplicates: false }, (error, device) => {
          const name = device?.localName ?? device?.name;
          if (error) reject(scanFailure(error));
          else if (device && name) onFound({ id: device.id, name });
        })
        .catch((error: BleError) => reject(scanFailure(error)));
    }).finally(() => {
      clearTimeout(timer);
      return radio.stopDeviceScan();
    });
  });
}

/** Every job gets a fresh connection, so none starts on a link that died while the printer slept. */
function withLink(deviceId: string, work: (link: Link) => Promise<void>): Promise<void> {
  return turns.connect.runExclusive(async () => {
    const radio = await readyRadio('connect');
    async function connect(): Promise<Link | undefined> {
      const connected = await radio.connectToDevice(deviceId, { requestMTU: MTU.most });
      const device = await connected.discoverAllServicesAndCharacteristics();
      const channel = await findWriteChannel(device);
      return (
        channel && { channel, chunkBytes: Math.min(Math.max(device.mtu, MTU.least) - MTU.header, MAX_WRITE_BYTES) }
      );
    }
    try {
      const link = await withTimeout(connect(), CONNECT_TIMEOUT_MS).catch(unreachable(NO_ANSWER));
      if (!link) throw new PrinterUnreachable(NOT_A_PRINTER);
      await work(link);
    } finally {
      // This also ends a connection attempt. It fails only when there is nothing left to end.
      await withTimeout(radio.cancelDeviceConnection(deviceId), CONNECT_TIMEOUT_MS).catch(() => {});
    }
  });
}

export function probeDevice(deviceId: string): Promise<void> {
  return withLink(deviceId, () => Promise.resolve());
}

async function write(channel: Characteristic, chunk: Uint8Array, isLast: boolean): Promise<void> {
  const value = btoa(String.fromCharCode(...chunk));
  if (channel.isWritableWithResponse) {
    await channel.writeWithResponse(value);
  } else {
    await channel.writeWithoutResponse(value);
    await pause(isLast ? UNACKNOWLEDGED.drainMs : UNACKNOWLEDGED.pauseMs);
  }
}

/** `encode` runs once the printer has answered, so that the tap and a printer that is off are both reported at once. */
export function sendBytes(deviceId: string, encode: () => Uint8Array, onProgress: OnProgress): Promise<void> {
  return withLink(deviceId, async ({ channel, chunkBytes }) => {
    const bytes = encode();
    for (let start = 0; start < bytes.length; start += chunkBytes) {
      const end = Math.min(start + chunkBytes, bytes.length);
      const written = write(channel, bytes.subarray(start, end), end === bytes.length);
      await withTimeout(written, WRITE_TIMEOUT_MS).catch(unreachable(CUT_OFF));
      onProgress(end, bytes.length);
    }
  });
}
