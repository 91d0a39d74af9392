import {
  type Kysely,
  PrimitiveValueListNode,
  type RawBuilder,
  type SqlBool,
  SqliteAdapter,
  ValuesNode,
  sql,
} from 'kysely';

const ROWS_PER_STATEMENT = 2_000;
/** SQLite takes 32,766 parameters. */
const BOUND_ROWS_PER_STATEMENT = 500;

export function isSqlite<Tables>(db: Kysely<Tables>): boolean {
  return db.getExecutor().adapter instanceof SqliteAdapter;
}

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

function boundRows(rows: readonly Record<string, unknown>[], columns: readonly string[]): RawBuilder<unknown> {
  const lists = rows.map((row) => PrimitiveValueListNode.create(columns.map((column) => row[column] ?? null)));
  return sql`${{ toOperationNode: () => ValuesNode.create(lists) }}`;
}

/** Inserts or updates the rows that `source` selects or lists. */
export async function upsertFrom<Tables>(
  db: Kysely<Tables>,
  table: keyof Tables & string,
  keyColumns: readonly string[],
  columns: readonly string[],
  source: RawBuilder<unknown>,
): Promise<void> {
  const list = (names: readonly string[]): RawBuilder<unknown> => sql.join(names.map((name) => sql.id(name)));
  const updates = columns
    .filter((column) => !keyColumns.includes(column))
    .map((column) => sql`${sql.id(column)} = excluded.${sql.id(column)}`);
  const onConflict = updates.length > 0 ? sql`update set ${sql.join(updates)}` : sql`nothing`;
  await sql`insert into ${sql.id(table)} (${list(columns)}) ${source}
    on conflict (${list(keyColumns)}) do ${onConflict}`.execute(db);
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
  const bound = Object.values(rows[0] ?? {}).some(Array.isArray);
  for (const chunk of chunksOf(
    rows as readonly Record<string, unknown>[],
    bound ? BOUND_ROWS_PER_STATEMENT : ROWS_PER_STATEMENT,
  )) {
    const source = bound
      ? boundRows(chunk, columns)
      : isSqlite(db)
        ? sqliteRows(chunk, columns)
        : postgresRows(table, chunk, columns);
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
