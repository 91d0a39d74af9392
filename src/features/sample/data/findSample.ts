import { MASTER_KINDS, type RecordKind, masterKey } from '@route-sales/core';

import { draftOf } from '@/features/documents/data/drafts';
import type { Db } from '@/services/database/database';

/** The keys of everything that a wipe removes, by table. */
export type SampleKeys = Record<RecordKind | 'drafts', string[]>;

async function idsOf(db: Db, table: Exclude<RecordKind, `${string}Prices`>): Promise<string[]> {
  return (await db.selectFrom(table).select('id').where('isSample', '=', true).execute()).map(({ id }) => id);
}

/** A sample day that holds a real sale or payment is the user's own record. */
async function daysWithoutRealWork(db: Db): Promise<string[]> {
  const days = await db
    .selectFrom('routeDays')
    .select('id')
    .where('isSample', '=', true)
    .where('id', 'not in', db.selectFrom('documents').select('routeDayId').where('isSample', '=', false))
    .where('id', 'not in', db.selectFrom('payments').select('routeDayId').where('isSample', '=', false))
    .execute();
  return days.map(({ id }) => id);
}

export async function findSample(db: Db): Promise<SampleKeys> {
  const keys = { routeDays: await daysWithoutRealWork(db) } as SampleKeys;
  for (const kind of [...MASTER_KINDS, 'documents', 'payments'] as const) {
    if (kind !== 'levelPrices' && kind !== 'customerPrices') keys[kind] = await idsOf(db, kind);
  }
  const gone = new Set<string | null>([keys.customers, keys.items, keys.priceLevels, keys.documents].flat());
  // A price or a draft cannot outlive what it refers to, whoever made it.
  for (const kind of ['levelPrices', 'customerPrices'] as const) {
    const prices = await db.selectFrom(kind).selectAll().execute();
    keys[kind] = prices
      .map((price) => masterKey(kind, price))
      .filter((key) => key.split(':').some((id) => gone.has(id)));
  }
  keys.drafts = (await db.selectFrom('drafts').selectAll().execute())
    .map(draftOf)
    .filter(({ customerId, sourceDocumentId, lines }) =>
      [customerId, sourceDocumentId, ...lines.map(({ itemId }) => itemId)].some((id) => gone.has(id)),
    )
    .map(({ id }) => id);
  return keys;
}

export interface WipePreview {
  /** Counts by name, without the zeros. */
  removed: [label: string, count: number][];
  kept: [label: string, count: number][];
}

const SHOWN = {
  Customers: ['customers'],
  Items: ['items'],
  Routes: ['routes'],
  'Price levels': ['priceLevels'],
  'Special prices': ['customerPrices', 'levelPrices'],
  Documents: ['documents'],
  Drafts: ['drafts'],
  Payments: ['payments'],
  'Route days': ['routeDays'],
} as const;

export async function previewWipe(db: Db): Promise<WipePreview> {
  const keys = await findSample(db);
  const preview: WipePreview = { removed: [], kept: [] };
  for (const [label, tables] of Object.entries(SHOWN)) {
    let [removed, stored] = [0, 0];
    for (const table of tables) {
      const counting = db.selectFrom(table).select(db.fn.countAll<number>().as('count'));
      stored += (await counting.executeTakeFirstOrThrow()).count;
      removed += keys[table].length;
    }
    if (removed > 0) preview.removed.push([label, removed]);
    if (stored > removed) preview.kept.push([label, stored - removed]);
  }
  return preview;
}
