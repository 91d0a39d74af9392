import { type DocumentLine, documentTitle, formatCents, formatDate, formatPrice } from '@route-sales/core';
import type { ReactElement } from 'react';
import { Image, StyleSheet } from 'react-native';

import { CardList, Page, Row } from '@/components/layout';
import { EntryRow, FigureRow, Loaded, Panel, StatusTag, Typography } from '@/components/ui';
import { netPriceText, reasonText } from '@/features/documents/components/lineText';
import type { ScreenProps } from '@/navigation/types';

import { useOfficeDocument } from '../hooks/useOffice';

function describeLine(line: DocumentLine): string {
  const override = line.priceSource === 'override' && `Override, usually ${formatPrice(line.listPrice)}`;
  return [`${line.qty} × ${netPriceText(line)}`, override, reasonText(line)].filter(Boolean).join('\n');
}

/** A document as the server holds it, whichever route it belongs to. */
export function OfficeDocumentScreen({ route }: ScreenProps<'OfficeDocument'>): ReactElement {
  return (
    <Page list>
      <Loaded from={useOfficeDocument(route.params.documentId)}>
        {(document) => (
          <CardList
            data={document.lines}
            keyExtractor={(line) => String(line.lineNo)}
            ListHeaderComponent={
              <Panel>
                <Row spread wrap>
                  <Typography variant="title">{documentTitle(document)}</Typography>
                  {document.status === 'voided' && <StatusTag label="Void" tone="danger" />}
                </Row>
                <Typography variant="strong">{document.customerName}</Typography>
                <Typography variant="caption">{formatDate(document.localDate)}</Typography>
                {document.poNumber ? <Typography variant="caption">PO {document.poNumber}</Typography> : null}
                {document.closedReason !== null && (
                  <Typography>Closed without delivery: {document.closedReason}</Typography>
                )}
                {document.note ? <Typography>{document.note}</Typography> : null}
              </Panel>
            }
            renderItem={({ item: line }) => (
              <EntryRow title={line.itemName} subtitle={describeLine(line)} value={formatCents(line.lineTotalCents)} />
            )}
            ListFooterComponent={
              <Panel>
                <FigureRow label="Subtotal" value={formatCents(document.subtotalCents)} />
                <FigureRow label="Tax" value={formatCents(document.taxCents)} />
                <FigureRow label="Total" value={formatCents(document.totalCents)} emphasized />
                {document.signature && (
                  <Image
                    aria-label="The customer’s signature"
                    source={{ uri: document.signature }}
                    resizeMode="contain"
                    style={styles.signature}
                  />
                )}
              </Panel>
            }
          />
        )}
      </Loaded>
    </Page>
  );
}

const styles = StyleSheet.create({ signature: { height: 110 } });
