import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { space } from '@/config/tokens';

// A new search or sort should show its first row, not follow the row that was on top before.
const FOLLOW_NOTHING = { disabled: true };
/** A screenful is drawn in two steps, not in six. */
const FIRST_DRAW = { initialDrawBatchSize: 16 };

interface CellProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  ref: Ref<View>;
  style: Pick<ViewStyle, 'top'>;
}

/** A row and the gap under it. In one column only its top varies, which spares restyling the rest when it moves. */
function Cell({ ref, onLayout, style: { top }, children }: CellProps): ReactElement {
  return (
    <View ref={ref} onLayout={onLayout} style={[styles.cell, { top }]}>
      {children}
    </View>
  );
}

/** A recycling list of cards, for `<Page list>`. */
export function CardList<Row>(props: FlashListProps<Row> & { ref?: Ref<FlashListRef<Row>> }): ReactElement {
  return (
    <FlashList
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={FOLLOW_NOTHING}
      contentContainerStyle={styles.content}
      CellRendererComponent={Cell}
      overrideProps={FIRST_DRAW}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponentStyle={styles.footer}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.md, paddingTop: space.gap, paddingBottom: space.xs },
  cell: { position: 'absolute', left: 0, right: 0, paddingBottom: space.sm },
  header: { gap: space.gap, marginBottom: space.sm },
  footer: { gap: space.gap, marginTop: space.xs, marginBottom: space.sm },
});
