import {
  ADMIN_ONLY,
  MASTER_SCHEMAS,
  type MasterKind,
  type MasterRecords,
  type UploadEntry,
  type UploadResult,
  type User,
  changedFields,
  fieldLock,
  masterKey,
  mayCreate,
} from '@route-sales/core';
import { z } from 'zod';

import type { Change } from '../database/store';
import { type StoredMaster, loadMaster, removeMaster, saveMaster } from '../records/master';

export interface Sender {
  deviceId: string;
  role: User['role'];
}

type Master = MasterRecords[MasterKind];

function refusalOf(
  kind: MasterKind,
  sender: Sender,
  entry: UploadEntry,
  sent: Master | null,
  stored?: StoredMaster<MasterKind>,
): string | null {
  if (!stored) return mayCreate(sender.role, kind) ? null : ADMIN_ONLY;
  if (stored.stamp > entry.editedSince && stored.editedBy !== sender.deviceId) return 'It was changed elsewhere first';
  if (!sent) return sender.role === 'admin' ? null : ADMIN_ONLY;
  return (
    changedFields(kind, stored, sent)
      .map((field) => fieldLock(sender.role, kind, stored, field))
      .find(Boolean) ?? null
  );
}

/** The server's master data wins: an edit is taken only if made on the current version by someone who may make it. */
export async function receiveMaster(
  change: Change,
  sender: Sender,
  kind: MasterKind,
  entries: UploadEntry[],
): Promise<UploadResult[]> {
  const held = await loadMaster(
    change.db,
    kind,
    entries.map(({ id }) => id),
  );
  const saved = new Map<number, Master[]>();
  const removed: string[] = [];
  const save = (revision: number, record: Master): void =>
    void saved.set(revision, [...(saved.get(revision) ?? []), record]);

  const results = entries.map((entry): UploadResult => {
    const parsed = MASTER_SCHEMAS[kind].nullable().safeParse(entry.record);
    if (!parsed.success) return { status: 'rejected', message: z.prettifyError(parsed.error) };
    const [sent, stored] = [parsed.data, held.get(entry.id)];
    if (sent && masterKey(kind, sent) !== entry.id)
      return { status: 'rejected', message: 'id differs from the record’s' };
    const repeated = stored?.editedBy === sender.deviceId && entry.revision <= stored.editRevision;
    const unchanged = stored && sent ? changedFields(kind, stored, sent).length === 0 : !stored && !sent;
    if (repeated || unchanged) return { status: 'stored' };

    const message = refusalOf(kind, sender, entry, sent, stored);
    if (message) return { status: 'replaced', message, current: stored ? MASTER_SCHEMAS[kind].parse(stored) : null };
    if (sent) save(entry.revision, sent);
    else if (stored && 'active' in stored) {
      // It may be in a sale that has not arrived yet.
      const current = MASTER_SCHEMAS[kind].parse({ ...stored, active: false });
      save(entry.revision, current);
      return { status: 'replaced', current };
    } else removed.push(entry.id);
    return { status: 'stored' };
  });

  for (const [editRevision, records] of saved)
    await saveMaster(change, kind, records, { editedBy: sender.deviceId, editRevision });
  await removeMaster(change, kind, removed);
  return results;
}
