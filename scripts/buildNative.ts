import { readdirSync } from 'node:fs';

import { expoExport } from './expoExport';

const PLATFORMS = ['android', 'ios'];

expoExport(PLATFORMS, 'dist/native');
for (const platform of PLATFORMS) {
  const bundles = readdirSync(`dist/native/_expo/static/js/${platform}`);
  if (!bundles.some((name) => name.endsWith('.hbc'))) throw new Error(`The ${platform} export has no Hermes bytecode`);
}
