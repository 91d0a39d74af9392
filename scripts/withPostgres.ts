// Runs its arguments as a command, with TEST_POSTGRES_URL naming a throw-away PostgreSQL cluster on loopback.
import { execFileSync, execSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';
const isRoot = process.getuid?.() === 0;

function findPrograms(): string | undefined {
  const versions = existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : [];
  const folders: string[] = (process.env.PATH ?? '').split(path.delimiter);
  return [...folders, ...versions.map((version) => path.join(DEBIAN_VERSIONS, version, 'bin'))].find((folder) =>
    existsSync(path.join(folder, 'initdb')),
  );
}

function installPrograms(): string {
  const apt = `${isRoot ? '' : 'sudo '}env DEBIAN_FRONTEND=noninteractive apt-get -qq`;
  execSync(`${apt} update && ${apt} install -y postgresql`, { stdio: ['ignore', 2, 2] });
  const folder = findPrograms();
  if (!folder) throw new Error('Install PostgreSQL, and put the folder that holds initdb on PATH');
  return folder;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

async function main([command, ...args]: string[]): Promise<void> {
  if (!command) throw new Error('Name the command to run');
  const programs = findPrograms() ?? installPrograms();
  const port = process.env.TEST_POSTGRES_PORT ?? (await freePort());
  const cluster = path.join(tmpdir(), `route-sales-postgres-${port}-${process.pid}`);
  const run = (program: string, ...options: string[]): void => {
    const line = [path.join(programs, program), '-D', cluster, ...options];
    // PostgreSQL refuses to run as root.
    const [file = '', ...rest] = isRoot ? ['runuser', '-u', 'postgres', '--', ...line] : line;
    execFileSync(file, rest, { cwd: tmpdir(), stdio: ['ignore', 'ignore', 'inherit'] });
  };

  try {
    run('initdb', '--username=postgres', '--auth=trust', '--encoding=UTF8', '--locale=C', '--no-sync');
    const settings = `-h 127.0.0.1 -p ${port} -k '' -N 300`;
    run('pg_ctl', 'start', '--wait', '--log', path.join(cluster, 'log'), '-o', settings);
    const env = { ...process.env, TEST_POSTGRES_URL: `postgres://postgres@127.0.0.1:${port}/postgres` };
    const child = spawn(command, args, { env, stdio: 'inherit' });
    for (const signal of ['SIGINT', 'SIGTERM'] as const) process.on(signal, () => child.kill(signal));
    const [code] = (await once(child, 'exit')) as [number | null];
    process.exitCode = code ?? 1;
  } finally {
    if (existsSync(path.join(cluster, 'postmaster.pid'))) run('pg_ctl', 'stop', '--mode=immediate');
    rmSync(cluster, { recursive: true, force: true });
  }
}

void main(process.argv.slice(2));
