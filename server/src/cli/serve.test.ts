import { emptyDatabase } from '@tests/server';
import { execFileSync, spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { get } from 'node:https';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { afterEach, beforeEach, expect, test } from 'vitest';

const MAIN = ['--import', 'tsx', 'server/src/cli/main.ts'];
const JSON_TYPE = { 'content-type': 'application/json' };
let folder, env, children;

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'route-sales-test-'));
  const { postgresUrl = '' } = await emptyDatabase();
  env = { PATH: process.env.PATH, PORT: '0', ROUTE_SALES_DATA: path.join(folder, 'data'), DATABASE_URL: postgresUrl };
  children = [];
});
afterEach(async () => {
  await Promise.all(children.map((child) => child.kill('SIGKILL') && once(child, 'exit')));
  rmSync(folder, { recursive: true });
});

const serve = (...options) => started(spawn(process.execPath, [...MAIN, 'serve', ...options], { env }));

function started(child) {
  children.push(child);
  return new Promise<any>((resolve, reject) => {
    let printed = '';
    child.stderr.on('data', (text) => (printed += text));
    child.stdout.on('data', (text) => {
      printed += text;
      const url = printed.match(/is at (\S+)\n/)?.[1];
      if (url) resolve({ child, url, printed });
    });
    child.on('close', () => reject(new Error(printed)));
  });
}

test('two servers that start together make one admin, and one that is stopped finishes its request', async () => {
  const [one, other] = await Promise.all([serve(), serve()]);
  const printed = one.printed + other.printed;
  expect(printed.match(/Admin password|License key/g)).toEqual(['Admin password', 'License key']);
  expect(one.url).toMatch(/^http:\/\/127.0.0.1:/);
  const body = JSON.stringify({
    email: printed.match(/e-mail: +(\S+)/)[1],
    password: printed.match(/password: (\S+)/)[1],
  });

  const signingIn = request(`${one.url}/auth/login`, {
    method: 'POST',
    headers: { ...JSON_TYPE, expect: '100-continue' },
  });
  await once(signingIn, 'continue');
  const exited = once(one.child, 'exit');
  one.child.kill('SIGTERM');
  await expect
    .poll(
      () =>
        fetch(`${one.url}/health`).then(
          ({ ok }) => ok,
          () => false,
        ),
      { timeout: 8_000 },
    )
    .toBe(false);
  const [reply] = await once(signingIn.end(body), 'response');
  const { token } = await json(reply);
  expect(await exited).toEqual([0, null]);

  const devices = await fetch(`${other.url}/office/devices`, { headers: { authorization: `Bearer ${token}` } });
  expect(devices.status).toBe(200);
});

test('stopping "npm start" stops the server too', async () => {
  const { child, url } = await started(spawn('npm', ['start', '--ignore-scripts'], { env }));
  // The pipes close only once the server, which shares them, has gone.
  const closed = once(child, 'close');
  child.kill('SIGTERM');
  await closed;
  await expect(fetch(`${url}/health`)).rejects.toThrow('fetch failed');
});

test('serves HTTPS from certificate files', async () => {
  const [cert, key] = [path.join(folder, 'cert.pem'), path.join(folder, 'key.pem')];
  const selfSigned = 'req -x509 -newkey rsa:2048 -nodes -subj /CN=test -addext subjectAltName=IP:127.0.0.1'.split(' ');
  execFileSync('openssl', [...selfSigned, '-out', cert, '-keyout', key], { stdio: 'ignore' });
  const { url } = await serve('--tls-cert', cert, '--tls-key', key);
  const [reply] = await once(get(`${url}/health`, { ca: readFileSync(cert) }), 'response');
  expect(reply.headers['strict-transport-security']).toMatch(/^max-age=/);
  expect(await json(reply)).toMatchObject({ product: 'route-sales' });
});

test.each([
  ['user add a@example.com --password-stdin', 'A password is one line of 10 to 200 characters.'],
  ['import items missing.csv', 'missing.csv: no such file or directory'],
])('"%s" prints one line and fails', (command, line) => {
  expect(
    spawnSync(process.execPath, [...MAIN, ...command.split(' ')], { env, input: 'short\n', encoding: 'utf8' }),
  ).toMatchObject({
    status: 1,
    stdout: '',
    stderr: `error: ${line}\n`,
  });
});

test('a command says so when it finds no database and starts one', () => {
  const options = { env: { ...env, DATABASE_URL: '' }, encoding: 'utf8' } as const;
  const listUsers = () => spawnSync(process.execPath, [...MAIN, 'user', 'list'], options).stderr;
  expect([listUsers(), listUsers()]).toEqual([expect.stringContaining(`new database in ${env.ROUTE_SALES_DATA}`), '']);
});

test('a wrong certificate or database names its setting, and never the password', async () => {
  await expect(serve('--tls-cert', 'package.json', '--tls-key', 'package.json')).rejects.toThrow(
    'error: --tls-cert and',
  );
  env.DATABASE_URL = 'postgres://office:secret#@';
  await expect(serve()).rejects.toThrow(/^error: Cannot open the database in DATABASE_URL: Invalid URL\n$/);
});
