import type { Change, Db } from '../database/store';
import { isCurrent } from '../licenses/licenses';
import type { Transaction } from './records';
import type { LinkRow } from './tables';

export const LICENSE_NEEDED = 'Nothing posts until the server has a current license.';

export function loadLink(db: Db): Promise<LinkRow | undefined> {
  return db.selectFrom('accountingLink').selectAll().executeTakeFirst();
}

/** Linking again keeps the start date unless another is given. */
export async function openLink({ db, now }: Change, system: string, startsFrom?: string): Promise<void> {
  if (!(await loadLink(db))) {
    const link = { system, startsFrom: startsFrom ?? now.toISOString(), scannedStamp: 0, choices: '{}' };
    await db.insertInto('accountingLink').values(link).execute();
  } else if (startsFrom) {
    await db.updateTable('accountingLink').set({ startsFrom, scannedStamp: 0 }).execute();
    const undecided = db.deleteFrom('postings').where('state', 'in', ['earlier', 'waiting', 'held']);
    await undecided.where('sent', '=', 0).execute();
  }
}

/** Such a record counts as posted, and is never sent. */
export function predatesLink({ startsFrom }: LinkRow, record: Transaction & { beforeJoin: boolean }): boolean {
  const { beforeJoin, createdAt, localDate } = record;
  return (
    beforeJoin || (startsFrom.includes('T') ? Date.parse(createdAt) < Date.parse(startsFrom) : localDate < startsFrom)
  );
}

export async function loadChoices(db: Db): Promise<Record<string, string>> {
  return JSON.parse((await loadLink(db))?.choices ?? '{}');
}

export async function recordRun({ db, now }: Change, lastError: string | null): Promise<void> {
  await db
    .updateTable('accountingLink')
    .set(lastError === null ? { lastRunAt: now.toISOString(), lastError } : { lastError })
    .execute();
}

export async function mayPost(db: Db, now: Date): Promise<boolean> {
  const licenses = await db.selectFrom('licenses').selectAll().execute();
  return licenses.some((license) => isCurrent(license, now));
}
