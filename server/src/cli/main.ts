import { Command } from 'commander';

import { serveCommand } from './serve';
import { withStore } from './withStore';

const program = new Command('route-sales').description('The Route Sales server');
serveCommand(program, withStore);
program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
