import type { ReactElement } from 'react';

import { DocumentDetailScreen } from '@/features/documents/screens/DocumentDetailScreen';
import { DocumentEditorScreen } from '@/features/documents/screens/DocumentEditorScreen';
import { SalesHistoryScreen } from '@/features/documents/screens/SalesHistoryScreen';

import { Stack } from '../Stack';

export type DocumentsParams = {
  DocumentEditor: { draftId: string };
  DocumentDetail: { documentId: string };
  SalesHistory: { customerId: string };
};

export function documentsScreens(): ReactElement {
  return (
    <>
      <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} options={{ title: 'Draft' }} />
      <Stack.Screen name="DocumentDetail" component={DocumentDetailScreen} options={{ title: 'Document' }} />
      <Stack.Screen name="SalesHistory" component={SalesHistoryScreen} options={{ title: 'Sales history' }} />
    </>
  );
}
