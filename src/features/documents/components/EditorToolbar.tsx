import { type ReactElement, memo, useCallback } from 'react';

import { Row } from '@/components/layout';
import { SearchPill } from '@/components/ui';
import { ItemScanner } from '@/features/scanning/components/ItemScanner';
import type { ScannedItem } from '@/features/scanning/data/findItems';

import type { ItemSearch } from '../hooks/useItemSearch';

interface EditorToolbarProps extends Pick<ItemSearch, 'field' | 'clearText' | 'submit' | 'answered'> {
  allowInactive: boolean;
  onFocus: () => void;
  onScanned: (itemId: string) => Promise<unknown>;
}

export const EditorToolbar = memo(function EditorToolbar(props: EditorToolbarProps): ReactElement {
  const { field, clearText, submit, answered, allowInactive, onFocus, onScanned } = props;
  const onItem = useCallback(
    ({ id }: ScannedItem) => {
      // Search results would hide the line that the scan makes.
      clearText();
      return onScanned(id);
    },
    [onScanned, clearText],
  );
  return (
    <Row>
      <SearchPill
        label="Search items"
        searching={answered}
        {...field}
        onFocus={onFocus}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        submitBehavior="submit"
        blurOnSubmit={false}
      />
      <ItemScanner continuous {...{ allowInactive, onItem }} />
    </Row>
  );
});
