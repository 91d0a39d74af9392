import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { expoExport } from './expoExport';

const SOURCES = [
  'App.tsx',
  'app.config.ts',
  'metro.config.js',
  'package-lock.json',
  'assets',
  'packages',
  'scripts',
  'src',
];
const BUILT_FROM = 'dist/web.sha256';

function filesUnder(source: string): string[] {
  if (statSync(source).isFile()) return /\.test\.tsx?$/.test(source) ? [] : [source];
  return readdirSync(source).flatMap((name) => filesUnder(path.join(source, name)));
}

const hash = createHash('sha256');
for (const file of SOURCES.flatMap(filesUnder)) hash.update(file).update(readFileSync(file));
const digest = hash.digest('hex');

if (!existsSync('dist/web/index.html') || !existsSync(BUILT_FROM) || readFileSync(BUILT_FROM, 'utf8') !== digest) {
  expoExport(['web'], 'dist/web');
  writeFileSync(BUILT_FROM, digest);
}
