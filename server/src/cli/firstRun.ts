import { UNNAMED_COMPANY, localDateOf, newCompany } from '@route-sales/core';
import { addDays } from 'date-fns';

import { randomPassword } from '../auth/secrets';
import { addUser } from '../auth/users';
import type { Store } from '../database/store';
import { addLicense } from '../licenses/licenses';
import { saveMaster } from '../records/master';

const FIRST_ADMIN = 'admin@example.com';
const TRIAL_DAYS = 30;

/**
 * Creates whichever of the company, an admin and a license is missing, and returns the lines that announce them.
 * It is one write, so of two servers that start together only one creates anything.
 */
export function setUpFirstRun(store: Store): Promise<string[]> {
  return store.write(async (change) => {
    const { db, now } = change;
    const lines: string[] = [];
    if (!(await db.selectFrom('company').select('id').executeTakeFirst())) {
      await saveMaster(change, 'company', [newCompany({ name: UNNAMED_COMPANY })]);
      lines.push('Company:        My Company (the app asks for its name and tax rate when you sign in)');
    }
    const admins = db
      .selectFrom('users')
      .select('id')
      .where((user) => user.or([user('role', '=', 'admin'), user('email', '=', FIRST_ADMIN)]));
    if (!(await admins.executeTakeFirst())) {
      const password = randomPassword();
      await addUser(change, { email: FIRST_ADMIN, role: 'admin', routeId: null }, password);
      lines.push(`Admin e-mail:   ${FIRST_ADMIN}`, `Admin password: ${password} (shown only this once)`);
    }
    if (!(await db.selectFrom('licenses').select('key').executeTakeFirst())) {
      const validUntil = localDateOf(addDays(now, TRIAL_DAYS));
      const key = await addLicense(change, { validUntil, premium: false });
      lines.push(`License key:    ${key} (a ${TRIAL_DAYS}-day trial, good through ${validUntil})`);
    }
    return lines;
  });
}
