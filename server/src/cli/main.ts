import { CommanderError } from 'commander';

import { buildProgram } from './program';
import { describeFailure } from './terminal';
import { withStore } from './withStore';

buildProgram(withStore)
  .parseAsync()
  .catch((error: NodeJS.ErrnoException) => {
    // The reader of an export, such as `head`, has had enough.
    if (error.code === 'EPIPE') return;
    // Commander has printed its own.
    if (!(error instanceof CommanderError)) console.error(`error: ${describeFailure(error)}`);
    process.exitCode = error instanceof CommanderError ? error.exitCode : 1;
  });
