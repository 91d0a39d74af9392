import type { SqliteFile } from '@route-sales/sql';
import { type SQLiteBindValue, type SQLiteStatement, openDatabaseAsync } from 'expo-sqlite';

const KEPT_STATEMENTS = 150;
/** A pragma acts when it is prepared, so it cannot be run again. */
const REUSABLE = /^\s*(select|with|insert|update|delete|begin|commit)\b/;

/**
 * The name `:memory:` gives a scratch database, which is gone once it is closed. Every call to SQLite crosses to
 * another thread, so statements are kept prepared. Callers take turns, as `sqliteDialect` makes them.
 */
export async function openDeviceFile(name = 'route-sales.db'): Promise<SqliteFile> {
  const database = await openDatabaseAsync(name);
  // In order of last use.
  const kept = new Map<string, SQLiteStatement>();

  async function keepOnly(count: number): Promise<void> {
    for (const [sql, statement] of kept) {
      if (kept.size <= count) return;
      kept.delete(sql);
      await statement.finalizeAsync();
    }
  }

  return {
    async run(sql, parameters) {
      await keepOnly(KEPT_STATEMENTS);
      const statement = kept.get(sql) ?? (await database.prepareAsync(sql));
      kept.delete(sql);
      try {
        const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
        const rows = await result.getAllAsync();
        if (REUSABLE.test(sql)) kept.set(sql, statement);
        return { rows, changes: result.changes };
      } finally {
        if (!kept.has(sql)) await statement.finalizeAsync();
      }
    },
    close: () => keepOnly(0).then(() => database.closeAsync()),
  };
}
