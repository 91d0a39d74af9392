import { Mutex } from 'async-mutex';
import { setImmediate } from 'node:timers/promises';

/** Few enough that the first of a group is not kept long, and other servers get their turn. */
const GROUP_SIZE = 40;
/** Microseconds in all, on an idle server. */
const QUIET_TURNS = 8;

/** SQLite never yields, and Node accepts one connection in each turn of its loop, so a crowd needs turns to gather. */
async function whileGrowing(jobs: readonly unknown[]): Promise<void> {
  for (let quietTurns = 0; quietTurns < QUIET_TURNS && jobs.length < GROUP_SIZE;) {
    const before = jobs.length;
    await setImmediate();
    quietTurns = jobs.length > before ? 0 : quietTurns + 1;
  }
}

/** Hands jobs that are waiting together to `run` as one group, and runs one group at a time. */
export function inGroups<Job, Result>(
  run: (jobs: Job[]) => Promise<PromiseSettledResult<Result>[]>,
): (job: Job) => Promise<Result> {
  const turn = new Mutex();
  let gathering: { jobs: Job[]; outcomes: ReturnType<typeof run> } | undefined;

  function newGroup(): NonNullable<typeof gathering> {
    const jobs: Job[] = [];
    const outcomes = turn.runExclusive(async () => {
      await whileGrowing(jobs);
      if (gathering?.jobs === jobs) gathering = undefined;
      return run(jobs);
    });
    return { jobs, outcomes };
  }

  return async (job) => {
    if (!gathering || gathering.jobs.length === GROUP_SIZE) gathering = newGroup();
    const position = gathering.jobs.push(job) - 1;
    const outcome = (await gathering.outcomes)[position] as PromiseSettledResult<Result>;
    if (outcome.status === 'rejected') throw outcome.reason;
    return outcome.value;
  };
}
