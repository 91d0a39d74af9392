import { ACTIVITY_KINDS, MASTER_KINDS, type RecordKind } from '@route-sales/core';

import type { Change } from '../database/store';
import type { Answers, Checked, CheckedUpload } from './checkEntries';
import { flagSales } from './flagSales';
import { receiveActivity } from './receiveActivity';
import { receiveMaster } from './receiveMaster';

/** Takes each kind after the kinds that it refers to, whatever order they were sent in. */
export async function receiveRecords(change: Change, uploads: readonly CheckedUpload[]): Promise<Answers> {
  const startStamp = change.nextStamp();
  const answers: Answers = new Map();
  const ofKind = <Record>(checked: Checked[], kind: RecordKind): Checked<Record>[] =>
    checked.filter(({ entry }) => entry.kind === kind) as Checked<Record>[];
  for (const { sender, checked } of uploads) {
    for (const kind of MASTER_KINDS) await receiveMaster(change, sender, kind, ofKind(checked, kind), answers);
  }
  const everything = uploads.flatMap(({ checked }) => checked);
  for (const kind of ACTIVITY_KINDS) await receiveActivity(change, kind, ofKind(everything, kind), answers);
  await flagSales(change, startStamp);
  return answers;
}
