import { type AliasKind, type MasterRecords, matchKey } from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import type { Db } from '../database/store';
import type { Checked } from './checkEntries';

export type Created = Checked<MasterRecords[AliasKind]>;

interface Identity {
  id: string;
  name: string;
  code?: string | null;
  externalRef?: string | null;
  address?: string;
}

/** From the id of a new record to the id under which the server has the same thing. */
type Twins = Map<string, string>;

/** Who holds each of these item codes, by its `matchKey`. */
export async function itemsByCode(db: Db, codes: readonly string[]): Promise<Map<string, string>> {
  const items = db.selectFrom('items').select(['codeKey', 'id']).orderBy('serial', 'desc');
  const found = await items.where(isAmong(db, 'codeKey', codes.map(matchKey))).execute();
  return new Map(found.map(({ codeKey, id }) => [codeKey, id]));
}

async function itemTwins(db: Db, items: readonly Identity[]): Promise<Twins> {
  const byCode = await itemsByCode(
    db,
    items.map(({ code }) => code ?? ''),
  );
  const refs = items.flatMap(({ externalRef }) => externalRef ?? []);
  const linked = db
    .selectFrom('items')
    .select(['externalRef', 'id'])
    .where(isAmong(db, 'externalRef', refs));
  const byRef = new Map(
    (refs.length > 0 ? await linked.execute() : []).map(({ externalRef, id }) => [externalRef, id]),
  );
  const twins: Twins = new Map();
  for (const { id, code, externalRef = null } of items) {
    const twinId = byRef.get(externalRef) ?? byCode.get(matchKey(code ?? ''));
    if (twinId) twins.set(id, twinId);
    else byCode.set(matchKey(code ?? ''), id);
  }
  return twins;
}

/** The ways to know a record again, surest first. Only what a standalone device brings is matched by name or code. */
function keysOf({ externalRef, code, name }: Identity, joining: boolean): string[] {
  const keys = [externalRef && `ref ${externalRef}`];
  if (joining) keys.push(code && `code ${matchKey(code)}`, `name ${matchKey(name)}`);
  return keys.filter((key): key is string => Boolean(key));
}

/** Null for a key that several records share. */
function holdersOf(records: readonly Identity[]): Map<string, Identity | null> {
  const holders = new Map<string, Identity | null>();
  for (const record of records)
    for (const key of keysOf(record, true)) holders.set(key, holders.has(key) ? null : record);
  return holders;
}

async function namedTwins(
  db: Db,
  kind: Exclude<AliasKind, 'items'>,
  deviceId: string,
  created: readonly Created[],
): Promise<Twins> {
  const twins: Twins = new Map();
  if (!created.some(({ entry, record }) => keysOf(record, entry.beforeJoin).length > 0)) return twins;
  const extra = { routes: [], priceLevels: ['externalRef'], customers: ['externalRef', 'code', 'address'] } as const;
  const others = await db
    .selectFrom(kind as 'customers')
    .select(['id', 'name', ...extra[kind]])
    .where((eb) => eb.or([eb('editedBy', 'is', null), eb('editedBy', '!=', deviceId)]))
    .execute();
  const matched = await db.selectFrom('aliases').select('targetId').where('kind', '=', kind).execute();
  const claimed = new Set(matched.map(({ targetId }) => targetId));
  const [theirs, sent] = [holdersOf(others), holdersOf(created.map(({ record }) => record))];
  const differ = (one?: string | null, other?: string | null): boolean => matchKey(one ?? '') !== matchKey(other ?? '');

  for (const { entry, record } of created as readonly (Created & { record: Identity })[]) {
    const key = keysOf(record, entry.beforeJoin).find((known) => theirs.get(known)) ?? '';
    const twin = theirs.get(key);
    if (!twin || (twin.code && record.code && differ(twin.code, record.code))) continue;
    // The stores of a chain share a name, so then it takes the address to tell which one this is.
    const contested = key.startsWith('name') && (sent.get(key) === null || claimed.has(twin.id));
    if (!contested || !differ(twin.address, record.address)) twins.set(record.id, twin.id);
  }
  return twins;
}

export function findTwins(db: Db, kind: AliasKind, deviceId: string, created: readonly Created[]): Promise<Twins> {
  return kind === 'items'
    ? itemTwins(
        db,
        created.map(({ record }) => record),
      )
    : namedTwins(db, kind, deviceId, created);
}
