import { RuleError } from '@route-sales/core';

import { getPosition } from '@/features/payments/data/position';
import { useEnsureDay } from '@/features/route/hooks/useEnsureDay';
import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { useRootNavigation } from '@/navigation/useRootNavigation';
import { readAhead } from '@/services/database/readAhead';

import { finalizeDraft } from '../data/finalize';
import type { Editor } from './useEditor';

/** Run it with true when the customer has just signed; `askForSignature` is called when they still must. */
export function useFinalize(editor: Editor, askForSignature: () => void): Action<[justSigned?: boolean]> {
  const context = useDataContext();
  const navigation = useRootNavigation();
  const ensureDay = useEnsureDay();
  const { draft, priced, problem, preferences } = editor;
  return useAction('Could not finalize', async (justSigned?: boolean) => {
    if (problem) throw new RuleError(problem);
    if (!(await ensureDay())) return;
    const signed = justSigned || priced?.signature;
    if (preferences.requireSignature && !signed && draft.lines.length > 0) return askForSignature();
    const { id, type, customerId, totalCents } = await finalizeDraft(context, draft.id);
    if (type !== 'invoice' || totalCents === 0) return navigation.replace('DocumentDetail', { documentId: id });
    const target = { customerId, documentId: id };
    await readAhead(context.database, getPosition, target);
    navigation.replace('Payment', target);
  });
}
