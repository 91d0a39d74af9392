import { type Draft, type PricedDraft, RuleError, newerQuote, overLimitCents, priceDraft } from '@route-sales/core';
import { useMemo } from 'react';

import { quoteItems } from '@/features/pricing/data/quotes';
import { type Loadable, useStored } from '@/hooks/useStored';

import { type StoredFacts, isPractice } from '../data/draftFacts';
import { type EditorSetting, editorSetting, startOf } from '../data/editorView';

export interface Editor extends EditorSetting {
  draft: Draft;
  /** Null when the draft cannot be totalled; `problem` then says why. */
  priced: PricedDraft | null;
  problem: string | null;
  practice: boolean;
  /** How many lines have another price today. */
  stalePrices: number;
  /** How much of this sale could not be charged on account. */
  overLimitCents: number;
}

const NO_QUOTES: StoredFacts['quotes'] = new Map();

export function useEditorSetting(draft: Draft): Loadable<EditorSetting> {
  return useStored(editorSetting, startOf(draft));
}

function pricedOrProblem(draft: Draft, facts: StoredFacts): Pick<Editor, 'priced' | 'problem'> {
  try {
    return { priced: priceDraft(draft, facts), problem: null };
  } catch (error) {
    if (error instanceof RuleError) return { priced: null, problem: error.message };
    throw error;
  }
}

export function useEditor(draft: Draft, setting: EditorSetting): Editor {
  // Sorted, so that only a new or removed item asks for the quotes again.
  const itemIds = useMemo(() => draft.lines.map((line) => line.itemId).sort(), [draft]);
  const quotes = useStored(quoteItems, draft.customerId, itemIds).data ?? NO_QUOTES;
  return useMemo(() => {
    const facts = { ...setting, quotes };
    const { priced, problem } = pricedOrProblem(draft, facts);
    const chargeCents = draft.type === 'return' ? 0 : (priced?.totalCents ?? 0);
    return {
      ...{ ...setting, draft, priced, problem },
      practice: isPractice(draft, facts),
      stalePrices: draft.lines.filter((line) => newerQuote(line, quotes)).length,
      overLimitCents: overLimitCents({ ...setting.customer, balanceCents: setting.balanceCents, chargeCents }),
    };
  }, [draft, setting, quotes]);
}
