import { RuleError, type UploadEntry } from '@route-sales/core';
import { isAmong, upsertRows } from '@route-sales/sql';

import type { Change } from '../database/store';
import type { QuarantineRow } from '../database/tables';
import type { Answers } from './checkEntries';
import { receiveRecords } from './upload';

const DISMISSED = 'The office dismissed this record';

/** Keeps what was rejected, forgets what has since been taken, and answers what the office has dismissed as such. */
export async function updateQuarantine(
  change: Change,
  deviceId: string,
  records: UploadEntry[],
  answers: Answers,
): Promise<void> {
  const { db, now } = change;
  const ids = records.map(({ id }) => id);
  const earlier = await db
    .selectFrom('quarantine')
    .select(['id', 'revision', 'state'])
    .where('deviceId', '=', deviceId)
    .where(isAmong(db, 'id', ids))
    .execute();
  const dismissedAt = new Map(
    earlier.filter(({ state }) => state === 'dismissed').map(({ id, revision }) => [id, revision]),
  );
  const held = new Map<string, QuarantineRow>();
  for (const [entry, { status, message: reason = '' }] of answers) {
    if (status !== 'rejected') continue;
    const { kind, id, revision } = entry;
    if (revision <= (dismissedAt.get(id) ?? 0)) answers.set(entry, { status: 'dismissed', message: DISMISSED });
    else
      held.set(id, {
        kind,
        id,
        revision,
        deviceId,
        sent: JSON.stringify(entry),
        reason,
        state: 'held',
        receivedAt: now.toISOString(),
      });
  }
  if (earlier.length > 0) {
    const undecided = db.deleteFrom('quarantine').where('deviceId', '=', deviceId).where('state', '=', 'held');
    await undecided.where(isAmong(db, 'id', ids)).execute();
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
    const answer = (await receiveRecords(change, { deviceId, role: 'admin', excused: true }, [entry])).get(entry);
    if (answer?.status === 'rejected') {
      throw new RuleError(
        `It cannot be stored: ${answer.message}. Dismiss it, and enter it again if it is a real sale.`,
      );
    }
  }
}
