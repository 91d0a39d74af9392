import { LICENSE_HEADER, PROTOCOL_HEADER, PROTOCOL_VERSION } from '@route-sales/core';
import { DRIVER, PASSWORD, startServer } from '@tests/server';
import { sql } from 'kysely';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { connect } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';

const JSON_TYPE = { 'content-type': 'application/json' };
const GZIP = { ...JSON_TYPE, 'content-encoding': 'gzip' };
const CREDENTIALS = JSON.stringify({ email: DRIVER, password: PASSWORD });
const BUNDLE = `index-${'0a'.repeat(16)}.js`;

let server;
const log = [];
const webRoot = mkdtempSync(path.join(tmpdir(), 'route-sales-web-'));

beforeAll(async () => {
  writeFileSync(path.join(webRoot, 'index.html'), '<p>app</p>');
  writeFileSync(path.join(webRoot, BUNDLE), 'plain');
  writeFileSync(path.join(webRoot, `${BUNDLE}.gz`), gzipSync('packed'));
  server = await startServer({ webRoot, logLevel: 'info', logStream: { write: (line) => log.push(line) } });
});
afterAll(async () => {
  await server.stop();
  rmSync(webRoot, { recursive: true });
});

const get = (address, headers = {}) => fetch(server.url + address, { headers });
const post = (address, body, headers: object = JSON_TYPE) =>
  fetch(server.url + address, { method: 'POST', body, headers });
const refusal = async (reply) => ({ status: reply.status, ...(await reply.json()) });

test.each([
  ['a missing field', '{"email":"a@example.com"}', JSON_TYPE, /^password: /],
  ['a field of the wrong type', '{"email":7,"password":"x"}', JSON_TYPE, /^email: /],
  ['text that cannot be stored', '{"email":"a\\u0000","password":"x"}', JSON_TYPE, /^email: /],
  ['a body that is not an object', '[]', JSON_TYPE, /^body: /],
  ['broken JSON', '{"email":', JSON_TYPE, /^body: /],
  ['an empty body', '', JSON_TYPE, /^body: /],
  ['a body that is not gzip', CREDENTIALS, GZIP, /^body: /],
  ['gzip cut short', gzipSync(CREDENTIALS).subarray(0, 30), GZIP, /^body: /],
  ['another type', CREDENTIALS, { 'content-type': 'image/png' }, /^content-type/],
  ['another encoding', CREDENTIALS, { ...JSON_TYPE, 'content-encoding': 'br' }, /content-encoding: /],
  ['a version that is no number', CREDENTIALS, { ...JSON_TYPE, [PROTOCOL_HEADER]: 'new' }, /^x-route-sales-protocol: /],
])('%s gets a 400 that names the field', async (_, body, headers, message) => {
  expect(await refusal(await post('/auth/login', body, headers))).toEqual({
    status: 400,
    code: 'invalid',
    message: expect.stringMatching(message),
  });
});

test('takes gzip, and holds the limit after decompression', async () => {
  expect((await post('/auth/login', gzipSync(CREDENTIALS), GZIP)).status).toBe(200);
  const padded = CREDENTIALS.padEnd(20_000);
  for (const reply of [await post('/auth/login', padded), await post('/auth/login', gzipSync(padded), GZIP)]) {
    expect(await refusal(reply)).toMatchObject({
      status: 413,
      code: 'too_large',
      message: expect.stringContaining('16,384 bytes'),
    });
  }
});

test('unknown and broken addresses are refused in the same form', async () => {
  expect(await refusal(await get('/nothing'))).toMatchObject({ status: 404, code: 'not_found' });
  expect(await refusal(await post('/nothing', '{}'))).toMatchObject({ status: 404, code: 'not_found' });
  for (const address of ['/%zz', '/%00', '/..%2f..%2fpackage.json', `/${'a'.repeat(5_000)}`]) {
    expect((await refusal(await get(address))).code).toMatch(/^(invalid|not_found)$/);
  }
  const socket = connect(new URL(server.url).port, '127.0.0.1');
  socket.write('not http\r\n\r\n');
  expect(await text(socket)).toMatch(/^HTTP\/1.1 400 [^]*"code":"invalid"/);
});

