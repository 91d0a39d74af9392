import type { ReactElement } from 'react';

export type PaymentsParams = {
  CustomerDetail: { customerId: string };
  /** With a document, pays that invoice; without, collects on the account. */
  Payment: { customerId: string; documentId?: string };
  Preferences: undefined;
  CardReader: undefined;
};

export function paymentsScreens(): ReactElement {
  return <></>;
}
