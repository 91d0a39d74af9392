import { type Quote, type UsualItem, balanceOf, usualItemsOf } from '@route-sales/core';

import { itemsFound } from '@/features/items/data/searchItems';
import { type ItemQuote, quoteItems, quoteSelected } from '@/features/pricing/data/quotes';
import { accountOf } from '@/features/records/data/accounts';
import type { Slice } from '@/features/records/data/search';
import { type Preferences, getPreferences } from '@/features/settings/data/preferences';
import type { Database, Db } from '@/services/database/database';
import { readAhead } from '@/services/database/readAhead';

import { type DraftSetting, draftSetting } from './draftFacts';
import { type DraftStart, findDraft } from './drafts';
import { type Sale, recentSales } from './purchases';

const USUAL_ITEMS_SHOWN = 100;

export interface EditorSetting extends DraftSetting {
  preferences: Preferences;
  balanceCents: number;
  usual: (UsualItem & Quote)[];
  lastSale: Sale | null;
}

/** All that the editor shows besides the draft. It reads no draft, so an edit does not run it again. */
export async function editorSetting(db: Db, start: DraftStart): Promise<EditorSetting> {
  const sales = await recentSales(db, start.customerId);
  const bought = usualItemsOf(sales).slice(0, USUAL_ITEMS_SHOWN);
  const quotes = await quoteItems(
    db,
    start.customerId,
    bought.map(({ itemId }) => itemId),
  );
  return {
    ...(await draftSetting(db, start)),
    preferences: await getPreferences(db),
    balanceCents: balanceOf(await accountOf(db, start.customerId)),
    usual: bought.flatMap((item) => {
      const quote = quotes.get(item.itemId);
      return quote && (quote.active || start.type === 'return') ? [{ ...item, ...quote }] : [];
    }),
    lastSale: sales[0] ?? null,
  };
}

export const startOf = ({ type, customerId, sourceDocumentId }: DraftStart): DraftStart => ({
  type,
  customerId,
  sourceDocumentId,
});

export async function readEditorAhead(database: Database, draftId: string): Promise<void> {
  const draft = await readAhead(database, findDraft, draftId);
  if (draft) await readAhead(database, editorSetting, startOf(draft));
}

export interface QuoteSearch {
  customerId: string;
  text: string;
}

/** One page of matching items, each at the customer's price. */
export function searchQuotes(db: Db, { customerId, text }: QuoteSearch, slice?: Slice): Promise<ItemQuote[]> {
  return quoteSelected(db, customerId, itemsFound({ text }, slice));
}
