import { Activity, type ReactElement, type ReactNode, memo } from 'react';

/** As in FlashList, a row that has only moved is not drawn again for its new `index`. */
export type RenderRow<Row> = (row: { item: Row; index: number }) => ReactElement | null;

interface FirstRowsProps<Row> {
  rows: readonly Row[];
  renderItem: RenderRow<Row>;
  keyExtractor?: (row: Row) => string;
}

interface PlaceProps {
  item: unknown;
  index: number;
  render: RenderRow<never>;
}

/** A phone's screenful. */
const KEPT_PLACES = 12;

// A place that has lost its row keeps the views that it last had.
const Place = memo(
  function Place({ item, index, render }: PlaceProps): ReactNode {
    return item === undefined ? null : render({ item: item as never, index });
  },
  (last, next) => next.item === undefined || (next.item === last.item && next.render === last.render),
);

/** Rows known by their place are hidden when a search narrows, since showing them again is quicker than making them. */
export function FirstRows<Row>({ rows, renderItem, keyExtractor }: FirstRowsProps<Row>): ReactNode {
  if (keyExtractor) {
    return rows.map((item, index) => <Place key={keyExtractor(item)} {...{ item, index }} render={renderItem} />);
  }
  return Array.from({ length: Math.max(rows.length, KEPT_PLACES) }, (_, index) => (
    <Activity key={index} mode={index < rows.length ? 'visible' : 'hidden'}>
      <Place item={rows[index]} index={index} render={renderItem} />
    </Activity>
  ));
}
