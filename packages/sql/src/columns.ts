import { type Kysely, type KyselyPlugin, type RawBuilder, type UnknownRow, sql } from 'kysely';

import { isSqlite } from './isSqlite';

/** Neither database stores these natively, so they are known by column name, in any table or query. */
export interface EncodedColumns {
  booleans: readonly string[];
  json: readonly string[];
}

export function encodeParameter(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

export function decodeColumnsPlugin({ booleans, json }: EncodedColumns): KyselyPlugin {
  function decode(rows: UnknownRow[], columns: readonly string[], parse: (stored: string) => unknown): void {
    for (const column of columns) {
      if (rows[0]?.[column] === undefined) continue;
      for (const row of rows) if (row[column] !== null) row[column] = parse(row[column] as string);
    }
  }
  return {
    transformQuery: ({ node }) => node,
    async transformResult({ result }) {
      decode(result.rows, booleans, Boolean);
      decode(result.rows, json, JSON.parse);
      return result;
    },
  };
}

/** The encoded columns of the records that the phone and the server both store. */
export const RECORD_COLUMNS: EncodedColumns = {
  booleans: ['active', 'taxable', 'lockedPriceOverride', 'lockedRequireSignature', 'premium', 'beforeJoin'],
  json: ['taxRates', 'lines', 'allocations', 'settlement', 'stops', 'entries', 'counted'],
};

/** Reads record rows as one array a field. The database builds the arrays, three times faster than a driver builds rows. */
export async function selectColumns<Tables>(
  db: Kysely<Tables>,
  fields: readonly [name: string, value: RawBuilder<unknown>][],
  from: RawBuilder<unknown>,
): Promise<Record<string, unknown[]>> {
  const lists = fields.map(([, value], position) => {
    const list = isSqlite(db) ? sql`json_group_array(${value})` : sql`coalesce(json_agg(${value})::text, '[]')`;
    return sql`${list} as ${sql.id(`list${position}`)}`;
  });
  const { rows } = await sql<Record<string, string>>`select ${sql.join(lists)} ${from}`.execute(db);
  const decoded = Object.values(rows[0] ?? {}).map((list, position) => {
    const [name = ''] = fields[position] ?? [];
    const values = JSON.parse(list) as (string | null)[];
    const parse = RECORD_COLUMNS.booleans.includes(name) ? Boolean : RECORD_COLUMNS.json.includes(name) && JSON.parse;
    return [name, parse ? values.map((value) => (value === null ? null : parse(value))) : values] as const;
  });
  return Object.fromEntries(decoded);
}
