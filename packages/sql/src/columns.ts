import type { KyselyPlugin, UnknownRow } from 'kysely';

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
