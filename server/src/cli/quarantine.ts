import type { Command } from 'commander';

import type { Db } from '../database/store';
import { printTable } from './terminal';
import type { WithStore } from './withStore';

async function listQuarantine(db: Db, { all = false }): Promise<void> {
  const records = await db
    .selectFrom('quarantine')
    .leftJoin('devices', 'devices.id', 'quarantine.deviceId')
    .select(['quarantine.id', 'kind', 'prefix', 'receivedAt', 'state', 'reason'])
    .$if(!all, (query) => query.where('state', '=', 'held'))
    .orderBy('receivedAt')
    .execute();
  const rows = records.map(({ id, kind, prefix, receivedAt, state, reason }) => ({
    Id: id,
    Kind: kind,
    Device: prefix ?? '',
    Received: receivedAt,
    State: state,
    Reason: reason,
  }));
  printTable(rows, 'Nothing is in quarantine.');
}

export function quarantineCommands(program: Command, withStore: WithStore): void {
  const quarantine = program.command('quarantine').description('records that the server had to reject');
  quarantine
    .command('list')
    .description('list the records that await a decision')
    .option('--all', 'include those already accepted or dismissed')
    .action((options: { all?: boolean }) => withStore(({ db }) => listQuarantine(db, options)));
}
