import { MASTER_KINDS, type RecordKind } from '@route-sales/core';
import { sql } from 'kysely';

import type { Db } from '@/services/database/database';
import type { OutboxRow, SyncState } from '@/services/database/tables';

export const UNSENT_STATES: SyncState[] = ['pending', 'failed'];

export interface SyncStatus extends Pick<OutboxRow, 'state' | 'error'> {
  reachedHost: boolean;
}

export async function enqueue(
  tx: Db,
  kind: RecordKind,
  ids: readonly string[],
  revision: number,
  state: SyncState = 'pending',
): Promise<void> {
  // An edit on top of an unsent one was still made on the version that the first one saw.
  await sql`insert into outbox (kind, id, revision, state, "editedSince")
    select ${kind}, value, ${revision}, ${state}, since from json_each(${ids}), device where true
    on conflict do update set revision = excluded.revision, state = excluded.state, error = null,
      "editedSince" = iif(state = 'synced', excluded."editedSince", "editedSince")`.execute(tx);
}

/** A record that is not in the outbox came from the server. */
export async function syncStatusOf(db: Db, kind: RecordKind, id: string): Promise<SyncStatus> {
  const own = await db
    .selectFrom('outbox')
    .select(['state', 'error', 'reachedHost'])
    .where('kind', '=', kind)
    .where('id', '=', id)
    .executeTakeFirst();
  return own ?? { state: 'synced', error: null, reachedHost: true };
}

async function countUnsent(db: Db, kinds: readonly RecordKind[]): Promise<number> {
  const { count } = await db
    .selectFrom('outbox')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('state', 'in', UNSENT_STATES)
    .where('kind', 'in', kinds)
    .executeTakeFirstOrThrow();
  return count;
}

export const unsyncedCount = (db: Db): Promise<number> => countUnsent(db, ['documents', 'payments']);
export const unsentEditCount = (db: Db): Promise<number> => countUnsent(db, MASTER_KINDS);
