import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, type Ref, createContext, use, useCallback, useMemo, useState } from 'react';
import {
  type LayoutChangeEvent,
  type NativeScrollEvent,
  StyleSheet,
  View,
  type ViewProps,
  type ViewStyle,
  Dimensions,
} from 'react-native';

import { space } from '@/config/tokens';

import { FirstRows, type RenderRow } from './FirstRows';

export interface CardListProps<Row> {
  ref?: Ref<FlashListRef<Row>>;
  data: readonly Row[];
  renderItem: RenderRow<Row>;
  /** Without it rows are known by their place, so new data rewrites the rows in view and moves none. */
  keyExtractor?: (row: Row) => string;
  getItemType?: (row: Row) => string;
  /** About how tall a row is at least. It need not be right. */
  heightOf?: (row: Row) => number;
  onEndReached?: () => void;
  ListHeaderComponent?: ReactNode;
  ListFooterComponent?: ReactNode;
  ListEmptyComponent?: ReactNode;
}

const USUAL_ROW_HEIGHT = 66;
/** The bars above and below a list, until it has been measured. */
const USUAL_BARS_HEIGHT = 230;
// A new search or sort should show its first row, not follow the row that was on top before.
const FOLLOW_NOTHING = { disabled: true };
const NO_ROWS = { data: [], renderItem: null };

/** What lies before and after the recycled rows. It goes round FlashList, which measures everything when drawn. */
const Ends = createContext<{ start: ReactNode; end: ReactNode }>({ start: null, end: null });
const Start = (): ReactNode => use(Ends).start;
const End = (): ReactNode => use(Ends).end;

interface CellProps extends Pick<ViewProps, 'children' | 'onLayout'> {
  ref: Ref<View>;
  style: Pick<ViewStyle, 'top'>;
}

/** In one column only a row's top varies, which spares restyling the rest when it moves. */
function RecycledRow({ ref, onLayout, style: { top }, children }: CellProps): ReactElement {
  return (
    <View ref={ref} onLayout={onLayout} style={[styles.recycled, { top }]}>
      {children}
    </View>
  );
}

function countFitting<Row>(rows: readonly Row[], height: number, heightOf: CardListProps<Row>['heightOf']): number {
  let filled = 0;
  const last = rows.findIndex((row) => (filled += (heightOf?.(row) ?? USUAL_ROW_HEIGHT) + space.sm) >= height);
  return last < 0 ? rows.length : last + 1;
}

export function showTop<Row>(list: FlashListRef<Row> | null): void {
  if (list?.getAbsoluteLastScrollOffset()) list.scrollToOffset({ offset: 0, animated: false });
}

/**
 * A list of cards, for `<Page list>`. Its first screenful is plain views, so opening it, a search and a scan wait for no
 * measuring. FlashList recycles the other rows, from the moment that the list is scrolled.
 */
export function CardList<Row>(props: CardListProps<Row>): ReactElement {
  const { ref, data, renderItem, keyExtractor, getItemType, heightOf, onEndReached } = props;
  const [height, setHeight] = useState(() => Dimensions.get('window').height - USUAL_BARS_HEIGHT);
  const [scrolled, setScrolled] = useState(false);
  const [fallsShort, setFallsShort] = useState(false);
  const onScroll = useCallback(
    ({ nativeEvent }: { nativeEvent: NativeScrollEvent }) => setScrolled(nativeEvent.contentOffset.y > 0),
    [],
  );
  const count = countFitting(data, height, heightOf);
  const recycling = data.length > count && (scrolled || fallsShort);
  const others = useMemo(() => (recycling ? data.slice(count) : null), [recycling, data, count]);
  const renderOther = useCallback<RenderRow<Row>>(
    ({ item, index }) => renderItem({ item, index: count + index }),
    [renderItem, count],
  );
  function onStartLayout({ nativeEvent }: LayoutChangeEvent): void {
    if (data.length > count) setFallsShort(nativeEvent.layout.height < height);
    else onEndReached?.();
  }

  const start = (
    <View testID="first-rows" style={styles.start} onLayout={onStartLayout}>
      {props.ListHeaderComponent ? <View style={styles.header}>{props.ListHeaderComponent}</View> : null}
      {data.length === 0 && props.ListEmptyComponent}
      <FirstRows rows={data.slice(0, count)} {...{ renderItem, keyExtractor }} />
    </View>
  );
  const end = (
    <>
      {data.length > count && !recycling && ROOM_TO_SCROLL}
      {props.ListFooterComponent ? <View style={styles.footer}>{props.ListFooterComponent}</View> : null}
    </>
  );
  return (
    <View style={styles.list} onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height || height)}>
      <Ends value={{ start, end }}>
        <FlashList<Row>
          ref={ref}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FOLLOW_NOTHING}
          contentContainerStyle={styles.content}
          CellRendererComponent={RecycledRow}
          ListHeaderComponent={Start}
          ListFooterComponent={End}
          onScroll={onScroll}
          onEndReachedThreshold={2}
          {...(others ? { data: others, renderItem: renderOther, keyExtractor, getItemType, onEndReached } : NO_ROWS)}
        />
      </Ends>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  content: { paddingHorizontal: space.md, paddingBottom: space.xs },
  start: { gap: space.sm, paddingTop: space.gap, paddingBottom: space.sm },
  header: { gap: space.gap },
  recycled: { position: 'absolute', left: 0, right: 0, paddingBottom: space.sm },
  room: { height: 1_000 },
  footer: { gap: space.gap, marginTop: space.xs, marginBottom: space.sm },
});

/** Stands in for the rows that are not drawn yet, so that a fling does not stop short of them. */
const ROOM_TO_SCROLL = <View style={styles.room} />;
