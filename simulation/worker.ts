import { seedCrypto } from './repeatable';

import { mkdtempSync, rmSync } from 'node:fs';
import path from 'node:path';

import { SABOTAGE } from './sabotage';
import { runSchedule } from './schedule';
import { World } from './world/World';
import { type Templates, makeTemplates } from './world/templates';

export interface Job {
  seed: number;
  folder: string;
  sabotage?: string;
  trace?: boolean;
}

let templates: Templates;

process.on('message', async ({ seed, folder, sabotage, trace }: Job) => {
  seedCrypto('templates');
  templates ??= await makeTemplates(mkdtempSync(path.join(folder, 'templates-')));
  const own = mkdtempSync(path.join(folder, 'schedule-'));
  const world = new World(seed, templates, own, SABOTAGE[sabotage]);
  const result = await runSchedule(world);
  rmSync(own, { recursive: true });
  process.send({ ...result, log: trace ? world.log : [] });
});
