import type { SqliteFile } from '@route-sales/sql';
import { type SQLiteBindValue, openDatabaseAsync } from 'expo-sqlite';

export async function openDeviceFile(): Promise<SqliteFile> {
  const database = await openDatabaseAsync('route-sales.db');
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
