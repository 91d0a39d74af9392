import { type DocumentLine, documentTitle, formatCents, priceReason } from '@route-sales/core';
import { type ReactElement, useLayoutEffect } from 'react';

import { CardList, DoubleTapShield, Page, Row } from '@/components/layout';
import { ActionButton, EntryRow, Loaded } from '@/components/ui';
import type { ScreenProps } from '@/navigation/types';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { DocumentFoot } from '../components/DocumentFoot';
import { DocumentHead } from '../components/DocumentHead';
import { netPriceText, reasonText } from '../components/lineText';
import type { DocumentView } from '../data/documentView';
import { useDocumentActions } from '../hooks/useDocumentActions';
import { useDocumentView } from '../hooks/useDocumentLists';

function renderLine({ item: line }: { item: DocumentLine }): ReactElement {
  return (
    <EntryRow
      title={line.itemName}
      subtitle={`${line.qty} × ${netPriceText(line)}\n${reasonText(line) ?? priceReason(line)}`}
      value={formatCents(line.lineTotalCents)}
    />
  );
}

function DocumentPage({ view }: { view: DocumentView }): ReactElement {
  const navigation = useRootNavigation();
  const actions = useDocumentActions(view);
  const { id, lines } = view.document;
  const title = documentTitle(view.document);
  useLayoutEffect(() => navigation.setOptions({ title }), [navigation, title]);
  const handOver = (): void => navigation.navigate('Handover', { kind: 'document', id });
  const footer =
    view.orderState === 'waiting' ? (
      <Row>
        <ActionButton label="Print or e-mail" icon="print-outline" iconOnly variant="secondary" onPress={handOver} />
        <ActionButton label="Convert to invoice" grow onPress={actions.deliver.run} />
      </Row>
    ) : (
      <ActionButton label="Print or e-mail" icon="print-outline" onPress={handOver} />
    );
  return (
    <Page list footer={<DoubleTapShield>{footer}</DoubleTapShield>}>
      <CardList
        data={lines}
        keyExtractor={({ lineNo }) => String(lineNo)}
        renderItem={renderLine}
        ListHeaderComponent={<DocumentHead view={view} />}
        ListFooterComponent={<DocumentFoot view={view} actions={actions} />}
      />
    </Page>
  );
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>): ReactElement {
  return <Loaded from={useDocumentView(route.params.documentId)}>{(view) => <DocumentPage view={view} />}</Loaded>;
}
