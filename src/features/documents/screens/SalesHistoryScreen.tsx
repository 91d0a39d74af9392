import { type DocumentType, documentTitle } from '@route-sales/core';
import { type ReactElement, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CardList, Page, Row } from '@/components/layout';
import { ActionButton, BlankState, ChoiceChip, Loaded } from '@/components/ui';
import { space } from '@/config/tokens';
import type { ScreenProps } from '@/navigation/types';

import { DocumentRow } from '../components/DocumentRow';
import { useSalesHistory } from '../hooks/useDocumentLists';
import { useNewSale } from '../hooks/useNewSale';
import { useReorder } from '../hooks/useReorder';

const FILTERS: [DocumentType | null, string][] = [
  [null, 'All'],
  ['invoice', 'Invoices'],
  ['order', 'Orders'],
  ['return', 'Returns'],
];

export function SalesHistoryScreen({ route }: ScreenProps<'SalesHistory'>): ReactElement {
  const { customerId } = route.params;
  const [shown, setShown] = useState<DocumentType | null>(null);
  const history = useSalesHistory(customerId);
  const reorder = useReorder();
  const saleLink = useNewSale(customerId);
  const type = shown ?? 'invoice';
  const filters = (
    <ScrollView
      horizontal
      role="radiogroup"
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.filters}
    >
      {FILTERS.map(([value, label]) => (
        <ChoiceChip key={label} label={label} selected={shown === value} onPress={() => setShown(value)} />
      ))}
    </ScrollView>
  );
  return (
    <Page list toolbar={filters}>
      <Loaded from={history}>
        {(documents) => (
          <CardList
            data={shown ? documents.filter((document) => document.type === shown) : documents}
            keyExtractor={({ id }) => id}
            renderItem={({ item: document }) => (
              <Row>
                <View style={styles.document}>
                  <DocumentRow document={document} />
                </View>
                {document.type !== 'return' && (
                  <ActionButton
                    label={`Reorder ${documentTitle(document)}`}
                    icon="repeat"
                    iconOnly
                    variant="secondary"
                    onPress={() => reorder.run(document.id)}
                  />
                )}
              </Row>
            )}
            ListEmptyComponent={
              <BlankState
                icon="receipt-outline"
                title={shown ? `No ${shown}s yet` : 'No sales yet'}
                message="What you finalize for this customer will be listed here."
              >
                <ActionButton label={`New ${type}`} variant="tinted" {...saleLink(type)} />
              </BlankState>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ filters: { gap: space.xs }, document: { flex: 1 } });
