import { type Kysely, sql } from 'kysely';

import { inGroups } from './inGroups';

type Work<Tables, T> = (tx: Kysely<Tables>) => Promise<T>;
type Outcome = PromiseSettledResult<unknown>;

async function runEach<Tables>(tx: Kysely<Tables>, works: readonly Work<Tables, unknown>[]): Promise<Outcome[]> {
  if (works.length === 1) return [{ status: 'fulfilled', value: await works[0]?.(tx) }];
  const outcomes: Outcome[] = [];
  for (const work of works) {
    await sql`savepoint one_write`.execute(tx);
    try {
      outcomes.push({ status: 'fulfilled', value: await work(tx) });
    } catch (reason) {
      // After some faults, such as a full disk, the whole transaction has gone; the first error is the one to report.
      await sql`rollback to one_write`.execute(tx).catch(() => Promise.reject(reason));
      outcomes.push({ status: 'rejected', reason });
    }
    await sql`release one_write`.execute(tx);
  }
  return outcomes;
}

/**
 * Runs writes one at a time, each all or nothing. Those that are waiting together share a commit, which is much of
 * what a write costs, and none is answered until that commit is on disk.
 */
export function groupCommit<Tables>(db: Kysely<Tables>): <T>(work: Work<Tables, T>) => Promise<T> {
  const inTurn = inGroups((works: Work<Tables, unknown>[]) => db.transaction().execute((tx) => runEach(tx, works)));
  return <T>(work: Work<Tables, T>) => inTurn(work) as Promise<T>;
}
