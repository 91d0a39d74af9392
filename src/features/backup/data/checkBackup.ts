import {
  ACTIVITY_SCHEMAS,
  MASTER_SCHEMAS,
  type RecordKind,
  RuleError,
  prefixField,
  userSchema,
} from '@route-sales/core';
import { type SqliteFile, migrate, sqliteDialect } from '@route-sales/sql';
import { Kysely, type Migration } from 'kysely';
import { z } from 'zod';

import { getCompany } from '@/features/records/data/device';
import { type Db, MIGRATIONS, openDatabase } from '@/services/database/database';

import { type BackupFile, DAMAGED, parseBackup } from './backupFile';
import { type Dump, dumpTables, replaceTables } from './tableDump';

/** A backup that has loaded cleanly, with its tables in this release's shape. */
export interface CheckedBackup {
  createdAt: string;
  companyName: string;
  counts: Record<'customers' | 'items' | 'documents', number>;
  tables: Dump;
}

const counter = z.int().positive();
const deviceRows = z.tuple([
  z.object({
    mode: z.literal('standalone'),
    prefix: prefixField,
    user: userSchema,
    nextOrderNo: counter,
    nextInvoiceNo: counter,
    nextReturnNo: counter,
  }),
]);

/**
 * Rebuilds the database that the backup was taken from, then migrates it as an app update would. So an old backup
 * opens in every later release, with no second set of upgrade steps to keep.
 */
export async function rebuild(
  scratch: SqliteFile,
  { version, tables }: BackupFile,
  migrations: Record<string, Migration>,
): Promise<void> {
  const db = new Kysely({ dialect: sqliteDialect(scratch) });
  await migrate(db, Object.fromEntries(Object.entries(migrations).slice(0, version)));
  await db.transaction().execute((tx) => replaceTables(tx, tables));
  await migrate(db, migrations);
}

async function checkRecords(db: Db): Promise<void> {
  deviceRows.parse(await db.selectFrom('device').selectAll().execute());
  for (const [kind, schema] of Object.entries({ ...MASTER_SCHEMAS, ...ACTIVITY_SCHEMAS })) {
    for (const row of await db
      .selectFrom(kind as RecordKind)
      .selectAll()
      .execute())
      schema.parse(row);
  }
  // Reading these parses their JSON columns.
  for (const table of ['ledger', 'drafts'] as const) await db.selectFrom(table).selectAll().execute();
}

/** Tries the whole file in an empty scratch database, and closes that. The device's own data is not touched. */
export async function checkBackup(bytes: Uint8Array, openScratch: () => Promise<SqliteFile>): Promise<CheckedBackup> {
  const backup = parseBackup(bytes);
  const scratch = await openScratch();
  try {
    await rebuild(scratch, backup, MIGRATIONS);
    return await (
      await openDatabase(scratch)
    ).read(async (db) => {
      await checkRecords(db);
      const tables = await dumpTables(db);
      const count = (table: string): number => tables[table]?.rows.length ?? 0;
      const counts = { customers: count('customers'), items: count('items'), documents: count('documents') };
      return { createdAt: backup.createdAt, companyName: (await getCompany(db)).name, counts, tables };
    });
  } catch (cause) {
    throw Object.assign(new RuleError(DAMAGED), { cause });
  } finally {
    await scratch.close();
  }
}
