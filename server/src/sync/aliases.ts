import { type AliasKind, type Aliases, type MasterRecords, type UploadEntry, idsIn, matchKey } from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';

import type { Change, Db } from '../database/store';

type Named = MasterRecords[AliasKind];
type Identity = Pick<Named, 'id' | 'name'> & { code?: string | null; externalRef?: string | null };

/** The aliases among the ids that `values` hold. */
export async function aliasesIn(db: Db, values: () => unknown): Promise<Aliases> {
  const aliases = db.selectFrom('aliases').select(['id', 'targetId']);
  if (!(await aliases.limit(1).executeTakeFirst())) return new Map();
  const found = await aliases.where(isAmong(db, 'id', idsIn(values()))).execute();
  return new Map(found.map(({ id, targetId }) => [id, targetId]));
}

/** Who holds each of these item codes, by its `matchKey`. */
export async function itemsByCode(db: Db, codes: readonly string[]): Promise<Map<string, string>> {
  const items = db.selectFrom('items').select(['codeKey', 'id']).orderBy('serial', 'desc');
  const found = await items.where(isAmong(db, 'codeKey', codes.map(matchKey))).execute();
  return new Map(found.map(({ codeKey, id }) => [codeKey, id]));
}

/** The ways to know a record again, surest first. Only what a standalone device brings is matched by name or code. */
function keysOf({ externalRef, code, name }: Identity, joining: boolean): string[] {
  const keys = [externalRef && `ref ${externalRef}`];
  if (joining) keys.push(code && `code ${matchKey(code)}`, `name ${matchKey(name)}`);
  return keys.filter((key): key is string => Boolean(key));
}

type TwinFinder = (record: Named, entry: UploadEntry) => string | undefined;

async function itemTwins(db: Db, records: readonly Identity[]): Promise<TwinFinder> {
  const holders = await itemsByCode(
    db,
    records.map(({ code }) => code ?? ''),
  );
  return ({ id, code }: Identity) => {
    const key = matchKey(code ?? '');
    if (holders.has(key)) return holders.get(key);
    return void holders.set(key, id);
  };
}

async function namedTwins(db: Db, kind: Exclude<AliasKind, 'items'>, deviceId: string): Promise<TwinFinder> {
  const extra = { routes: [], priceLevels: ['externalRef'], customers: ['externalRef', 'code'] } as const;
  const others = await db
    .selectFrom(kind as 'customers')
    .select(['id', 'name', ...extra[kind]])
    .where((eb) => eb.or([eb('editedBy', 'is', null), eb('editedBy', '!=', deviceId)]))
    .execute();
  const holders = new Map<string, Identity | null>();
  // A key that two records share names neither.
  for (const other of others) for (const key of keysOf(other, true)) holders.set(key, holders.has(key) ? null : other);
  return (record: Identity, { beforeJoin }) => {
    const twin = keysOf(record, beforeJoin)
      .map((key) => holders.get(key))
      .find(Boolean);
    const codesDiffer = twin?.code && record.code && matchKey(twin.code) !== matchKey(record.code);
    return codesDiffer ? undefined : twin?.id;
  };
}

/** Makes each of these new records an alias if the server has the same thing under another id, and gives their ids. */
export async function aliasTwins(
  change: Change,
  deviceId: string,
  kind: AliasKind,
  created: readonly { entry: UploadEntry; record: Named }[],
): Promise<string[]> {
  const candidates = created.filter(
    ({ entry, record }) => kind === 'items' || keysOf(record, entry.beforeJoin).length > 0,
  );
  if (candidates.length === 0) return [];
  const records = candidates.map(({ record }) => record);
  const twinOf = await (kind === 'items' ? itemTwins(change.db, records) : namedTwins(change.db, kind, deviceId));
  const aliases = candidates.flatMap(({ entry, record }) => {
    const targetId = twinOf(record, entry);
    return targetId ? [{ kind, id: record.id, targetId, stamp: change.nextStamp() }] : [];
  });
  await upsertRows(change.db, 'aliases', ['id'], aliases);
  return aliases.map(({ id }) => id);
}