test('says which side to update', async () => {
  const asking = (version) => get('/health', { [PROTOCOL_HEADER]: String(version) });
  expect((await asking(PROTOCOL_VERSION)).status).toBe(200);
  for (const [version, advice] of [
    [PROTOCOL_VERSION - 1, 'Update the app'],
    [PROTOCOL_VERSION + 1, 'update the server'],
  ]) {
    const reply = await asking(version);
    expect(reply.headers.get('access-control-allow-origin')).toBe('*');
    expect(await refusal(reply)).toEqual({ status: 426, code: 'protocol', message: expect.stringContaining(advice) });
  }
});

test('a fault is logged and tells the caller nothing', async () => {
  await sql`alter table host rename to hidden`.execute(server.store.db);
  const reply = await refusal(await get('/health'));
  await sql`alter table hidden rename to host`.execute(server.store.db);
  expect(reply).toEqual({ status: 500, code: 'server_fault', message: expect.not.stringContaining('host') });
  expect(log.find((line) => line.includes('"fault"'))).toMatch(/no such table: host|host\\" does not exist/);
});

test('the log has a line for each request, without secrets', async () => {
  const { token } = await (await post('/auth/login', CREDENTIALS)).json();
  await get(`/health?key=${server.licenseKey}`, {
    authorization: `Bearer ${token}`,
    [LICENSE_HEADER]: server.licenseKey,
  });
  await expect.poll(() => JSON.parse(log.at(-1))).toMatchObject({ method: 'GET', path: '/health', status: 200 });
  for (const secret of [PASSWORD, token, server.licenseKey]) expect(log.join()).not.toContain(secret);
});

test('the page has a content policy, and the API has only the few headers that it needs', async () => {
  const page = await get('/');
  expect(await page.text()).toBe('<p>app</p>');
  expect(page.headers.get('content-security-policy')).toContain("script-src 'self' 'wasm-unsafe-eval';");
  expect(page.headers.get('cache-control')).toBe('no-cache');
  expect(page.headers.has('strict-transport-security')).toBe(false);

  const { headers } = await get('/health');
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'x-content-type-options': 'nosniff',
  });
  expect([...headers].join().length).toBeLessThan(300);
});

test('serves a file named by its content from its compressed copy, for good', async () => {
  const reply = await get(`/${BUNDLE}`);
  expect([await reply.text(), reply.headers.get('cache-control')]).toEqual([
    'packed',
    expect.stringContaining('immutable'),
  ]);
  expect(await (await get(`/${BUNDLE}`, { 'accept-encoding': 'identity' })).text()).toBe('plain');
  expect((await get(`/old-${BUNDLE}`)).headers.get('cache-control')).toBe('no-store');
});

test('a page from another host may call the API', async () => {
  const headers = {
    origin: 'http://localhost:1',
    'access-control-request-method': 'POST',
    'access-control-request-headers': 'authorization,content-encoding',
  };
  const reply = await fetch(`${server.url}/auth/login`, { method: 'OPTIONS', headers });
  expect(Object.fromEntries(reply.headers)).toMatchObject({
    'access-control-allow-origin': '*',
    'access-control-allow-headers': 'authorization,content-encoding',
  });
});

test('believes forwarded headers only from a named proxy', async () => {
  const forwarded = { 'x-forwarded-proto': 'https' };
  expect((await get('/health', forwarded)).headers.has('strict-transport-security')).toBe(false);
  const proxied = await startServer({ trustProxy: 'loopback' });
  const reply = await fetch(`${proxied.url}/health`, { headers: forwarded });
  await proxied.stop();
  expect(reply.headers.get('strict-transport-security')).toMatch(/^max-age=/);
});

test('describes the API from its schemas', async () => {
  const { paths, components } = await (await get('/openapi.json')).json();
  const { requestBody, responses } = paths['/auth/login'].post;
  expect(requestBody.content['application/json'].schema.required).toEqual(['email', 'password']);
  expect(responses.default.content['application/json'].schema.required).toEqual(['code', 'message']);
  expect(Object.keys(paths)).not.toContain('/{*}');
  expect(paths['/sync/upload'].post.security).toEqual([{ session: [], license: [], syncToken: [] }]);
  expect(components.securitySchemes.license.name).toBe(LICENSE_HEADER);
  expect(components.schemas.documents.properties.lines.items.required).toContain('lineTotalCents');
});
