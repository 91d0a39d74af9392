import { RuleError } from '@route-sales/core';
import type { Command } from 'commander';

import type { Db } from '../database/store';
import { printTable } from './terminal';
import type { WithStore } from './withStore';

async function listDevices(db: Db): Promise<void> {
  const devices = await db
    .selectFrom('devices')
    .leftJoin('users', 'users.id', 'devices.userId')
    .select(['prefix', 'email', 'lastSyncAt', 'devices.active'])
    .orderBy('prefix')
    .execute();
  const rows = devices.map(({ prefix, email, lastSyncAt, active }) => ({
    Prefix: prefix,
    'Last user': email ?? '',
    'Last sync': lastSyncAt ?? 'never',
    Status: active ? 'active' : 'revoked',
  }));
  printTable(rows, 'No device has signed in yet.');
}

async function setActive(db: Db, prefix: string, active: boolean): Promise<void> {
  const device = db.updateTable('devices').set({ active }).where('prefix', '=', prefix.toUpperCase());
  if (!(await device.returning('id').executeTakeFirst())) {
    throw new RuleError(`No device has the prefix ${prefix}. "device list" shows them all.`);
  }
  console.log(`Device ${prefix.toUpperCase()} ${active ? 'can sync again' : 'is revoked'}.`);
}

export function deviceCommands(program: Command, withStore: WithStore): void {
  const device = program.command('device').description('the phones and browsers that sync');
  device
    .command('list')
    .description('list the devices')
    .action(() => withStore(({ db }) => listDevices(db)));
  device
    .command('revoke <prefix>')
    .description('refuse a lost or retired device')
    .action((prefix: string) => withStore((store) => store.write(({ db }) => setActive(db, prefix, false))));
  device
    .command('reinstate <prefix>')
    .description('admit a revoked device again, so that it can send the sales that it holds')
    .action((prefix: string) => withStore((store) => store.write(({ db }) => setActive(db, prefix, true))));
}
