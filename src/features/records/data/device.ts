import { type Company, RuleError, type User } from '@route-sales/core';

import type { Db } from '@/services/database/database';
import type { DeviceRow } from '@/services/database/tables';

export function getDevice(db: Db): Promise<DeviceRow> {
  return db.selectFrom('device').selectAll().executeTakeFirstOrThrow();
}

export async function updateDevice(tx: Db, changes: Partial<DeviceRow>): Promise<void> {
  await tx.updateTable('device').set(changes).execute();
}

export async function currentUser(db: Db): Promise<User> {
  const { user } = await db.selectFrom('device').select('user').executeTakeFirstOrThrow();
  if (!user) throw new RuleError('Sign in first');
  return user;
}

export async function getCompany(db: Db): Promise<Company> {
  const company = await db.selectFrom('company').selectAll().executeTakeFirst();
  if (!company) throw new RuleError('The company details have not arrived yet. Sync, then try again.');
  return company;
}
