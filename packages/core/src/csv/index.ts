export * from './catalog';
export * from './customersFile';
export * from './itemsFile';
export * from './limits';
export * from './pricesFile';
export * from './readImport';
export type { CsvContents, CsvRowError } from './readRows';
export * from './templates';
export * from './writers';
