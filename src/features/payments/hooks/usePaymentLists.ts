import { type Loadable, useStored } from '@/hooks/useStored';

import {
  type CustomerPayments,
  type DocumentStanding,
  getDocumentStanding,
  getCustomerPayments,
} from '../data/paymentHistory';

export function useDocumentStanding(documentId: string): Loadable<DocumentStanding> {
  return useStored(getDocumentStanding, documentId);
}

export function useCustomerPayments(customerId: string): Loadable<CustomerPayments> {
  return useStored(getCustomerPayments, customerId);
}
