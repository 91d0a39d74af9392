import { RuleError } from '@route-sales/core';
import { type Command, Option } from 'commander';
import { existsSync, readFileSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { createSecureContext } from 'node:tls';

import type { Store } from '../database/store';
import type { Api } from '../http/api';
import { type AppOptions, buildApp } from '../http/app';
import { LOG_LEVELS } from '../http/logging';
import { wholeNumber } from './argumentTypes';
import { setUpFirstRun } from './firstRun';
import type { WithStore } from './withStore';

// This file and the bundle made from it are both three folders below the package's root.
const WEB_ROOT = path.resolve(__dirname, '../../../dist/web');
const SHUTDOWN_GRACE_MS = 10_000;
const LAUNCHER = process.ppid;

interface ServeOptions extends Pick<AppOptions, 'trustProxy' | 'logLevel'> {
  host: string;
  port: number;
  tlsCert?: string;
  tlsKey?: string;
}

function readTls({ tlsCert, tlsKey }: ServeOptions): AppOptions['tls'] {
  if (!tlsCert && !tlsKey) return undefined;
  if (!tlsCert || !tlsKey) throw new RuleError('HTTPS needs both --tls-cert and --tls-key.');
  const tls = { cert: readFileSync(tlsCert), key: readFileSync(tlsKey) };
  try {
    createSecureContext(tls);
  } catch (error) {
    throw new RuleError(
      `--tls-cert and --tls-key must be a PEM certificate and its key (${(error as Error).message}).`,
    );
  }
  return tls;
}

/** The listeners stay, since npm passes on a signal that the terminal has already delivered. */
function stopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGINT', resolve).on('SIGTERM', resolve);
    // A signal sent to npm alone ends the shell that npm ran this in, and goes no further.
    if (['start', 'npx'].includes(process.env.npm_lifecycle_event ?? '')) {
      setInterval(() => process.ppid !== LAUNCHER && resolve('orphaned'), 250).unref();
    }
  });
}

/** Requests under way are answered, unless they outlast the grace. */
async function shutDown(app: Api): Promise<void> {
  const sweep = setInterval(() => app.server.closeIdleConnections(), 100);
  const deadline = setTimeout(() => app.server.closeAllConnections(), SHUTDOWN_GRACE_MS);
  await app.close();
  clearInterval(sweep);
  clearTimeout(deadline);
}

function addressLines(host: string, port: number, scheme: string): string[] {
  const urlOf = (name: string): string => `${scheme}://${name.includes(':') ? `[${name}]` : name}:${port}`;
  if (!['0.0.0.0', '::'].includes(host)) return [`Route Sales is at ${urlOf(host)}`];
  const addresses = Object.values(networkInterfaces()).flatMap((own = []) => own);
  const forPhones = addresses.filter(({ family, internal }) => family === 'IPv4' && !internal);
  return [
    `Route Sales is at ${urlOf('localhost')}`,
    // With HTTPS, phones need the name on the certificate instead.
    ...(scheme === 'http'
      ? forPhones.map(({ address }) => `Phones on the same network can use ${urlOf(address)}`)
      : []),
  ];
}

async function serve(store: Store, options: ServeOptions): Promise<void> {
  const { host, port, trustProxy, logLevel } = options;
  const tls = readTls(options);
  const webRoot = existsSync(WEB_ROOT) ? WEB_ROOT : undefined;
  const app = await buildApp(store, { webRoot, tls, trustProxy, logLevel });
  // Printed before listening, so that a port in use cannot lose the password.
  for (const line of await setUpFirstRun(store)) console.log(line);
  await app.listen({ host, port }).catch((error: NodeJS.ErrnoException) => {
    throw error.code === 'EADDRINUSE' ? new RuleError(`Port ${port} is in use. Set PORT to another.`) : error;
  });
  const stopped = stopSignal();
  for (const line of addressLines(host, (app.server.address() as AddressInfo).port, tls ? 'https' : 'http'))
    console.log(line);
  if (!webRoot) console.log('Only the API is served: "npm run build:web" builds the browser app.');
  await stopped;
  await shutDown(app);
}

export function serveCommand(program: Command, withStore: WithStore): void {
  const command = program.command('serve').description('serve the API and the browser app');
  for (const option of [
    new Option('--port <number>', '0 picks a free one').env('PORT').default(8080).argParser(wholeNumber(0, 65_535)),
    new Option('--host <address>', '0.0.0.0 admits other computers').env('ROUTE_SALES_HOST').default('127.0.0.1'),
    new Option('--tls-cert <file>', 'serve HTTPS with this PEM certificate chain').env('ROUTE_SALES_TLS_CERT'),
    new Option('--tls-key <file>', "the certificate's PEM key").env('ROUTE_SALES_TLS_KEY'),
    new Option('--trust-proxy <addresses>', 'proxies whose X-Forwarded headers count').env('ROUTE_SALES_TRUST_PROXY'),
    new Option('--log-level <level>', 'what goes to standard error')
      .env('ROUTE_SALES_LOG')
      .choices(LOG_LEVELS)
      .default('info'),
  ]) {
    command.addOption(option);
  }
  // An empty host would mean every address.
  command.action((options: ServeOptions) =>
    withStore((store) => serve(store, { ...options, host: options.host || '127.0.0.1' })),
  );
}
