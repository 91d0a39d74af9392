import { type ReactElement, type ReactNode, useCallback, useState } from 'react';

import { Layer, Page } from '@/components/layout';
import { useSteady } from '@/hooks/useLatest';

import type { ItemToAdd } from '../data/addLines';
import type { Editor } from '../hooks/useEditor';
import { useItemSearch } from '../hooks/useItemSearch';
import { EditorToolbar } from './EditorToolbar';
import { FoundItems } from './FoundItems';

interface EditorPageProps {
  editor: Editor;
  onScanned: (itemId: string) => Promise<unknown>;
  onFound: (adding: ItemToAdd) => void;
  footer: ReactNode;
  children: ReactNode;
}

/** Holds the search, so that typing draws neither the lines nor the totals again. Its results cover the lines. */
export function EditorPage({ editor, onScanned, onFound, footer, children }: EditorPageProps): ReactElement {
  const { field, clearText, submit, results, answered } = useItemSearch(editor, onScanned);
  // The rows are made while the keyboard comes up, so that the first letter has only to rewrite them.
  const [expected, setExpected] = useState(false);
  const onFocus = useCallback(() => setExpected(true), []);
  const add = useSteady((adding: ItemToAdd) => {
    clearText();
    onFound(adding);
  });
  const allowInactive = editor.draft.type === 'return';
  return (
    <Page
      list
      toolbar={<EditorToolbar {...{ field, clearText, submit, answered, allowInactive, onFocus, onScanned }} />}
      footer={footer}
    >
      <Layer hidden={answered}>{children}</Layer>
      <Layer hidden={!answered}>{(expected || answered) && <FoundItems results={results} onAdd={add} />}</Layer>
    </Page>
  );
}
