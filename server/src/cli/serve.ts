import { type Command, InvalidArgumentError, Option } from 'commander';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import path from 'node:path';

import { buildApp } from '../http/app';
import { setUpFirstRun } from './firstRun';
import type { WithStore } from './withStore';

// This file and the bundle made from it are both three folders below the package's root.
const WEB_ROOT = path.resolve(__dirname, '../../../dist/web');

function portNumber(text: string): number {
  if (!/^\d{1,5}$/.test(text) || Number(text) > 65_535) throw new InvalidArgumentError('Use a number up to 65535.');
  return Number(text);
}

export function serveCommand(program: Command, withStore: WithStore): void {
  program
    .command('serve')
    .description('serve the API and the browser app')
    .addOption(new Option('--port <number>', '0 picks a free one').env('PORT').default(8080).argParser(portNumber))
    .addOption(
      new Option('--host <address>', '0.0.0.0 admits other computers').env('ROUTE_SALES_HOST').default('127.0.0.1'),
    )
    .action(({ host, port }: { host: string; port: number }) =>
      withStore(async (store) => {
        for (const line of await setUpFirstRun(store)) console.log(line);
        const app = await buildApp(store, { webRoot: existsSync(WEB_ROOT) ? WEB_ROOT : undefined });
        await app.listen({ host, port });
        console.log(`Route Sales is at http://${host}:${(app.server.address() as AddressInfo).port}`);
        await Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]);
        await app.close();
      }),
    );
}
