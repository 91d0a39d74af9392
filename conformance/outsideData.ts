import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';

export function outsidePath(file) {
  const folder = process.env.CONFORMANCE_DATA;
  if (!folder || !existsSync(folder)) throw new Error('Set CONFORMANCE_DATA to the folder of outside test data');
  return path.resolve(folder, file);
}

export function outsideRows(file) {
  return Papa.parse(readFileSync(outsidePath(file), 'utf8'), { header: true, skipEmptyLines: true }).data;
}
