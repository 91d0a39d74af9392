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
    const pool = new pg.Pool({ connectionString, types });
    // The pool replaces a connection that drops while idle; unheard, the event would end the process.
    pool.on('error', () => undefined);
    super({ pool });
  }

  override createQueryCompiler(): QueryCompiler {
    return new EncodingCompiler();
  }
}
