import { ADMIN_ONLY } from '@route-sales/core';
import type { ReactElement } from 'react';

import { CardList, Page } from '@/components/layout';
import { ActionButton, BlankState, Emblem, EntryRow, type GlyphName, Loaded, Notice, StatusTag } from '@/components/ui';
import type { Loadable } from '@/hooks/useStored';

import { useMayCreate } from '../hooks/useRecord';

interface NamedListPageProps<Row> {
  kind: 'routes' | 'priceLevels';
  noun: string;
  icon: GlyphName;
  /** What the records are for, shown while there are none. */
  purpose: string;
  from: Loadable<Row[]>;
  subtitleOf: (row: Row) => string;
  onOpen: (row: Row) => void;
  onAdd: () => void;
}

/** The list of routes or of price levels. */
export function NamedListPage<Row extends { id: string; name: string; active: boolean }>(
  props: NamedListPageProps<Row>,
): ReactElement {
  const { kind, noun, icon, purpose, from, subtitleOf, onOpen, onAdd } = props;
  const footer = useMayCreate(kind) ? (
    <ActionButton label={`Add ${noun}`} icon="add" onPress={onAdd} />
  ) : (
    <Notice message={`${ADMIN_ONLY}.`} />
  );
  return (
    <Page list footer={footer}>
      <Loaded from={from}>
        {(rows) => (
          <CardList
            data={rows}
            keyExtractor={({ id }) => id}
            ListEmptyComponent={<BlankState icon={icon} title={`No ${noun}s yet`} message={purpose} />}
            renderItem={({ item }) => (
              <EntryRow
                leading={<Emblem icon={icon} tone={item.active ? 'success' : 'neutral'} />}
                title={item.name}
                subtitle={subtitleOf(item)}
                status={!item.active && <StatusTag label="Inactive" />}
                onPress={() => onOpen(item)}
              />
            )}
          />
        )}
      </Loaded>
    </Page>
  );
}
