import { ACTIVITY_KINDS, MASTER_KINDS, type UploadEntry, type UploadReply, type UploadResult } from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';

import type { Change } from '../database/store';
import { issueSyncToken } from './devices';
import { flagSales } from './flagSales';
import { receiveActivity } from './receiveActivity';
import { type Sender, receiveMaster } from './receiveMaster';

type Answers = Map<UploadEntry, UploadResult | undefined>;

async function updateQuarantine({ db, now }: Change, deviceId: string, answers: Answers): Promise<void> {
  const held = new Map<string, object>();
  for (const [entry, result] of answers) {
    if (result?.status !== 'rejected') continue;
    const { kind, id, revision } = entry;
    const kept = { sent: JSON.stringify(entry), reason: result.message, state: 'held', receivedAt: now.toISOString() };
    held.set(id, { kind, id, revision, deviceId, ...kept });
  }
  const sent = isAmong(
    db,
    'id',
    [...answers.keys()].map(({ id }) => id),
  );
  await db.deleteFrom('quarantine').where('deviceId', '=', deviceId).where(sent).execute();
  await upsertRows(db, 'quarantine', ['id', 'deviceId'], [...held.values()]);
}

export async function receiveUpload(change: Change, sender: Sender, records: UploadEntry[]): Promise<UploadReply> {
  const startStamp = change.nextStamp();
  const answers: Answers = new Map(records.map((entry) => [entry, undefined]));
  async function receive(kind: string, work: (entries: UploadEntry[]) => Promise<UploadResult[]>): Promise<void> {
    const entries = records.filter((entry) => entry.kind === kind);
    const results = entries.length > 0 ? await work(entries) : [];
    entries.forEach((entry, position) => answers.set(entry, results[position]));
  }
  for (const kind of MASTER_KINDS) await receive(kind, (entries) => receiveMaster(change, sender, kind, entries));
  for (const kind of ACTIVITY_KINDS)
    await receive(kind, (entries) => receiveActivity(change, sender.deviceId, kind, entries));
  await updateQuarantine(change, sender.deviceId, answers);
  await flagSales(change, startStamp);
  return { results: [...answers.values()] as UploadResult[], syncToken: await issueSyncToken(change, sender.deviceId) };
}
