import type { Draft } from '@route-sales/core';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { type Shield, TapCover, showTop } from '@/components/layout';
import { useSteady } from '@/hooks/useLatest';

import type { ItemToAdd } from '../data/addLines';
import type { EditingContext } from '../data/drafts';
import type { EditorSetting } from '../data/editorView';
import type { EditorRow } from '../hooks/editorRows';
import { useEditor } from '../hooks/useEditor';
import { useEditorHeader } from '../hooks/useEditorHeader';
import { useFinalize } from '../hooks/useFinalize';
import { reportNotAdded, useLineCommands } from '../hooks/useLineCommands';
import { DetailsSheet } from './DetailsSheet';
import { EditorFooter } from './EditorFooter';
import { EditorList } from './EditorList';
import { EditorPage } from './EditorPage';
import { LineSheet } from './LineSheet';
import { SignatureSheet } from './SignatureSheet';

type OpenSheet =
  | { kind: 'line'; lineNo: number; focusQuantity: boolean }
  | { kind: 'details' }
  | { kind: 'signature'; thenFinalize: boolean };

interface DraftEditorProps {
  draft: Draft;
  setting: EditorSetting;
  editing: EditingContext;
}

export function DraftEditor({ draft, setting, editing }: DraftEditorProps): ReactElement {
  const editor = useEditor(draft, setting);
  const commands = useLineCommands(editing, draft.id);
  const list = useRef<FlashListRef<EditorRow>>(null);
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const closeSheet = (): void => setSheet(null);
  const finalize = useFinalize(editor, () => setSheet({ kind: 'signature', thenFinalize: true }));
  useEditorHeader(
    editor,
    useCallback(() => setSheet({ kind: 'details' }), []),
  );

  const showNewest = useCallback(() => showTop(list.current), []);
  const addScanned = useSteady((itemId: string) => {
    showNewest();
    return commands.add({ itemId });
  });
  // When a tap moves the rows, the second half of a double tap would land on another item.
  const shield = useRef<Shield>(null);
  const holdOffTaps = useCallback(() => shield.current?.raise(), []);
  const addOffered = useSteady((adding: ItemToAdd) => {
    holdOffTaps();
    commands.add(adding).catch(reportNotAdded);
  });
  const addFound = useSteady((adding: ItemToAdd) => {
    showNewest();
    addOffered(adding);
  });

  const openLine = useCallback((lineNo: number, focusQuantity: boolean) => {
    Keyboard.dismiss();
    setSheet({ kind: 'line', lineNo, focusQuantity });
  }, []);
  const line = sheet?.kind === 'line' && draft.lines.find(({ lineNo }) => lineNo === sheet.lineNo);

  return (
    <EditorPage
      editor={editor}
      onScanned={addScanned}
      onFound={addFound}
      footer={<EditorFooter editor={editor} onFinalize={finalize.run} finalizing={finalize.busy} />}
    >
      <EditorList
        ref={list}
        {...{ editor, commands }}
        onAdd={addOffered}
        onRowsMove={holdOffTaps}
        onOpenLine={openLine}
      />
      <TapCover ref={shield} />
      {line && (
        <LineSheet
          {...{ editor, line }}
          focusQuantity={sheet.focusQuantity}
          onClose={closeSheet}
          onRemove={() => {
            closeSheet();
            commands.step(line.lineNo, 'remove');
          }}
          onAddSeparate={() => {
            closeSheet();
            commands.add({ itemId: line.itemId, separate: true }).then(showNewest, reportNotAdded);
          }}
        />
      )}
      {sheet?.kind === 'details' && (
        <DetailsSheet
          draft={draft}
          onClose={closeSheet}
          onSign={() => setSheet({ kind: 'signature', thenFinalize: false })}
        />
      )}
      {sheet?.kind === 'signature' && (
        <SignatureSheet
          editor={editor}
          acceptLabel={sheet.thenFinalize ? 'Sign and finalize' : 'Keep signature'}
          onClose={closeSheet}
          onSigned={() => {
            closeSheet();
            if (sheet.thenFinalize) finalize.run(true);
          }}
        />
      )}
    </EditorPage>
  );
}
