import { type Loadable, useStored } from '@/hooks/useStored';

import { type DocumentStanding, getDocumentStanding, listCustomerPayments } from '../data/paymentHistory';
import type { StoredPayment } from '../data/paymentRecords';

export function useDocumentStanding(documentId: string): Loadable<DocumentStanding> {
  return useStored(getDocumentStanding, documentId);
}

export function useCustomerPayments(customerId: string): Loadable<StoredPayment[]> {
  return useStored(listCustomerPayments, customerId);
}
