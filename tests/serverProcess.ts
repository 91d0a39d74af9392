import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { bundleServer } from '../scripts/bundleServer';
import { emptyDatabase } from './server';

/** The command line as it ships, on an empty database on disk. `remove` ends its servers and deletes both. */
export async function installedServer() {
  const folder = mkdtempSync(path.join(tmpdir(), 'route-sales-'));
  // Inside the checkout, where its dependencies resolve.
  mkdirSync('dist', { recursive: true });
  const build = mkdtempSync('dist/server-');
  const main = path.resolve(build, 'cli/main.js');
  bundleServer(main);
  const { postgresUrl } = await emptyDatabase();
  const env = { ...process.env, PORT: '0', ROUTE_SALES_DATA: folder, DATABASE_URL: postgresUrl ?? '' };
  const kills = [];

  function serve() {
    const child = spawn(process.execPath, [main, 'serve', '--log-level', 'error'], {
      env,
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const kill = (signal: NodeJS.Signals = 'SIGKILL') => (child.kill(signal), exited);
    kills.push(kill);
    return new Promise<{ url: string; kill: typeof kill }>((resolve, reject) => {
      let printed = '';
      child.stdout.on('data', (text) => {
        printed += text;
        const url = printed.match(/is at (\S+)\n/)?.[1];
        if (url) resolve({ url, kill });
      });
      void exited.then(() => reject(new Error('The server did not start')));
    });
  }

  return {
    folder,
    main,
    env,
    serve,
    location: postgresUrl ? { postgresUrl } : { sqlitePath: path.join(folder, 'route-sales.db') },
    async remove() {
      await Promise.all(kills.map((kill) => kill()));
      for (const made of [folder, build]) rmSync(made, { recursive: true });
    },
  };
}
