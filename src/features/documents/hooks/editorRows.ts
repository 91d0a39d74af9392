import {
  Decimal,
  type DraftLine,
  type Quote,
  documentTitle,
  foldText,
  formatPrice,
  formatShortDate,
  linesStillOut,
  quantitiesByItem,
} from '@route-sales/core';

import type { Editor } from './useEditor';

export interface Offer {
  itemId: string;
  name: string;
  detail: string;
  /** How many one tap adds. */
  qty: string;
  soldLineNo?: number;
}

export type EditorRow = { key: string } & (
  | { kind: 'line'; line: DraftLine; note: string | null }
  | { kind: 'offer'; offer: Offer }
  | { kind: 'heading'; title: string }
  | { kind: 'repeat'; documentId: string }
  | { kind: 'returnAll' }
);

const offerRow = (offer: Offer): EditorRow => ({
  key: `offer ${offer.soldLineNo ?? offer.itemId}`,
  kind: 'offer',
  offer,
});

function offerOf({ itemId, itemName }: Quote, qty: string, facts: unknown[]): Offer {
  return { itemId, name: itemName, detail: facts.filter(Boolean).join(' · '), qty };
}

/** A return's price is only known once the item is added, since it is the last one paid. */
function shownPrice({ draft, preferences }: Editor, quote: Quote): string | null {
  return preferences.showPrices && draft.type !== 'return' ? formatPrice(quote.listPrice) : null;
}

// The list draws a row again only when it is another object, and an edit leaves the other lines as they are.
const lastRows = new WeakMap<DraftLine, EditorRow & { kind: 'line' }>();

function lineRow(line: DraftLine, note: string | null): EditorRow {
  const last = lastRows.get(line);
  const row = last?.note === note ? last : { key: `line ${line.lineNo}`, kind: 'line' as const, line, note };
  lastRows.set(line, row);
  return row;
}

function lineRows({ draft, priced, source, returnable }: Editor): EditorRow[] {
  const limits = returnable
    ? new Map(returnable.lines.map(({ sold, qtyLeft }) => [sold.lineNo, `Up to ${qtyLeft}`]))
    : new Map(source?.lines.map(({ lineNo, qty }) => [lineNo, `Ordered ${qty}`]));
  return (priced ?? draft).lines.map((line) => lineRow(line, limits.get(line.sourceLineNo ?? 0) ?? null));
}

function returnOffers({ draft, returnable }: Editor, text: string): Offer[] {
  const taken = new Set(text === '' ? draft.lines.map((line) => line.sourceLineNo) : []);
  const wanted = foldText(text);
  return (returnable ? linesStillOut(returnable) : [])
    .filter(({ sold }) => !taken.has(sold.lineNo) && foldText(`${sold.itemName} ${sold.itemCode}`).includes(wanted))
    .map(({ sold: { lineNo, itemId, itemName }, qtyLeft }) => ({
      itemId,
      name: itemName,
      detail: `${qtyLeft} can come back`,
      qty: Decimal(qtyLeft).lt(1) ? qtyLeft : '1',
      soldLineNo: lineNo,
    }));
}

function usualRows(editor: Editor): EditorRow[] {
  const { draft, usual, lastSale } = editor;
  const present = new Set(draft.lines.map((line) => line.itemId));
  const selling = draft.type !== 'return';
  const offers = usual
    .filter(({ itemId }) => !present.has(itemId))
    .map((item) =>
      offerOf(item, selling ? item.lastQty : '1', [
        `Last ${item.lastQty} on ${formatShortDate(item.lastDate)}`,
        shownPrice(editor, item),
      ]),
    );
  if (offers.length === 0) return [];
  const canRepeat =
    selling && lastSale && !draft.sourceDocumentId && !lastSale.lines.some(({ itemId }) => present.has(itemId));
  const repeat: EditorRow[] = canRepeat ? [{ key: 'repeat', kind: 'repeat', documentId: lastSale.id }] : [];
  return [...repeat, { key: 'heading', kind: 'heading', title: 'Usual items' }, ...offers.map(offerRow)];
}

/** The lines, and under them what one tap can add. */
export function documentRows(editor: Editor): EditorRow[] {
  const { source, returnable } = editor;
  if (!source || !returnable) return [...lineRows(editor), ...usualRows(editor)];
  const offers = returnOffers(editor, '');
  const title = `Sold on ${documentTitle(source)}`;
  const above: EditorRow[] = [
    { key: 'returnAll', kind: 'returnAll' },
    { key: 'heading', kind: 'heading', title },
  ];
  return [...lineRows(editor), ...(offers.length > 0 ? above : []), ...offers.map(offerRow)];
}

/** A return against an invoice searches that invoice, not the catalogue. */
export function foundOffers(editor: Editor, text: string, found: readonly Quote[]): Offer[] {
  if (editor.returnable) return returnOffers(editor, text);
  const quantities = quantitiesByItem(editor.draft.lines);
  return found.map((quote) =>
    offerOf(quote, '1', [
      quote.itemCode,
      shownPrice(editor, quote),
      quantities.has(quote.itemId) && `${quantities.get(quote.itemId)} added`,
    ]),
  );
}
