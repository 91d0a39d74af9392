import {
  Decimal,
  type Draft,
  type LineChanges,
  type RemovedLine,
  RuleError,
  checkReturnQuantity,
  withLineChanged,
  withLineRemoved,
  withLineRestored,
  withTodaysPrices,
} from '@route-sales/core';

import { getPreferences } from '@/features/settings/data/preferences';
import type { DataContext, Db } from '@/services/database/database';

import { quoteLines, returnableFor } from './draftFacts';
import { editDraft } from './drafts';

async function withCheckedChange(db: Db, draft: Draft, lineNo: number, changes: LineChanges): Promise<Draft> {
  const changed = withLineChanged(draft, lineNo, changes);
  const returnable = await returnableFor(db, draft);
  if (returnable) {
    if (changes.overridePrice !== undefined || changes.discountPct !== undefined) {
      throw new RuleError('A return against an invoice keeps that invoice’s prices');
    }
    const line = changed.lines.find((other) => other.lineNo === lineNo);
    const source = returnable.lines.find(({ sold }) => sold.lineNo === line?.sourceLineNo);
    if (line && source) checkReturnQuantity(source, line.qty);
  }
  if (changes.overridePrice != null && !(await getPreferences(db)).allowPriceOverride) {
    throw new RuleError('Price overrides are turned off in Preferences', 'overridePrice');
  }
  return changed;
}

export function changeLine(context: DataContext, id: string, lineNo: number, changes: LineChanges): Promise<Draft> {
  return editDraft(context, id, (draft, tx) => withCheckedChange(tx, draft, lineNo, changes));
}

/**
 * Moves a quantity up or down from whatever is stored, so that rapid taps each count. Going down to nothing, or a
 * step of "remove", takes the line out and returns it, for undo.
 */
export async function stepLine(
  context: DataContext,
  id: string,
  lineNo: number,
  step: 1 | -1 | 'remove',
): Promise<RemovedLine | null> {
  let removed: RemovedLine | null = null;
  await editDraft(context, id, (draft, tx) => {
    const position = draft.lines.findIndex((line) => line.lineNo === lineNo);
    const line = draft.lines[position];
    if (!line) return draft;
    const qty = step === 'remove' ? Decimal(0) : Decimal(line.qty).plus(step);
    if (qty.gt(0)) {
      const changes = { qty: qty.toFixed() };
      // Going down is always allowed: it is the way back under a cap that another return has lowered.
      return step === 1 ? withCheckedChange(tx, draft, lineNo, changes) : withLineChanged(draft, lineNo, changes);
    }
    removed = { line, position };
    return withLineRemoved(draft, lineNo);
  });
  return removed;
}

export function restoreLine(context: DataContext, id: string, removed: RemovedLine): Promise<Draft> {
  return editDraft(context, id, (draft) => withLineRestored(draft, removed));
}

export function repriceDraft(context: DataContext, id: string): Promise<Draft> {
  return editDraft(context, id, async (draft, tx) => withTodaysPrices(draft, await quoteLines(tx, draft)));
}
