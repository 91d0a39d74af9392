import { spawnSync } from 'node:child_process';
import { expect, test } from 'vitest';

import { simulate, summarize } from './simulate';

const violationsOf = (outcomes) =>
  outcomes.flatMap(({ seed, violation }) => (violation ? [{ seed, ...violation }] : []));

test('a slice of the schedules loses nothing, doubles nothing, and replays exactly', async () => {
  const outcomes = await simulate({ from: 1, seeds: 14, workers: 2 });
  expect(violationsOf(outcomes)).toEqual([]);
  expect(summarize(outcomes).documents).toBeGreaterThan(50);
  expect(new Set(outcomes.flatMap(({ faults }) => Object.keys(faults))).size).toBeGreaterThan(14);

  const linked = outcomes.findLast((outcome) => outcome.linked);
  expect(await simulate({ from: linked.seed, seeds: 1, workers: 1 })).toEqual([linked]);
});

test('a broken cursor is caught', async () => {
  const outcomes = await simulate({ from: 1, seeds: 2, workers: 1, sabotage: 'cursor' });
  expect(summarize(outcomes).lost + summarize(outcomes).wrongBalances).toBeGreaterThan(0);
});

test('broken deduplication fails the command, which names the seed and the step', () => {
  const options = ['--seeds', '3', '--workers', '1', '--sabotage', 'deduplication'];
  const { status, stdout } = spawnSync(process.execPath, ['--import', 'tsx', 'simulation/main.ts', ...options], {
    encoding: 'utf8',
  });
  expect(status).toBe(1);
  expect(stdout).toMatch(/^Seed \d+, step \d+: The server holds .*, which nobody made$/m);
  expect(JSON.parse(stdout.trim().split('\n').at(-1)).duplicated).toBeGreaterThan(0);
});
