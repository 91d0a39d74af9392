import { formatCents, formatDate, formatTime, termsLabel } from '@route-sales/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Row } from '@/components/layout';
import { Notice, Panel, StatusTag, Typography } from '@/components/ui';
import { useDevice } from '@/hooks/useDevice';

import type { DocumentView } from '../data/documentView';
import { DISMISSED_TAG, ORDER_TAGS, VOID_TAG, syncTag } from './documentTags';

export function DocumentHead({ view }: { view: DocumentView }): ReactElement {
  const { document, sync, dismissed, orderState, source } = view;
  const { type, status, poNumber, note, closedReason } = document;
  const standing = status === 'voided' ? VOID_TAG : { label: 'Finalized', tone: 'success' as const };
  const hasHost = useDevice().mode === 'synced';
  const syncing = dismissed ? DISMISSED_TAG : syncTag(sync.state, hasHost);
  const facts = [
    `${formatDate(document.localDate)} at ${formatTime(document.createdAt)}`,
    type === 'invoice' && `${termsLabel(document.terms)} · Due ${formatDate(document.dueDate)}`,
    poNumber && `PO ${poNumber}`,
  ];
  return (
    <>
      <Panel>
        <Row spread wrap>
          <Typography variant="display" color={status === 'voided' ? 'textSoft' : 'title'}>
            {formatCents(document.totalCents)}
          </Typography>
          <Row wrap>
            <StatusTag {...(orderState ? ORDER_TAGS[orderState] : standing)} />
            {syncing && <StatusTag {...syncing} />}
          </Row>
        </Row>
        <View>
          <Typography variant="heading">{document.customerName}</Typography>
          <Typography variant="caption">{facts.filter(Boolean).join('\n')}</Typography>
        </View>
        {note && <Typography>{note}</Typography>}
      </Panel>
      {sync.error && (
        <Notice
          tone={sync.state === 'failed' ? 'danger' : 'warning'}
          title={dismissed ? 'It does not count' : 'Not synced yet'}
          message={sync.error}
        />
      )}
      {closedReason !== null && <Notice tone="neutral" title="Closed without delivery" message={closedReason} />}
      {type === 'return' && status === 'finalized' && source?.status === 'voided' && (
        <Notice
          tone="warning"
          title="Its invoice is void"
          message="This return still stands as the customer’s credit."
        />
      )}
    </>
  );
}
