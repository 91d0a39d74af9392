import { buildSync } from 'esbuild';

import { dependencies } from '../package.json';

/** The workspace packages are TypeScript, so they go into the bundle; npm installs the rest. */
export function bundleServer(outfile: string): void {
  buildSync({
    entryPoints: ['server/src/cli/main.ts'],
    outfile,
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(dependencies),
    banner: { js: '#!/usr/bin/env node' },
  });
}
