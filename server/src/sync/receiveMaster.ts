import {
  ADMIN_ONLY,
  ALIAS_KINDS,
  type AliasKind,
  type CustomerPrice,
  type Item,
  MASTER_SCHEMAS,
  type MasterKind,
  type MasterRecords,
  UNNAMED_COMPANY,
  type UploadResult,
  changedFields,
  fieldLock,
  matchKey,
  mayCreate,
  withAliasesResolved,
} from '@route-sales/core';
import { isAmong } from '@route-sales/sql';

import { completeRecovered } from '../accounting/recovered';
import type { Change, Db } from '../database/store';
import type { Edited } from '../database/tables';
import { type StoredMaster, loadMaster, removeMaster, saveMaster } from '../records/master';
import { aliasTwins, aliasesIn } from './aliases';
import { type Answers, type Checked, STORED, type Sender } from './checkEntries';
import { type Created, itemsByCode } from './twins';

type Master = MasterRecords[MasterKind];
type Sent = Checked<Master | null>;

interface Edit extends Sent {
  key: string;
  stored?: StoredMaster<MasterKind>;
  /** The server's last word on the record: its stored row, or its removal. */
  last?: Edited;
}

const PRICED = [
  ['customers', 'customerId'],
  ['items', 'itemId'],
] as const;

const mayHaveTwin = (kind: MasterKind): kind is AliasKind => (ALIAS_KINDS as readonly string[]).includes(kind);

async function loadRemovals(db: Db, kind: MasterKind, keys: string[]): Promise<Map<string, Edited>> {
  const removals = db.selectFrom('removals').selectAll().where('kind', '=', kind);
  return new Map((await removals.where(isAmong(db, 'id', keys)).execute()).map((removal) => [removal.id, removal]));
}

/** Pairs each record with what the server holds. An alias has nothing to store, nor has an older edit of the same record. */
async function editsOf(change: Change, sender: Sender, kind: MasterKind, checked: Sent[]): Promise<Edit[]> {
  const aliases = await aliasesIn(change.db, () => checked.map(({ entry, record }) => [entry.id, record]));
  const oldestFirst = checked
    .filter(({ entry }) => !aliases.has(entry.id))
    .map(({ entry, record }) => ({ sender, entry, ...withAliasesResolved({ key: entry.id, record }, aliases) }))
    .sort((one, other) => one.entry.revision - other.entry.revision);
  const resolved = [...new Map(oldestFirst.map((sent) => [sent.key, sent])).values()];
  await completeRecovered(change, kind, resolved);
  const keys = resolved.map(({ key }) => key);
  const [held, removals] = [await loadMaster(change.db, kind, keys), await loadRemovals(change.db, kind, keys)];
  return resolved.map((sent) => ({
    ...sent,
    stored: held.get(sent.key),
    last: held.get(sent.key) ?? removals.get(sent.key),
  }));
}

function refusalOf(kind: MasterKind, { deviceId, role }: Sender, { entry, record, stored, last }: Edit): string | null {
  const isPlaceholder = kind === 'company' && stored && 'name' in stored && stored.name === UNNAMED_COMPANY;
  const unseen = last && last.stamp > entry.editedSince && last.editedBy !== deviceId;
  if (unseen && !isPlaceholder) return 'It was changed elsewhere first';
  if (!stored) return mayCreate(role, kind) ? null : ADMIN_ONLY;
  if (!record) return role === 'admin' ? null : ADMIN_ONLY;
  const locks = changedFields(kind, stored, record).map((field) => fieldLock(role, kind, stored, field));
  return locks.find(Boolean) ?? null;
}

