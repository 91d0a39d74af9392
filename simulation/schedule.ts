import { createHash } from 'node:crypto';

import type { Action } from './actions/Action';
import { BOOKKEEPING, finishBooks, linkBooks } from './actions/bookkeeping';
import { MISHAPS, addStandalonePhone, setLicense, takeBackup } from './actions/mishaps';
import { OFFICE, addOfficeCustomer, addOfficeItem } from './actions/office';
import { advanceSync, deliverStray, finishSync } from './actions/syncing';
import { actAsUser } from './actions/user';
import { Violation, type ViolationKind } from './oracle/Violation';
import { checkConvergence } from './oracle/convergence';
import { checkBooks } from './oracle/books';
import { seedCrypto } from './repeatable';
import type { World } from './world/World';
import { USERS } from './world/templates';

const STEPS = 80;
const LINKED_SHARE = 0.2;

export interface Result {
  seed: number;
  documents: number;
  faults: Record<string, number>;
  linked: boolean;
  /** A digest of all that happened, which is the same whenever the seed is run. */
  fingerprint: string;
  violation: { kind: ViolationKind; step: number; message: string } | null;
}

const oneOf = (weight: number, actions: Action[]): Action => ({
  weight,
  run: (world) => world.random.weighted(actions).run(world),
});

async function syncAWhile(world: World): Promise<void> {
  const { random, phones } = world;
  const busy = phones.filter(({ conversation }) => conversation);
  const phone = random.pick(busy.length > 0 && random.chance(0.5) ? busy : phones);
  let moves = random.pick([1, 2, 3, 6, 30]);
  do await advanceSync(world, phone);
  while (--moves > 0 && phone.conversation);
}

function actionsOf({ random, books }: World): Action[] {
  return [
    { weight: 40, run: (world) => actAsUser(world, random.pick(world.phones)) },
    { weight: 40, run: syncAWhile },
    { weight: 2, run: (world) => setLicense(world, '2999-12-31') },
    oneOf(random.pick([4, 10]), OFFICE),
    oneOf(random.pick([4, 12, 20]), MISHAPS),
    oneOf(books ? 20 : 0, BOOKKEEPING),
  ];
}

async function setUp(world: World): Promise<void> {
  const { random } = world;
  await world.server.start();
  await addOfficeCustomer(world, 'Corner Market');
  await addOfficeCustomer(world);
  await addOfficeItem(world, 'LOAF');
  await addOfficeItem(world);
  if (random.chance(LINKED_SHARE)) await linkBooks(world);
  world.oracle.checkServer('office');
  if (random.chance(0.2)) await takeBackup(world);
  for (let left = random.between(2, 3); left > 0; left--) {
    await finishSync(world, await world.addPhone(random.pick(USERS).email));
  }
  if (!world.books && random.chance(0.15)) await addStandalonePhone(world);
}

/** With the faults over, a few rounds of syncing must bring everyone to the same state. */
async function recover(world: World): Promise<void> {
  world.faultRate = 0;
  await setLicense(world, '2999-12-31');
  for (const phone of world.phones) if (phone.conversation) await finishSync(world, phone);
  for (let round = 1; round <= (world.books ? 4 : 3); round++) {
    world.step++;
    world.note(`quiet round ${round}`);
    for (const phone of world.phones) await finishSync(world, phone);
    if (round === 2) await deliverStray(world);
    if (round === 3 && world.books) await finishBooks(world);
  }
}

async function play(world: World): Promise<void> {
  await setUp(world);
  world.faultRate = world.random.pick([0.03, 0.1, 0.2]);
  const actions = actionsOf(world);
  while (++world.step <= STEPS) {
    world.time += world.random.between(1, 1_800) * 1_000;
    await world.random.weighted(actions).run(world);
    world.oracle.checkServer('office');
    for (const phone of world.phones) await world.oracle.checkPhone(phone);
  }
  await recover(world);
  await checkConvergence(world);
  if (world.books) checkBooks(world);
}

/** Stops at the first violation. An error that no user could be shown counts as one. */
export async function runSchedule(world: World): Promise<Result> {
  seedCrypto(`schedule ${world.seed}`);
  let violation: Result['violation'] = null;
  try {
    await play(world);
  } catch (error) {
    const { kind, message } = error instanceof Violation ? error : { kind: 'other' as const, message: error.stack };
    violation = { kind, step: world.step, message };
  }
  await world.close();
  return {
    seed: world.seed,
    documents: [...world.oracle.made.values()].filter(({ number }) => number).length,
    faults: world.faults,
    linked: world.books !== null,
    fingerprint: createHash('sha256').update(world.log.join('\n')).digest('hex').slice(0, 16),
    violation,
  };
}
