import { type AccountingStatus, RuleError, type UnpostedRecord, matchKey } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Change, Db, Store } from '../database/store';
import { discoverWork } from './discovery';
import { FLAG_PREFIX } from './flags';
import { LICENSE_NEEDED, loadChoices, loadLink, mayPost } from './link';
import { UNPOSTED, loadPostings, updatePosting } from './queue';
import { loadTransactions, transactionTitle } from './records';
import type { AccountingSystem } from './system';
import { ACCOUNTING_SYSTEMS } from './systems';

const LISTED = 50;

async function linkedSystem(db: Db): Promise<AccountingSystem | undefined> {
  const link = await loadLink(db);
  return ACCOUNTING_SYSTEMS.find(({ id }) => id === link?.system);
}

async function namesOf(db: Db, kind: 'customers' | 'items', ids: string[]): Promise<Map<string, string>> {
  const rows = await db
    .selectFrom(kind)
    .select(['id', 'name'])
    .where(isAmong(db, 'id', ids))
    .execute();
  return new Map(rows.map(({ id, name }) => [id, name]));
}

async function listUnposted(db: Db, state: 'held' | 'waiting'): Promise<UnpostedRecord[]> {
  const rows = await db
    .selectFrom('postings')
    .select(['id', 'kind', 'problem'])
    .where('state', '=', state)
    .orderBy('position')
    .limit(LISTED)
    .execute();
  const ids = rows.map(({ id }) => id);
  const records = new Map((await loadTransactions(db, ids)).map((record) => [record.id, record]));
  const customers = await namesOf(db, 'customers', [...ids, ...[...records.values()].map((r) => r.customerId)]);
  const items = await namesOf(db, 'items', ids);
  return rows.map((row) => {
    const record = records.get(row.id);
    if (!record) {
      const title = row.kind === 'items' ? `Item ${items.get(row.id)}` : `Customer ${customers.get(row.id)}`;
      return { ...row, title, customerName: null, date: null, cents: null };
    }
    return {
      ...row,
      title: `${transactionTitle(record)}${record.status === 'voided' ? ' (void)' : ''}`,
      customerName: customers.get(record.customerId) ?? null,
      date: record.localDate,
      cents: 'method' in record ? null : record.totalCents,
    };
  });
}

async function readStatus(db: Db, now: Date): Promise<AccountingStatus> {
  const [link, system] = [await loadLink(db), await linkedSystem(db)];
  if (!link || !system) return { link: null };
  const { companyName, warnings, settings } = await system.describe(db, now);
  const count = db.fn.countAll<number>().as('count');
  const states = await db.selectFrom('postings').select(['state', count]).groupBy('state').execute();
  const countOf = (state: string): number => states.find((row) => row.state === state)?.count ?? 0;
  const flags = db.selectFrom('flags').where('code', 'like', `${FLAG_PREFIX}%`);
  const { count: flagged } = await flags.select(count).executeTakeFirstOrThrow();
  return {
    link: {
      systemName: system.name,
      companyName,
      startsFrom: link.startsFrom,
      lastRunAt: link.lastRunAt,
      lastError: link.lastError,
      warnings: (await mayPost(db, now)) ? warnings : [LICENSE_NEEDED, ...warnings],
      counts: { held: countOf('held'), waiting: countOf('waiting'), posted: countOf('posted'), flagged },
      held: await listUnposted(db, 'held'),
      waiting: await listUnposted(db, 'waiting'),
      flags: await flags.select(['recordId', 'code', 'message']).orderBy('raisedAt', 'desc').limit(LISTED).execute(),
      settings,
    },
  };
}

export async function accountingStatus(store: Store): Promise<AccountingStatus> {
  await store.write(discoverWork);
  return store.read((db) => readStatus(db, store.now()));
}

/** `wanted` is an option's value or its label. */
export async function chooseSetting({ db, now }: Change, key: string, wanted: string): Promise<void> {
  const settings = (await (await linkedSystem(db))?.describe(db, now))?.settings ?? [];
  const setting = settings.find((candidate) => candidate.key === key);
  if (settings.length === 0) throw new RuleError('There is nothing to choose from until the link has run once');
  if (!setting)
    throw new RuleError(`There is no setting "${key}". Choose one of: ${settings.map((s) => s.key).join(', ')}`);
  const option = setting.options.find(({ value, label }) => value === wanted || matchKey(label) === matchKey(wanted));
  if (!option) throw new RuleError(`Choose one of: ${setting.options.map(({ label }) => label).join('; ')}`);
  const choices = JSON.stringify({ ...(await loadChoices(db)), [key]: option.value });
  await db.updateTable('accountingLink').set({ choices }).execute();
}

export async function markEntered(change: Change, id: string): Promise<void> {
  await discoverWork(change);
  const row = (await loadPostings(change.db, [id])).get(id);
  if (row?.state === 'entered') return;
  if (!row) throw new RuleError(`No document or payment in the queue has the id ${id}`);
  if (!UNPOSTED.includes(row.state)) throw new RuleError('That record is not waiting to be posted');
  if (row.kind === 'customers' || row.kind === 'items') {
    throw new RuleError('Give it the same name in the accounting system; the next run then pairs the two');
  }
  await updatePosting(change.db, id, { state: 'entered', problem: null });
}

export async function dismissFlag({ db }: Change, recordId: string, code: string): Promise<void> {
  if (!code.startsWith(FLAG_PREFIX)) throw new RuleError('That is not an accounting flag');
  await db.deleteFrom('flags').where('recordId', '=', recordId).where('code', '=', code).execute();
}
