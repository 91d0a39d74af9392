import { Command } from 'commander';

import { version } from '../../../package.json';
import { accountingCommands } from '../accounting/commands';
import { backupCommands } from './backup';
import { csvCommands } from './csv';
import { deviceCommands } from './devices';
import { licenseCommands } from './licenses';
import { quarantineCommands } from './quarantine';
import { serveCommand } from './serve';
import { userCommands } from './users';
import type { WithStore } from './withStore';

const DATABASE_HELP = `
Every command works on one database:
  ROUTE_SALES_DATA  the folder that holds it (default: ./data)
  DATABASE_URL      a PostgreSQL database, in place of that folder`;

const COMMAND_GROUPS = [
  serveCommand,
  userCommands,
  deviceCommands,
  quarantineCommands,
  licenseCommands,
  csvCommands,
  backupCommands,
  accountingCommands,
];

/** Parsing throws a `CommanderError` where commander would end the process. */
export function buildProgram(withStore: WithStore): Command {
  const program = new Command('route-sales')
    .description('The Route Sales server')
    .version(version)
    .addHelpText('after', DATABASE_HELP)
    .exitOverride();
  for (const addCommands of COMMAND_GROUPS) addCommands(program, withStore);
  return program;
}
