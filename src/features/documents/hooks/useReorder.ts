import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { tell } from '@/store/feedback';

import { reorder } from '../data/fromDocument';
import { useOpenEditor } from './useOpenEditor';

export function nameLeftOut(names: readonly string[]): void {
  if (names.length > 0) void tell('Inactive items left out', names.join(', '));
}

export function useReorder(): Action<[documentId: string]> {
  const context = useDataContext();
  const openEditor = useOpenEditor();
  return useAction('Could not reorder', (documentId: string) =>
    openEditor(async () => {
      const { draftId, leftOut } = await reorder(context, documentId);
      nameLeftOut(leftOut);
      return draftId;
    }),
  );
}
