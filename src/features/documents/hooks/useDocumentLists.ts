import { type Loadable, useStored } from '@/hooks/useStored';

import { type DocumentView, documentView } from '../data/documentView';
import { type DocumentSummary, salesHistory } from '../data/documents';
import { type OpenWorkList, openWorkOf } from '../data/openWork';

export function useOpenWork(customerId: string): Loadable<OpenWorkList> {
  return useStored(openWorkOf, customerId);
}

export function useSalesHistory(customerId: string): Loadable<DocumentSummary[]> {
  return useStored(salesHistory, customerId);
}

export function useDocumentView(documentId: string): Loadable<DocumentView> {
  return useStored(documentView, documentId);
}
