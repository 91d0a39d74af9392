export * from './bulk';
export * from './columns';
export * from './isSqlite';
export * from './migrate';
export * from './recordTables';
export * from './sqliteDialect';
