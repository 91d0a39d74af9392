import { type ReactElement, memo, useCallback } from 'react';

import { Row } from '@/components/layout';
import { SearchPill } from '@/components/ui';
import { ItemScanner } from '@/features/scanning/components/ItemScanner';
import type { ScannedItem } from '@/features/scanning/data/findItems';

import type { ItemSearch } from '../hooks/useItemSearch';

interface EditorToolbarProps extends Pick<ItemSearch, 'text' | 'setText' | 'submit'> {
  allowInactive: boolean;
  onFocus: () => void;
  onScanned: (itemId: string) => Promise<unknown>;
}

export const EditorToolbar = memo(function EditorToolbar(props: EditorToolbarProps): ReactElement {
  const { text, setText, submit, allowInactive, onFocus, onScanned } = props;
  const onItem = useCallback(
    ({ id }: ScannedItem) => {
      // Search results would hide the line that the scan makes.
      setText('');
      return onScanned(id);
    },
    [onScanned, setText],
  );
  return (
    <Row>
      <SearchPill
        label="Search items"
        value={text}
        onChangeText={setText}
        onFocus={onFocus}
        onSubmitEditing={({ nativeEvent }) => submit(nativeEvent.text)}
        submitBehavior="submit"
        blurOnSubmit={false}
      />
      <ItemScanner continuous {...{ allowInactive, onItem }} />
    </Row>
  );
});
