import { buildSync } from 'esbuild';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gzipSync } from 'node:zlib';

import { filesUnder } from './files';

/** Adds the service worker that keeps the build for offline starts, and a gzip of each file for the server to send. */
export function finishWebBuild(folder: string, version: string): void {
  const built = filesUnder(folder);
  const addressOf = (file: string): string => `/${path.relative(folder, file).replaceAll(path.sep, '/')}`;
  const files = built.map(addressOf).map((address) => (address === '/index.html' ? '/' : encodeURI(address)));
  buildSync({
    entryPoints: ['src/services/offlineCopy/serviceWorker.ts'],
    outfile: path.join(folder, 'service-worker.js'),
    bundle: true,
    define: { BUILD: JSON.stringify({ version, files }) },
  });
  for (const file of built.filter((name) => !name.endsWith('.png'))) {
    writeFileSync(`${file}.gz`, gzipSync(readFileSync(file)));
  }
}
