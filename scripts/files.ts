import { readdirSync, statSync } from 'node:fs';
import path from 'node:path';

export function filesUnder(source: string): string[] {
  if (statSync(source).isFile()) return [source];
  return readdirSync(source).flatMap((name) => filesUnder(path.join(source, name)));
}
