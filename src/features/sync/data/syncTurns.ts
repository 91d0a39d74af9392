import { Mutex } from 'async-mutex';

export interface SyncTurns {
  /** However many requests arrive during a run, one more run answers them all. */
  request(run: (stop: AbortSignal) => Promise<void>): Promise<void>;
  /** Cuts short any run, drops a waiting one, and starts no other until `work` has ended. */
  interrupt<T>(work: () => Promise<T>): Promise<T>;
}

/** Keeps to one sync at a time, and keeps sync away from a change of user or host. */
export function syncTurns(): SyncTurns {
  const turn = new Mutex();
  let stopper = new AbortController();
  let waiting: Promise<void> | null = null;
  return {
    request(run) {
      const { signal } = stopper;
      waiting ??= turn.runExclusive(async () => {
        if (signal.aborted) return;
        waiting = null;
        await run(signal);
      });
      return waiting;
    },
    interrupt(work) {
      stopper.abort();
      [stopper, waiting] = [new AbortController(), null];
      return turn.runExclusive(work);
    },
  };
}
