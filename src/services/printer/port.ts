import { type Printer, type Printout, RuleError } from '@route-sales/core';

export type NearbyPrinter = Pick<Printer, 'id' | 'name'>;
export type OnProgress = (sentBytes: number, totalBytes: number) => void;

/** The message says why, and what to do about it. */
export class PrinterUnreachable extends RuleError {}

export interface PrinterPort {
  /** Why this platform has no Bluetooth printing, or null where it has. */
  unsupported: string | null;
  /** Reports named devices as they are heard, for a few seconds or until `signal` aborts. */
  scan(onFound: (printer: NearbyPrinter) => void, signal: AbortSignal): Promise<void>;
  /** Connects once, to be sure that the device takes print data. */
  probe(printerId: string): Promise<void>;
  /** Does the slow work that a first print with this logo would otherwise wait for. */
  prepare(logo: string | null): void;
  print(printer: Printer, printout: Printout, onProgress: OnProgress): Promise<void>;
}
