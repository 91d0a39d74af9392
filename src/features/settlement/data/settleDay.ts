import { type Counts, settlementOf } from '@route-sales/core';

import { type DraftSummary, listDrafts } from '@/features/documents/data/openWork';
import { type PendingCard, listPendingCards } from '@/features/payments/data/pendingCards';
import { type UnpaidInvoice, listUnpaidInvoices } from '@/features/payments/data/unpaidInvoices';
import { reviseActivity } from '@/features/records/data/activityRecords';
import { dayReport } from '@/features/reports/data/dayReport';
import type { DataContext, Db } from '@/services/database/database';

/** What the driver may want to finish first. None of it blocks settling. */
export interface LooseEnds {
  drafts: DraftSummary[];
  unpaidInvoices: UnpaidInvoice[];
  pendingCards: PendingCard[];
}

export async function looseEndsOf(db: Db, routeDayId: string): Promise<LooseEnds> {
  return {
    drafts: await listDrafts(db),
    unpaidInvoices: await listUnpaidInvoices(db, routeDayId),
    pendingCards: await listPendingCards(db),
  };
}

/** Freezes the figures and closes the day. A day that is already settled stays as it is. */
export function settleDay(context: DataContext, routeDayId: string, counts: Counts): Promise<void> {
  return context.database.write(async (tx) => {
    const { day, totals } = await dayReport(tx, routeDayId);
    if (day.status === 'settled') return;
    const settlement = settlementOf(totals, counts, context.now());
    await reviseActivity(tx, 'routeDays', day, { status: 'settled', settlement });
  });
}
