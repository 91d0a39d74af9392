import { RECORD_COLUMNS, decodeColumnsPlugin, isSqlite, migrate, sqliteDialect } from '@route-sales/sql';
import { openSqliteFile } from '@route-sales/sql/node';
import { Kysely } from 'kysely';
import { setTimeout } from 'node:timers/promises';

import { groupCommit } from './groupCommit';
import { firstRelease } from './migrations/001-first-release';
import { accounting } from './migrations/002-accounting';
import { sharedHistory } from './migrations/003-shared-history';
import { bookMarks } from './migrations/004-book-marks';
import { reviewIndexes } from './migrations/005-review-indexes';
import { EncodingPostgresDialect } from './postgresDialect';
import type { Tables } from './tables';

export type Db = Kysely<Tables>;

/** One write transaction. It holds the clock row, so writers take turns and stamps commit in order. */
export interface Change {
  db: Db;
  now: Date;
  /** A timestamp in microseconds, later than any given before. */
  nextStamp(): number;
  nextSerial(): number;
}

export interface Store {
  /** For single statements. Never use it inside `read` or `write`. */
  db: Db;
  now(): Date;
  /** Several statements on one snapshot. */
  read<T>(work: (db: Db) => Promise<T>): Promise<T>;
  write<T>(work: (change: Change) => Promise<T>): Promise<T>;
  close(): Promise<void>;
}

export type StoreLocation = { sqlitePath: string } | { postgresUrl: string };

const MIGRATIONS = {
  '001-first-release': firstRelease,
  '002-accounting': accounting,
  '003-shared-history': sharedHistory,
  '004-book-marks': bookMarks,
  '005-review-indexes': reviewIndexes,
};

async function withClock<T>(db: Db, now: Date, work: (change: Change) => Promise<T>): Promise<T> {
  const clockRow = db.selectFrom('host').select(['stamp', 'serial']);
  const before = await (isSqlite(db) ? clockRow : clockRow.forUpdate()).executeTakeFirstOrThrow();
  let { stamp, serial } = before;
  const result = await work({
    db,
    now,
    nextStamp: () => (stamp = Math.max(stamp + 1, now.getTime() * 1_000)),
    nextSerial: () => ++serial,
  });
  if (stamp !== before.stamp || serial !== before.serial) await db.updateTable('host').set({ stamp, serial }).execute();
  return result;
}

async function connect(location: StoreLocation, triesLeft = 5): Promise<Db> {
  const dialect =
    'postgresUrl' in location
      ? new EncodingPostgresDialect(location.postgresUrl)
      : sqliteDialect(openSqliteFile(location.sqlitePath));
  const db: Db = new Kysely({ dialect, plugins: [decodeColumnsPlugin(RECORD_COLUMNS)] });
  try {
    await migrate(db, MIGRATIONS);
    return db;
  } catch (error) {
    await db.destroy();
    // When two processes switch a new file to WAL together, SQLite turns one away without waiting.
    if ((error as { code?: string }).code !== 'SQLITE_BUSY' || triesLeft === 0) throw error;
    await setTimeout(100);
    return connect(location, triesLeft - 1);
  }
}

export async function openStore(location: StoreLocation, now: () => Date = () => new Date()): Promise<Store> {
  const db = await connect(location);
  // Writers wait here rather than on the clock row, where each would hold a connection that readers need.
  const inTurn = groupCommit(db);
  return {
    db,
    now,
    read: (work) => db.transaction().setAccessMode('read only').setIsolationLevel('repeatable read').execute(work),
    write: (work) => inTurn((tx) => withClock(tx, now(), work)),
    close: () => db.destroy(),
  };
}
