import type { Command } from 'commander';

import type { Db } from '../database/store';
import { describeSent } from '../sync/describeSent';
import { decideQuarantined } from '../sync/quarantine';
import { printTable } from './terminal';
import type { WithStore } from './withStore';

async function listQuarantine(db: Db, { all = false }): Promise<void> {
  const records = await db
    .selectFrom('quarantine')
    .leftJoin('devices', 'devices.id', 'quarantine.deviceId')
    .select(['quarantine.id', 'kind', 'sent', 'prefix', 'receivedAt', 'state', 'reason'])
    .$if(!all, (query) => query.where('state', '=', 'held'))
    .orderBy('receivedAt')
    .execute();
  const rows = records.map(({ id, kind, sent, prefix, receivedAt, state, reason }) => ({
    Id: id,
    Record: describeSent({ kind, sent }),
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
  const decisions = [
    ['accept', 'accepted', 'store a record as it was sent, with its printed totals'],
    ['dismiss', 'dismissed', 'leave a record out of balances and accounting'],
  ] as const;
  for (const [name, state, description] of decisions) {
    quarantine
      .command(name)
      .argument('<id>', 'the id that "quarantine list" shows')
      .description(description)
      .action((id: string) =>
        withStore(async (store) => {
          await store.write((change) => decideQuarantined(change, id, state));
          console.log(`The record is ${state}. Its device stops retrying at its next sync.`);
        }),
      );
  }
}
