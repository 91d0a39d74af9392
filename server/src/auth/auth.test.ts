import { ADMIN, DRIVER, PASSWORD, startServer } from '@tests/server';
import { addDays } from 'date-fns';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { requireAdmin, requireSession } from './sessions';
import { changeUser } from './users';

let server, now;
beforeEach(async () => {
  now = new Date('2027-01-06T12:00:00Z');
  server = await startServer({ now: () => now });
});
afterEach(() => server.stop());

const login = (email = DRIVER, password = PASSWORD, remoteAddress = '127.0.0.1') =>
  server.app.inject({ method: 'POST', url: '/auth/login', payload: { email, password }, remoteAddress });
const signIn = async (email?) => ({ authorization: `Bearer ${(await login(email)).json().token}` });
const standing = (headers, check = requireSession) =>
  check(server.store, { headers }).then(
    ({ user }) => user.email,
    ({ code }) => code,
  );
const statuses = async (count, request) =>
  (await Promise.all(Array.from({ length: count }, (_, n) => request(n)))).map(({ statusCode }) => statusCode);

test('signs in whatever the case of the address, and stores neither the token nor the password', async () => {
  const { token, user } = (await login(' Driver@Example.com ')).json();
  expect(user).toEqual(server.driver);
  const { db } = server.store;
  const stored = JSON.stringify([
    await db.selectFrom('sessions').selectAll().execute(),
    await db.selectFrom('users').selectAll().execute(),
  ]);
  expect(stored).not.toContain(token);
  expect(stored).not.toContain(PASSWORD);
});

test('answers a wrong password, an unknown user and a disabled user alike', async () => {
  await changeUser(server.store, ADMIN, { active: false });
  for (const reply of [await login(DRIVER, 'wrong'), await login('nobody@example.com'), await login(ADMIN)]) {
    expect([reply.statusCode, reply.json()]).toEqual([
      401,
      { code: 'wrong_password', message: 'The e-mail address or password is wrong' },
    ]);
  }
});

test('takes the role from the token', async () => {
  expect(await standing(await signIn(DRIVER), requireAdmin)).toBe('forbidden');
  expect(await standing(await signIn(ADMIN), requireAdmin)).toBe(ADMIN);
  expect(await standing({}, requireAdmin)).toBe('signed_out');
});

test('a session lasts while it is used, and ends after 30 idle days', async () => {
  const [used, idle] = [await signIn(), await signIn()];
  now = addDays(now, 29);
  expect(await standing(used)).toBe(DRIVER);
  now = addDays(now, 29);
  expect([await standing(used), await standing(idle)]).toEqual([DRIVER, 'signed_out']);
});

test('a sign-in deletes the sessions that have expired', async () => {
  await signIn();
  now = addDays(now, 20);
  await signIn(ADMIN);
  now = addDays(now, 20);
  await signIn(ADMIN);
  const sessions = await server.store.db.selectFrom('sessions').select('userId').execute();
  expect(sessions).toEqual([{ userId: server.admin.id }, { userId: server.admin.id }]);
});

test('signing out ends only that session', async () => {
  const [one, other] = [await signIn(), await signIn()];
  expect((await server.app.inject({ method: 'POST', url: '/auth/logout', headers: one })).statusCode).toBe(200);
  expect([await standing(one), await standing(other)]).toEqual(['signed_out', DRIVER]);
});

test.each([{ password: 'another password' }, { active: false }])('%o signs that user out for good', async (changes) => {
  const [driver, admin] = [await signIn(DRIVER), await signIn(ADMIN)];
  await changeUser(server.store, DRIVER, changes);
  await changeUser(server.store, DRIVER, { active: true });
  expect([await standing(driver), await standing(admin)]).toEqual(['signed_out', ADMIN]);
});

test('ten wrong passwords, even sent at once, stop that user at that address and nobody else', async () => {
  const answers = await statuses(25, (n) => login(DRIVER, `guess ${n}`));
  expect(answers.filter((status) => status === 401)).toHaveLength(10);
  expect(answers.filter((status) => status === 429)).toHaveLength(15);

  const refused = await login();
  expect(refused.json()).toEqual({
    code: 'rate_limited',
    message: 'Too many wrong passwords. Try again in 15 minutes.',
  });
  expect(Number(refused.headers['retry-after'])).toBeGreaterThan(0);
  expect((await login(ADMIN)).statusCode).toBe(200);
  expect((await login(DRIVER, PASSWORD, '127.0.0.2')).statusCode).toBe(200);
});

test('right passwords are never limited', async () => {
  expect(new Set(await statuses(25, () => login()))).toEqual(new Set([200]));
});
