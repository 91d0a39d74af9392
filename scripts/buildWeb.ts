import { createHash } from 'node:crypto';
import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

import { expoExport } from './expoExport';
import { filesUnder } from './files';
import { finishWebBuild } from './finishWebBuild';

const SOURCES = [
  'App.tsx',
  'index.ts',
  'app.config.ts',
  'babel.config.js',
  'metro.config.js',
  'package-lock.json',
  'assets',
  'packages',
  'scripts',
  'src',
];
const BUILT_FROM = 'dist/web.sha256';

const hash = createHash('sha256');
for (const file of SOURCES.flatMap(filesUnder)) {
  if (!/\.test\.tsx?$/.test(file)) hash.update(file).update(readFileSync(file));
}
const digest = hash.digest('hex');

if (!existsSync('dist/web/index.html') || !existsSync(BUILT_FROM) || readFileSync(BUILT_FROM, 'utf8') !== digest) {
  // A build that is interrupted must not pass for a whole one.
  rmSync(BUILT_FROM, { force: true });
  expoExport(['web'], 'dist/web');
  finishWebBuild('dist/web', digest.slice(0, 16));
  writeFileSync(BUILT_FROM, digest);
}
