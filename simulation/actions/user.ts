import { RuleError } from '@route-sales/core';

import { startDay } from '@/features/route/data/openDay';

import type { Phone } from '../world/Phone';
import type { World } from '../world/World';
import { EDITING } from './editing';
import { PAYING } from './paying';
import { SELLING, anyRow } from './selling';

const COMMANDS = [...SELLING, ...PAYING, ...EDITING];

async function openDay(world: World, phone: Phone): Promise<void> {
  if (phone.inspector.rows(`select 1 from "routeDays" where status = 'open'`).length > 0) return;
  const route = anyRow(world, phone, 'select id from routes order by id');
  await startDay(phone.context, { routeId: route?.id ?? null, openingCashCents: 5_000 });
}

/** One thing that the phone's user does, whether or not a sync is under way. The battery may die in the middle. */
export async function actAsUser(world: World, phone: Phone): Promise<void> {
  const { random, oracle } = world;
  if (!(await phone.admitsUser())) return;
  const crashes = random.chance(world.faultRate / 4);
  if (crashes) phone.fuse.blowAfter(random.between(0, 60));
  await oracle.watchUser(phone, async () => {
    try {
      await openDay(world, phone);
      const done = await random.weighted(COMMANDS).run(world, phone);
      if (done) world.note(`${phone.name} ${done}`);
    } catch (error) {
      if (!(error instanceof RuleError || phone.fuse.blown)) throw error;
      world.note(`${phone.name} is refused: ${error.message}`);
    }
    if (!crashes) return;
    world.fault('phone crash', phone.name);
    await phone.restart();
  });
}
