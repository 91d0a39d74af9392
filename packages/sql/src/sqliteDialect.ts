import { Mutex } from 'async-mutex';
import {
  CompiledQuery,
  type DatabaseConnection,
  type Dialect,
  type Driver,
  type QueryResult,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
} from 'kysely';

import { encodeParameter } from './columns';

/** One open SQLite file: expo-sqlite on the phone, better-sqlite3 under Node. */
export interface SqliteFile {
  run(sql: string, parameters: readonly unknown[]): Promise<{ rows: unknown[]; changes: number }>;
  close(): Promise<void>;
}

/** WAL's default, `synchronous = NORMAL`, can lose the last commits when the battery dies. */
const DURABLE_PRAGMAS = ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON'];
/**
 * With the default small pages and 2 MB cache, a large import or download spends most of its time on file calls.
 * The page size takes effect only on a new file, before it changes to WAL.
 */
const CACHE_PRAGMAS = ['page_size = 16384', 'cache_size = -32000', 'temp_store = MEMORY'];

class EncodingCompiler extends SqliteQueryCompiler {
  protected override addParameter(parameter: unknown): void {
    super.addParameter(encodeParameter(parameter));
  }
}

/** Makes each migration all or nothing. */
class TransactionalDdlAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/** One connection behind one queue, so that a transaction never sees another's statements. */
function queuedDriver(file: SqliteFile): Driver {
  const queue = new Mutex();
  // A transaction begins with its first statement, so that work which comes before that waits for nothing.
  let unsentBegin: string | null = null;
  const connection: DatabaseConnection = {
    async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
      const begin = unsentBegin;
      unsentBegin = null;
      if (begin) await file.run(begin, []);
      const { rows, changes } = await file.run(sql, parameters);
      return { rows: rows as Row[], numAffectedRows: BigInt(changes) };
    },
    streamQuery() {
      throw new Error('SQLite queries are not streamed; read them in pages');
    },
  };
  const run = async (sql: string): Promise<void> => void (await connection.executeQuery(CompiledQuery.raw(sql)));
  return {
    async init() {
      for (const pragma of [...CACHE_PRAGMAS, ...DURABLE_PRAGMAS]) await run(`pragma ${pragma}`);
    },
    async acquireConnection() {
      await queue.acquire();
      return connection;
    },
    releaseConnection: async () => queue.release(),
    async beginTransaction(_, { accessMode }) {
      unsentBegin = accessMode === 'read only' ? 'begin' : 'begin immediate';
    },
    commitTransaction: () => run('commit'),
    // After some faults, such as a full disk, SQLite has rolled back already; the first error is the one to report.
    rollbackTransaction: () => run('rollback').catch(() => undefined),
    destroy: () => queue.runExclusive(() => file.close()),
  };
}

export function sqliteDialect(file: SqliteFile): Dialect {
  return {
    createDriver: () => queuedDriver(file),
    createAdapter: () => new TransactionalDdlAdapter(),
    createQueryCompiler: () => new EncodingCompiler(),
    createIntrospector: (db) => new SqliteIntrospector(db),
  };
}
