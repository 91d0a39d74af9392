import { RECORD_COLUMNS, type SqliteFile, decodeColumnsPlugin, migrate, sqliteDialect } from '@route-sales/sql';
import { Mutex } from 'async-mutex';
import { Kysely, sql } from 'kysely';

import { nextTurn } from '../nextTurn';
import { firstRelease } from './migrations/001-first-release';
import { sharedHistory } from './migrations/002-shared-history';
import { openWork } from './migrations/003-open-work';
import { rememberingLookups } from './rememberingLookups';
import { tablesRead, tablesWritten } from './statementTables';
import type { Tables } from './tables';

/** What a query or a step of a command is given to run SQL on. */
export type Db = Kysely<Tables>;

export interface Database {
  /** `onTable` hears of each table that the work reads. Inside the work, use only the handle given. */
  read<T>(work: (db: Db) => Promise<T>, onTable?: (table: string) => void): Promise<T>;
  /** One transaction. Inside the work, use only the handle given. */
  write<T>(work: (tx: Db) => Promise<T>): Promise<T>;
  /** Hears which tables each commit changed. Returns the way to stop. */
  subscribe(listener: (tables: ReadonlySet<string>) => void): () => void;
  /** Goes up with each statement that writes the table, committed or not. While it stands, nothing has changed. */
  writesTo(table: string): number;
  /** Resolves once no read or write is running, and none has followed on from the last. */
  idle(): Promise<void>;
  close(): Promise<void>;
}

/** What every command needs, so that the same code runs on a phone and under Node. */
export interface DataContext {
  database: Database;
  now(): Date;
  newId(): string;
}

export const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-shared-history': sharedHistory,
  '003-open-work': openWork,
};

const decodeColumns = decodeColumnsPlugin({
  booleans: [
    ...RECORD_COLUMNS.booleans,
    ...['isSample', 'reachedHost', 'ok', 'showPrices', 'allowPriceOverride', 'requireSignature', 'hideCard'],
  ],
  json: [...RECORD_COLUMNS.json, 'user', 'historyRouteIds', 'downloadCursor', 'body'],
});

/** Spares every start but the first the migrator's two inspections of the whole schema. */
async function isUpToDate(db: Db): Promise<boolean> {
  const started = await sql`select 1 from sqlite_master where name = 'kysely_migration'`.execute(db);
  if (started.rows.length === 0) return false;
  const done = await sql<{ name: string }>`select name from kysely_migration order by name`.execute(db);
  return done.rows.map(({ name }) => name).join() === Object.keys(MIGRATIONS).join();
}

export async function openDatabase(opened: SqliteFile): Promise<Database> {
  const file = rememberingLookups(opened);
  const queue = new Mutex();
  const listeners = new Set<(tables: ReadonlySet<string>) => void>();
  const writes = new Map<string, number>();
  let watch: { tablesOf: (statement: string) => string[]; onTable?: (table: string) => void } = {
    tablesOf: tablesRead,
  };

  const watchedFile: SqliteFile = {
    close: () => file.close(),
    run(statement, parameters) {
      for (const table of watch.tablesOf(statement)) watch.onTable?.(table);
      return file.run(statement, parameters);
    },
  };
  const db: Db = new Kysely({ dialect: sqliteDialect(watchedFile), plugins: [decodeColumns] });
  if (!(await isUpToDate(db))) await migrate(db, MIGRATIONS);

  return {
    read: (work, onTable) =>
      queue.runExclusive(() => {
        watch = { tablesOf: tablesRead, onTable };
        return work(db);
      }),
    async write(work) {
      const changed = new Set<string>();
      const result = await queue.runExclusive(() => {
        watch = {
          tablesOf: tablesWritten,
          onTable: (table) => {
            changed.add(table);
            writes.set(table, (writes.get(table) ?? 0) + 1);
          },
        };
        return db.transaction().execute(work);
      });
      for (const listener of [...listeners]) listener(changed);
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    writesTo: (table) => writes.get(table) ?? 0,
    async idle() {
      do {
        await queue.waitForUnlock();
        await nextTurn();
      } while (queue.isLocked());
    },
    close: () => queue.runExclusive(() => db.destroy()),
  };
}
