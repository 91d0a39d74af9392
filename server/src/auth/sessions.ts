import type { LoginReply, LoginRequest, User } from '@route-sales/core';
import { addDays } from 'date-fns';
import type { FastifyRequest } from 'fastify';

import type { Store } from '../database/store';
import { Refusal } from '../http/refusal';
import { hashToken, passwordMatches, randomSecret } from './secrets';

const SESSION_DAYS = 30;

export interface Session {
  tokenHash: string;
  user: User;
  /** Null until the session has registered its installation. */
  deviceId: string | null;
}

export async function signIn(store: Store, { email, password }: LoginRequest): Promise<LoginReply> {
  const found = await store.db
    .selectFrom('users')
    .selectAll()
    .where('email', '=', email.trim().toLowerCase())
    .executeTakeFirst();
  if (!found?.active || !(await passwordMatches(password, found.passwordHash))) {
    throw new Refusal('wrong_password', 'The e-mail address or password is wrong');
  }
  const token = randomSecret();
  const expiresAt = addDays(store.now(), SESSION_DAYS).toISOString();
  await store.db
    .insertInto('sessions')
    .values({ tokenHash: hashToken(token), userId: found.id, expiresAt })
    .execute();
  return { token, user: { id: found.id, email: found.email, role: found.role, routeId: found.routeId } };
}

/** The role and the route always come from here, never from the request. */
export async function requireSession(store: Store, request: Pick<FastifyRequest, 'headers'>): Promise<Session> {
  const tokenHash = hashToken(request.headers.authorization?.replace(/^Bearer /i, '') ?? '');
  const found = await store.db
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['id', 'email', 'role', 'routeId', 'deviceId'])
    .where('tokenHash', '=', tokenHash)
    .where('expiresAt', '>', store.now().toISOString())
    .where('active', '=', true)
    .executeTakeFirst();
  if (!found) throw new Refusal('signed_out', 'Sign in again');
  const { deviceId, ...user } = found;
  return { tokenHash, user, deviceId };
}

export async function requireAdmin(store: Store, request: Pick<FastifyRequest, 'headers'>): Promise<Session> {
  const session = await requireSession(store, request);
  if (session.user.role !== 'admin') throw new Refusal('forbidden', 'Only an admin can see this');
  return session;
}
