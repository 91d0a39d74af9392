import Sqlite from 'better-sqlite3';

import type { SqliteFile } from './sqliteDialect';

const CACHED_STATEMENTS = 200;

export function openSqliteFile(path: string): SqliteFile {
  const database = new Sqlite(path, { timeout: 30_000 });
  const statements = new Map<string, Sqlite.Statement>();
  return {
    async run(sql, parameters) {
      if (statements.size > CACHED_STATEMENTS) statements.clear();
      const statement = statements.get(sql) ?? database.prepare(sql);
      statements.set(sql, statement);
      return statement.reader
        ? { rows: statement.all(parameters), changes: 0 }
        : { rows: [], changes: statement.run(parameters).changes };
    },
    close: async () => void database.close(),
  };
}
