import { useMemo } from 'react';

import { reportFailure } from '@/hooks/useAction';
import { showToast } from '@/store/feedback';

import { type ItemToAdd, addItem, repeatSale, returnEverything } from '../data/addLines';
import type { EditingContext } from '../data/drafts';
import { repriceDraft, restoreLine, stepLine } from '../data/editLines';
import { nameLeftOut } from './useReorder';

export interface LineCommands {
  /** Rejects when the item is refused, so that a scan does not sound as if it had counted. */
  add: (adding: ItemToAdd) => Promise<unknown>;
  step: (lineNo: number, step: 1 | -1 | 'remove') => void;
  repeat: (documentId: string) => void;
  returnAll: () => void;
  reprice: () => void;
}

export const reportNotAdded = reportFailure('Could not add that');

/** None of these has a double-tap guard: they queue in the database, so that every tap and scan counts. */
export function useLineCommands(context: EditingContext, draftId: string): LineCommands {
  return useMemo(() => {
    async function stepWithUndo(lineNo: number, step: 1 | -1 | 'remove'): Promise<void> {
      const removed = await stepLine(context, draftId, lineNo, step);
      if (!removed) return;
      showToast(`Removed ${removed.line.itemName}`, {
        label: 'Undo',
        onPress: () => void restoreLine(context, draftId, removed).catch(reportFailure('Could not undo')),
      });
    }
    return {
      add: (adding) => addItem(context, draftId, adding),
      step: (lineNo, step) => void stepWithUndo(lineNo, step).catch(reportFailure('Could not change the line')),
      repeat: (documentId) =>
        void repeatSale(context, draftId, documentId).then(nameLeftOut, reportFailure('Could not repeat the order')),
      returnAll: () => void returnEverything(context, draftId).catch(reportFailure('Could not add the lines')),
      reprice: () => void repriceDraft(context, draftId).catch(reportFailure('Could not reprice')),
    };
  }, [context, draftId]);
}
