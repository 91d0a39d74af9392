import { balanceOf } from '@route-sales/core';

import { type Loadable, useStored } from '@/hooks/useStored';

import {
  type CustomerPayments,
  type DocumentStanding,
  getDocumentStanding,
  getCustomerPayments,
} from '../data/paymentHistory';
import { getPosition } from '../data/position';

export function useDocumentStanding(documentId: string): Loadable<DocumentStanding> {
  return useStored(getDocumentStanding, documentId);
}

export function useCustomerPayments(customerId: string): Loadable<CustomerPayments> {
  return useStored(getCustomerPayments, customerId);
}

/** What is open on a customer's invoices, before any credit is set against them. */
export function useOwedCents(customerId: string): number {
  return balanceOf(useStored(getPosition, { customerId, documentId: null }).data?.debts ?? []);
}
