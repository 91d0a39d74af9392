import { type Loadable, useStored } from '@/hooks/useStored';

import { type DocumentView, documentView } from '../data/documentView';
import { type DocumentSummary, salesHistory } from '../data/documents';

export function useSalesHistory(customerId: string): Loadable<DocumentSummary[]> {
  return useStored(salesHistory, customerId);
}

export function useDocumentView(documentId: string): Loadable<DocumentView> {
  return useStored(documentView, documentId);
}
