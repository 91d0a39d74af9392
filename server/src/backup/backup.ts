// A backup is a SQLite database in gzip, whichever database it came from. Its migrations are its version, so an older
// one is brought up to date by opening it, and a newer one is refused.
import { RuleError } from '@route-sales/core';
import { isSqlite } from '@route-sales/sql';
import Sqlite from 'better-sqlite3';
import { sql } from 'kysely';
import { createReadStream, createWriteStream } from 'node:fs';
import { mkdtemp, rename, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { interruptAccounting } from '../accounting/systems';
import { type Db, type Store, openStore } from '../database/store';
import { copyTables } from './copyTables';

async function withScratchFile<T>(work: (sqlitePath: string) => Promise<T>): Promise<T> {
  const folder = await mkdtemp(path.join(tmpdir(), 'route-sales-backup-'));
  return work(path.join(folder, 'backup.db')).finally(() => rm(folder, { recursive: true }));
}

async function withScratchStore(sqlitePath: string, work: (store: Store) => Promise<void>): Promise<void> {
  const store = await openStore({ sqlitePath });
  await work(store).finally(() => store.close());
}

async function hasCompany(db: Db): Promise<boolean> {
  return (await db.selectFrom('company').select('id').executeTakeFirst()) !== undefined;
}

/** One snapshot, taken while the server runs. The file appears only once it is whole and on disk. */
export function writeBackup(store: Store, file: string): Promise<void> {
  return withScratchFile(async (sqlitePath) => {
    if (!(await hasCompany(store.db))) {
      throw new RuleError('This database holds no company. Check ROUTE_SALES_DATA and DATABASE_URL.');
    }
    if (isSqlite(store.db)) await sql`vacuum into ${sqlitePath}`.execute(store.db);
    else
      await withScratchStore(sqlitePath, (copy) => store.read((from) => copy.write(({ db }) => copyTables(from, db))));

    const partial = `${file}.${process.pid}.partial`;
    try {
      const output = createWriteStream(partial, { mode: 0o600, flush: true });
      await pipeline(createReadStream(sqlitePath), createGzip(), output);
      await rename(partial, file);
    } finally {
      await rm(partial, { force: true });
    }
  });
}

async function unpack(file: string, sqlitePath: string): Promise<void> {
  try {
    await pipeline(createReadStream(file), createGunzip(), createWriteStream(sqlitePath));
    const database = new Sqlite(sqlitePath);
    try {
      const verdict = database.pragma('quick_check', { simple: true });
      if (verdict !== 'ok') throw new Error(String(verdict));
      // Opening any other database as a store would migrate it into an empty company.
      database.prepare('select "companyId" from host');
    } finally {
      database.close();
    }
  } catch (error) {
    // The file system's own errors, such as a missing file or a full disk, say enough.
    if ('syscall' in (error as Error)) throw error;
    throw new RuleError(
      `${file} is not a whole Route Sales backup (${(error as Error).message}). Nothing was changed.`,
    );
  }
}

/** Checks the file, then replaces everything in one transaction. */
export function restoreBackup(store: Store, file: string, { replace = false } = {}): Promise<void> {
  return withScratchFile(async (sqlitePath) => {
    await unpack(file, sqlitePath);
    await withScratchStore(sqlitePath, (backup) =>
      store.write(async ({ db }) => {
        if (!replace && (await hasCompany(db))) {
          throw new RuleError('This database already holds a company. Add --replace to discard it for the backup.');
        }
        await backup.read((from) => copyTables(from, db));
        await interruptAccounting(db);
      }),
    );
  });
}
