import type { ReactElement } from 'react';

export type DocumentsParams = {
  DocumentEditor: { draftId: string };
  DocumentDetail: { documentId: string };
  SalesHistory: { customerId: string };
};

export function documentsScreens(): ReactElement {
  return <></>;
}
