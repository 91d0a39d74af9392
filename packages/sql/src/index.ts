export * from './bulk';
export * from './columns';
export * from './migrate';
export * from './recordTables';
export * from './sqliteDialect';
