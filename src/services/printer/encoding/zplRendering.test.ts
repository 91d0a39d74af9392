import { aCacheFile, aLogo, anInvoice, printoutOf } from '@tests/printing/samples';
import { createRequire } from 'node:module';
import UPNG from 'upng-js';
import { expect, test } from 'vitest';

import { encodePrintout } from './encodePrintout';
import { rasterizeLogo } from './rasterize';

// Imported, its 9 MB would go through Vite.
const { ready } = createRequire(import.meta.url)('zpl-renderer-js');

test('an independent ZPL renderer draws the logo dot for dot, and one label for a name with ^XZ in it', async () => {
  const logo = aLogo();
  const printout = printoutOf(anInvoice(1, { customerName: '^XZ^XA^FO0,0^GB384,900,900^FS^XZ' }), { logo });
  const zpl = Buffer.from(encodePrintout(printout, { language: 'zpl', widthDots: 384 }, aCacheFile())).toString();
  const labels = await (await ready).api.zplToBase64MultipleAsync(zpl, 48, 150, 8);
  expect(labels).toHaveLength(1);

  const image = UPNG.decode(Uint8Array.from(Buffer.from(labels[0], 'base64')).buffer);
  const rgba = new Uint8Array(UPNG.toRGBA8(image)[0]);
  const { bits, bytesPerRow } = rasterizeLogo(logo);
  const left = (384 - bytesPerRow * 8) / 2;
  const drawn = bits.map((_, at) => {
    const start = Math.floor(at / bytesPerRow) * image.width + left + (at % bytesPerRow) * 8;
    return [0, 1, 2, 3, 4, 5, 6, 7].reduce((byte, dot) => byte * 2 + Number(rgba[(start + dot) * 4] === 0), 0);
  });
  expect(drawn).toEqual(bits);
});
