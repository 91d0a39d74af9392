import { plainBarcode } from '@route-sales/core';
import { useMemo, useState } from 'react';

import { itemsForCode } from '@/features/scanning/data/findItems';
import { useItemScans } from '@/features/scanning/hooks/useItemScans';
import { useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { useSteady } from '@/hooks/useLatest';
import type { Paged } from '@/hooks/usePaged';
import { type SearchField, useTypedSearch } from '@/hooks/useTypedSearch';

import { searchQuotes } from '../data/editorView';
import { type Offer, foundOffers } from './editorRows';
import type { Editor } from './useEditor';

export interface ItemSearch {
  field: SearchField;
  clearText: () => void;
  results: Paged<Offer>;
  /** False until the first results arrive, and while there is no search. */
  answered: boolean;
  /** Enter, from the keyboard or at the end of a scan into the field. */
  submit: (text: string) => void;
}

/** A barcode, or a label's code such as BIN-7. A search that is typed has small letters. */
const SCANNED = /^(\d{8,}|(?=.*[A-Z])(?=.*\d)[^a-z\s]+)$/;
/** A scan that has landed after what was being typed. */
const TRAILING_BARCODE = /\d{8,}$/;

export function useItemSearch(editor: Editor, addOne: (itemId: string) => Promise<unknown>): ItemSearch {
  const { database } = useDataContext();
  const { customerId, type } = editor.draft;
  const { field, clearText, rows: paged } = useTypedSearch(searchQuotes, { customerId, text: '' });
  const answered = Boolean(paged.error ?? paged.search?.text);
  // Results that are out of view do not follow each edit.
  const [opened] = useState(editor);
  const followed = answered ? editor : opened;
  const results = useMemo(
    () => ({ ...paged, data: paged.data && foundOffers(followed, paged.search?.text ?? '', paged.data) }),
    [paged, followed],
  );

  const onCode = useItemScans({
    onItem: (item) => addOne(item.id),
    allowInactive: type === 'return',
    onLeave: () => undefined,
  });
  function takeAsScan(code: string): void {
    clearText();
    onCode(code);
  }
  const addOnlyMatch = useAction('Could not add that', async (typed: string) => {
    if ((await database.read((db) => itemsForCode(db, typed))).length > 0) return takeAsScan(typed);
    const [match, another] = await database.read((db) => searchQuotes(db, { customerId, text: typed }));
    const [trailing] = TRAILING_BARCODE.exec(typed) ?? [];
    if (!match && trailing) return takeAsScan(trailing);
    if (!match || another) return;
    clearText();
    await addOne(match.itemId);
  });

  const submit = useSteady((typed: string) => {
    const code = typed.trim();
    // A scan clears the field at once, before the next scan can run into it.
    if (SCANNED.test(plainBarcode(code))) takeAsScan(code);
    else if (code !== '') addOnlyMatch.run(code);
  });

  return { field, clearText, results, submit, answered };
}
