import type { DocumentType } from '@route-sales/core';

import { useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';

import { startDraft } from '../data/drafts';
import { useOpenEditor } from './useOpenEditor';

/** Gives a function that opens the editor on the customer's unfinished draft of a type, or on a new one. */
export function useStartDocument(): (type: DocumentType, customerId: string) => void {
  const context = useDataContext();
  const openEditor = useOpenEditor();
  return useAction('Could not open the editor', (type: DocumentType, customerId: string) =>
    openEditor(() => startDraft(context, type, customerId)),
  ).run;
}
