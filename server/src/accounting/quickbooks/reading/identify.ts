import type { MasterRecords } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '../../../database/store';
import { type MatchRule, matchRecords } from '../../matching';
import { resolveAliases } from '../../records';
import { type LinkedKind, type Listed, listDeleted, loadList } from '../lists';
import { derivedId, isOurs } from '../wire/ids';

export type Theirs = Listed & { guidId?: string | null };

/** The app's id for each ListID. */
export async function linkedIds(db: Db, kind: LinkedKind): Promise<Map<string, string>> {
  const linked = db.selectFrom(kind).select(['id', 'externalRef']).where('externalRef', 'is not', null);
  return new Map((await linked.orderBy('id').execute()).map(({ id, externalRef }) => [externalRef ?? '', id]));
}

/** Our records that have no partner: those never linked, and those whose partner QuickBooks has deleted. */
async function loadUnpaired<Kind extends LinkedKind>(db: Db, kind: Kind): Promise<Map<string, MasterRecords[Kind]>> {
  const deleted = await listDeleted(db, kind);
  const rows = db.selectFrom<LinkedKind>(kind).selectAll();
  const unpaired = rows.where((row) => row.or([row('externalRef', 'is', null), isAmong(db, 'externalRef', deleted)]));
  return new Map((await unpaired.execute()).map((row) => [row.id, row as MasterRecords[Kind]]));
}

/** Finds the id of each QuickBooks record: by its link, by the GUID that we gave it, by the rules, or else a new one. */
export async function identify<Kind extends LinkedKind, Their extends Theirs>(
  db: Db,
  kind: Kind,
  records: readonly Their[],
  rules: readonly MatchRule<MasterRecords[Kind], Their>[],
): Promise<Map<Their, string>> {
  const linked = await linkedIds(db, kind);
  const taken = new Set(linked.values());
  const unpaired = await loadUnpaired(db, kind);
  const live = records.filter(({ deleted }) => !deleted);
  const storedIds = await resolveAliases(
    db,
    live.flatMap(({ guidId }) => guidId ?? []),
  );
  const ids = new Map<Their, string>();
  // Items with one code are one item, so a lost item's GUID gives way to another device's item that matches it.
  const lostIds = new Map<Their, string>();
  for (const record of live) {
    const [guidId, listId] = [storedIds.get(record.guidId ?? '') ?? null, record.listId];
    const madeHere = guidId !== null && !taken.has(guidId) && (unpaired.has(guidId) || isOurs(guidId));
    const id = linked.get(listId) ?? (madeHere ? guidId : unpaired.get(derivedId(kind, listId))?.id);
    if (!id) continue;
    const isLostItem = kind === 'items' && !linked.has(listId) && !unpaired.has(id);
    (isLostItem ? lostIds : ids).set(record, id);
    taken.add(id);
    unpaired.delete(id);
  }
  const strangers = live.filter((record) => !ids.has(record));
  // A name that was shortened or respelled on its way out is added again as QuickBooks had it.
  const former = await loadList<LinkedKind>(
    db,
    kind,
    [...unpaired.values()].flatMap(({ externalRef }) => externalRef ?? []),
  );
  const matches = matchRecords([...unpaired.values()], strangers, [
    [(ours) => former.get(ours.externalRef ?? '')?.name ?? null, (theirs) => theirs.name],
    ...rules,
  ]);
  for (const record of strangers)
    ids.set(record, matches.get(record)?.id ?? lostIds.get(record) ?? derivedId(kind, record.listId));
  const paired = new Set(ids.values());
  for (const record of records) {
    const id = linked.get(record.listId);
    if (record.deleted && id && !paired.has(id)) ids.set(record, id);
  }
  return ids;
}
