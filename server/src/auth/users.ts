import { type LoginRequest, RuleError, type User } from '@route-sales/core';
import { randomUUID } from 'node:crypto';

import type { Store } from '../database/store';
import { NOBODYS_PASSWORD_HASH, hashPassword, passwordMatches } from './secrets';

export function emailKey(email: string): string {
  return email.trim().toLowerCase();
}

export async function addUser(store: Pick<Store, 'db'>, details: Omit<User, 'id'>, password: string): Promise<User> {
  const user = { ...details, id: randomUUID(), email: emailKey(details.email) };
  const added = await store.db
    .insertInto('users')
    .values({ ...user, passwordHash: await hashPassword(password) })
    .onConflict((conflict) => conflict.column('email').doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!added) throw new RuleError(`${user.email} is already a user`);
  return user;
}

/** Takes as long for an unknown or disabled user as for a wrong password. */
export async function userWithPassword(
  store: Store,
  { email, password }: LoginRequest,
): Promise<(User & { passwordHash: string }) | null> {
  const user = await store.db.selectFrom('users').selectAll().where('email', '=', emailKey(email)).executeTakeFirst();
  const matches = await passwordMatches(password, user?.passwordHash ?? NOBODYS_PASSWORD_HASH);
  return matches && user?.active ? user : null;
}

interface UserChanges {
  password?: string;
  routeId?: string | null;
  active?: boolean;
}

/** A new password, or being disabled, signs the user out everywhere. */
export async function changeUser(store: Store, email: string, { password, ...fields }: UserChanges): Promise<void> {
  const passwordHash = password === undefined ? undefined : await hashPassword(password);
  await store.write(async ({ db }) => {
    const user = await db
      .updateTable('users')
      .set({ ...fields, passwordHash })
      .where('email', '=', emailKey(email))
      .returning('id')
      .executeTakeFirst();
    if (!user) throw new RuleError(`There is no user ${email}. "user list" shows them all.`);
    if (passwordHash || fields.active === false)
      await db.deleteFrom('sessions').where('userId', '=', user.id).execute();
  });
}
