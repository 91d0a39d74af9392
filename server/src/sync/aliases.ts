import {
  ACTIVITY_KINDS,
  ALIAS_KINDS,
  type AliasKind,
  type Aliases,
  type Item,
  idsIn,
  mayCreate,
} from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';

import type { Change, Db } from '../database/store';
import { loadMaster, saveMaster } from '../records/master';
import { type Answers, STORED, type Sender } from './checkEntries';
import { type Created, findTwins } from './twins';

/** The aliases among the ids that `values` hold. */
export async function aliasesIn(db: Db, values: () => unknown): Promise<Aliases> {
  const aliases = db.selectFrom('aliases').select(['id', 'targetId']);
  if (!(await aliases.limit(1).executeTakeFirst())) return new Map();
  const found = await aliases.where(isAmong(db, 'id', idsIn(values()))).execute();
  return new Map(found.map(({ id, targetId }) => [id, targetId]));
}

/** An alias replaces its id wherever that stands, so it must not be the id of anything else. */
async function idsInUse(db: Db, ids: string[]): Promise<Set<string>> {
  const used = new Set<string>();
  for (const table of [...ALIAS_KINDS, ...ACTIVITY_KINDS, 'users', 'devices', 'company'] as const) {
    for (const { id } of await db
      .selectFrom(table)
      .select('id')
      .where(isAmong(db, 'id', ids))
      .execute())
      used.add(id);
  }
  return used;
}

/** The server only deactivates an item that a device deletes. If that device makes the code again, it is the new item. */
async function reviveItems(
  change: Change,
  { deviceId, role }: Sender,
  twins: Aliases,
  created: readonly Created[],
): Promise<void> {
  if (role !== 'admin') return;
  const targets = await loadMaster(change.db, 'items', [...twins.values()]);
  for (const { entry, record } of created) {
    const target = targets.get(twins.get(record.id) ?? '');
    if (!target || target.active || target.editedBy !== deviceId || target.externalRef !== null) continue;
    await saveMaster(change, 'items', [{ ...(record as Item), id: target.id }], {
      editedBy: deviceId,
      editRevision: entry.revision,
    });
  }
}

/** Makes each new record an alias if the server has the same thing under another id, and answers those. */
export async function aliasTwins(
  change: Change,
  sender: Sender,
  kind: AliasKind,
  created: readonly Created[],
  answers: Answers,
): Promise<void> {
  if (created.length === 0 || !mayCreate(sender.role, kind)) return;
  const twins = await findTwins(change.db, kind, sender.deviceId, created);
  if (twins.size === 0) return;
  const used = await idsInUse(change.db, [...twins.keys()]);
  for (const { entry, record } of created) {
    if (twins.has(record.id))
      answers.set(
        entry,
        used.has(record.id) ? { status: 'rejected', message: 'id belongs to another record' } : STORED,
      );
  }
  for (const id of used) twins.delete(id);
  const aliases = [...twins].map(([id, targetId]) => ({ kind, id, targetId, stamp: change.nextStamp() }));
  await upsertRows(change.db, 'aliases', ['id'], aliases);
  if (kind === 'items') await reviveItems(change, sender, twins, created);
}
