import { gunzipSync } from 'node:zlib';

import { gzip } from './gzip';

test('a phone compresses text to a buffer that holds the gzip stream and nothing else', async () => {
  const text = 'Café 🚚 '.repeat(500);
  const packed = await gzip(text);
  expect(gunzipSync(new Uint8Array(packed)).toString()).toBe(text);
  expect(packed.byteLength).toBeLessThan(100);
});
