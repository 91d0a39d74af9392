import type { SQLiteStatement } from 'expo-sqlite';

import type { StatementResult } from './runStatement';

/** What expo-sqlite's statement is made of. */
interface WorkerStatement {
  nativeDatabase: unknown;
  nativeStatement: {
    runAsync(database: unknown, values: object, blobs: object, byPlace: true): Promise<{ firstRowValues: unknown[] }>;
    getAllAsync(database: unknown): Promise<unknown[][]>;
    getColumnNamesAsync(): Promise<string[]>;
  };
}

const columnNames = new WeakMap<SQLiteStatement, string[]>();

/**
 * expo-sqlite asks its worker for the first row, the names and the other rows, and waits after each. The worker answers
 * in order, so this asks for all at once. With no first row the statement runs twice, which only a select can afford.
 */
export async function runSelect(statement: SQLiteStatement, parameters: readonly unknown[]): StatementResult {
  const { nativeDatabase, nativeStatement } = statement as unknown as WorkerStatement;
  const [{ firstRowValues }, others, names] = await Promise.all([
    nativeStatement.runAsync(nativeDatabase, parameters, {}, true),
    nativeStatement.getAllAsync(nativeDatabase),
    columnNames.get(statement) ?? nativeStatement.getColumnNamesAsync(),
  ]);
  columnNames.set(statement, names);
  const rows = (firstRowValues.length > 0 ? [firstRowValues, ...others] : []).map((values) => {
    const row: Record<string, unknown> = {};
    names.forEach((name, place) => (row[name] = values[place]));
    return row;
  });
  return { rows, changes: 0 };
}
