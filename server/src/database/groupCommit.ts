import { Mutex } from 'async-mutex';
import { type Kysely, sql } from 'kysely';
import { setImmediate } from 'node:timers/promises';

/** Few enough that the first of a group is not kept long, and other servers get their turn. */
const WRITES_PER_COMMIT = 16;
/** Microseconds in all, on an idle server. */
const QUIET_TURNS = 8;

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

/** SQLite never yields, and Node accepts one connection in each turn of its loop, so a crowd needs turns to gather. */
async function whileGrowing(works: readonly unknown[]): Promise<void> {
  for (let quietTurns = 0; quietTurns < QUIET_TURNS && works.length < WRITES_PER_COMMIT;) {
    const before = works.length;
    await setImmediate();
    quietTurns = works.length > before ? 0 : quietTurns + 1;
  }
}

/**
 * Runs writes one at a time, each all or nothing. Those that are waiting together share a commit, which is much of
 * what a write costs, and none is answered until that commit is on disk.
 */
export function groupCommit<Tables>(db: Kysely<Tables>): <T>(work: Work<Tables, T>) => Promise<T> {
  const turn = new Mutex();
  let gathering: { works: Work<Tables, unknown>[]; outcomes: Promise<Outcome[]> } | undefined;

  function newGroup(): NonNullable<typeof gathering> {
    const works: Work<Tables, unknown>[] = [];
    const outcomes = turn.runExclusive(async () => {
      await whileGrowing(works);
      if (gathering?.works === works) gathering = undefined;
      return db.transaction().execute((tx) => runEach(tx, works));
    });
    return { works, outcomes };
  }

  return async <T>(work: Work<Tables, T>): Promise<T> => {
    if (!gathering || gathering.works.length === WRITES_PER_COMMIT) gathering = newGroup();
    const position = gathering.works.push(work) - 1;
    const outcome = (await gathering.outcomes)[position] as PromiseSettledResult<T>;
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  };
}
