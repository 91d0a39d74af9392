import { useCallback } from 'react';

import { useEnsureDay } from '@/features/route/hooks/useEnsureDay';
import { useRootNavigation } from '@/navigation/useRootNavigation';

/** Gives a function that prompts "Start day" if need be, then makes or finds a draft and opens it. */
export function useOpenEditor(): (makeDraft: () => Promise<string>) => Promise<void> {
  const ensureDay = useEnsureDay();
  const navigation = useRootNavigation();
  return useCallback(
    async (makeDraft) => {
      if (await ensureDay()) navigation.navigate('DocumentEditor', { draftId: await makeDraft() });
    },
    [ensureDay, navigation],
  );
}
