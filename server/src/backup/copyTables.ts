import { isSqlite } from '@route-sales/sql';
import { type Kysely, sql } from 'kysely';

import type { Db } from '../database/store';

type Row = Record<string, unknown>;
type AnyDb = Kysely<Record<string, Row>>;

const ROWS_PER_PAGE = 200;

/** Every table that a migration made, less the clock row, which is locked and so is updated in place. */
async function dataTables(db: AnyDb): Promise<string[]> {
  const names = isSqlite(db)
    ? sql<{ name: string }>`select name from sqlite_master where type = 'table'`
    : sql<{ name: string }>`select tablename as name from pg_tables where schemaname = current_schema()`;
  const { rows } = await names.execute(db);
  return rows.map(({ name }) => name).filter((name) => !/^(sqlite_|kysely_|host$)/.test(name));
}

async function* sqlitePages(db: AnyDb, table: string): AsyncGenerator<Row[]> {
  for (let after = 0; ;) {
    const { rows } = await sql<Row>`select rowid as "rowid", * from ${sql.id(table)}
      where rowid > ${after} order by rowid limit ${ROWS_PER_PAGE}`.execute(db);
    if (rows.length === 0) return;
    after = rows.at(-1)?.rowid as number;
    yield rows.map(({ rowid: _, ...row }) => row);
  }
}

async function* postgresPages(db: AnyDb, table: string): AsyncGenerator<Row[]> {
  await sql`declare copied no scroll cursor for select * from ${sql.id(table)}`.execute(db);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(ROWS_PER_PAGE)} from copied`.execute(db);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close copied`.execute(db);
}

/**
 * Makes `target` hold exactly what `source` does. Both must be open transactions at the same migration, and one of
 * them SQLite. Tables go in any order, so every foreign key must be declared `deferrable initially deferred`.
 */
export async function copyTables(source: Db, target: Db): Promise<void> {
  // Without the plugins, values stay as they are stored.
  const [from, to] = [source, target].map((db) => db.withoutPlugins() as unknown) as [AnyDb, AnyDb];
  // A PostgreSQL schema may also hold tables that are not ours.
  const tables = await dataTables(isSqlite(from) ? from : to);
  for (const table of tables) await to.deleteFrom(table).execute();
  for (const table of tables) {
    for await (const rows of (isSqlite(from) ? sqlitePages : postgresPages)(from, table)) {
      await to.insertInto(table).values(rows).execute();
    }
  }

  const theirs = await source.selectFrom('host').selectAll().executeTakeFirstOrThrow();
  const ours = await target.selectFrom('host').selectAll().executeTakeFirstOrThrow();
  // Devices hold stamps and serials from after the backup was made, so neither may be issued again.
  const clock = { stamp: Math.max(theirs.stamp, ours.stamp), serial: Math.max(theirs.serial, ours.serial) };
  await target
    .updateTable('host')
    .set({ ...theirs, ...clock })
    .execute();
}
