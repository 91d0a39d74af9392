import { type Item, formatPrice } from '@route-sales/core';
import type { ReactElement, ReactNode } from 'react';

import { EntryRow, StatusTag } from '@/components/ui';

interface ItemEntryProps {
  item: Pick<Item, 'name' | 'code' | 'category' | 'active'>;
  /** The base price or a customer's own; null while prices are hidden. */
  price: string | null;
  /** Shown under the price. */
  status?: ReactNode;
  /** A button, for a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ItemEntry({ item, price, status, ...row }: ItemEntryProps): ReactElement {
  return (
    <EntryRow
      {...row}
      title={item.name}
      subtitle={item.category ? `${item.code} · ${item.category}` : item.code}
      value={price === null ? null : formatPrice(price)}
      status={item.active ? status : <StatusTag label="Inactive" />}
    />
  );
}
