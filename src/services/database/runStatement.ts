import type { SqliteFile } from '@route-sales/sql';
import type { SQLiteBindValue, SQLiteStatement } from 'expo-sqlite';

export type StatementResult = ReturnType<SqliteFile['run']>;

export async function runStatement(statement: SQLiteStatement, parameters: readonly unknown[]): StatementResult {
  const result = await statement.executeAsync(parameters as SQLiteBindValue[]);
  return { rows: await result.getAllAsync(), changes: result.changes };
}
