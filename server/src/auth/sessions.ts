import type { LoginReply, User } from '@route-sales/core';
import { addDays } from 'date-fns';
import type { FastifyRequest } from 'fastify';

import type { Store } from '../database/store';
import { Refusal } from '../http/refusal';
import { hashToken, randomSecret } from './secrets';

/** A session ends after this long without use. */
const SESSION_DAYS = 30;

export interface Session {
  tokenHash: string;
  user: User;
  /** Null until the session has registered its installation. */
  deviceId: string | null;
}

type Caller = Pick<FastifyRequest, 'headers'>;

const tokenHashOf = ({ headers }: Caller): string => hashToken(headers.authorization?.replace(/^Bearer /i, '') ?? '');
const daysAhead = (store: Store, days: number): string => addDays(store.now(), days).toISOString();

/** Null if the user was disabled, or given another password, while the password was being checked. */
export function openSession(store: Store, checked: User & { passwordHash: string }): Promise<LoginReply | null> {
  const { id, email, role, routeId, passwordHash } = checked;
  return store.write(async ({ db, now }) => {
    const current = await db.selectFrom('users').selectAll().where('id', '=', id).executeTakeFirst();
    if (!current?.active || current.passwordHash !== passwordHash) return null;
    await db.deleteFrom('sessions').where('expiresAt', '<=', now.toISOString()).execute();
    const token = randomSecret();
    await db
      .insertInto('sessions')
      .values({ tokenHash: hashToken(token), userId: id, expiresAt: daysAhead(store, SESSION_DAYS) })
      .execute();
    return { token, user: { id, email, role, routeId } };
  });
}

export async function signOut(store: Store, request: Caller): Promise<void> {
  await store.db.deleteFrom('sessions').where('tokenHash', '=', tokenHashOf(request)).execute();
}

async function loadSession(store: Store, tokenHash: string): Promise<Session> {
  const found = await store.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .leftJoin('devices', 'devices.id', 'sessions.deviceId')
    .select(['users.id', 'email', 'role', 'routeId', 'deviceId', 'expiresAt', 'devices.active'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', store.now().toISOString())
    .where('users.active', '=', true)
    .executeTakeFirst();
  if (!found) throw new Refusal('signed_out', 'Sign in again');
  const { deviceId, expiresAt, active: deviceActive, ...user } = found;
  if (deviceActive === false) throw new Refusal('device_revoked', 'The office has revoked this device');
  // At most once a day, so that reading costs no write.
  if (expiresAt < daysAhead(store, SESSION_DAYS - 1)) {
    const extended = { expiresAt: daysAhead(store, SESSION_DAYS) };
    await store.db.updateTable('sessions').set(extended).where('tokenHash', '=', tokenHash).execute();
  }
  return { tokenHash, user, deviceId };
}

/** A hook and a handler may both ask about one request. */
const sessionOfRequest = new WeakMap<Caller, Promise<Session>>();

/** The role and the route always come from here, never from the request. */
export function requireSession(store: Store, request: Caller): Promise<Session> {
  const session = sessionOfRequest.get(request) ?? loadSession(store, tokenHashOf(request));
  sessionOfRequest.set(request, session);
  return session;
}

export async function requireAdmin(store: Store, request: Caller): Promise<Session> {
  const session = await requireSession(store, request);
  if (session.user.role !== 'admin') throw new Refusal('forbidden', 'Only an admin can see this');
  return session;
}
