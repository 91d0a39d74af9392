import { CompiledQuery, type Kysely, type RawBuilder, type SqlBool, sql } from 'kysely';

import { encodeParameter } from './columns';
import { isSqlite } from './isSqlite';

const ROWS_PER_STATEMENT = 2_000;
/** SQLite uses a short statement again without preparing it, where PostgreSQL makes a round trip for each. */
const BOUND_ROWS_PER_STATEMENT = { sqlite: 16, postgres: 500 };

export function chunksOf<T>(values: readonly T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(values.length / size) }, (_, n) => values.slice(n * size, (n + 1) * size));
}

/** `column in (…)` for any number of strings, none included, as one parameter. */
export function isAmong<Tables>(db: Kysely<Tables>, column: string, values: readonly string[]): RawBuilder<SqlBool> {
  const list = JSON.stringify(values);
  return isSqlite(db)
    ? sql<SqlBool>`${sql.ref(column)} in (select value from json_each(${list}))`
    : sql<SqlBool>`${sql.ref(column)} = any(array(select json_array_elements_text(${list}::json)))`;
}

/** Selects from a `json_each` over rows, each an array of `width` values. In `where`, a row is called `value`. */
export function selectTuples(
  tuples: RawBuilder<unknown>,
  width: number,
  where: RawBuilder<unknown> = sql`true`,
): RawBuilder<unknown> {
  const values = sql.raw(Array.from({ length: width }, (_, position) => `value ->> ${position}`).join(', '));
  // The offset keeps the subquery apart, so that a row is parsed once and not once for each column. Without a where
  // clause, SQLite takes the "on" that follows for a join's.
  return sql`select ${values} from (select jsonb(value) as value from ${tuples} limit -1 offset 0) where ${where}`;
}

function sqliteRows(rows: readonly Record<string, unknown>[], columns: readonly string[]): RawBuilder<unknown> {
  return selectTuples(
    sql`json_each(${JSON.stringify(rows.map((row) => columns.map((column) => row[column])))})`,
    columns.length,
  );
}

function postgresRows(table: string, rows: readonly object[], columns: readonly string[]): RawBuilder<unknown> {
  const withFlags = rows.map((row) => {
    const stored: Record<string, unknown> = { ...row };
    for (const column of columns) if (typeof stored[column] === 'boolean') stored[column] = Number(stored[column]);
    return stored;
  });
  const names = sql.join(columns.map((column) => sql.id(column)));
  return sql`select ${names} from json_populate_recordset(null::${sql.id(table)}, ${JSON.stringify(withFlags)})`;
}

const quoted = (name: string): string => `"${name.replaceAll('"', '""')}"`;

/** The SQL that goes before and after the rows of an upsert. */
function upsertClauses(table: string, keyColumns: readonly string[], columns: readonly string[]): [string, string] {
  const updates = columns
    .filter((column) => !keyColumns.includes(column))
    .map(quoted)
    .map((column) => `${column} = excluded.${column}`);
  return [
    `insert into ${quoted(table)} (${columns.map(quoted).join()})`,
    `on conflict (${keyColumns.map(quoted).join()}) do ${updates.length > 0 ? `update set ${updates.join()}` : 'nothing'}`,
  ];
}

/** Written as text, since building thousands of values with Kysely takes as long as storing them. */
async function upsertBound<Tables>(
  db: Kysely<Tables>,
  table: string,
  keyColumns: readonly string[],
  columns: readonly string[],
  rows: readonly Record<string, unknown>[],
): Promise<void> {
  const [insert, onConflict] = upsertClauses(table, keyColumns, columns);
  const onSqlite = isSqlite(db);
  const unnumbered = columns.map(() => '?').join();
  const placeholders = (row: number): string =>
    onSqlite ? unnumbered : columns.map((_, column) => `$${row * columns.length + column + 1}`).join();
  for (const chunk of chunksOf(rows, BOUND_ROWS_PER_STATEMENT[onSqlite ? 'sqlite' : 'postgres'])) {
    const values: unknown[] = [];
    for (const row of chunk) values.push(...columns.map((column) => encodeParameter(row[column] ?? null)));
    const tuples = chunk.map((_, row) => `(${placeholders(row)})`);
    await db.executeQuery(CompiledQuery.raw(`${insert} values ${tuples.join()} ${onConflict}`, values));
  }
}

/** Inserts or updates the rows that `source` selects. */
export async function upsertFrom<Tables>(
  db: Kysely<Tables>,
  table: keyof Tables & string,
  keyColumns: readonly string[],
  columns: readonly string[],
  source: RawBuilder<unknown>,
): Promise<void> {
  const [insert, onConflict] = upsertClauses(table, keyColumns, columns);
  await sql`${sql.raw(insert)} ${source} ${sql.raw(onConflict)}`.execute(db);
}

/**
 * Inserts or updates many rows. Flat rows go as one JSON parameter, several times faster than binding each value;
 * rows that hold lists are bound, since the database would parse each list again for every column.
 * The first row decides which columns are written, and no two rows may share a key.
 */
export async function upsertRows<Tables>(
  db: Kysely<Tables>,
  table: keyof Tables & string,
  keyColumns: readonly string[],
  rows: readonly object[],
): Promise<void> {
  const columns = Object.keys(rows[0] ?? {});
  const records = rows as readonly Record<string, unknown>[];
  if (Object.values(rows[0] ?? {}).some(Array.isArray)) return upsertBound(db, table, keyColumns, columns, records);
  for (const chunk of chunksOf(records, ROWS_PER_STATEMENT)) {
    const source = isSqlite(db) ? sqliteRows(chunk, columns) : postgresRows(table, chunk, columns);
    await upsertFrom(db, table, keyColumns, columns, source);
  }
}

/** Deletes the rows whose key columns, joined by colons, are among `keys`. */
export async function deleteRows<Tables>(
  db: Kysely<Tables>,
  table: keyof Tables & string,
  keyColumns: readonly string[],
  keys: readonly string[],
): Promise<void> {
  if (keys.length > 0) await sql`delete from ${sql.id(table)} where ${hasKey(db, keyColumns, keys)}`.execute(db);
}

/** Matches the rows whose key columns, joined by colons, are among `keys`. */
export function hasKey<Tables>(
  db: Kysely<Tables>,
  keyColumns: readonly string[],
  keys: readonly string[],
): RawBuilder<SqlBool> {
  const columns = sql.join(keyColumns.map((column) => sql.ref(column)));
  const parts = sql.raw(keyColumns.map((_, position) => `value ->> ${position}`).join(', '));
  const tuples = JSON.stringify(keys.map((key) => key.split(':')));
  const source = isSqlite(db) ? sql`json_each(${tuples})` : sql`json_array_elements(${tuples}::json)`;
  return sql<SqlBool>`(${columns}) in (select ${parts} from ${source})`;
}
