import { ACTIVITY_KINDS, MASTER_KINDS, type UploadEntry } from '@route-sales/core';

import type { Change } from '../database/store';
import type { Answers } from './checkEntries';
import { flagSales } from './flagSales';
import { receiveActivity } from './receiveActivity';
import { type Sender, receiveMaster } from './receiveMaster';

/** Takes each kind after the kinds that it refers to, whatever order they were sent in. */
export async function receiveRecords(change: Change, sender: Sender, records: UploadEntry[]): Promise<Answers> {
  const startStamp = change.nextStamp();
  const answers: Answers = new Map();
  async function receive(kind: string, work: (entries: UploadEntry[]) => Promise<Answers>): Promise<void> {
    const entries = records.filter((entry) => entry.kind === kind);
    if (entries.length > 0) for (const [entry, answer] of await work(entries)) answers.set(entry, answer);
  }
  for (const kind of MASTER_KINDS) await receive(kind, (entries) => receiveMaster(change, sender, kind, entries));
  for (const kind of ACTIVITY_KINDS) await receive(kind, (entries) => receiveActivity(change, sender, kind, entries));
  await flagSales(change, startStamp);
  return answers;
}
