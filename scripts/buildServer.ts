import { buildSync } from 'esbuild';

import { bin, dependencies } from '../package.json';

// The workspace packages are TypeScript, so they go into the bundle; npm installs the rest.
buildSync({
  entryPoints: ['server/src/cli/main.ts'],
  outfile: bin['route-sales'],
  bundle: true,
  platform: 'node',
  target: 'node20',
  external: Object.keys(dependencies),
  banner: { js: '#!/usr/bin/env node' },
});
