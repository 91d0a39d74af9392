import { type Action, useAction } from '@/hooks/useAction';
import { useDataContext } from '@/hooks/useDataContext';
import { askToConfirm, showToast, tell } from '@/store/feedback';

import type { NamedKind, Stored } from '../data/masterEdits';
import { deleteRecord, isUsed } from '../data/removal';

const WORDING: Record<NamedKind, { inUse: string; goesWithIt: string; whenInactive: string }> = {
  customers: {
    inUse: 'This customer has sales, payments or visits on file',
    goesWithIt: 'Its special prices and opening balance go with it.',
    whenInactive: 'An inactive customer keeps its history and leaves the lists.',
  },
  items: {
    inUse: 'This item is on a document or a draft',
    goesWithIt: 'Its special prices go with it.',
    whenInactive: 'An inactive item stays on old documents and can no longer be sold.',
  },
  routes: {
    inUse: 'This route has customers, a driver or route days',
    goesWithIt: 'It has no stops.',
    whenInactive: 'No day can be started on an inactive route.',
  },
  priceLevels: {
    inUse: 'Customers are on this price level',
    goesWithIt: 'Its item prices go with it.',
    whenInactive: 'An inactive level no longer changes their prices.',
  },
};

export interface Removable {
  kind: NamedKind;
  record: Stored<NamedKind>;
  /** Leaves the screens that showed the record. */
  onDeleted: () => void;
}

/** Deletes a record after asking, or offers to deactivate one that has been used. */
export function useRemoval(removable: Removable | undefined, deactivate: () => void): Action<[]> {
  const context = useDataContext();

  async function offerDelete({ kind, record: { id, name }, onDeleted }: Removable): Promise<void> {
    const message = `${WORDING[kind].goesWithIt} This cannot be undone.`;
    if (!(await askToConfirm({ title: `Delete ${name}?`, message, confirmLabel: 'Delete', destructive: true }))) return;
    await deleteRecord(context, kind, id);
    showToast(`${name} deleted`);
    onDeleted();
  }

  async function offerDeactivate({ kind, record: { name, active } }: Removable): Promise<void> {
    const reason = `${WORDING[kind].inUse}, so it cannot be deleted.`;
    if (!active) return tell(`${name} is in use`, `${reason} It is already inactive.`);
    const message = `${reason} ${WORDING[kind].whenInactive}`;
    if (await askToConfirm({ title: `Deactivate ${name}?`, message, confirmLabel: 'Deactivate' })) deactivate();
  }

  return useAction('Could not delete it', async () => {
    if (!removable) return;
    const used = await context.database.read((db) => isUsed(db, removable.kind, removable.record.id));
    await (used ? offerDeactivate(removable) : offerDelete(removable));
  });
}
