import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type Ref, memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/config/tokens';

// A new search or sort should show its first row, not follow the row that was on top before.
const FOLLOW_NOTHING = { disabled: true };

// The list hands it the rows on either side, which change nothing.
const Gap = memo(
  function Gap(): ReactElement {
    return <View style={styles.gap} />;
  },
  () => true,
);

/** A recycling list of cards, for `<Page list>`. */
export function CardList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_NOTHING}
      contentContainerStyle={styles.content}
      ItemSeparatorComponent={Gap}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingVertical: space.gap },
  gap: { height: space.sm },
  header: { gap: space.gap, marginBottom: space.sm },
  footer: { gap: space.gap, marginTop: space.gap },
});
