import type { SqliteFile } from '@route-sales/sql';
import { type SQLiteBindValue, openDatabaseAsync } from 'expo-sqlite';

/** The name `:memory:` gives a scratch database, which is gone once it is closed. */
export async function openDeviceFile(name = 'route-sales.db'): Promise<SqliteFile> {
  const database = await openDatabaseAsync(name);
  return {
    async run(sql, parameters) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
        return { rows: await result.getAllAsync(), changes: result.changes };
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}
