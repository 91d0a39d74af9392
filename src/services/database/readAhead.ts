import type { Database, Db } from './database';

export type Query<Args extends unknown[], T> = (db: Db, ...args: Args) => Promise<T>;

export interface Reading<T> {
  argsKey: string;
  data: T;
  /** Each table that was read, with its `writesTo` at the time. */
  tables: Map<string, number>;
}

/** Only the latest of each query is kept. */
const readings = new WeakMap<Database, Map<unknown, Reading<unknown>>>();

/** What `readAhead` found, unless a table that it read has been written since. */
export function readingOf<Args extends unknown[], T>(
  database: Database,
  query: Query<Args, T>,
  ...args: Args
): Reading<T> | undefined {
  const reading = readings.get(database)?.get(query) as Reading<T> | undefined;
  if (reading?.argsKey !== JSON.stringify(args)) return undefined;
  return [...reading.tables].every(([table, writes]) => database.writesTo(table) === writes) ? reading : undefined;
}

/**
 * Runs the query of a screen that is about to open, so that `useStored` has it in the first frame. It never rejects:
 * the screen runs a query that failed again, and shows why.
 */
export async function readAhead<Args extends unknown[], T>(
  database: Database,
  query: Query<Args, T>,
  ...args: Args
): Promise<T | undefined> {
  const argsKey = JSON.stringify(args);
  const tables: Reading<T>['tables'] = new Map();
  async function read(db: Db): Promise<T> {
    const earlier = readingOf(database, query, ...args);
    if (earlier) return earlier.data;
    const data = await query(db, ...args);
    readings.set(database, (readings.get(database) ?? new Map()).set(query, { argsKey, data, tables }));
    return data;
  }
  return database.read(read, (table) => tables.set(table, database.writesTo(table))).catch(() => undefined);
}