/** The edits that would give an item a code that another item keeps. */
async function codeClashes(db: Db, edits: Edit[]): Promise<Set<Edit>> {
  const codeOf = (item: Master | null | undefined): string => matchKey((item as Item).code);
  const recoded = edits.filter(({ record, stored }) => record && stored && codeOf(record) !== codeOf(stored));
  const holders = await itemsByCode(
    db,
    recoded.map(({ record }) => codeOf(record)),
  );
  const leaving = new Set(recoded.map(({ key }) => key));
  const claimed = new Set([...holders].filter(([, id]) => !leaving.has(id)).map(([code]) => code));
  return new Set(recoded.filter(({ record }) => claimed.has(codeOf(record)) || !claimed.add(codeOf(record))));
}

/** A price for a customer or item that a restored server has lost would be stored where no download finds it. */
async function orphanPrices(db: Db, edits: Edit[]): Promise<Set<Edit>> {
  const orphans = new Set<Edit>();
  for (const [kind, field] of PRICED) {
    const named = edits.filter(({ record }) => record && field in record);
    if (named.length === 0) continue;
    const idOf = ({ record }: Edit): string => (record as CustomerPrice)[field];
    const found = await db
      .selectFrom(kind)
      .select('id')
      .where(isAmong(db, 'id', named.map(idOf)))
      .execute();
    const known = new Set(found.map(({ id }) => id));
    for (const edit of named) if (!known.has(idOf(edit))) orphans.add(edit);
  }
  return orphans;
}

/** The server's master data wins: an edit is taken only if made on the current version by someone who may make it. */
async function takeEdits(
  change: Change,
  sender: Sender,
  kind: MasterKind,
  edits: Edit[],
  answers: Answers,
): Promise<void> {
  if (edits.length === 0) return;
  const clashes = kind === 'items' ? await codeClashes(change.db, edits) : new Set();
  const orphans = await orphanPrices(change.db, edits);
  const saved = new Map<number, { records: Master[]; removed: string[] }>();

  function take(edit: Edit): UploadResult {
    const { entry, key, record, stored, last } = edit;
    const repeated = last?.editedBy === sender.deviceId && entry.revision <= last.editRevision;
    const unchanged = stored && record ? changedFields(kind, stored, record).length === 0 : !stored && !record;
    if (unchanged) return STORED;
    const current = stored ? MASTER_SCHEMAS[kind].parse(stored) : null;
    if (repeated) return { status: 'replaced', current };
    const message = clashes.has(edit) ? 'Another item has this code' : refusalOf(kind, sender, edit);
    if (message) return { status: 'replaced', message, current };
    if (orphans.has(edit)) return { status: 'rejected', message: 'The server does not know this customer or item' };

    const ofRevision = saved.get(entry.revision) ?? { records: [], removed: [] };
    saved.set(entry.revision, ofRevision);
    // A removed customer or item may be in a sale that has not arrived yet.
    const kept = record ?? (current && 'active' in current ? { ...current, active: false } : null);
    if (kept) ofRevision.records.push(kept);
    else ofRevision.removed.push(key);
    return kept === record ? STORED : { status: 'replaced', current: kept };
  }
  for (const edit of edits) answers.set(edit.entry, take(edit));

  for (const [editRevision, { records, removed }] of saved) {
    await saveMaster(change, kind, records, { editedBy: sender.deviceId, editRevision });
    await removeMaster(change, kind, removed, { editedBy: sender.deviceId, editRevision });
  }
}

/** Changes come before new records, since a change may free the code that a new item takes. */
export async function receiveMaster(
  change: Change,
  sender: Sender,
  kind: MasterKind,
  checked: Sent[],
  answers: Answers,
): Promise<void> {
  if (checked.length === 0) return;
  const edits = await editsOf(change, sender, kind, checked);
  const isNew = ({ record, stored }: Edit): boolean => record !== null && !stored;
  await takeEdits(
    change,
    sender,
    kind,
    edits.filter((edit) => !isNew(edit)),
    answers,
  );
  const created = edits.filter(isNew);
  if (mayHaveTwin(kind)) await aliasTwins(change, sender, kind, created as Created[], answers);
  await takeEdits(
    change,
    sender,
    kind,
    created.filter(({ entry }) => !answers.has(entry)),
    answers,
  );
}
