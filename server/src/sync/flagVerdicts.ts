import type { Payment, SalesDocument } from '@route-sales/core';
import { deleteRows, isAmong } from '@route-sales/sql';

import type { Change } from '../database/store';
import { type Flag, raiseFlags } from '../records/flags';

type Shared = 'id' | 'status' | 'customerId' | 'routeDayId' | 'createdAt';

/** The documents and payments that one write added or revised. */
export interface ChangedSales {
  documents: (Pick<SalesDocument, Shared | 'type' | 'number' | 'sourceDocumentId'> & {
    /** Received for the first time, and made since its device joined this server. */
    isNew: boolean;
  })[];
  payments: Pick<Payment, Shared | 'allocations' | 'reversesPaymentId'>[];
}

/** What a check found of one record. Without a message it found nothing, and withdraws any earlier flag. */
export type Verdict = Omit<Flag, 'message'> & { message: string | null };

/** A flag that still holds is left alone, so that the office does not see it as new. */
export async function applyVerdicts(change: Change, verdicts: readonly Verdict[]): Promise<void> {
  if (verdicts.length === 0) return;
  const { db } = change;
  const keyOf = ({ recordId, code }: Pick<Flag, 'recordId' | 'code'>): string => `${recordId}:${code}`;
  const recordIds = verdicts.map(({ recordId }) => recordId);
  const flags = await db
    .selectFrom('flags')
    .selectAll()
    .where(isAmong(db, 'recordId', recordIds))
    .execute();
  const standing = new Map(flags.map((flag) => [keyOf(flag), flag.message]));
  const withdrawn = verdicts.filter((verdict) => verdict.message === null && standing.has(keyOf(verdict)));
  await deleteRows(db, 'flags', ['recordId', 'code'], withdrawn.map(keyOf));
  await raiseFlags(
    change,
    verdicts.filter(
      (verdict): verdict is Flag => verdict.message !== null && verdict.message !== standing.get(keyOf(verdict)),
    ),
  );
}
