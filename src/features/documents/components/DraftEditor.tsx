import type { Draft } from '@route-sales/core';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useCallback, useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

import { DoubleTapShield, Page, Row } from '@/components/layout';
import { SearchPill } from '@/components/ui';
import { ItemScanner } from '@/features/scanning/components/ItemScanner';
import { reportFailure } from '@/hooks/useAction';

import type { ItemToAdd } from '../data/addLines';
import type { EditingContext } from '../data/drafts';
import type { EditorSetting } from '../data/editorView';
import type { EditorRow } from '../hooks/editorRows';
import { useEditor } from '../hooks/useEditor';
import { useEditorHeader } from '../hooks/useEditorHeader';
import { useFinalize } from '../hooks/useFinalize';
import { useItemSearch } from '../hooks/useItemSearch';
import { useLineCommands } from '../hooks/useLineCommands';
import { DetailsSheet } from './DetailsSheet';
import { EditorFooter } from './EditorFooter';
import { EditorList } from './EditorList';
import { LineSheet } from './LineSheet';
import { SignatureSheet } from './SignatureSheet';

type OpenSheet =
  | { kind: 'line'; lineNo: number; focusQuantity: boolean }
  | { kind: 'details' }
  | { kind: 'signature'; thenFinalize: boolean };

const reportNotAdded = reportFailure('Could not add that');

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

  const showTop = useCallback(() => list.current?.scrollToOffset({ offset: 0, animated: false }), []);
  function addScanned(itemId: string): Promise<unknown> {
    showTop();
    return commands.add({ itemId });
  }
  const search = useItemSearch(editor, addScanned);
  const { setText, answered } = search;
  useEffect(showTop, [showTop, answered]);

  const addOffered = useCallback(
    (adding: ItemToAdd) => {
      setText('');
      commands.add(adding).catch(reportNotAdded);
    },
    [commands, setText],
  );
  const openLine = useCallback((lineNo: number, focusQuantity: boolean) => {
    Keyboard.dismiss();
    setSheet({ kind: 'line', lineNo, focusQuantity });
  }, []);
  const line = sheet?.kind === 'line' && draft.lines.find(({ lineNo }) => lineNo === sheet.lineNo);

  return (
    <Page
      list
      toolbar={
        <Row>
          <SearchPill
            label="Search items"
            value={search.text}
            onChangeText={setText}
            onSubmitEditing={({ nativeEvent }) => search.submit(nativeEvent.text)}
            submitBehavior="submit"
            blurOnSubmit={false}
          />
          <ItemScanner continuous allowInactive={draft.type === 'return'} onItem={(item) => addScanned(item.id)} />
        </Row>
      }
      footer={
        <DoubleTapShield after={sheet?.kind}>
          <EditorFooter editor={editor} onFinalize={finalize.run} finalizing={finalize.busy} />
        </DoubleTapShield>
      }
    >
      <EditorList
        ref={list}
        {...{ editor, commands }}
        search={search.results}
        onAdd={addOffered}
        onOpenLine={openLine}
      />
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
            commands.add({ itemId: line.itemId, separate: true }).then(showTop, reportNotAdded);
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
    </Page>
  );
}
