import { fork } from 'node:child_process';
import { once } from 'node:events';
import { rmSync } from 'node:fs';
import path from 'node:path';

import type { Result } from './schedule';
import type { Job } from './worker';
import { scratchFolder } from './world/files';

export interface Options extends Pick<Job, 'sabotage' | 'trace'> {
  from: number;
  seeds: number;
  workers: number;
}

export type Outcome = Result & { log: string[] };

/** Runs the schedules in worker processes, and returns their outcomes in the order of their seeds. */
export async function simulate(options: Options, onOutcome?: (outcome: Outcome) => void): Promise<Outcome[]> {
  const { from, seeds, workers, sabotage, trace } = options;
  const folder = scratchFolder();
  const outcomes: Outcome[] = [];
  let next = 0;

  async function work(): Promise<void> {
    const worker = fork(path.join(__dirname, 'worker.ts'), {
      execArgv: ['--import', 'tsx', '--max-semi-space-size=64'],
    });
    let seed: number;
    worker.on('exit', (code) => code && worker.emit('error', new Error(`The worker died on seed ${seed}`)));
    while (next < seeds) {
      seed = from + next++;
      worker.send({ seed, folder, sabotage, trace } satisfies Job);
      const [outcome] = await once(worker, 'message');
      outcomes[seed - from] = outcome;
      onOutcome?.(outcome);
    }
    worker.disconnect();
  }

  const cleanUp = (): void => rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
  process.once('exit', cleanUp);
  await Promise.all(Array.from({ length: Math.min(workers, seeds) }, work));
  process.off('exit', cleanUp);
  cleanUp();
  return outcomes;
}

export function summarize(outcomes: readonly Outcome[]) {
  const sum = (values: number[]): number => values.reduce((total, value) => total + value, 0);
  const failing = (kind: string): number => outcomes.filter(({ violation }) => violation?.kind === kind).length;
  return {
    schedules: outcomes.length,
    documents: sum(outcomes.map(({ documents }) => documents)),
    faults: sum(outcomes.flatMap(({ faults }) => Object.values(faults))),
    lost: failing('lost'),
    duplicated: failing('duplicated'),
    wrongBalances: failing('wrongBalances'),
  };
}
