import { type DocumentType, type OrderState, orderState } from '@route-sales/core';

import type { GlyphName, StatusTagProps } from '@/components/ui';
import type { SyncState } from '@/services/database/tables';

import type { DocumentSummary } from '../data/documents';

export const DOCUMENT_ICONS: Record<DocumentType, GlyphName> = {
  order: 'clipboard-outline',
  invoice: 'receipt-outline',
  return: 'return-down-back-outline',
};

export const VOID_TAG: StatusTagProps = { label: 'Void', tone: 'danger' };

export const DISMISSED_TAG: StatusTagProps = { label: 'Dismissed', tone: 'danger' };

export const ORDER_TAGS: Record<OrderState, StatusTagProps> = {
  waiting: { label: 'To deliver', tone: 'info' },
  delivered: { label: 'Delivered', tone: 'success' },
  closed: { label: 'Closed' },
  voided: VOID_TAG,
};

export const SYNC_TAGS: Record<SyncState, StatusTagProps> = {
  pending: { label: 'Pending', tone: 'warning', icon: 'cloud-upload-outline' },
  synced: { label: 'Synced', tone: 'success', icon: 'cloud-done-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'cloud-offline-outline' },
  practice: { label: 'Practice', tone: 'info' },
};

/** Without a host nothing waits to sync, so only practice is worth a tag. */
export function syncTag(state: SyncState | null | undefined, hasHost: boolean): StatusTagProps | null {
  if (state === undefined || !(hasHost || state === 'practice')) return null;
  return SYNC_TAGS[state ?? 'synced'];
}

/** The one thing that a row has room to say. */
export function rowTag(document: DocumentSummary, hasHost: boolean): StatusTagProps | null {
  if (document.status === 'voided') return VOID_TAG;
  if (document.dismissed) return DISMISSED_TAG;
  if (document.type === 'order' && document.syncState !== 'failed') {
    return ORDER_TAGS[orderState(document, Boolean(document.deliveredAs))];
  }
  return syncTag(document.syncState, hasHost);
}
