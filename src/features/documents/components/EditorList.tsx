import { countOf } from '@route-sales/core';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, memo, useCallback, useMemo } from 'react';

import { CardList, Section } from '@/components/layout';
import { ActionButton, BlankState, Notice } from '@/components/ui';

import type { ItemToAdd } from '../data/addLines';
import { type EditorRow, documentRows } from '../hooks/editorRows';
import type { Editor } from '../hooks/useEditor';
import type { LineCommands } from '../hooks/useLineCommands';
import { LineCard } from './LineCard';
import { OFFER_HEIGHT, OfferRow } from './OfferRow';

interface EditorListProps {
  editor: Editor;
  commands: LineCommands;
  onAdd: (adding: ItemToAdd) => void;
  onRowsMove: () => void;
  onOpenLine: (lineNo: number, focusQuantity: boolean) => void;
  ref: Ref<FlashListRef<EditorRow>>;
}

const keyOf = (row: EditorRow): string => row.key;
const kindOf = (row: EditorRow): string => row.kind;
const HEIGHTS = { line: 92, offer: OFFER_HEIGHT, heading: 20, repeat: 52, returnAll: 52 };
const heightOf = (row: EditorRow): number => HEIGHTS[row.kind];

const NO_LINES = (
  <BlankState icon="basket-outline" title="No lines yet" message="Search for an item, or scan its barcode." />
);

/** The lines, and under them the usual items. */
export const EditorList = memo(function EditorList(props: EditorListProps): ReactElement {
  const { editor, commands, onAdd, onRowsMove, onOpenLine, ref } = props;
  const remove = useCallback(
    (lineNo: number) => {
      onRowsMove();
      commands.step(lineNo, -1);
    },
    [commands, onRowsMove],
  );
  const rows = useMemo(() => documentRows(editor), [editor]);
  const { showPrices } = editor.preferences;
  const renderRow = useCallback(
    ({ item: row }: { item: EditorRow }): ReactElement => {
      switch (row.kind) {
        case 'line':
          return (
            <LineCard
              line={row.line}
              note={row.note}
              showPrices={showPrices}
              onStep={commands.step}
              onRemove={remove}
              onOpen={onOpenLine}
            />
          );
        case 'offer':
          return <OfferRow {...row.offer} onAdd={onAdd} />;
        case 'heading':
          return <Section title={row.title} />;
        case 'repeat':
          return (
            <ActionButton
              label="Repeat last order"
              icon="repeat"
              variant="secondary"
              onPress={() => {
                onRowsMove();
                commands.repeat(row.documentId);
              }}
            />
          );
        case 'returnAll':
          return (
            <ActionButton
              label="Return everything"
              variant="secondary"
              onPress={() => {
                onRowsMove();
                commands.returnAll();
              }}
            />
          );
      }
    },
    [commands, onAdd, onRowsMove, remove, onOpenLine, showPrices],
  );
  const priceNotice = editor.stalePrices > 0 && (
    <Notice
      tone="warning"
      title="Prices have changed"
      message={`${countOf(editor.stalePrices, 'line')} still at the price first quoted.`}
    >
      <ActionButton label="Reprice" variant="secondary" size="compact" onPress={commands.reprice} />
    </Notice>
  );
  return (
    <CardList
      ref={ref}
      data={rows}
      keyExtractor={keyOf}
      getItemType={kindOf}
      renderItem={renderRow}
      heightOf={heightOf}
      ListHeaderComponent={priceNotice}
      ListEmptyComponent={NO_LINES}
    />
  );
});
