import { aCustomer } from '@tests/phone';
import { DRIVER, PASSWORD, startServer } from '@tests/server';
import { storeSales } from '@tests/serverRows';
import { aDevice, aDocument, aPayment, saleEntry } from '@tests/uploads';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { requireSession } from '../auth/sessions';
import { requireLicense } from '../licenses/licenses';
import { buildProgram } from './program';

let server, folder;
beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'route-sales-test-'));
  server = await startServer({ now: () => new Date(2027, 0, 6, 12) });
});
afterEach(async () => {
  process.exitCode = undefined;
  await server.stop();
  rmSync(folder, { recursive: true });
});

/** Runs a command on the test's server, and gives all that it printed. */
async function run(...args) {
  let printed = '';
  const spies = [
    ...['log', 'error'].map((level) => vi.spyOn(console, level).mockImplementation((line) => (printed += `${line}\n`))),
    ...[process.stdout, process.stderr].map((stream) =>
      vi.spyOn(stream, 'write').mockImplementation((text) => Boolean((printed += text))),
    ),
  ];
  try {
    await buildProgram((work) => work(server.store)).parseAsync(args, { from: 'user' });
    return printed;
  } finally {
    for (const spy of spies) spy.mockRestore();
  }
}

function importing(kind, csv) {
  writeFileSync(path.join(folder, 'file.csv'), csv);
  return run('import', kind, path.join(folder, 'file.csv'));
}

const login = async (email, password) =>
  (await server.app.inject({ method: 'POST', url: '/auth/login', payload: { email, password } })).json();
const passwordIn = (printed) => printed.match(/Password: (\S+)/)[1];

test('a user is added, moved, given a new password and disabled', async () => {
  const email = 'north@example.com';
  await importing('customers', 'name,route\nCorner Market,North\n');
  const first = passwordIn(await run('user', 'add', email, '--route', 'north'));
  expect((await login(email, first)).user).toMatchObject({ role: 'driver', routeId: expect.any(String) });
  expect(await run('user', 'list')).toMatch(/north@example.com +driver +North +active/);

  await run('user', 'route', email);
  const second = passwordIn(await run('user', 'password', email));
  expect((await login(email, first)).code).toBe('wrong_password');
  expect((await login(email, second)).user.routeId).toBeNull();
  await run('user', 'disable', email);
  expect((await login(email, second)).code).toBe('wrong_password');
});

test('a mistaken command says what is wrong', async () => {
  for (const [line, message] of [
    [`user add ${DRIVER}`, 'already a user'],
    ['user add nobody', 'name@example.com'],
    ['user add a@example.com --route South', 'no active route "South"'],
    ['user disable a@example.com', 'no user a@example.com'],
    ['device revoke ZZZ', 'prefix ZZZ'],
    ['license renew 1234', 'no license 1234'],
    ['license add --until 2027-02-30', '--until'],
    ['license add --days soon', '--days'],
    ['export items --from 2027-01-01', 'apply only to'],
    ['serve --tls-cert cert.pem', 'both --tls-cert and --tls-key'],
    [`backup ${folder}`, 'exists'],
  ]) {
    await expect(run(...line.split(' '))).rejects.toThrow(message);
  }
});

