import type { Draft } from '@route-sales/core';
import { useCallback, useEffect, useMemo, useState } from 'react';

import { useDataContext } from '@/hooks/useDataContext';
import { type Loadable, useStored } from '@/hooks/useStored';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import type { Db } from '@/services/database/database';
import { readingOf } from '@/services/database/readAhead';
import { dismissToast } from '@/store/feedback';

import { type EditingContext, currentDraft, discardIfBlank, findDraft, hasDraft } from '../data/drafts';

export interface OpenedDraft extends Loadable<Draft | null> {
  /** Edits made with this show before their commit, which is most of a tap's time. */
  editing: EditingContext;
}

/**
 * Reads and edits share the database's queue, so whichever reported last is the newest. A draft that has just been
 * finalized or discarded stays in view while its screen leaves.
 */
export function useDraft(draftId: string): OpenedDraft {
  const context = useDataContext();
  const navigation = useRootNavigation();
  const [shown, showDraft] = useState(() => readingOf(context.database, findDraft, draftId)?.data ?? null);
  const readAndShow = useCallback(
    async (db: Db, id: string): Promise<boolean> => {
      // The first of these is what has `useStored` watch the table.
      const stored = (await hasDraft(db, id)) && (await currentDraft(db, context.database, id));
      if (stored) showDraft(stored);
      return Boolean(stored);
    },
    [context],
  );
  const { data: exists, error, reload } = useStored(readAndShow, draftId);
  const editing = useMemo(() => ({ ...context, showDraft }), [context]);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', ({ data }) => {
        dismissToast();
        // Only finalizing replaces the editor.
        if (data.action.type === 'REPLACE') return;
        // A blank draft that stays behind is never listed, and the next sale reuses it.
        discardIfBlank(context, draftId).catch(() => undefined);
      }),
    [context, draftId, navigation],
  );
  return { data: shown ?? (exists === undefined ? undefined : null), error, reload, editing };
}
