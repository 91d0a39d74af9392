import { useCallback } from 'react';

import { useEnsureDay } from '@/features/route/hooks/useEnsureDay';
import { useDataContext } from '@/hooks/useDataContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';

import { readEditorAhead } from '../data/editorView';

/** Gives a function that prompts "Start day" if need be, then makes or finds a draft and opens it. */
export function useOpenEditor(): (makeDraft: () => Promise<string>) => Promise<void> {
  const { database } = useDataContext();
  const ensureDay = useEnsureDay();
  const navigation = useRootNavigation();
  return useCallback(
    async (makeDraft) => {
      if (!(await ensureDay())) return;
      const draftId = await makeDraft();
      await readEditorAhead(database, draftId);
      navigation.navigate('DocumentEditor', { draftId });
    },
    [database, ensureDay, navigation],
  );
}
