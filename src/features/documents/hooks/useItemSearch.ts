import { useMemo, useState } from 'react';

import { itemsForCode } from '@/features/scanning/data/findItems';
import { useItemScans } from '@/features/scanning/hooks/useItemScans';
import { useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { useSteady } from '@/hooks/useLatest';
import { type Paged, usePaged } from '@/hooks/usePaged';

import { searchQuotes } from '../data/editorView';
import { type Offer, foundOffers } from './editorRows';
import type { Editor } from './useEditor';

export interface ItemSearch {
  text: string;
  setText: (text: string) => void;
  results: Paged<Offer>;
  /** False until the first results arrive, and while there is no search. */
  answered: boolean;
  /** Enter, from the keyboard or at the end of a scan into the field. */
  submit: (text: string) => void;
}

const BARCODE = /^\d{8,}$/;

export function useItemSearch(editor: Editor, addOne: (itemId: string) => Promise<unknown>): ItemSearch {
  const { database } = useDataContext();
  const { customerId, type } = editor.draft;
  const [text, setText] = useState('');
  const wanted = text.trim();
  const paged = usePaged(searchQuotes, { customerId, text: wanted });
  const answered = wanted !== '' && Boolean(paged.error ?? paged.search?.text);
  const withinInvoice = editor.returnable ? wanted : '';
  // Results that are out of view do not follow each edit.
  const [opened] = useState(editor);
  const followed = answered ? editor : opened;
  const results = useMemo(
    () => ({ ...paged, data: paged.data && foundOffers(followed, withinInvoice, paged.data) }),
    [paged, followed, withinInvoice],
  );

  const onCode = useItemScans({
    onItem: (item) => addOne(item.id),
    allowInactive: type === 'return',
    onLeave: () => undefined,
  });
  function takeAsScan(code: string): void {
    setText('');
    onCode(code);
  }
  const addOnlyMatch = useAction('Could not add that', async (typed: string) => {
    if ((await database.read((db) => itemsForCode(db, typed))).length > 0) return takeAsScan(typed);
    const [match, another] = await database.read((db) => searchQuotes(db, { customerId, text: typed }));
    if (!match || another) return;
    setText('');
    await addOne(match.itemId);
  });

  const submit = useSteady((typed: string) => {
    const code = typed.trim();
    // A barcode clears the field at once, before the next scan can run into it.
    if (BARCODE.test(code)) takeAsScan(code);
    else if (code !== '') addOnlyMatch.run(code);
  });

  return { text, setText, results, submit, answered };
}
