import { Command, InvalidArgumentError, Option } from 'commander';
import { availableParallelism } from 'node:os';

import { SABOTAGE } from './sabotage';
import { type Options, type Outcome, simulate, summarize } from './simulate';

const atLeast = (least: number) => (text: string) => {
  if (!/^\d{1,15}$/.test(text) || Number(text) < least)
    throw new InvalidArgumentError(`Give a whole number from ${least}.`);
  return Number(text);
};

function report({ seed, violation, log }: Outcome): void {
  for (const line of log) console.log(line);
  if (violation) console.log(`Seed ${seed}, step ${violation.step}: ${violation.message}`);
}

async function run(options: Options): Promise<void> {
  const outcomes = await simulate(options, report);
  const faults: Record<string, number> = {};
  for (const [kind, count] of outcomes.flatMap((outcome) => Object.entries(outcome.faults))) {
    faults[kind] = (faults[kind] ?? 0) + count;
  }
  for (const kind of Object.keys(faults).sort()) console.log(`${String(faults[kind]).padStart(7)} × ${kind}`);
  console.log(`${outcomes.filter(({ linked }) => linked).length} of the schedules had the QuickBooks link.`);
  const failed = outcomes.filter(({ violation }) => violation);
  if (failed.length > 0) {
    console.log(`${failed.length} failed. To see one: npm run simulate -- --from ${failed[0].seed} --seeds 1 --trace`);
    process.exitCode = 1;
  }
  console.log(JSON.stringify(summarize(outcomes)));
}

// Leaving by `exit` removes the scratch databases.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => process.exit(130));

void new Command('npm run simulate --')
  .description('Runs phones, the server and the QuickBooks link under seeded faults, and checks every step.')
  .option('--from <seed>', 'the first seed', atLeast(0), 1)
  .option('--seeds <count>', 'how many schedules to run', atLeast(1), 2_000)
  .option('--workers <count>', 'how many processes to run them in', atLeast(1), availableParallelism())
  .option('--trace', 'print every step')
  .addOption(new Option('--sabotage <part>', 'break the protocol, to see that caught').choices(Object.keys(SABOTAGE)))
  .action(run)
  .parseAsync();
