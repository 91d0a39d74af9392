import { encodeParameter } from '@route-sales/sql';
import { PostgresDialect, PostgresQueryCompiler, type QueryCompiler } from 'kysely';
import pg from 'pg';

class EncodingCompiler extends PostgresQueryCompiler {
  protected override addParameter(parameter: unknown): void {
    super.addParameter(encodeParameter(parameter));
  }
}

/** Takes and gives values as the SQLite dialect does, so that one set of queries runs on both. */
export class EncodingPostgresDialect extends PostgresDialect {
  constructor(connectionString: string) {
    const types = new pg.TypeOverrides();
    // Cents, counts and stamps are whole numbers well within a double's exact range.
    types.setTypeParser(pg.types.builtins.INT8, Number);
    types.setTypeParser(pg.types.builtins.NUMERIC, Number);
    const pool = new pg.Pool({
      connectionString,
      types,
      keepAlive: true,
      connectionTimeoutMillis: 15_000,
      // A server that vanished in mid-write would otherwise hold the clock row, and stop every other.
      idle_in_transaction_session_timeout: 120_000,
    });
    // A dropped connection fails its query and the pool replaces it; unheard, these events would end the process.
    pool.on('error', () => undefined);
    pool.on('connect', (client) => client.on('error', () => undefined));
    super({ pool });
  }

  override createQueryCompiler(): QueryCompiler {
    return new EncodingCompiler();
  }
}
