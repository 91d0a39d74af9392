import { chunksOf } from '@route-sales/sql';
import { type Kysely, sql } from 'kysely';
import { z } from 'zod';

/** Every table as SQLite stores it. It knows no table by name, so a migration that adds one changes nothing here. */
export const dumpSchema = z.record(
  z.string(),
  z.object({ columns: z.array(z.string()), rows: z.array(z.array(z.union([z.string(), z.number(), z.null()]))) }),
);

export type Dump = z.infer<typeof dumpSchema>;

const ROWS_PER_STATEMENT = 500;

export async function dumpTables<Tables>(db: Kysely<Tables>): Promise<Dump> {
  const plain = db.withoutPlugins();
  const dump: Dump = {};
  for (const { name, columns: described } of await plain.introspection.getTables()) {
    const columns = described.map((column) => column.name);
    const { rows } = await sql<Record<string, string | number | null>>`select * from ${sql.id(name)}`.execute(plain);
    dump[name] = { columns, rows: rows.map((row) => columns.map((column) => row[column] ?? null)) };
  }
  return dump;
}

/** Empties every table and fills it from the dump, which must have them all. */
export async function replaceTables<Tables>(tx: Kysely<Tables>, dump: Dump): Promise<void> {
  await sql`pragma defer_foreign_keys = on`.execute(tx);
  const names = (await tx.introspection.getTables()).map(({ name }) => name);
  for (const name of names) await sql`delete from ${sql.id(name)}`.execute(tx);
  for (const name of names) {
    const table = dump[name];
    if (!table) throw new Error(`The table ${name} is missing`);
    const columns = sql.join(table.columns.map((column) => sql.id(column)));
    const values = sql.raw(table.columns.map((_, position) => `value ->> ${position}`).join(', '));
    for (const rows of chunksOf(table.rows, ROWS_PER_STATEMENT)) {
      await sql`insert into ${sql.id(name)} (${columns}) select ${values} from json_each(${rows})`.execute(tx);
    }
  }
}