test('revoking a device refuses its session, and its quarantined records are listed', async () => {
  const { db } = server.store;
  const headers = { authorization: `Bearer ${(await login(DRIVER, PASSWORD)).token}` };
  const device = { id: 'device', installationId: 'one', prefix: 'R07', userId: server.driver.id, registeredAt: 'now' };
  await db.insertInto('devices').values(device).execute();
  await db.updateTable('sessions').set({ deviceId: device.id }).execute();

  await run('device', 'revoke', 'r07');
  expect(await run('device', 'list')).toMatch(/R07 +driver@example.com +never +revoked/);
  await expect(requireSession(server.store, { headers })).rejects.toMatchObject({ code: 'device_revoked' });
  await run('device', 'reinstate', 'R07');
  expect((await requireSession(server.store, { headers })).deviceId).toBe(device.id);

  const held = { kind: 'documents', id: 'sale', revision: 1, sent: '{}', state: 'held', receivedAt: 'now' };
  await db
    .insertInto('quarantine')
    .values({ ...held, deviceId: device.id, reason: 'bad\u001b[2Jtotal' })
    .execute();
  expect(await run('quarantine', 'list')).toMatch(/sale +Document +R07 +now +held +bad \[2Jtotal/);
});

test('a quarantined sale is listed as its driver knows it, and accepted by its id', async () => {
  const customer = aCustomer();
  await server.save('customers', [customer]);
  const invoice = aDocument(customer, { number: 'R07-3', totalCents: 1_001 });
  await (await aDevice(server)).upload([invoice, aPayment(aDocument(aCustomer()))].map(saleEntry));
  const listed = await run('quarantine', 'list');
  expect(listed).toMatch(/Invoice R07-3 · Corner Market · \$10.01 .* should be \$10.00/);
  expect(listed).toMatch(/Cash · \$10.00 .* does not know this customer/);
  await run('quarantine', 'accept', invoice.id);
  expect(await run('export', 'documents')).toContain('R07-3');
});

test('a renewal works at once, runs on from the last day and keeps the tier', async () => {
  const [key] = (await run('license', 'add', '--until', '2027-01-05', '--premium')).match(/\w{4}(-\w{4}){3}/);
  expect(await run('license', 'list')).toMatch(/2027-01-05 +yes +expired/);
  await expect(requireLicense(server.store, key)).rejects.toThrow('License required');
  await run('license', 'renew', key.toLowerCase(), '--days', '10');
  expect(await requireLicense(server.store, key)).toEqual({ validUntil: '2027-01-16', premium: true });
  await run('license', 'renew', key, '--no-premium');
  expect(await requireLicense(server.store, key)).toEqual({ validUntil: '2028-01-16', premium: false });
});

test('renewing a license that never ends leaves it current', async () => {
  await run('license', 'renew', server.licenseKey, '--until', '9999-12-31');
  expect(await run('license', 'renew', server.licenseKey)).toMatch(/9999-12-31 +no +current/);
});

test('a backup is never written over the database', async () => {
  await expect(run('backup', path.join(folder, 'route-sales.db'), '--replace')).rejects.toThrow('the database itself');
});

test('dates in the wrong order are refused, not exported as an empty file', async () => {
  await expect(run('export', 'payments', '--from', '2027-02-01', '--to', '2027-01-01')).rejects.toThrow(
    '--from is later',
  );
});

test('an import keeps the good rows, and an export of it imports as unchanged', async () => {
  expect(await importing('customers', 'name,opening balance\n=Corner,12.50\n,1\n')).toBe(
    'Row 2: name required\n1 created, 0 updated, 0 unchanged, 1 bad row\n',
  );
  expect(process.exitCode).toBe(2);
  await importing('items', 'code,name,price\n007,Cola,1.999\n');
  await importing('prices', 'customer,item code,price\n=Corner,007,1.50\n');
  expect(await run('export', 'customers')).toMatch(/,balance\r\n[^=].*,12.50\r\n$/);
  for (const kind of ['customers', 'items', 'prices']) {
    expect(await importing(kind, await run('export', kind))).toContain('0 created, 0 updated, 1 unchanged, 0 bad');
  }
});

test('sales export in order under one header, across pages and within the dates', async () => {
  const customer = aCustomer();
  await server.save('customers', [customer]);
  await storeSales(server.store, customer, 1_001, '2027-01-05');
  await storeSales(server.store, customer, 2, '2027-01-06');
  const rows = async (...args) => (await run('export', ...args)).trimEnd().split('\r\n').slice(1);

  const numbers = (await rows('documents', '--to', '2027-01-05')).map((row) => row.split(',')[1]);
  expect(numbers).toEqual(Array.from({ length: 1_001 }, (_, n) => `R07-${n + 1}`));
  expect(await rows('lines')).toHaveLength(1_003);
  expect(await rows('payments', '--from', '2027-01-06')).toEqual(
    Array(2).fill(expect.stringMatching(/^2027-01-06,Corner Market,Cash,approved,10.00,10.00/)),
  );
});
