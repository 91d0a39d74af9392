import { File, Paths } from 'expo-file-system';

import { probeDevice, scanDevices, sendBytes } from './bleTransport';
import { encodePrintout } from './encoding/encodePrintout';
import { logoDots } from './encoding/logoDots';
import type { PrinterPort } from './port';

const logoCache = (): File => new File(Paths.cache, 'logo-dots.json');

export const printers: PrinterPort = {
  unsupported: null,
  scan: scanDevices,
  probe: probeDevice,
  prepare: (logo) => void logoDots(logo, logoCache()),
  print: (printer, printout, onProgress) =>
    sendBytes(printer.id, () => encodePrintout(printout, printer, logoCache()), onProgress),
};
