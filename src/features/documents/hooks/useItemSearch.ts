import { useMemo, useState } from 'react';

import { itemsForCode } from '@/features/scanning/data/findItems';
import { useItemScans } from '@/features/scanning/hooks/useItemScans';
import { useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { useSteady } from '@/hooks/useLatest';
import { usePaged } from '@/hooks/usePaged';

import { searchQuotes } from '../data/editorView';
import { type EditorRow, searchRows } from './editorRows';
import type { Editor } from './useEditor';

export interface SearchResults {
  /** Null while there is no search. */
  rows: EditorRow[] | null;
  error: unknown;
  loadMore: () => void;
}

export interface ItemSearch {
  text: string;
  setText: (text: string) => void;
  /** Stays the same while a keystroke waits for its answer, so that the list is drawn once. */
  results: SearchResults;
  /** Changes when the rows come to answer another search. */
  answered: string | undefined;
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
  const { data: found, error, searchKey } = paged;
  // The lines stay until the first results arrive, so that "No items match" never flashes.
  const searching = wanted !== '' && searchKey !== JSON.stringify({ customerId, text: '' });
  const withinInvoice = editor.returnable ? wanted : '';
  const rows = useMemo(
    () => (searching ? searchRows(editor, withinInvoice, found ?? []) : null),
    [searching, editor, withinInvoice, found],
  );
  const loadMore = useSteady(paged.loadMore);
  const results = useMemo(() => ({ rows, error, loadMore }), [rows, error, loadMore]);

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

  return { text, setText, results, submit, answered: searching ? searchKey : undefined };
}
