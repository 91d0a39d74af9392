import { type PrinterPort, PrinterUnreachable } from './port';

const unsupported = 'Bluetooth printers work in the phone app, not in a browser.';
const refuse = (): Promise<never> => Promise.reject(new PrinterUnreachable(unsupported));

export const printers: PrinterPort = { unsupported, scan: refuse, probe: refuse, prepare() {}, print: refuse };
