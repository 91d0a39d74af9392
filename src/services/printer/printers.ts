import { File, Paths } from 'expo-file-system';

import { probeDevice, scanDevices, sendBytes } from './bleTransport';
import type * as Encoding from './encoding/encodePrintout';
import type { PrinterPort } from './port';

export const printers: PrinterPort = {
  unsupported: null,
  scan: scanDevices,
  probe: probeDevice,
  async print(printer, printout, onProgress) {
    // eslint-disable-next-line @typescript-eslint/no-require-imports -- keeps the encoders' tables out of start-up
    const { encodePrintout } = require('./encoding/encodePrintout') as typeof Encoding;
    const logoCache = new File(Paths.cache, 'logo-dots.json');
    await sendBytes(printer.id, () => encodePrintout(printout, printer, logoCache), onProgress);
  },
};
