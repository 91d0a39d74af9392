import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '@/config/tokens';

// A new search or sort should show its first row, not follow the row that was on top before.
const FOLLOW_NOTHING = { disabled: true };

function Gap(): ReactElement {
  return <View style={styles.gap} />;
}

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
