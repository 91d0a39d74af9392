import { countOf } from '@route-sales/core';
import type { ReactElement } from 'react';

import { NamedListPage } from '@/features/records/components/NamedListPage';
import type { ScreenProps } from '@/navigation/types';

import type { ListedLevel } from '../data/priceLevels';
import { usePriceLevels } from '../hooks/usePriceLevels';

function describe({ percentAdjust, itemPrices }: ListedLevel): string {
  const side = percentAdjust.startsWith('-') ? 'below' : 'above';
  const percent = percentAdjust === '0' ? 'Base prices' : `${percentAdjust.replace('-', '')}% ${side} base`;
  return itemPrices > 0 ? `${percent} · ${countOf(itemPrices, 'item price')}` : percent;
}

export function PriceLevelsScreen({ navigation }: ScreenProps<'PriceLevels'>): ReactElement {
  return (
    <NamedListPage
      kind="priceLevels"
      noun="price level"
      icon="layers-outline"
      purpose="A level raises or lowers every price for the customers on it."
      from={usePriceLevels()}
      subtitleOf={describe}
      onOpen={({ id }) => navigation.navigate('PriceLevelEdit', { priceLevelId: id })}
      onAdd={() => navigation.navigate('PriceLevelEdit')}
    />
  );
}
