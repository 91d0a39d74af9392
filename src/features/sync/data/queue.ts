import { type RecordKind, UPLOAD_ORDER } from '@route-sales/core';
import { type RawBuilder, sql } from 'kysely';

import { UNSENT_STATES } from '@/features/records/data/outbox';
import type { Slice } from '@/features/records/data/search';
import type { Db } from '@/services/database/database';
import type { OutboxRow } from '@/services/database/tables';

import { type RecordLabel, labelRecords } from './recordLabels';

export interface QueuedRecord extends RecordLabel, Pick<OutboxRow, 'kind' | 'state' | 'error'> {
  /** Unique in the queue, which a record's own id is not: the company and its logo share one. */
  id: string;
  recordId: string;
}

export interface QueueCounts {
  pending: number;
  failed: number;
}

type QueueGroup = Pick<OutboxRow, 'kind' | 'state'> & { count: number };

const KINDS_LISTED: RecordKind[] = [...new Set<RecordKind>(['documents', 'payments', 'routeDays', ...UPLOAD_ORDER])];

/** Sorting reads every record of a group, so a whole import is listed as it lies. */
const MAX_SORTED = 500;

const ORDER_WITHIN: Partial<Record<RecordKind, RawBuilder<unknown>>> = {
  documents: sql`(select "createdAt" from documents where id = outbox.id)`,
  payments: sql`(select "createdAt" from payments where id = outbox.id)`,
  routeDays: sql`(select "openedAt" from "routeDays" where id = outbox.id)`,
  customers: sql`(select search from customers where id = outbox.id)`,
  items: sql`(select search from items where id = outbox.id)`,
};

/** In the order shown: what failed, then what waits, and within each the sales first. */
async function queueGroups(db: Db): Promise<QueueGroup[]> {
  const groups = await db
    .selectFrom('outbox')
    .select(({ fn }) => ['state', 'kind', fn.countAll<number>().as('count')])
    .where('state', 'in', UNSENT_STATES)
    .groupBy(['state', 'kind'])
    .execute();
  const rank = ({ state, kind }: QueueGroup): number =>
    (state === 'failed' ? 0 : KINDS_LISTED.length) + KINDS_LISTED.indexOf(kind);
  return groups.sort((one, other) => rank(one) - rank(other));
}

/** Counts every kind of record, where the unsynced count has only documents and payments. */
export async function countQueue(db: Db): Promise<QueueCounts> {
  const counts = { pending: 0, failed: 0 };
  for (const { state, count } of await queueGroups(db)) counts[state === 'failed' ? 'failed' : 'pending'] += count;
  return counts;
}

export async function countFailed(db: Db): Promise<number> {
  const failed = db.selectFrom('outbox').where('state', '=', 'failed');
  return (await failed.select(({ fn }) => fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
}

async function readGroup(
  db: Db,
  { state, kind, count }: QueueGroup,
  { offset, limit }: Slice,
): Promise<QueuedRecord[]> {
  const inGroup = db.selectFrom('outbox').select(['id', 'error']).where('state', '=', state).where('kind', '=', kind);
  const order = count <= MAX_SORTED && ORDER_WITHIN[kind];
  const rows = await (order ? inGroup.orderBy(order) : inGroup).orderBy('id').offset(offset).limit(limit).execute();
  const labelOf = await labelRecords(
    db,
    kind,
    rows.map(({ id }) => id),
  );
  return rows.map(({ id, error }) => ({ id: `${kind}:${id}`, recordId: id, kind, state, error, ...labelOf(id) }));
}

/** One page of the records that the host does not have yet. Only the groups on that page are sorted. */
export async function listQueue(db: Db, _search: null, slice: Slice): Promise<QueuedRecord[]> {
  const page: QueuedRecord[] = [];
  let { offset } = slice;
  for (const group of await queueGroups(db)) {
    const limit = slice.limit - page.length;
    if (limit > 0 && offset < group.count) page.push(...(await readGroup(db, group, { offset, limit })));
    offset = Math.max(0, offset - group.count);
  }
  return page;
}

export async function lastSyncedAt(db: Db): Promise<string | null> {
  // In the order written, since the phone's clock may have been set back.
  const latest = db
    .selectFrom('syncLog')
    .select('finishedAt')
    .where('ok', '=', true)
    .orderBy(sql`rowid`, 'desc');
  return (await latest.limit(1).executeTakeFirst())?.finishedAt ?? null;
}
