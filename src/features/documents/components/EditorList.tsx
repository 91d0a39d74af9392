import { countOf } from '@route-sales/core';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, memo, useCallback, useMemo, useRef } from 'react';

import { CardList, Section, type Shield, TapCover } from '@/components/layout';
import { ActionButton, BlankState, Notice } from '@/components/ui';
import { describeError } from '@/services/errors/describeError';

import type { ItemToAdd } from '../data/addLines';
import { type EditorRow, documentRows } from '../hooks/editorRows';
import type { Editor } from '../hooks/useEditor';
import type { SearchResults } from '../hooks/useItemSearch';
import { type LineCommands, reportNotAdded } from '../hooks/useLineCommands';
import { LineCard } from './LineCard';
import { OfferRow } from './OfferRow';

interface EditorListProps {
  editor: Editor;
  search: SearchResults;
  commands: LineCommands;
  onSearch: (text: string) => void;
  onOpenLine: (lineNo: number, focusQuantity: boolean) => void;
  ref: Ref<FlashListRef<EditorRow>>;
}

const keyOf = (row: EditorRow): string => row.key;
const kindOf = (row: EditorRow): string => row.kind;

function Blank({ searching, error }: { searching: boolean; error: unknown }): ReactElement {
  if (error) return <Notice tone="danger" title="Could not search" message={describeError(error)} />;
  return searching ? (
    <BlankState icon="search-outline" title="No items match" message="Try fewer letters, or scan the barcode." />
  ) : (
    <BlankState icon="basket-outline" title="No lines yet" message="Search for an item, or scan its barcode." />
  );
}

/** One list for lines, usual items and search results, so that starting a search mounts no second one. */
export const EditorList = memo(function EditorList(props: EditorListProps): ReactElement {
  const { editor, search, commands, onSearch, onOpenLine, ref } = props;
  const shield = useRef<Shield>(null);
  // These taps move the rows, and the second half of a double tap would land on another item.
  const moving = useMemo(() => {
    const raise = (): void => shield.current?.raise();
    return {
      raise,
      add(adding: ItemToAdd): void {
        raise();
        onSearch('');
        commands.add(adding).catch(reportNotAdded);
      },
      remove(lineNo: number): void {
        raise();
        commands.step(lineNo, -1);
      },
    };
  }, [commands, onSearch]);
  const ownRows = useMemo(() => documentRows(editor), [editor]);
  const { showPrices } = editor.preferences;
  const searching = search.rows !== null;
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
              onRemove={moving.remove}
              onOpen={onOpenLine}
            />
          );
        case 'offer':
          return <OfferRow {...row.offer} onAdd={moving.add} />;
        case 'heading':
          return <Section title={row.title} />;
        case 'repeat':
          return (
            <ActionButton
              label="Repeat last order"
              icon="repeat"
              variant="secondary"
              onPress={() => {
                moving.raise();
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
                moving.raise();
                commands.returnAll();
              }}
            />
          );
      }
    },
    [commands, moving, onOpenLine, showPrices],
  );
  const priceNotice = !searching && editor.stalePrices > 0 && (
    <Notice
      tone="warning"
      title="Prices have changed"
      message={`${countOf(editor.stalePrices, 'line')} still at the price first quoted.`}
    >
      <ActionButton label="Reprice" variant="secondary" size="compact" onPress={commands.reprice} />
    </Notice>
  );
  return (
    <>
      <CardList
        ref={ref}
        data={search.rows ?? ownRows}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={renderRow}
        drawDistance={50}
        onEndReached={search.loadMore}
        ListHeaderComponent={priceNotice || null}
        ListEmptyComponent={<Blank searching={searching} error={search.error} />}
      />
      <TapCover ref={shield} />
    </>
  );
});
