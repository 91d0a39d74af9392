import { RuleError, type UploadEntry, unpackLines } from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';

import type { Change } from '../database/store';
import type { QuarantineRow } from '../database/tables';
import { type Answers, type CheckedUpload, checkUpload } from './checkEntries';
import { receiveRecords } from './receiveRecords';

const DISMISSED = 'The office dismissed this record';

/** Keeps what was rejected, forgets what has since been taken, and answers what the office has dismissed as such. */
export async function updateQuarantine({ db, now }: Change, uploads: CheckedUpload[], answers: Answers): Promise<void> {
  const sent = uploads.flatMap(({ sender: { deviceId }, entries }) => entries.map((entry) => ({ deviceId, entry })));
  const earlier = await db
    .selectFrom('quarantine')
    .select(['id', 'deviceId', 'revision', 'state'])
    .where(
      isAmong(
        db,
        'id',
        sent.map(({ entry }) => entry.id),
      ),
    )
    .execute();
  const kept = new Map(earlier.map((row) => [row.deviceId + row.id, row]));
  const held = new Map<string, QuarantineRow>();
  for (const { deviceId, entry } of sent) {
    const { kind, id, revision } = entry;
    const [answer, before] = [answers.get(entry), kept.get(deviceId + id)];
    if (answer?.status !== 'rejected') {
      if (before?.state === 'held')
        await db.deleteFrom('quarantine').where('id', '=', id).where('deviceId', '=', deviceId).execute();
    } else if (before?.state === 'dismissed' && revision <= before.revision) {
      answers.set(entry, { status: 'dismissed', message: DISMISSED });
    } else {
      const details = {
        sent: JSON.stringify(unpackLines(entry)),
        reason: answer.message ?? '',
        receivedAt: now.toISOString(),
      };
      held.set(deviceId + id, { kind, id, revision, deviceId, state: 'held', ...details });
    }
  }
  await upsertRows(db, 'quarantine', ['id', 'deviceId'], [...held.values()]);
}

/** Accepting stores the record as it was sent. Either decision ends the device's retries at its next sync. */
export async function decideQuarantined(change: Change, id: string, state: 'accepted' | 'dismissed'): Promise<void> {
  const decided = change.db.updateTable('quarantine').set({ state }).where('id', '=', id).where('state', '=', 'held');
  const rows = await decided.returning(['deviceId', 'sent']).execute();
  if (rows.length === 0) throw new RuleError(`No record with the id ${id} awaits a decision`);
  for (const { deviceId, sent } of state === 'accepted' ? rows : []) {
    const entry = JSON.parse(sent) as UploadEntry;
    const upload = checkUpload({ deviceId, role: 'admin', excused: true }, [entry]);
    const answer = upload.answers.get(entry) ?? (await receiveRecords(change, [upload])).get(entry);
    if (answer?.status === 'rejected') {
      throw new RuleError(
        `It cannot be stored: ${answer.message}. Dismiss it, and enter it again if it is a real sale.`,
      );
    }
  }
}
