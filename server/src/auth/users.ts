import type { User } from '@route-sales/core';
import { randomUUID } from 'node:crypto';

import type { Store } from '../database/store';
import { hashPassword } from './secrets';

export async function addUser(store: Pick<Store, 'db'>, details: Omit<User, 'id'>, password: string): Promise<User> {
  const user = { ...details, id: randomUUID(), email: details.email.trim().toLowerCase() };
  await store.db
    .insertInto('users')
    .values({ ...user, passwordHash: await hashPassword(password) })
    .execute();
  return user;
}
